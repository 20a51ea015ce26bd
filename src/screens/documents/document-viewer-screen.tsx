import type { ReactElement } from "react"
import { View } from "react-native"

import { OwnerRecordLink } from "@/components/attachments/owner-record-link"
import { ViewerActions } from "@/components/attachments/viewer-actions"
import { ViewerHeader } from "@/components/attachments/viewer-header"
import { DocumentContent } from "@/components/documents/document-content"
import { RecordQueryBoundary } from "@/components/records/record-query-boundary"
import { Screen } from "@/components/ui/screen"
import { useStoredDocumentQuery } from "@/hooks/documents/use-document-queries"
import type { StackScreenProps } from "@/navigation/routes"

export function DocumentViewerScreen({ route }: StackScreenProps<"DocumentViewer">): ReactElement {
  const { attachmentId, hasRecordActions = false } = route.params
  const documentQuery = useStoredDocumentQuery(attachmentId)

  return (
    <RecordQueryBoundary query={documentQuery}>
      {({ attachment, isFileIntact }) => (
        <Screen>
          <ViewerHeader attachment={attachment} canDelete={hasRecordActions} />
          <View className="flex-1">
            <DocumentContent attachment={attachment} isFileIntact={isFileIntact} />
          </View>
          <View className="items-center px-4">
            {hasRecordActions && <OwnerRecordLink attachment={attachment} />}
          </View>
          <ViewerActions attachment={attachment} />
        </Screen>
      )}
    </RecordQueryBoundary>
  )
}
