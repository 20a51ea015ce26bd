import type { ReactElement } from "react"

import { DefectForm } from "@/components/defects/defect-form"
import { ScreenQueryBoundary } from "@/components/query/screen-query-boundary"
import { useDefectFormSessionQuery } from "@/hooks/defects/use-form-session-queries"
import type { StackScreenProps } from "@/navigation/routes"

export function DefectFormScreen({ route }: StackScreenProps<"DefectForm">): ReactElement {
  const { projectId, defectId = null, pin = null, filter } = route.params
  const sessionQuery = useDefectFormSessionQuery(projectId, defectId, pin, filter)
  return (
    <ScreenQueryBoundary query={sessionQuery}>
      {(session) => <DefectForm projectId={projectId} session={session} chosenPin={pin} />}
    </ScreenQueryBoundary>
  )
}
