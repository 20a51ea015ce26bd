export const COMPANY_TABLES_SQL = `
CREATE TABLE trades (
  id TEXT PRIMARY KEY,
  project_id TEXT NOT NULL REFERENCES projects (id) ON DELETE CASCADE,
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 120),
  budget_cents INTEGER CHECK (budget_cents BETWEEN 0 AND 100000000000),
  search_text TEXT NOT NULL
) STRICT;
CREATE INDEX trades_by_project ON trades (project_id, search_text);

CREATE TABLE companies (
  id TEXT PRIMARY KEY,
  project_id TEXT NOT NULL REFERENCES projects (id) ON DELETE CASCADE,
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 120),
  trade_id TEXT REFERENCES trades (id) ON DELETE SET NULL,
  address TEXT,
  note TEXT,
  name_search_text TEXT NOT NULL,
  search_text TEXT NOT NULL
) STRICT;
CREATE INDEX companies_by_project ON companies (project_id, name_search_text);
CREATE INDEX companies_by_trade ON companies (trade_id);

CREATE TABLE contacts (
  id TEXT PRIMARY KEY,
  company_id TEXT NOT NULL REFERENCES companies (id) ON DELETE CASCADE,
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 120),
  role TEXT,
  phone TEXT,
  email TEXT,
  search_text TEXT NOT NULL
) STRICT;
CREATE INDEX contacts_by_company ON contacts (company_id);
`
