import type { ReactElement } from "react"

import { ProjectForm } from "@/components/projects/project-form"
import { ScreenQueryBoundary } from "@/components/query/screen-query-boundary"
import { useProjectFormSessionQuery } from "@/hooks/projects/use-project-queries"
import type { StackScreenProps } from "@/navigation/routes"

export function ProjectFormScreen({ route }: StackScreenProps<"ProjectForm">): ReactElement {
  const sessionQuery = useProjectFormSessionQuery(route.params.projectId ?? null)
  return (
    <ScreenQueryBoundary query={sessionQuery}>
      {(session) => <ProjectForm session={session} />}
    </ScreenQueryBoundary>
  )
}
