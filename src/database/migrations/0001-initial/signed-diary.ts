function buildSignedCondition(entryId: string): string {
  // A cascade runs after its parent row is deleted, so the join exempts the deletion of a project.
  return `EXISTS (
  SELECT 1 FROM diary_entries JOIN projects ON projects.id = diary_entries.project_id
  WHERE diary_entries.id = ${entryId} AND diary_entries.signed_at IS NOT NULL
)`
}

function buildRejectTriggerSql(
  tableName: string,
  operation: "insert" | "update" | "delete",
  condition: string,
): string {
  return `
CREATE TRIGGER reject_signed_${tableName}_${operation} BEFORE ${operation} ON ${tableName}
WHEN ${condition}
BEGIN
  SELECT RAISE(ABORT, 'Cannot ${operation} a row of ${tableName}: the diary entry is signed');
END;`
}

/** Deleting a company sets `company_id` to NULL and changes no other column. */
const IS_COMPANY_UNLINKED = `new.company_id IS NULL
  AND (new.diary_entry_id, new.sort_index, new.company_name, new.worker_count)
    = (old.diary_entry_id, old.sort_index, old.company_name, old.worker_count)`

const WAS_ENTRY_SIGNED = buildSignedCondition("old.id")
const IS_OLD_PARENT_SIGNED = buildSignedCondition("old.diary_entry_id")
const IS_NEW_PARENT_SIGNED = buildSignedCondition("new.diary_entry_id")
const IS_OLD_OWNER_SIGNED = buildSignedCondition("old.owner_id")
const IS_NEW_OWNER_SIGNED = buildSignedCondition("new.owner_id")

/**
 * Makes a signed entry immutable, with its attendances, photos and additions. Only further additions
 * can be inserted. An import inserts the entry after these rows, whose foreign keys are deferred.
 */
export const SIGNED_DIARY_TRIGGERS_SQL = [
  buildRejectTriggerSql("diary_entries", "update", WAS_ENTRY_SIGNED),
  buildRejectTriggerSql("diary_entries", "delete", WAS_ENTRY_SIGNED),
  buildRejectTriggerSql("diary_attendances", "insert", IS_NEW_PARENT_SIGNED),
  buildRejectTriggerSql(
    "diary_attendances",
    "update",
    `(${IS_OLD_PARENT_SIGNED} OR ${IS_NEW_PARENT_SIGNED}) AND NOT (${IS_COMPANY_UNLINKED})`,
  ),
  buildRejectTriggerSql("diary_attendances", "delete", IS_OLD_PARENT_SIGNED),
  buildRejectTriggerSql("diary_additions", "update", IS_OLD_PARENT_SIGNED),
  buildRejectTriggerSql("diary_additions", "delete", IS_OLD_PARENT_SIGNED),
  buildRejectTriggerSql("attachments", "insert", IS_NEW_OWNER_SIGNED),
  buildRejectTriggerSql(
    "attachments",
    "update",
    `${IS_OLD_OWNER_SIGNED} OR ${IS_NEW_OWNER_SIGNED}`,
  ),
  buildRejectTriggerSql("attachments", "delete", IS_OLD_OWNER_SIGNED),
].join("\n")
