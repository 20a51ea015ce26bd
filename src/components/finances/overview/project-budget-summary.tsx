import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { twMerge } from "tailwind-merge"

import { BudgetBar } from "@/components/finances/overview/budget-bar"
import { AmountRow } from "@/components/ui/amount-row"
import { calculateRemainingCents, type BudgetUsage } from "@/domain/finances/budget"
import { useFormatters } from "@/hooks/use-formatters"

export interface ProjectBudgetSummaryProps {
  usage: BudgetUsage
  currency: string
}

export function ProjectBudgetSummary({ usage, currency }: ProjectBudgetSummaryProps): ReactElement {
  const { t } = useTranslation()
  const { formatMoney } = useFormatters()
  const remainingCents = calculateRemainingCents(usage) ?? 0
  const isOverrun = remainingCents < 0
  const { paidCents, invoicedCents, budgetCents } = usage
  const legend = [
    { label: t("finances.totals.paidCents"), cents: paidCents, fillClassName: "bg-primary" },
    { label: t("finances.overview.invoiced"), cents: invoicedCents, fillClassName: "bg-input" },
    { label: t("finances.overview.budget"), cents: budgetCents, fillClassName: "bg-border" },
  ]

  return (
    <View className="gap-2 px-4 py-2">
      <AmountRow
        isTotal
        label={isOverrun ? t("finances.overview.overrun") : t("finances.overview.remaining")}
        amount={formatMoney(Math.abs(remainingCents), currency)}
        tone={isOverrun ? "destructive" : undefined}
      />
      <BudgetBar usage={usage} />
      <View>
        {legend.map(({ label, cents, fillClassName }) => (
          <View key={label} className="flex-row items-center gap-2">
            <View className={twMerge("size-2.5 rounded-full", fillClassName)} />
            <AmountRow
              label={label}
              amount={formatMoney(cents ?? 0, currency)}
              className="flex-1"
            />
          </View>
        ))}
      </View>
    </View>
  )
}
