import type { ReactElement } from "react"

import { MarkupEditor } from "@/components/attachments/markup-editor"
import { ScreenQueryBoundary } from "@/components/query/screen-query-boundary"
import { isPhoto, type Photo } from "@/domain/attachments/photo"
import { useStoredDocumentQuery } from "@/hooks/documents/use-document-queries"
import { useMarkupFormSessionQuery } from "@/hooks/attachments/use-markup-form-session-query"
import type { StackScreenProps } from "@/navigation/routes"
import { DarkThemeScope } from "@/components/attachments/dark-theme-scope"

export function PhotoMarkupScreen({ route }: StackScreenProps<"PhotoMarkup">): ReactElement {
  const documentQuery = useStoredDocumentQuery(route.params.attachmentId)
  return (
    <DarkThemeScope>
      <ScreenQueryBoundary query={documentQuery}>
        {(storedDocument) =>
          storedDocument &&
          isPhoto(storedDocument.attachment) && <MarkupSession photo={storedDocument.attachment} />
        }
      </ScreenQueryBoundary>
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
