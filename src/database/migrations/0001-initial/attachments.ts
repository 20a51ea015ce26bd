import { SIGNED_DIARY_TRIGGERS_SQL } from "@/database/migrations/0001-initial/signed-diary"

/** Tables whose rows `drafts.record_id` or `attachments.owner_id` can refer to. */
const OWNER_TABLE_NAMES = [
  "trades",
  "companies",
  "contacts",
  "invoices",
  "cost_items",
  "defects",
  "drawings",
  "diary_entries",
  "schedule_phases",
]

/** A foreign key refers to one table only, so these two columns cascade through triggers. */
function buildCascadeTriggerSql(tableName: string): string {
  return `
CREATE TRIGGER cascade_${tableName}_delete AFTER DELETE ON ${tableName}
BEGIN
  DELETE FROM attachments WHERE owner_id = old.id;
  DELETE FROM drafts WHERE record_id = old.id;
END;`
}

/** Enforces `owner_id` as a foreign key. An import refuses an attachment whose owner does not exist. */
function buildOwnerTriggerSql(name: string, event: string): string {
  return `
CREATE TRIGGER ${name} BEFORE ${event} ON attachments
WHEN new.owner_id IS NOT NULL AND new.project_id IS NOT CASE new.owner_type
  WHEN 'invoice' THEN (SELECT project_id FROM invoices WHERE id = new.owner_id)
  WHEN 'cost' THEN (SELECT project_id FROM cost_items WHERE id = new.owner_id)
  WHEN 'defect' THEN (SELECT project_id FROM defects WHERE id = new.owner_id)
  WHEN 'diary' THEN (SELECT project_id FROM diary_entries WHERE id = new.owner_id)
  WHEN 'drawing' THEN (SELECT project_id FROM drawings WHERE id = new.owner_id)
END
BEGIN
  SELECT RAISE(ABORT, 'owner_id constraint failed: the project has no such record');
END;`
}

export const ATTACHMENT_TABLES_SQL = `
CREATE TABLE drafts (
  key TEXT PRIMARY KEY,
  form_name TEXT NOT NULL,
  project_id TEXT REFERENCES projects (id) ON DELETE CASCADE,
  record_id TEXT,
  base_values TEXT NOT NULL,
  edited_values TEXT NOT NULL,
  removed_attachment_ids TEXT NOT NULL,
  linked_photo_ids TEXT NOT NULL DEFAULT '[]'
) STRICT;
CREATE INDEX drafts_by_record ON drafts (record_id);

CREATE TABLE unsaved_photos (
  file_name TEXT PRIMARY KEY,
  taken_at TEXT,
  target TEXT NOT NULL,
  project_id TEXT NOT NULL REFERENCES projects (id) ON DELETE CASCADE,
  draft_key TEXT REFERENCES drafts (key) ON DELETE SET NULL
) STRICT;
CREATE INDEX unsaved_photos_by_project ON unsaved_photos (project_id);
CREATE INDEX unsaved_photos_by_draft ON unsaved_photos (draft_key);

CREATE TABLE attachments (
  id TEXT PRIMARY KEY,
  project_id TEXT NOT NULL REFERENCES projects (id) ON DELETE CASCADE,
  owner_type TEXT NOT NULL
    CHECK (owner_type IN ('invoice', 'cost', 'defect', 'diary', 'drawing', 'project')),
  owner_id TEXT,
  draft_key TEXT REFERENCES drafts (key) ON DELETE CASCADE,
  defect_event_id TEXT REFERENCES defect_events (id) ON DELETE CASCADE,
  kind TEXT NOT NULL CHECK (kind IN ('photo', 'receipt', 'document')),
  sort_index INTEGER NOT NULL,
  title TEXT,
  original_file_name TEXT,
  mime_type TEXT NOT NULL,
  file_uri TEXT NOT NULL UNIQUE,
  size_bytes INTEGER NOT NULL CHECK (size_bytes >= 0),
  crc32 INTEGER NOT NULL,
  thumbnail_uri TEXT UNIQUE,
  thumbnail_size_bytes INTEGER,
  thumbnail_crc32 INTEGER,
  width_pixels INTEGER,
  height_pixels INTEGER,
  taken_at TEXT,
  created_at TEXT NOT NULL,
  search_text TEXT NOT NULL,
  markup TEXT NOT NULL,
  CHECK ((owner_id IS NULL) = (owner_type = 'project' OR draft_key IS NOT NULL))
) STRICT;
CREATE INDEX attachments_by_project ON attachments (project_id, sort_index);
CREATE INDEX documents_by_time
  ON attachments (project_id, coalesce(taken_at, created_at), sort_index, kind)
  WHERE draft_key IS NULL AND owner_type <> 'drawing';
CREATE INDEX attachments_by_owner ON attachments (owner_id, sort_index);
CREATE INDEX attachments_by_draft ON attachments (draft_key) WHERE draft_key IS NOT NULL;
CREATE INDEX attachments_by_defect_event ON attachments (defect_event_id)
  WHERE defect_event_id IS NOT NULL;

CREATE TRIGGER cascade_attachments_delete AFTER DELETE ON attachments
BEGIN
  DELETE FROM drafts WHERE record_id = old.id;
END;
${OWNER_TABLE_NAMES.map(buildCascadeTriggerSql).join("\n")}
${buildOwnerTriggerSql("check_owner_on_insert", "INSERT")}
${buildOwnerTriggerSql("check_owner_on_update", "UPDATE OF owner_type, owner_id")}
${SIGNED_DIARY_TRIGGERS_SQL}
`
