import type { ReactElement } from "react"

import { TradeForm } from "@/components/companies/trade-form"
import { ScreenQueryBoundary } from "@/components/query/screen-query-boundary"
import { useTradeFormSessionQuery } from "@/hooks/companies/use-form-session-queries"
import { useProjectQuery } from "@/hooks/projects/use-project-queries"
import type { StackScreenProps } from "@/navigation/routes"

export function TradeFormScreen({ route }: StackScreenProps<"TradeForm">): ReactElement {
  const { projectId, tradeId = null } = route.params
  const projectQuery = useProjectQuery(projectId)
  const sessionQuery = useTradeFormSessionQuery(projectId, tradeId)
  return (
    <ScreenQueryBoundary query={projectQuery}>
      {(project) => (
        <ScreenQueryBoundary query={sessionQuery}>
          {(session) => <TradeForm project={project} session={session} />}
        </ScreenQueryBoundary>
      )}
    </ScreenQueryBoundary>
  )
}
