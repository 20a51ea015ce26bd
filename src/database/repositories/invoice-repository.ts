import { eq } from "drizzle-orm"

import type { Transaction } from "@/database/database"
import {
  findBillingSeriesId,
  getBilledInvoices,
} from "@/database/repositories/billing-series-repository"
import { getSaveContext, getInvoice } from "@/database/repositories/calculated-invoice-repository"
import { invoices, invoiceVatLines, payments } from "@/database/schema/finances"
import { invoiceSchema } from "@/domain/entities/invoice"
import { calculateCreditedCents } from "@/domain/finances/calculated-invoice"
import { listSaveViolations } from "@/domain/finances/save-violations"
import {
  belongsToSeries,
  calculateNetCents,
  sumBilledNetCents,
} from "@/domain/finances/cumulative-billing"
import {
  calculateInvoiceAmounts,
  calculateRetentionCents,
  calculateRetentionPayoutCents,
  pickStoredAmounts,
} from "@/domain/finances/invoice-amounts"
import type { InvoiceInput } from "@/domain/finances/invoice-input"
import { applyPayment, type PaymentRequest } from "@/domain/finances/payment-request"
import { RuleViolationError } from "@/domain/finances/rule-violations"
import { buildRecordSearchText } from "@/domain/search/searchable-fields"

const enteredColumnsSchema = invoiceSchema.omit({
  id: true,
  billingSeriesId: true,
  createdAt: true,
})

async function replaceChildRows(
  { executor, createUuid }: Transaction,
  invoiceId: string,
  input: InvoiceInput,
): Promise<void> {
  await executor.delete(invoiceVatLines).where(eq(invoiceVatLines.invoiceId, invoiceId))
  for (const [sortIndex, line] of input.furtherVatLines.entries()) {
    await executor
      .insert(invoiceVatLines)
      .values({ ...line, id: createUuid(), invoiceId, sortIndex })
  }
  await executor.delete(payments).where(eq(payments.invoiceId, invoiceId))
  for (const [sortIndex, payment] of input.payments.entries()) {
    await executor.insert(payments).values({ ...payment, id: createUuid(), invoiceId, sortIndex })
  }
}

/** Recalculates the invoices at the other end of a credit link that was changed. */
async function updateStoredAmounts(
  { executor }: Transaction,
  invoiceIds: (string | null)[],
): Promise<void> {
  for (const invoiceId of new Set(invoiceIds)) {
    if (invoiceId === null) continue
    const amounts = pickStoredAmounts(await getInvoice(executor, invoiceId))
    await executor.update(invoices).set(amounts).where(eq(invoices.id, invoiceId))
  }
}

/**
 * Creates the invoice when `invoiceId` is null, and returns its id. Rejects with a
 * `RuleViolationError` before it writes anything.
 */
export async function saveInvoice(
  transaction: Transaction,
  invoiceId: string | null,
  input: InvoiceInput,
): Promise<string> {
  const { executor, startedAt, createUuid } = transaction
  const savedInvoice = invoiceId === null ? null : await getInvoice(executor, invoiceId)
  const saveContext = await getSaveContext(executor, invoiceId, input)
  const violations = listSaveViolations(input, saveContext)
  if (violations.length > 0) throw new RuleViolationError(violations)

  const id = invoiceId ?? createUuid()
  const columns = {
    ...enteredColumnsSchema.parse(input),
    ...pickStoredAmounts(
      calculateInvoiceAmounts(input, calculateCreditedCents(saveContext.creditNotes)),
    ),
    billingSeriesId: belongsToSeries(input)
      ? ((await findBillingSeriesId(executor, invoiceId, input)) ?? createUuid())
      : null,
    searchText: buildRecordSearchText("invoice", input),
  }
  if (savedInvoice === null) {
    await executor.insert(invoices).values({ ...columns, id, createdAt: startedAt })
  } else {
    await executor.update(invoices).set(columns).where(eq(invoices.id, id))
  }
  await replaceChildRows(transaction, id, input)

  const previouslyCreditedId = savedInvoice?.creditedInvoiceId ?? null
  await updateStoredAmounts(transaction, [previouslyCreditedId, input.creditedInvoiceId])
  return id
}

/** Adds a payment to an invoice, or a refund to a credit note. */
export async function recordPayment(
  transaction: Transaction,
  invoiceId: string,
  request: PaymentRequest,
): Promise<void> {
  const invoice = await getInvoice(transaction.executor, invoiceId)
  await saveInvoice(transaction, invoiceId, applyPayment(invoice, request))
}

/** Ends the hold with one payment. */
export async function payOutRetention(
  transaction: Transaction,
  invoiceId: string,
  date: string,
): Promise<void> {
  const invoice = await getInvoice(transaction.executor, invoiceId)
  const amountCents = calculateRetentionPayoutCents(invoice)
  const payout = { date, amountCents, isRetentionPayout: true }
  await saveInvoice(transaction, invoiceId, { ...invoice, payments: [...invoice.payments, payout] })
}

/** Stores the current difference between the invoice's cumulative net and the earlier invoices. */
export async function recalculateCumulativeInvoice(
  transaction: Transaction,
  invoiceId: string,
): Promise<void> {
  const invoice = await getInvoice(transaction.executor, invoiceId)
  const billedInvoices = await getBilledInvoices(transaction.executor, invoiceId, invoice)
  const netCents = calculateNetCents(invoice, sumBilledNetCents(billedInvoices))
  const retentionCents = calculateRetentionCents({ ...invoice, netCents })
  await saveInvoice(transaction, invoiceId, { ...invoice, netCents, retentionCents })
}

/** Deletes the invoice's payments and receipts too. Its credit notes remain, without a link. */
export async function deleteInvoice(transaction: Transaction, invoiceId: string): Promise<void> {
  const { creditedInvoiceId, creditNotes } = await getInvoice(transaction.executor, invoiceId)
  await transaction.executor.delete(invoices).where(eq(invoices.id, invoiceId))
  await updateStoredAmounts(transaction, [creditedInvoiceId, ...creditNotes.map(({ id }) => id)])
}
