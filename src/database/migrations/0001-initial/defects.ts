export const DEFECT_TABLES_SQL = `
CREATE TABLE defects (
  id TEXT PRIMARY KEY,
  project_id TEXT NOT NULL REFERENCES projects (id) ON DELETE CASCADE,
  number INTEGER NOT NULL CHECK (number >= 1),
  title TEXT NOT NULL CHECK (length(title) BETWEEN 1 AND 120),
  description TEXT,
  location TEXT,
  trade_id TEXT REFERENCES trades (id) ON DELETE SET NULL,
  company_id TEXT REFERENCES companies (id) ON DELETE SET NULL,
  contact_id TEXT REFERENCES contacts (id) ON DELETE SET NULL,
  deadline TEXT,
  status TEXT NOT NULL CHECK (status IN ('open', 'in_progress', 'fixed', 'accepted')),
  reminder_id TEXT,
  created_at TEXT NOT NULL,
  search_text TEXT NOT NULL
) STRICT;
CREATE UNIQUE INDEX defects_by_project ON defects (project_id, number);
CREATE INDEX defects_by_status ON defects (project_id, status, deadline);
CREATE INDEX defects_by_status_and_number ON defects (project_id, status, number);
CREATE INDEX defects_by_trade ON defects (trade_id);
CREATE INDEX defects_by_company ON defects (company_id, status);
CREATE INDEX defects_by_contact ON defects (contact_id);
CREATE INDEX unresolved_defects_by_deadline ON defects (deadline)
  WHERE status IN ('open', 'in_progress');
CREATE INDEX defects_by_reminder ON defects (reminder_id) WHERE reminder_id IS NOT NULL;

CREATE TABLE defect_events (
  id TEXT PRIMARY KEY,
  defect_id TEXT NOT NULL REFERENCES defects (id) ON DELETE CASCADE,
  sort_index INTEGER NOT NULL,
  kind TEXT NOT NULL
    CHECK (kind IN ('status', 'deadline', 'company', 'comment', 'photo', 'notice')),
  from_status TEXT CHECK (from_status IN ('open', 'in_progress', 'fixed', 'accepted')),
  to_status TEXT NOT NULL CHECK (to_status IN ('open', 'in_progress', 'fixed', 'accepted')),
  from_value TEXT,
  to_value TEXT,
  comment TEXT,
  at TEXT NOT NULL,
  search_text TEXT NOT NULL
) STRICT;
CREATE UNIQUE INDEX defect_events_by_defect ON defect_events (defect_id, sort_index);
CREATE INDEX commented_defect_events ON defect_events (search_text) WHERE search_text <> '';

CREATE TRIGGER reject_defect_event_update BEFORE UPDATE ON defect_events
BEGIN
  SELECT RAISE(ABORT, 'defect_events rows are immutable');
END;

CREATE TABLE drawings (
  id TEXT PRIMARY KEY,
  project_id TEXT NOT NULL REFERENCES projects (id) ON DELETE CASCADE,
  title TEXT NOT NULL CHECK (length(title) BETWEEN 1 AND 120),
  source_attachment_id TEXT
    REFERENCES attachments (id) ON DELETE SET NULL DEFERRABLE INITIALLY DEFERRED,
  page_number INTEGER CHECK (page_number >= 1),
  created_at TEXT NOT NULL,
  search_text TEXT NOT NULL
) STRICT;
CREATE INDEX drawings_by_project ON drawings (project_id);
CREATE INDEX drawings_by_source_attachment ON drawings (source_attachment_id);

CREATE TABLE defect_pins (
  defect_id TEXT PRIMARY KEY REFERENCES defects (id) ON DELETE CASCADE,
  drawing_id TEXT NOT NULL REFERENCES drawings (id) ON DELETE CASCADE,
  x_fraction REAL NOT NULL CHECK (x_fraction BETWEEN 0 AND 1),
  y_fraction REAL NOT NULL CHECK (y_fraction BETWEEN 0 AND 1)
) STRICT;
CREATE INDEX defect_pins_by_drawing ON defect_pins (drawing_id);
`
