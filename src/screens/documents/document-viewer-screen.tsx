import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { OwnerRecordLink } from "@/components/attachments/owner-record-link"
import { ViewerActions } from "@/components/attachments/viewer-actions"
import { ViewerHeader } from "@/components/attachments/viewer-header"
import { DocumentContent } from "@/components/documents/document-content"
import { ScreenQueryBoundary } from "@/components/query/screen-query-boundary"
import { Screen } from "@/components/ui/screen"
import { useStoredDocumentQuery } from "@/hooks/documents/use-document-queries"
import { useFormatters } from "@/hooks/use-formatters"
import { describeAttachmentTime } from "@/i18n/describe-document"
import type { StackScreenProps } from "@/navigation/routes"

export function DocumentViewerScreen({ route }: StackScreenProps<"DocumentViewer">): ReactElement {
  const { attachmentId, hasRecordActions = false } = route.params
  const { t } = useTranslation()
  const formatters = useFormatters()
  const documentQuery = useStoredDocumentQuery(attachmentId)

  return (
    <ScreenQueryBoundary query={documentQuery}>
      {(storedDocument) => {
        if (storedDocument === null) return null
        const { attachment } = storedDocument
        return (
          <Screen>
            <ViewerHeader
              attachment={attachment}
              subtitle={describeAttachmentTime(attachment, t, formatters)}
              canDelete={hasRecordActions}
            />
            <View className="flex-1">
              <DocumentContent {...storedDocument} />
            </View>
            <View className="items-center px-4">
              {hasRecordActions && <OwnerRecordLink attachment={attachment} />}
            </View>
            <ViewerActions attachment={attachment} />
          </Screen>
        )
      }}
    </ScreenQueryBoundary>
  )
}
