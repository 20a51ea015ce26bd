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
  const markupDraftQuery = useMarkupDraftPhotoIdQuery(route.params.diaryEntryId)
  return (
    <RecordQueryBoundary query={entryQuery}>
      {(entry) => (
        <ScreenQueryBoundary query={markupDraftQuery}>
          {(photoId) => <SignatureSession entry={entry} markupDraftPhotoId={photoId} />}
        </ScreenQueryBoundary>
      )}
    </RecordQueryBoundary>
  )
}

interface SignatureSessionProps {
  entry: DiaryEntry
  markupDraftPhotoId: string | null
}

function SignatureSession({ entry, markupDraftPhotoId }: SignatureSessionProps): ReactElement {
  const editSessionQuery = useDiaryFormSessionQuery(entry.projectId, entry.id)
  const signatureSessionQuery = useSignatureFormSessionQuery(entry)
  const today = useToday()

  if (entry.date > today) return <SigningRefusal entry={entry} reason="futureDate" />
  if (markupDraftPhotoId !== null) {
    return <SigningRefusal entry={entry} reason="markupDraft" photoId={markupDraftPhotoId} />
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
