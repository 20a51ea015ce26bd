import { eq, inArray, or, sql, type SQL } from "drizzle-orm"

import type { Executor } from "@/database/database"
import { invoices, invoiceVatLines, payments } from "@/database/schema/finances"
import { calculateInvoices, type CalculatedInvoice } from "@/domain/finances/calculated-invoice"
import type { SaveContext } from "@/domain/finances/save-violations"
import type { InvoiceInput } from "@/domain/finances/invoice-input"

/** By invoice date, then in the order of entry. One transaction gives its rows one `createdAt`. */
export const INVOICE_ORDER = [invoices.invoiceDate, invoices.createdAt, sql`${invoices}.rowid`]

export interface InvoiceWithCreditNotes extends CalculatedInvoice {
  creditNotes: CalculatedInvoice[]
}

async function selectCalculatedInvoices(
  executor: Executor,
  condition: SQL | undefined,
): Promise<CalculatedInvoice[]> {
  const invoiceIds = executor.select({ id: invoices.id }).from(invoices).where(condition)
  return calculateInvoices({
    invoices: await executor
      .select()
      .from(invoices)
      .where(condition)
      .orderBy(...INVOICE_ORDER),
    invoiceVatLines: await executor
      .select()
      .from(invoiceVatLines)
      .where(inArray(invoiceVatLines.invoiceId, invoiceIds)),
    payments: await executor.select().from(payments).where(inArray(payments.invoiceId, invoiceIds)),
  })
}

/** Returns every invoice of the project with its VAT lines, payments and amounts, oldest first. */
export function listProjectInvoices(
  executor: Executor,
  projectId: string,
): Promise<CalculatedInvoice[]> {
  return selectCalculatedInvoices(executor, eq(invoices.projectId, projectId))
}

export async function findInvoice(
  executor: Executor,
  invoiceId: string,
): Promise<InvoiceWithCreditNotes | null> {
  const rows = await selectCalculatedInvoices(
    executor,
    or(eq(invoices.id, invoiceId), eq(invoices.creditedInvoiceId, invoiceId)),
  )
  const invoice = rows.find((row) => row.id === invoiceId)
  return invoice ? { ...invoice, creditNotes: rows.filter((row) => row !== invoice) } : null
}

export async function getInvoice(
  executor: Executor,
  invoiceId: string,
): Promise<InvoiceWithCreditNotes> {
  const invoice = await findInvoice(executor, invoiceId)
  if (invoice === null) throw new Error(`No invoice has invoiceId ${invoiceId}`)
  return invoice
}

type CreditLinkFields = Pick<InvoiceInput, "projectId" | "creditedInvoiceId">

async function findCreditableCents(
  executor: Executor,
  creditNoteId: string | null,
  { projectId, creditedInvoiceId }: CreditLinkFields,
): Promise<number | null> {
  if (creditedInvoiceId === null || creditedInvoiceId === creditNoteId) return null
  const invoice = await findInvoice(executor, creditedInvoiceId)
  if (invoice?.projectId !== projectId || invoice.kind === "credit_note") return null

  const savedCreditNote = invoice.creditNotes.find((creditNote) => creditNote.id === creditNoteId)
  return invoice.dueCents + Math.abs(savedCreditNote?.grossCents ?? 0)
}

/** `invoiceId` is null for an invoice that is not saved yet. */
export async function getSaveContext(
  executor: Executor,
  invoiceId: string | null,
  fields: CreditLinkFields,
): Promise<SaveContext> {
  const savedInvoice = invoiceId === null ? null : await getInvoice(executor, invoiceId)
  return {
    paidKind: savedInvoice !== null && savedInvoice.payments.length > 0 ? savedInvoice.kind : null,
    creditNotes: savedInvoice?.creditNotes ?? [],
    creditableCents: await findCreditableCents(executor, invoiceId, fields),
  }
}
