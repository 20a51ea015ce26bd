/**
 * Rejects `event` for a row whose entry is signed. `entryIds` lists the row's references to the entry.
 * A cascade runs after its parent row is deleted, so deleting the entry or its project succeeds.
 */
function buildRejectTriggerSql(name: string, event: string, entryIds: string): string {
  return `
CREATE TRIGGER reject_signed_${name} BEFORE ${event}
WHEN EXISTS (
  SELECT 1 FROM diary_entries JOIN projects ON projects.id = diary_entries.project_id
  WHERE diary_entries.id IN (${entryIds}) AND diary_entries.signed_at IS NOT NULL
)
BEGIN
  SELECT RAISE(ABORT, '${name} is rejected: the diary entry is signed');
END;`
}

/** A signed entry accepts new additions and can be deleted as a whole. Nothing else can change. */
export const SIGNED_DIARY_TRIGGERS_SQL = [
  buildRejectTriggerSql("entry_update", "UPDATE ON diary_entries", "old.id"),
  buildRejectTriggerSql("attendance_insert", "INSERT ON diary_attendances", "new.diary_entry_id"),
  buildRejectTriggerSql(
    "attendance_update",
    // Excludes `company_id`, which is set to NULL when the company is deleted.
    "UPDATE OF diary_entry_id, sort_index, company_name, worker_count ON diary_attendances",
    "old.diary_entry_id, new.diary_entry_id",
  ),
  buildRejectTriggerSql("attendance_delete", "DELETE ON diary_attendances", "old.diary_entry_id"),
  buildRejectTriggerSql("addition_update", "UPDATE ON diary_additions", "old.diary_entry_id"),
  buildRejectTriggerSql("addition_delete", "DELETE ON diary_additions", "old.diary_entry_id"),
  buildRejectTriggerSql("attachment_insert", "INSERT ON attachments", "new.owner_id"),
  buildRejectTriggerSql("attachment_update", "UPDATE ON attachments", "old.owner_id, new.owner_id"),
  buildRejectTriggerSql("attachment_delete", "DELETE ON attachments", "old.owner_id"),
].join("\n")
