import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { TradeList } from "@/components/companies/trade-list"
import { QueryBoundary } from "@/components/query/query-boundary"
import { ScreenQueryBoundary } from "@/components/query/screen-query-boundary"
import { Screen } from "@/components/ui/screen"
import { ScreenHeader } from "@/components/ui/screen-header"
import { useTradesQuery } from "@/hooks/companies/use-company-queries"
import { useProjectQuery } from "@/hooks/projects/use-project-queries"
import type { StackScreenProps } from "@/navigation/routes"

export function TradesScreen({ route, navigation }: StackScreenProps<"Trades">): ReactElement {
  const { t } = useTranslation()
  const projectQuery = useProjectQuery(route.params.projectId)
  const tradesQuery = useTradesQuery(route.params.projectId)

  return (
    <ScreenQueryBoundary query={projectQuery}>
      {(project) => (
        <Screen>
          <ScreenHeader
            title={t("trades.title")}
            subtitle={project.name}
            onBack={() => navigation.goBack()}
          />
          <QueryBoundary query={tradesQuery}>
            {(trades) => <TradeList project={project} trades={trades} />}
          </QueryBoundary>
        </Screen>
      )}
    </ScreenQueryBoundary>
  )
}
