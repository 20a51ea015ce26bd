import type { ReactElement } from "react"
import { ScrollView } from "react-native"

import { DiaryEntryActions } from "@/components/diary/diary-entry-actions"
import { DiaryEntryContent } from "@/components/diary/diary-entry-content"
import { DiaryEntryHeader } from "@/components/diary/diary-entry-header"
import { RecordQueryBoundary } from "@/components/records/record-query-boundary"
import { Screen } from "@/components/ui/screen"
import { useDiaryEntryQuery } from "@/hooks/diary/use-diary-queries"
import type { StackScreenProps } from "@/navigation/routes"

export function DiaryDetailScreen({ route }: StackScreenProps<"DiaryDetail">): ReactElement {
  const entryQuery = useDiaryEntryQuery(route.params.diaryEntryId)
  return (
    <RecordQueryBoundary query={entryQuery}>
      {(entry) => (
        <Screen>
          <DiaryEntryHeader entry={entry} />
          <ScrollView>
            <DiaryEntryContent entry={entry} />
          </ScrollView>
          <DiaryEntryActions entry={entry} />
        </Screen>
      )}
    </RecordQueryBoundary>
  )
}
