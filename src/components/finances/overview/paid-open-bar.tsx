import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { Pressable, View } from "react-native"
import { twMerge } from "tailwind-merge"

import { ProgressBar } from "@/components/ui/progress-bar"
import { Text } from "@/components/ui/text"
import { FILTER_TOTAL_NAMES, type FinanceStateFilter } from "@/domain/finances/finance-filter"
import type { ProjectTotals } from "@/domain/finances/project-totals"
import { useFormatters } from "@/hooks/use-formatters"

const BAR_STATES = ["with_payments", "open"] as const

export interface PaidOpenBarProps {
  totals: ProjectTotals
  currency: string
  onPress: (state: FinanceStateFilter) => void
}

export function PaidOpenBar({ totals, currency, onPress }: PaidOpenBarProps): ReactElement {
  const { t } = useTranslation()
  const { formatMoney } = useFormatters()
  const { paidCents, openCents } = totals
  const paidFraction = paidCents > 0 ? paidCents / (paidCents + Math.max(openCents, 0)) : 0

  return (
    <View className="gap-1">
      <ProgressBar label={t("finances.overview.paidShare")} fraction={paidFraction} />
      <View className="flex-row flex-wrap gap-x-2">
        {BAR_STATES.map((state) => {
          const label = t(`finances.totals.${FILTER_TOTAL_NAMES[state]}`)
          const amount = formatMoney(totals[FILTER_TOTAL_NAMES[state]], currency)
          return (
            <Pressable
              key={state}
              role="button"
              aria-label={label}
              aria-valuetext={amount}
              className={twMerge(
                "min-h-14 grow justify-center active:opacity-70",
                state === "open" && "items-end",
              )}
              onPress={() => onPress(state)}
            >
              <Text variant="secondary" tone="muted">
                {label}
              </Text>
              <Text variant="strong" isTabular>
                {amount}
              </Text>
            </Pressable>
          )
        })}
      </View>
    </View>
  )
}
