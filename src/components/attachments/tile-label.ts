import type { TFunction } from "i18next"

import { isPhoto } from "@/domain/attachments/photo"
import type { Attachment } from "@/domain/entities/attachment"

/** Returns the title, or "Photo 2" for an untitled photo at index 1 of its record. */
export function formatTileLabel(attachment: Attachment, index: number, t: TFunction): string {
  const untitledKey = isPhoto(attachment) ? "attachments.photoNumber" : "attachments.fileNumber"
  return attachment.title ?? t(untitledKey, { number: index + 1 })
}
