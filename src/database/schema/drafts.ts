import { sqliteTable, text } from "drizzle-orm/sqlite-core"

import { FORM_NAMES, type FormValues } from "@/domain/entities/draft"

export const drafts = sqliteTable("drafts", {
  key: text().primaryKey(),
  formName: text({ enum: FORM_NAMES }).notNull(),
  projectId: text(),
  recordId: text(),
  baseValues: text({ mode: "json" }).$type<FormValues>().notNull(),
  editedValues: text({ mode: "json" }).$type<FormValues>().notNull(),
  removedAttachmentIds: text({ mode: "json" }).$type<string[]>().notNull(),
  /** Standalone photos that become the record's attachments when the form is saved. */
  linkedPhotoIds: text({ mode: "json" }).$type<string[]>().notNull().default([]),
})
