import type { CostItem } from "@/domain/entities/cost-item"
import type { Invoice } from "@/domain/entities/invoice"
import {
  calculateInvoices,
  type CalculatedInvoice,
  type InvoiceTables,
} from "@/domain/finances/calculated-invoice"
import type { StoredInvoiceAmounts } from "@/domain/finances/invoice-amounts"
import { listInvoiceViolations, type RuleViolation } from "@/domain/finances/rule-violations"
import { calculateGrossCents } from "@/domain/money"

export interface FinanceTables extends InvoiceTables {
  costItems: readonly CostItem[]
}

export interface RecordViolation {
  tableName: "invoices" | "costItems"
  recordId: string
  violation: RuleViolation
}

export interface DerivedProjectAmounts {
  /** In the order of the input. Each row has every column except `searchText`. */
  invoices: (Invoice & StoredInvoiceAmounts)[]
  costItems: (CostItem & { grossCents: number })[]
  /** The rows may be stored only when this is empty. */
  violations: RecordViolation[]
}

function listProjectInvoiceViolations(invoices: CalculatedInvoice[]): RecordViolation[] {
  const creditableIds = new Set(
    invoices.filter((invoice) => invoice.kind !== "credit_note").map((invoice) => invoice.id),
  )
  return invoices.flatMap((invoice) => {
    const { id: recordId, creditedInvoiceId } = invoice
    const violations = listInvoiceViolations(invoice, invoice.creditedCents)
    if (creditedInvoiceId !== null && !creditableIds.has(creditedInvoiceId)) {
      violations.push("invalid_credited_invoice")
    }
    return violations.map((violation) => ({ tableName: "invoices", recordId, violation }))
  })
}

/** Derives the stored amounts of one project's entered rows, for an import or a bulk insert. */
export function deriveProjectAmounts(tables: FinanceTables): DerivedProjectAmounts {
  const invoices = calculateInvoices(tables)
  const costItems = tables.costItems.map((costItem) => ({
    ...costItem,
    grossCents: calculateGrossCents(costItem),
  }))

  const violations = listProjectInvoiceViolations(invoices)
  for (const { id } of costItems.filter((costItem) => costItem.grossCents < 0)) {
    violations.push({ tableName: "costItems", recordId: id, violation: "negative_gross" })
  }
  return { invoices, costItems, violations }
}
