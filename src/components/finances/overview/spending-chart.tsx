import { useState, type ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { FlatList, Pressable, View } from "react-native"
import { twMerge } from "tailwind-merge"

import { useLayoutSize } from "@/components/attachments/use-layout-size"
import { AmountRow } from "@/components/ui/amount-row"
import { ListSection } from "@/components/ui/list-section"
import { Text } from "@/components/ui/text"
import { getMonthStartDate, type MonthlySpending } from "@/domain/finances/monthly-spending"
import { useFormatters } from "@/hooks/use-formatters"

const MAX_BAR_HEIGHT = 112
const MIN_BAR_HEIGHT = 2
const MIN_COLUMN_WIDTH = 48

export interface SpendingChartProps {
  series: MonthlySpending[]
  currency: string
}

/** One bar per month, opening at the latest. Pressing a bar shows its amount. */
export function SpendingChart({ series, currency }: SpendingChartProps): ReactElement | null {
  const { t } = useTranslation()
  const { formatDate, formatMoney } = useFormatters()
  const [chartSize, handleChartLayout] = useLayoutSize()
  const [selectedMonth, setSelectedMonth] = useState<string | null>(null)
  const selectedEntry = series.find(({ month }) => month === selectedMonth) ?? series.at(-1)
  if (selectedEntry === undefined) return null
  const maxCents = Math.max(1, ...series.map(({ spentCents }) => spentCents))
  const columnWidth = Math.max(chartSize.width / series.length, MIN_COLUMN_WIDTH)
  const latestFirstSeries = [...series].reverse()

  return (
    <ListSection title={t("finances.overview.spending")}>
      <View className="gap-2 pt-2 pb-3">
        <AmountRow
          isTotal
          label={formatDate(getMonthStartDate(selectedEntry.month), "monthYear")}
          amount={formatMoney(selectedEntry.spentCents, currency)}
          className="px-4"
        />
        <FlatList
          horizontal
          inverted
          data={latestFirstSeries}
          keyExtractor={({ month }) => month}
          initialNumToRender={12}
          windowSize={3}
          showsHorizontalScrollIndicator={false}
          onLayout={handleChartLayout}
          renderItem={({ item: { month, spentCents }, index }) => {
            const year = month.slice(0, 4)
            const isFirstOfYear = !latestFirstSeries[index + 1]?.month.startsWith(year)
            const isSelected = month === selectedEntry.month
            const height = Math.max((spentCents / maxCents) * MAX_BAR_HEIGHT, MIN_BAR_HEIGHT)
            return (
              <Pressable
                role="button"
                aria-label={formatDate(getMonthStartDate(month), "monthYear")}
                aria-valuetext={formatMoney(spentCents, currency)}
                className="items-center gap-1.5 px-1 active:opacity-70"
                style={{ minWidth: columnWidth }}
                onPress={() => setSelectedMonth(month)}
              >
                <View className="justify-end" style={{ height: MAX_BAR_HEIGHT }}>
                  <View
                    className={twMerge("w-7 rounded-md", isSelected ? "bg-primary" : "bg-input")}
                    style={{ height }}
                  />
                </View>
                <Text
                  variant="caption"
                  tone={isSelected ? "default" : "muted"}
                  className={twMerge(isSelected && "font-semibold")}
                >
                  {formatDate(getMonthStartDate(month), "month")}
                </Text>
                {isFirstOfYear && (
                  <Text variant="caption" tone="muted" className="-mt-1.5">
                    {year}
                  </Text>
                )}
              </Pressable>
            )
          }}
        />
      </View>
    </ListSection>
  )
}
