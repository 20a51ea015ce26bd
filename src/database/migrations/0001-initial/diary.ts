export const DIARY_TABLES_SQL = `
CREATE TABLE diary_entries (
  id TEXT PRIMARY KEY,
  project_id TEXT NOT NULL REFERENCES projects (id) ON DELETE CASCADE,
  date TEXT NOT NULL,
  author TEXT,
  weather TEXT,
  temperature_c REAL,
  workers INTEGER CHECK (workers >= 0),
  work_done TEXT NOT NULL,
  incidents TEXT,
  signer_name TEXT,
  signed_at TEXT,
  created_at TEXT NOT NULL,
  search_text TEXT NOT NULL,
  signature TEXT,
  CHECK ((signature IS NULL) = (signed_at IS NULL))
) STRICT;
CREATE INDEX diary_entries_by_project ON diary_entries (project_id, date, created_at, id);

CREATE TABLE diary_attendances (
  id TEXT PRIMARY KEY,
  diary_entry_id TEXT NOT NULL REFERENCES diary_entries (id) ON DELETE CASCADE,
  sort_index INTEGER NOT NULL,
  company_id TEXT REFERENCES companies (id) ON DELETE SET NULL,
  company_name TEXT NOT NULL,
  worker_count INTEGER NOT NULL CHECK (worker_count >= 0),
  search_text TEXT NOT NULL
) STRICT;
CREATE INDEX diary_attendances_by_entry ON diary_attendances (diary_entry_id, sort_index);
CREATE INDEX diary_attendances_by_company ON diary_attendances (company_id);

CREATE TABLE diary_additions (
  id TEXT PRIMARY KEY,
  diary_entry_id TEXT NOT NULL REFERENCES diary_entries (id) ON DELETE CASCADE,
  sort_index INTEGER NOT NULL,
  author TEXT,
  text TEXT NOT NULL,
  created_at TEXT NOT NULL,
  search_text TEXT NOT NULL
) STRICT;
CREATE INDEX diary_additions_by_entry ON diary_additions (diary_entry_id, sort_index);
`
