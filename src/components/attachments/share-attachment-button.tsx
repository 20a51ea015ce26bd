import Share from "lucide-react-native/icons/share"
import { useState, type ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { ToolButton } from "@/components/attachments/tool-button"
import { useAttachmentExport } from "@/components/attachments/use-attachment-export"
import { ShareFileButton } from "@/components/reports/share-file-button"
import { Button } from "@/components/ui/button"
import { Sheet } from "@/components/ui/sheet"
import { isPhoto } from "@/domain/attachments/photo"
import type { AttachmentDetails } from "@/domain/documents/attachment-details"

export interface ShareAttachmentButtonProps {
  attachment: AttachmentDetails
}

/** Shares the stored file. For a marked photo it first asks whether to include the markup. */
export function ShareAttachmentButton({ attachment }: ShareAttachmentButtonProps): ReactElement {
  const { t } = useTranslation()
  const attachmentExport = useAttachmentExport(attachment)
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const markedPhoto = isPhoto(attachment) && attachment.markup.length > 0 ? attachment : null

  function shareStoredFile(): void {
    setIsSheetOpen(false)
    attachmentExport.mutate("share_sheet")
  }

  return (
    <>
      <ToolButton
        variant="ghost"
        icon={Share}
        label={t("common.share")}
        disabled={attachmentExport.isPending}
        onPress={markedPhoto ? () => setIsSheetOpen(true) : shareStoredFile}
      />
      {markedPhoto && (
        <Sheet isOpen={isSheetOpen} title={t("common.share")} onClose={() => setIsSheetOpen(false)}>
          <ShareFileButton
            label={t("attachments.markup.shareMarked")}
            createFile={async (context) => {
              const { createPhotoPdf } = await import("@/services/reports/create-photo-pdf")
              return createPhotoPdf(context, markedPhoto)
            }}
            onShared={() => setIsSheetOpen(false)}
          />
          <Button
            variant="secondary"
            label={t("attachments.markup.shareOriginal")}
            onPress={shareStoredFile}
          />
        </Sheet>
      )}
    </>
  )
}
