import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { HeadlineAmount } from "@/components/finances/headline-amount"
import { ErrorState } from "@/components/ui/error-state"
import { Text } from "@/components/ui/text"
import type { Project } from "@/domain/entities/project"
import { FILTER_TOTAL_NAMES, type FinanceFilter } from "@/domain/finances/finance-filter"
import { useFinanceTotalsQuery } from "@/hooks/finances/use-finance-queries"
import { useFormatters } from "@/hooks/use-formatters"

export interface FilterTotalProps {
  project: Project
  filter: FinanceFilter
}

/** The total of the listed records. It keeps its height while loading, so the rows do not move. */
export function FilterTotal({ project, filter }: FilterTotalProps): ReactElement {
  const { t } = useTranslation()
  const { formatMoney } = useFormatters()
  const totalsQuery = useFinanceTotalsQuery(project.id, filter)
  if (totalsQuery.isError) return <ErrorState onRetry={() => void totalsQuery.refetch()} />

  const totals = totalsQuery.data
  const totalName = FILTER_TOTAL_NAMES[filter.state]
  const label = t(`finances.totals.${totalName}`)
  const caption = totals ? t("finances.list.total", { label, count: totals.recordCount }) : label
  const amount = totals ? formatMoney(totals[totalName], project.currency) : "…"

  return (
    <View
      accessible
      role="group"
      aria-label={caption}
      aria-valuetext={amount}
      className="items-center gap-1"
    >
      <Text variant="secondary" tone="muted" className="text-center">
        {caption}
      </Text>
      <HeadlineAmount amount={amount} />
    </View>
  )
}
