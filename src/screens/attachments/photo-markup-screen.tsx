import type { ReactElement } from "react"

import { DarkThemeScope } from "@/components/attachments/dark-theme-scope"
import { MarkupEditor } from "@/components/attachments/markup-editor"
import { ScreenQueryBoundary } from "@/components/query/screen-query-boundary"
import { RecordQueryBoundary } from "@/components/records/record-query-boundary"
import { isPhoto, type Photo } from "@/domain/attachments/photo"
import { useMarkupFormSessionQuery } from "@/hooks/attachments/use-markup-form-session-query"
import { useStoredDocumentQuery } from "@/hooks/documents/use-document-queries"
import type { StackScreenProps } from "@/navigation/routes"

export function PhotoMarkupScreen({ route }: StackScreenProps<"PhotoMarkup">): ReactElement {
  const documentQuery = useStoredDocumentQuery(route.params.attachmentId)
  return (
    <DarkThemeScope>
      <RecordQueryBoundary query={documentQuery}>
        {({ attachment }) => isPhoto(attachment) && <MarkupSession photo={attachment} />}
      </RecordQueryBoundary>
    </DarkThemeScope>
  )
}

function MarkupSession({ photo }: { photo: Photo }): ReactElement {
  const sessionQuery = useMarkupFormSessionQuery(photo.projectId, photo.id)
  return (
    <ScreenQueryBoundary query={sessionQuery}>
      {(session) => <MarkupEditor photo={photo} session={session} />}
    </ScreenQueryBoundary>
  )
}
