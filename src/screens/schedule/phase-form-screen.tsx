import type { ReactElement } from "react"

import { ScreenQueryBoundary } from "@/components/query/screen-query-boundary"
import { PhaseForm } from "@/components/schedule/phase-form"
import { usePhaseFormSessionQuery } from "@/hooks/schedule/use-phase-form-session-query"
import type { StackScreenProps } from "@/navigation/routes"

export function PhaseFormScreen({ route }: StackScreenProps<"PhaseForm">): ReactElement {
  const { projectId, phaseId = null } = route.params
  const sessionQuery = usePhaseFormSessionQuery(projectId, phaseId)
  return (
    <ScreenQueryBoundary query={sessionQuery}>
      {(session) => <PhaseForm projectId={projectId} session={session} />}
    </ScreenQueryBoundary>
  )
}
