import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { Pressable, View } from "react-native"

import { HeadlineAmount } from "@/components/finances/headline-amount"
import { Text } from "@/components/ui/text"
import type { ProjectTotals } from "@/domain/finances/project-totals"
import { useFormatters } from "@/hooks/use-formatters"

export interface GrossHeadlineProps {
  totals: ProjectTotals
  currency: string
  onPress: () => void
}

export function GrossHeadline({ totals, currency, onPress }: GrossHeadlineProps): ReactElement {
  const { t } = useTranslation()
  const { formatMoney } = useFormatters()
  const grossAmount = formatMoney(totals.grossCents, currency)
  const parts = [
    `${t("finances.totals.netCents")} ${formatMoney(totals.netCents, currency)}`,
    `${t("finances.totals.vatCents")} ${formatMoney(totals.vatCents, currency)}`,
  ]

  return (
    <Pressable
      role="button"
      aria-label={t("finances.totals.grossCents")}
      aria-valuetext={[grossAmount, ...parts].join(", ")}
      className="items-center gap-1 py-2 active:opacity-70"
      onPress={onPress}
    >
      <Text variant="secondary" tone="muted">
        {t("finances.totals.grossCents")}
      </Text>
      <HeadlineAmount amount={grossAmount} />
      <View className="flex-row flex-wrap justify-center gap-x-4">
        {parts.map((part) => (
          <Text key={part} variant="secondary" tone="muted" isTabular>
            {part}
          </Text>
        ))}
      </View>
    </Pressable>
  )
}
