import type { ReactElement } from "react"

import { DarkThemeScope } from "@/components/attachments/dark-theme-scope"
import { PhotoViewer } from "@/components/attachments/photo-viewer"
import { ScreenQueryBoundary } from "@/components/query/screen-query-boundary"
import { Screen } from "@/components/ui/screen"
import { useSelectedPhotosQuery } from "@/hooks/documents/use-document-queries"
import type { StackScreenProps } from "@/navigation/routes"

export function PhotoViewerScreen({
  route: { params: selection },
}: StackScreenProps<"PhotoViewer">): ReactElement {
  const photosQuery = useSelectedPhotosQuery(selection)
  return (
    <DarkThemeScope>
      <ScreenQueryBoundary query={photosQuery}>
        {(photos) => (
          <Screen>
            <PhotoViewer
              photos={photos}
              initialAttachmentId={selection.initialAttachmentId}
              hasRecordActions={"documentFilter" in selection}
            />
          </Screen>
        )}
      </ScreenQueryBoundary>
    </DarkThemeScope>
  )
}
