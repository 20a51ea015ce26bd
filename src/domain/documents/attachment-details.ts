import type { PhotoColumns } from "@/domain/attachments/photo"
import { getCalendarDate } from "@/domain/calendar-date"
import type { Attachment } from "@/domain/entities/attachment"

/** An attachment with the columns that name its record. Those of other record types are null. */
export interface AttachmentDetails extends Attachment {
  invoiceNumber: string | null
  costTitle: string | null
  defectNumber: number | null
  defectTitle: string | null
  diaryDate: string | null
  diarySignedAt: string | null
}

export type PhotoDetails = AttachmentDetails & PhotoColumns

export type AttachmentTimes = Pick<Attachment, "takenAt" | "createdAt">

/** Returns the local day on which a photo was taken, or else the day on which it was added. */
export function getAttachmentDate({ takenAt, createdAt }: AttachmentTimes): string {
  return getCalendarDate(new Date(takenAt ?? createdAt))
}

export function canEditAttachment({ diarySignedAt }: AttachmentDetails): boolean {
  return diarySignedAt === null
}

/** A repair photo is part of a history row, which cannot be edited. */
export function canDeleteAttachment(attachment: AttachmentDetails): boolean {
  return canEditAttachment(attachment) && attachment.defectEventId === null
}
