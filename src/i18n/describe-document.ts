import type { TFunction } from "i18next"

import { getAttachmentDate, type AttachmentDetails } from "@/domain/documents/attachment-details"
import { sanitizeFileStem } from "@/domain/file-names"
import type { Formatters } from "@/i18n/formatters"

/** Names the attachment's record. Returns null for a standalone document and in a draft. */
export function describeAttachmentOwner(
  { invoiceNumber, costTitle, defectNumber, defectTitle, diaryDate }: AttachmentDetails,
  t: TFunction,
  { formatDate }: Formatters,
): string | null {
  if (invoiceNumber !== null) return t("documents.owners.invoice", { number: invoiceNumber })
  if (defectNumber !== null)
    return t("documents.owners.defect", { number: defectNumber, title: defectTitle })
  if (diaryDate !== null)
    return t("documents.owners.diary", { date: formatDate(diaryDate, "dayMonth") })
  return costTitle
}

/** Returns the title, or the name of the attachment's kind. */
export function describeAttachment({ title, kind }: AttachmentDetails, t: TFunction): string {
  return title ?? t(`documents.kinds.${kind}`)
}

export function describeAttachmentTime(
  { takenAt, createdAt }: AttachmentDetails,
  t: TFunction,
  { formatInstant }: Formatters,
): string {
  return takenAt === null
    ? t("attachments.viewer.addedAt", { time: formatInstant(createdAt) })
    : t("attachments.viewer.takenAt", { time: formatInstant(takenAt) })
}

/** Returns the name, without extension, under which another app receives the file. */
export function buildSharedFileStem(
  attachment: AttachmentDetails,
  t: TFunction,
  formatters: Formatters,
): string {
  const kindName = t(`documents.kinds.${attachment.kind}`)
  if (attachment.title !== null) return sanitizeFileStem(attachment.title, kindName)

  const stem = sanitizeFileStem(describeAttachmentOwner(attachment, t, formatters) ?? "", kindName)
  // The number keeps the untitled photos of one record and day from overwriting each other.
  return `${stem} ${getAttachmentDate(attachment)} (${attachment.sortIndex + 1})`
}
