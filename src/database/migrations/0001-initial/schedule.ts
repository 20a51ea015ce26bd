export const SCHEDULE_TABLES_SQL = `
CREATE TABLE schedule_phases (
  id TEXT PRIMARY KEY,
  project_id TEXT NOT NULL REFERENCES projects (id) ON DELETE CASCADE,
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 120),
  trade_id TEXT REFERENCES trades (id) ON DELETE SET NULL,
  company_id TEXT REFERENCES companies (id) ON DELETE SET NULL,
  start TEXT NOT NULL,
  "end" TEXT NOT NULL CHECK ("end" >= start),
  percent_done INTEGER NOT NULL CHECK (percent_done BETWEEN 0 AND 100),
  milestone INTEGER NOT NULL CHECK (milestone = 0 OR (milestone = 1 AND "end" = start))
) STRICT;
CREATE INDEX schedule_phases_by_project ON schedule_phases (project_id, start, "end", id);
CREATE INDEX schedule_phases_by_trade ON schedule_phases (trade_id);
CREATE INDEX schedule_phases_by_company ON schedule_phases (company_id);
`
