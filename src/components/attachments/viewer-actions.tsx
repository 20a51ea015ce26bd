import { useNavigation } from "@react-navigation/native"
import PenLine from "lucide-react-native/icons/pen-line"
import TextCursorInput from "lucide-react-native/icons/text-cursor-input"
import { useState, type ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { ShareAttachmentButton } from "@/components/attachments/share-attachment-button"
import { TitleSheet } from "@/components/attachments/title-sheet"
import { ToolButton } from "@/components/attachments/tool-button"
import { Text } from "@/components/ui/text"
import { setAttachmentTitle } from "@/database/repositories/attachment-repository"
import { isPhoto } from "@/domain/attachments/photo"
import { canEditAttachment, type AttachmentDetails } from "@/domain/documents/attachment-details"
import { optionalNameField } from "@/domain/form-fields"

export interface ViewerActionsProps {
  attachment: AttachmentDetails
}

export function ViewerActions({ attachment }: ViewerActionsProps): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const [isTitleSheetOpen, setIsTitleSheetOpen] = useState(false)
  const canEdit = canEditAttachment(attachment)

  return (
    <View className="flex-row gap-2 border-t border-border px-4">
      <ShareAttachmentButton attachment={attachment} />
      {canEdit && isPhoto(attachment) && (
        <ToolButton
          variant="ghost"
          icon={PenLine}
          label={t("attachments.markup.title")}
          onPress={() => navigation.navigate("PhotoMarkup", { attachmentId: attachment.id })}
        />
      )}
      {canEdit ? (
        <ToolButton
          variant="ghost"
          icon={TextCursorInput}
          label={t("documents.editTitle")}
          onPress={() => setIsTitleSheetOpen(true)}
        />
      ) : (
        <Text variant="caption" tone="muted" className="flex-2 self-center">
          {t("documents.signedNotice")}
        </Text>
      )}
      {isTitleSheetOpen && (
        <TitleSheet
          projectId={attachment.projectId}
          recordId={attachment.id}
          savedTitle={attachment.title}
          titleField={optionalNameField}
          saveTitle={(transaction, title) => setAttachmentTitle(transaction, attachment, title)}
          onClose={() => setIsTitleSheetOpen(false)}
        />
      )}
    </View>
  )
}
