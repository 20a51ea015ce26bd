import { integer, sqliteTable, text } from "drizzle-orm/sqlite-core"

import { ATTACHMENT_KINDS, ATTACHMENT_OWNER_TYPES } from "@/domain/entities/attachment"
import type { MarkupShape } from "@/domain/entities/markup"

export const attachments = sqliteTable("attachments", {
  id: text().primaryKey(),
  projectId: text().notNull(),
  ownerType: text({ enum: ATTACHMENT_OWNER_TYPES }).notNull(),
  ownerId: text(),
  /** Set, with a null `ownerId`, until the form that added the attachment is saved. */
  draftKey: text(),
  defectEventId: text(),
  kind: text({ enum: ATTACHMENT_KINDS }).notNull(),
  sortIndex: integer().notNull(),
  title: text(),
  originalFileName: text(),
  mimeType: text().notNull(),
  fileUri: text().notNull(),
  sizeBytes: integer().notNull(),
  crc32: integer().notNull(),
  thumbnailUri: text(),
  thumbnailSizeBytes: integer(),
  thumbnailCrc32: integer(),
  widthPixels: integer(),
  heightPixels: integer(),
  takenAt: text(),
  createdAt: text().notNull(),
  searchText: text().notNull(),
  markup: text({ mode: "json" }).$type<MarkupShape[]>().notNull(),
})
