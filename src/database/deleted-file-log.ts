import { sqliteTable, text } from "drizzle-orm/sqlite-core"

import type { Transaction } from "@/database/database"
import { listAttachmentFileUris } from "@/domain/attachment-files"

/**
 * Records the files of every deleted attachment row, including rows deleted by a cascade, so that no
 * repository has to list the files of the records that it deletes.
 */
export const DELETED_FILE_LOG_SQL = `
CREATE TEMP TABLE IF NOT EXISTS deleted_files (file_uri TEXT NOT NULL, thumbnail_uri TEXT);
CREATE TEMP TRIGGER IF NOT EXISTS log_deleted_files AFTER DELETE ON main.attachments
BEGIN
  INSERT INTO deleted_files VALUES (old.file_uri, old.thumbnail_uri);
END;
`

const deletedFiles = sqliteTable("deleted_files", {
  fileUri: text().notNull(),
  thumbnailUri: text(),
})

/** Returns the logged file URIs and empties the log. */
export async function drainDeletedFileLog({ executor }: Transaction): Promise<string[]> {
  const rows = await executor.delete(deletedFiles).returning()
  return rows.flatMap(listAttachmentFileUris)
}
