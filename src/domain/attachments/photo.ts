import type { Attachment, AttachmentKind } from "@/domain/entities/attachment"

/** The columns that are null for any attachment other than a photo. */
export interface PhotoColumns {
  thumbnailUri: string
  widthPixels: number
  heightPixels: number
}

export type Photo = Attachment & PhotoColumns

/** True for every stored image, including a photographed receipt. */
export function isPhoto<Row extends Attachment>(attachment: Row): attachment is Row & PhotoColumns {
  const { thumbnailUri, widthPixels, heightPixels } = attachment
  return thumbnailUri !== null && widthPixels !== null && heightPixels !== null
}

export interface DocumentFilter {
  projectId: string
  kind: AttachmentKind | "all"
}

/** The photos that the viewer pages through: those of one record, or those of the Documents tab. */
export type PhotoSelection = { initialAttachmentId: string } & (
  | { attachmentIds: string[] }
  | { documentFilter: DocumentFilter }
)
