export const FINANCE_TABLES_SQL = `
CREATE TABLE invoices (
  id TEXT PRIMARY KEY,
  project_id TEXT NOT NULL REFERENCES projects (id) ON DELETE CASCADE,
  company_id TEXT REFERENCES companies (id) ON DELETE SET NULL,
  trade_id TEXT REFERENCES trades (id) ON DELETE SET NULL,
  kind TEXT NOT NULL CHECK (kind IN ('standard', 'progress', 'final', 'credit_note')),
  number TEXT NOT NULL CHECK (length(number) BETWEEN 1 AND 120),
  invoice_date TEXT NOT NULL,
  net_cents INTEGER NOT NULL CHECK (net_cents BETWEEN 0 AND 100000000000),
  vat_bp INTEGER NOT NULL CHECK (vat_bp BETWEEN 0 AND 10000),
  vat_adjustment_cents INTEGER NOT NULL CHECK (vat_adjustment_cents BETWEEN -100 AND 100),
  cumulative_net_cents INTEGER CHECK (cumulative_net_cents BETWEEN 0 AND 100000000000),
  billing_series_id TEXT,
  is_progress_credit INTEGER NOT NULL
    CHECK (is_progress_credit = 0 OR (is_progress_credit = 1 AND kind = 'credit_note')),
  is_final_credit INTEGER NOT NULL
    CHECK (is_final_credit = 0 OR (is_final_credit = 1 AND kind = 'credit_note')),
  credited_invoice_id TEXT REFERENCES invoices (id) ON DELETE SET NULL DEFERRABLE INITIALLY DEFERRED,
  due_date TEXT,
  discount_bp INTEGER NOT NULL CHECK (discount_bp BETWEEN 0 AND 2000),
  discount_basis_cents INTEGER CHECK (discount_basis_cents BETWEEN 0 AND 100000000000),
  discount_deadline TEXT,
  discount_recipient TEXT,
  discount_taken INTEGER NOT NULL CHECK (discount_taken IN (0, 1)),
  deduction_cents INTEGER NOT NULL CHECK (deduction_cents BETWEEN 0 AND 100000000000),
  deduction_reason TEXT,
  retention_cents INTEGER NOT NULL CHECK (retention_cents BETWEEN 0 AND 100000000000),
  retention_bp INTEGER CHECK (retention_bp BETWEEN 0 AND 10000),
  retention_due_date TEXT,
  note TEXT,
  created_at TEXT NOT NULL,
  total_net_cents INTEGER NOT NULL,
  gross_cents INTEGER NOT NULL,
  discount_cents INTEGER NOT NULL,
  retained_cents INTEGER NOT NULL,
  paid_date TEXT,
  paid_cents INTEGER NOT NULL,
  open_cents INTEGER NOT NULL,
  overpaid_cents INTEGER NOT NULL,
  search_text TEXT NOT NULL
) STRICT;
CREATE INDEX invoices_by_project ON invoices (project_id, invoice_date, created_at, id, kind);
CREATE INDEX invoice_amounts_by_trade ON invoices (
  project_id, trade_id, total_net_cents, gross_cents, paid_cents, open_cents, overpaid_cents,
  deduction_cents, retained_cents, discount_cents, discount_taken, discount_deadline, due_date
);
CREATE INDEX invoices_by_number ON invoices (project_id, number COLLATE NOCASE);
CREATE INDEX invoices_by_company ON invoices (company_id, open_cents);
CREATE INDEX invoices_by_trade ON invoices (trade_id);
CREATE INDEX invoices_by_credited_invoice ON invoices (credited_invoice_id)
  WHERE credited_invoice_id IS NOT NULL;
CREATE INDEX open_invoices_by_project ON invoices (project_id, due_date, open_cents)
  WHERE open_cents <> 0;
CREATE INDEX payable_invoices_by_due_date ON invoices (due_date) WHERE open_cents > 0;
CREATE INDEX discountable_invoices_by_deadline ON invoices (discount_deadline)
  WHERE open_cents > 0 AND discount_cents > 0 AND discount_taken = 0;
CREATE INDEX retained_invoices_by_due_date ON invoices (retention_due_date)
  WHERE retained_cents > 0;
CREATE INDEX invoices_by_billing_series
  ON invoices (billing_series_id, invoice_date, created_at) WHERE billing_series_id IS NOT NULL;
CREATE INDEX series_invoices_by_company_and_trade
  ON invoices (project_id, company_id, trade_id) WHERE billing_series_id IS NOT NULL;
CREATE INDEX series_invoices_by_project
  ON invoices (project_id, invoice_date, created_at) WHERE billing_series_id IS NOT NULL;

CREATE TABLE invoice_vat_lines (
  id TEXT PRIMARY KEY,
  invoice_id TEXT NOT NULL REFERENCES invoices (id) ON DELETE CASCADE,
  sort_index INTEGER NOT NULL,
  net_cents INTEGER NOT NULL CHECK (net_cents BETWEEN -100000000000 AND 100000000000),
  vat_bp INTEGER NOT NULL CHECK (vat_bp BETWEEN 0 AND 10000)
) STRICT;
CREATE INDEX invoice_vat_lines_by_invoice ON invoice_vat_lines (invoice_id, sort_index);

CREATE TABLE payments (
  id TEXT PRIMARY KEY,
  invoice_id TEXT NOT NULL REFERENCES invoices (id) ON DELETE CASCADE,
  sort_index INTEGER NOT NULL,
  date TEXT NOT NULL,
  amount_cents INTEGER NOT NULL CHECK (amount_cents BETWEEN 0 AND 100000000000),
  is_retention_payout INTEGER NOT NULL CHECK (is_retention_payout IN (0, 1))
) STRICT;
CREATE INDEX payments_by_invoice ON payments (invoice_id, date, amount_cents);

CREATE TABLE cost_items (
  id TEXT PRIMARY KEY,
  project_id TEXT NOT NULL REFERENCES projects (id) ON DELETE CASCADE,
  trade_id TEXT REFERENCES trades (id) ON DELETE SET NULL,
  title TEXT NOT NULL CHECK (length(title) BETWEEN 1 AND 120),
  category TEXT NOT NULL CHECK (category IN ('additional', 'misc')),
  net_cents INTEGER NOT NULL CHECK (net_cents BETWEEN 0 AND 100000000000),
  vat_bp INTEGER NOT NULL CHECK (vat_bp BETWEEN 0 AND 10000),
  vat_adjustment_cents INTEGER NOT NULL CHECK (vat_adjustment_cents BETWEEN -100 AND 100),
  date TEXT NOT NULL,
  note TEXT,
  created_at TEXT NOT NULL,
  gross_cents INTEGER NOT NULL CHECK (gross_cents >= 0),
  search_text TEXT NOT NULL
) STRICT;
CREATE INDEX cost_items_by_project ON cost_items (project_id, date, created_at, id);
CREATE INDEX cost_items_by_trade ON cost_items (trade_id);
`
