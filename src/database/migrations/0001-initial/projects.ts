export const PROJECT_TABLES_SQL = `
CREATE TABLE projects (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 120),
  client TEXT,
  site_address TEXT,
  start_date TEXT,
  planned_end_date TEXT,
  status TEXT NOT NULL CHECK (status IN ('planning', 'active', 'paused', 'completed')),
  default_vat_bp INTEGER NOT NULL CHECK (default_vat_bp BETWEEN 0 AND 10000),
  currency TEXT NOT NULL CHECK (length(currency) = 3),
  last_defect_number INTEGER NOT NULL CHECK (last_defect_number >= 0),
  created_at TEXT NOT NULL,
  updated_at TEXT NOT NULL,
  search_text TEXT NOT NULL
) STRICT;

CREATE TABLE settings (
  key TEXT PRIMARY KEY,
  value TEXT NOT NULL
) STRICT;
`
