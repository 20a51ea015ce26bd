import type { ReactElement } from "react"

import { DiaryForm } from "@/components/diary/diary-form"
import { ScreenQueryBoundary } from "@/components/query/screen-query-boundary"
import { useDiaryFormSessionQuery } from "@/hooks/diary/use-form-session-queries"
import type { StackScreenProps } from "@/navigation/routes"

export function DiaryFormScreen({ route }: StackScreenProps<"DiaryForm">): ReactElement {
  const { projectId, diaryEntryId = null } = route.params
  const sessionQuery = useDiaryFormSessionQuery(projectId, diaryEntryId)
  return (
    <ScreenQueryBoundary query={sessionQuery}>
      {(session) => <DiaryForm projectId={projectId} session={session} />}
    </ScreenQueryBoundary>
  )
}
