import { useNavigation } from "@react-navigation/native"

import { isPhoto } from "@/domain/attachments/photo"
import type { Attachment } from "@/domain/entities/attachment"

/** Returns a function that opens one of a record's attachments in the matching viewer. */
export function useOpenAttachment(
  recordAttachments: Attachment[],
): (attachment: Attachment) => void {
  const navigation = useNavigation()
  return (attachment) => {
    if (isPhoto(attachment)) {
      const attachmentIds = recordAttachments.filter(isPhoto).map(({ id }) => id)
      navigation.navigate("PhotoViewer", { attachmentIds, initialAttachmentId: attachment.id })
    } else {
      navigation.navigate("DocumentViewer", { attachmentId: attachment.id })
    }
  }
}
