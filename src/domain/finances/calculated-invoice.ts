import type { Invoice, InvoiceVatLine, Payment } from "@/domain/entities/invoice"
import {
  calculateInvoiceAmounts,
  calculateUnsignedAmounts,
  type InvoiceAmounts,
} from "@/domain/finances/invoice-amounts"
import type { InvoiceInput } from "@/domain/finances/invoice-input"
import { groupByKey } from "@/domain/group-by-key"
import { sumCents } from "@/domain/money"

/** An invoice with its child rows in the order of entry. */
export interface CompleteInvoice extends Invoice {
  furtherVatLines: InvoiceVatLine[]
  payments: Payment[]
}

/** A credit note's entered amounts are positive, and its calculated amounts negative. */
export interface CalculatedInvoice extends CompleteInvoice, InvoiceAmounts {}

export interface InvoiceTables {
  invoices: readonly Invoice[]
  invoiceVatLines: readonly InvoiceVatLine[]
  payments: readonly Payment[]
}

function groupByInvoice<Row extends InvoiceVatLine | Payment>(
  rows: readonly Row[],
): Map<string, Row[]> {
  const sortedRows = [...rows].sort((left, right) => left.sortIndex - right.sortIndex)
  return groupByKey(sortedRows, (row) => row.invoiceId)
}

export function calculateCreditedCents(creditNotes: readonly InvoiceInput[]): number {
  return sumCents(creditNotes.map((creditNote) => calculateUnsignedAmounts(creditNote).grossCents))
}

/** `tables` must contain every credit note that is linked to one of its invoices. */
export function calculateInvoices(tables: InvoiceTables): CalculatedInvoice[] {
  const vatLinesByInvoiceId = groupByInvoice(tables.invoiceVatLines)
  const paymentsByInvoiceId = groupByInvoice(tables.payments)
  const invoices: CompleteInvoice[] = tables.invoices.map((invoice) => ({
    ...invoice,
    furtherVatLines: vatLinesByInvoiceId.get(invoice.id) ?? [],
    payments: paymentsByInvoiceId.get(invoice.id) ?? [],
  }))
  const creditNotesByInvoiceId = groupByKey(invoices, (invoice) => invoice.creditedInvoiceId)

  return invoices.map((invoice) => {
    const creditedCents = calculateCreditedCents(creditNotesByInvoiceId.get(invoice.id) ?? [])
    return { ...invoice, ...calculateInvoiceAmounts(invoice, creditedCents) }
  })
}
