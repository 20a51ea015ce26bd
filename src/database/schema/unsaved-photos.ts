import { sqliteTable, text } from "drizzle-orm/sqlite-core"

import type { AttachmentTarget } from "@/domain/entities/attachment"

export const unsavedPhotos = sqliteTable("unsaved_photos", {
  /** Not a URI, because the path of the cache directory changes when iOS updates the app. */
  fileName: text().primaryKey(),
  takenAt: text(),
  target: text({ mode: "json" }).$type<AttachmentTarget>().notNull(),
  projectId: text().notNull(),
  /** The target's draft. It becomes null when that draft is saved or discarded. */
  draftKey: text(),
})
