import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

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
        <AmountRow
          label={t("finances.overview.budget")}
          amount={formatMoney(usage.budgetCents ?? 0, currency)}
        />
        <AmountRow
          label={t("finances.overview.invoiced")}
          amount={formatMoney(usage.invoicedCents, currency)}
        />
        <AmountRow
          label={t("finances.totals.paidCents")}
          amount={formatMoney(usage.paidCents, currency)}
        />
      </View>
    </View>
  )
}
