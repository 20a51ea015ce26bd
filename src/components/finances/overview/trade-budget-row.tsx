import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { Pressable, View } from "react-native"

import { BudgetBar } from "@/components/finances/overview/budget-bar"
import { Text } from "@/components/ui/text"
import {
  calculateRemainingCents,
  isOverBudget,
  type TradeBudgetUsage,
} from "@/domain/finances/budget"
import { useFormatters } from "@/hooks/use-formatters"

export interface TradeBudgetRowProps {
  usage: TradeBudgetUsage
  currency: string
  onPress: () => void
}

export function TradeBudgetRow({ usage, currency, onPress }: TradeBudgetRowProps): ReactElement {
  const { t } = useTranslation()
  const { formatMoney } = useFormatters()
  const name = usage.tradeName ?? t("finances.filters.noTrade")
  const figures = [
    { label: t("finances.totals.paidCents"), cents: usage.paidCents },
    { label: t("finances.overview.invoiced"), cents: usage.invoicedCents },
    { label: t("finances.overview.budget"), cents: usage.budgetCents },
  ].flatMap(({ label, cents }) =>
    cents === null ? [] : { label, amount: formatMoney(cents, currency) },
  )

  function formatRemainder(): string {
    const remainingCents = calculateRemainingCents(usage)
    if (remainingCents === null) return t("trades.noBudget")
    const amount = formatMoney(Math.abs(remainingCents), currency)
    return remainingCents < 0
      ? t("finances.overview.overrunAmount", { amount })
      : t("finances.overview.remainingAmount", { amount })
  }

  return (
    <Pressable
      role="button"
      aria-label={name}
      aria-valuetext={[
        formatRemainder(),
        ...figures.map(({ label, amount }) => `${label} ${amount}`),
      ].join(", ")}
      className="gap-2 px-4 py-3.5 active:bg-muted"
      onPress={onPress}
    >
      <View className="flex-row flex-wrap items-center gap-x-3">
        <Text numberOfLines={2} className="shrink font-medium">
          {name}
        </Text>
        <Text
          variant="label"
          tone={isOverBudget(usage) ? "destructive" : "muted"}
          isTabular
          className="grow text-right"
        >
          {formatRemainder()}
        </Text>
      </View>
      <BudgetBar usage={usage} />
      <View className="flex-row flex-wrap gap-x-2 gap-y-1">
        {figures.map(({ label, amount }) => (
          <View key={label} className="min-w-[31%]">
            <Text variant="caption" tone="muted">
              {label}
            </Text>
            <Text variant="caption">{amount}</Text>
          </View>
        ))}
      </View>
    </Pressable>
  )
}
