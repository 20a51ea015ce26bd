import type { ReactElement } from "react"

import { SignatureForm } from "@/components/diary/signature-form"
import { SigningRefusal } from "@/components/diary/signing-refusal"
import { ScreenQueryBoundary } from "@/components/query/screen-query-boundary"
import { RecordQueryBoundary } from "@/components/records/record-query-boundary"
import type { DiaryEntry } from "@/domain/entities/diary-entry"
import { useDiaryEntryQuery, useMarkupDraftPhotoIdQuery } from "@/hooks/diary/use-diary-queries"
import {
  useDiaryFormSessionQuery,
  useSignatureFormSessionQuery,
} from "@/hooks/diary/use-form-session-queries"
import { useToday } from "@/hooks/use-today"
import type { StackScreenProps } from "@/navigation/routes"

export function DiarySignatureScreen({ route }: StackScreenProps<"DiarySignature">): ReactElement {
  const entryQuery = useDiaryEntryQuery(route.params.diaryEntryId)
  return (
    <RecordQueryBoundary query={entryQuery}>
      {(entry) => <SignatureSession entry={entry} />}
    </RecordQueryBoundary>
  )
}

function SignatureSession({ entry }: { entry: DiaryEntry }): ReactElement {
  const markupDraftQuery = useMarkupDraftPhotoIdQuery(entry.id)
  const editSessionQuery = useDiaryFormSessionQuery(entry.projectId, entry.id)
  const signatureSessionQuery = useSignatureFormSessionQuery(entry)
  const today = useToday()

  if (entry.date > today) return <SigningRefusal entry={entry} reason="futureDate" />
  if (markupDraftQuery.data) {
    return <SigningRefusal entry={entry} reason="markupDraft" photoId={markupDraftQuery.data} />
  }
  return (
    <ScreenQueryBoundary query={editSessionQuery}>
      {({ restoredDraft }) =>
        // A signed entry has no form, so the text and photos of its draft would become unreachable.
        restoredDraft ? (
          <SigningRefusal entry={entry} reason="draft" />
        ) : (
          <ScreenQueryBoundary query={signatureSessionQuery}>
            {(session) => <SignatureForm entry={entry} session={session} />}
          </ScreenQueryBoundary>
        )
      }
    </ScreenQueryBoundary>
  )
}
