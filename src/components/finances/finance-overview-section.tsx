import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { FigureRow } from "@/components/finances/figure-row"
import { GrossHeadline } from "@/components/finances/overview/gross-headline"
import { OutdatedTotalsBanner } from "@/components/finances/overview/outdated-totals-banner"
import { PaidOpenBar } from "@/components/finances/overview/paid-open-bar"
import { QueryBoundary } from "@/components/query/query-boundary"
import { ListSection } from "@/components/ui/list-section"
import type { Tone } from "@/components/ui/text"
import type { Project } from "@/domain/entities/project"
import { FILTER_TOTAL_NAMES, type FinanceStateFilter } from "@/domain/finances/finance-filter"
import { useFinanceTotalsQuery } from "@/hooks/finances/use-finance-queries"
import { useOpenFinanceList } from "@/hooks/finances/use-open-finance-list"
import { useFormatters } from "@/hooks/use-formatters"

interface Figure {
  /** The filter whose total the figure shows, and which it opens. */
  state: FinanceStateFilter
  tone?: Tone
  isShownAtZero?: boolean
}

const FIGURES: Figure[] = [
  { state: "overdue", tone: "destructive" },
  { state: "discount_taken", isShownAtZero: true },
  { state: "discount_available", tone: "success", isShownAtZero: true },
  { state: "retained" },
  { state: "deducted" },
  { state: "overpaid", tone: "warning" },
]

export interface FinanceOverviewSectionProps {
  project: Project
}

export function FinanceOverviewSection({ project }: FinanceOverviewSectionProps): ReactElement {
  const { t } = useTranslation()
  const { formatMoney } = useFormatters()
  const openFinanceList = useOpenFinanceList(project.id)
  const totalsQuery = useFinanceTotalsQuery(project.id)
  const { currency } = project

  return (
    <QueryBoundary query={totalsQuery}>
      {(totals) => (
        <View className="gap-3">
          <GrossHeadline
            totals={totals}
            currency={currency}
            onPress={() => openFinanceList({ state: "all" })}
          />
          <PaidOpenBar
            totals={totals}
            currency={currency}
            onPress={(state) => openFinanceList({ state })}
          />
          <OutdatedTotalsBanner projectId={project.id} />
          <ListSection>
            {FIGURES.map(({ state, tone, isShownAtZero }) => {
              const totalName = FILTER_TOTAL_NAMES[state]
              const isZero = totals[totalName] === 0
              if (isZero && !isShownAtZero) return null
              return (
                <FigureRow
                  key={state}
                  label={t(`finances.totals.${totalName}`)}
                  amount={formatMoney(totals[totalName], currency)}
                  tone={isZero ? undefined : tone}
                  onPress={() => openFinanceList({ state })}
                />
              )
            })}
          </ListSection>
        </View>
      )}
    </QueryBoundary>
  )
}
