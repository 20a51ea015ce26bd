import ExternalLink from "lucide-react-native/icons/external-link"
import FileText from "lucide-react-native/icons/file-text"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { ScrollView, View } from "react-native"
import { ResumableZoom } from "react-native-zoom-toolkit"

import { MissingFileState } from "@/components/attachments/missing-file-state"
import { StoredImage } from "@/components/attachments/stored-image"
import { useAttachmentExport } from "@/components/attachments/use-attachment-export"
import { useLayoutSize } from "@/components/attachments/use-layout-size"
import { EmptyState } from "@/components/ui/empty-state"
import type { AttachmentDetails } from "@/domain/documents/attachment-details"
import { getFileExtension } from "@/domain/file-names"
import { joinTexts } from "@/domain/join-texts"
import type { StoredDocument } from "@/hooks/documents/use-document-queries"
import { useFormatters } from "@/hooks/use-formatters"
import { useAdapters } from "@/hooks/use-service-context"
import { describeAttachment } from "@/i18n/describe-document"
import { resolveStoredUri } from "@/services/files/file-locations"

const IMAGE_EXTENSIONS = [".jpg", ".jpeg", ".heic", ".png", ".webp", ".gif"]

interface FileViewProps {
  attachment: AttachmentDetails
}

/** Displays a file inside the app where that is possible, and otherwise offers another app. */
export function DocumentContent({ attachment, isFileIntact }: StoredDocument): ReactElement {
  const { fileStore, fileViewer } = useAdapters()
  // A web view selects its renderer by the extension, and a provider can report any MIME type.
  const extension = getFileExtension(attachment.fileUri)

  if (!isFileIntact) return <MissingFileState />
  if (IMAGE_EXTENSIONS.includes(extension)) return <ImageFileView attachment={attachment} />
  if (extension === ".pdf" && fileViewer.presentation === "inline") {
    return <fileViewer.PdfView fileUri={resolveStoredUri(fileStore, attachment.fileUri)} />
  }
  return <ExternalFileView attachment={attachment} />
}

function ImageFileView({ attachment }: FileViewProps): ReactElement {
  const [size, handleLayout] = useLayoutSize()
  return (
    <View className="flex-1 overflow-hidden" onLayout={handleLayout}>
      <ResumableZoom>
        <View style={size}>
          <StoredImage
            fileUri={attachment.fileUri}
            contentFit="contain"
            isZoomable
            placeholder={<MissingFileState />}
          />
        </View>
      </ResumableZoom>
    </View>
  )
}

function ExternalFileView({ attachment }: FileViewProps): ReactElement {
  const { t } = useTranslation()
  const { formatFileSize } = useFormatters()
  const attachmentExport = useAttachmentExport(attachment)
  return (
    <ScrollView contentContainerClassName="grow">
      <EmptyState
        icon={FileText}
        title={describeAttachment(attachment, t)}
        message={joinTexts([attachment.originalFileName, formatFileSize(attachment.sizeBytes)])}
        action={{
          label: t("documents.openExternally"),
          icon: ExternalLink,
          onPress: () => attachmentExport.mutate("external_viewer"),
        }}
      />
    </ScrollView>
  )
}
