import type { ReactElement } from "react"

import { CostForm } from "@/components/finances/form/cost-form"
import { ScreenQueryBoundary } from "@/components/query/screen-query-boundary"
import { useCostFormSessionQuery } from "@/hooks/finances/use-form-session-queries"
import { useProjectQuery } from "@/hooks/projects/use-project-queries"
import type { StackScreenProps } from "@/navigation/routes"

export function CostFormScreen({ route }: StackScreenProps<"CostForm">): ReactElement {
  const { projectId, costItemId = null } = route.params
  const projectQuery = useProjectQuery(projectId)
  const sessionQuery = useCostFormSessionQuery(projectId, costItemId)
  return (
    <ScreenQueryBoundary query={projectQuery}>
      {(project) => (
        <ScreenQueryBoundary query={sessionQuery}>
          {(session) => <CostForm project={project} session={session} />}
        </ScreenQueryBoundary>
      )}
    </ScreenQueryBoundary>
  )
}
