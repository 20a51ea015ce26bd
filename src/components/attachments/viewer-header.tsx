import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { DeleteRecordButton } from "@/components/records/delete-record-button"
import { ScreenHeader } from "@/components/ui/screen-header"
import { deleteAttachments } from "@/database/repositories/attachment-repository"
import { canDeleteAttachment, type AttachmentDetails } from "@/domain/documents/attachment-details"
import { useFormatters } from "@/hooks/use-formatters"
import {
  describeAttachment,
  describeAttachmentOwner,
  describeAttachmentTime,
} from "@/i18n/describe-document"

export interface ViewerHeaderProps {
  attachment: AttachmentDetails
  /** False when the viewer was opened from a record, whose form removes attachments itself. */
  canDelete: boolean
}

export function ViewerHeader({ attachment, canDelete }: ViewerHeaderProps): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const formatters = useFormatters()
  const name = describeAttachment(attachment, t)
  const record = describeAttachmentOwner(attachment, t, formatters)

  return (
    <ScreenHeader
      title={name}
      subtitle={describeAttachmentTime(attachment, t, formatters)}
      right={
        canDelete &&
        canDeleteAttachment(attachment) && (
          <DeleteRecordButton
            projectId={attachment.projectId}
            label={t("documents.delete")}
            dialogTitle={t("common.deleteTitle", { name })}
            dialogMessage={
              record === null
                ? t("attachments.removeMessage")
                : t("documents.deleteOwnedMessage", { record })
            }
            deleteRecord={(transaction) => deleteAttachments(transaction, [attachment.id])}
          />
        )
      }
      onBack={() => navigation.goBack()}
    />
  )
}
