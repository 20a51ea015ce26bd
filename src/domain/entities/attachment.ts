import { z } from "zod"

import { countSchema, idSchema, instantSchema, nameSchema } from "@/domain/entities/column-schemas"
import { markupShapeSchema } from "@/domain/entities/markup"

export const ATTACHMENT_OWNER_TYPES = [
  "invoice",
  "cost",
  "defect",
  "diary",
  "drawing",
  "project",
] as const
export type AttachmentOwnerType = (typeof ATTACHMENT_OWNER_TYPES)[number]

export const ATTACHMENT_KINDS = ["photo", "receipt", "document"] as const
export type AttachmentKind = (typeof ATTACHMENT_KINDS)[number]

export const JPEG_MIME_TYPE = "image/jpeg"
export const PDF_MIME_TYPE = "application/pdf"

const crc32Schema = z.uint32()
const pixelCountSchema = z.int().min(1)

export const attachmentSchema = z.object({
  id: idSchema,
  projectId: idSchema,
  ownerType: z.enum(ATTACHMENT_OWNER_TYPES),
  /** Null for a standalone document, whose `ownerType` is "project". */
  ownerId: idSchema.nullable(),
  /** The history row that added this repair photo to its defect. */
  defectEventId: idSchema.nullable(),
  kind: z.enum(ATTACHMENT_KINDS),
  /** Ascending in the order of addition, per project. */
  sortIndex: countSchema,
  title: nameSchema.nullable(),
  /** The name that a picked file had. Null for a photo. */
  originalFileName: z.string().min(1).nullable(),
  mimeType: z.string().min(1),
  /** Relative to the data directory, which iOS moves on update. */
  fileUri: z.string().min(1),
  sizeBytes: countSchema,
  crc32: crc32Schema,
  /** The thumbnail and pixel fields are set for an image and null for any other file. */
  thumbnailUri: z.string().min(1).nullable(),
  thumbnailSizeBytes: countSchema.nullable(),
  thumbnailCrc32: crc32Schema.nullable(),
  widthPixels: pixelCountSchema.nullable(),
  heightPixels: pixelCountSchema.nullable(),
  markup: z.array(markupShapeSchema),
  takenAt: instantSchema.nullable(),
  createdAt: instantSchema,
})
export type Attachment = z.infer<typeof attachmentSchema>

/** Where a new attachment belongs: to a saved record, or to a draft until its form is saved. */
export const attachmentTargetSchema = attachmentSchema
  .pick({ projectId: true, ownerType: true, ownerId: true, kind: true })
  .extend({ draftKey: z.string().nullable() })
export type AttachmentTarget = z.infer<typeof attachmentTargetSchema>
