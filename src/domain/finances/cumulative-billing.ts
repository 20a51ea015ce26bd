import type { Invoice } from "@/domain/entities/invoice"
import { calculateCreditedCents } from "@/domain/finances/calculated-invoice"
import { applyInvoiceSign, calculateInvoiceAmounts } from "@/domain/finances/invoice-amounts"
import type { InvoiceInput } from "@/domain/finances/invoice-input"
import { negateCents, sumCents } from "@/domain/money"

// A billing series is the progress and final invoices of one company and trade, ordered by invoice
// date and then by entry. It has an id of its own, so it outlives its company and trade. A cancelled
// invoice leaves its series.

interface SeriesAmounts extends Pick<Invoice, "kind" | "isFinalCredit" | "cumulativeNetCents"> {
  /** Negative for a credit note. */
  totalNetCents: number
}

export type SeriesInvoice = SeriesAmounts & Pick<Invoice, "id" | "number">

/** A cumulative net, and the net of the earlier invoices that was subtracted from it. */
export interface Subtraction {
  cumulativeNetCents: number
  billedNetCents: number
}

function isFinal(invoice: Pick<Invoice, "kind" | "isFinalCredit">): boolean {
  return invoice.kind === "final" || invoice.isFinalCredit
}

/** A credit note belongs to a series only when it corrects or stands for a progress or final invoice. */
export function belongsToSeries(invoice: InvoiceInput): boolean {
  const isProgress = invoice.kind === "progress" || invoice.isProgressCredit
  return isProgress || isFinal(invoice) || invoice.cumulativeNetCents !== null
}

/** `creditedCents` is the gross of the linked credit notes that belong to no series. */
export function isInvoiceCancelled(grossCents: number, creditedCents: number): boolean {
  return creditedCents > 0 && creditedCents === grossCents
}

/** Returns those of a series' `earlierInvoices` that a cumulative net includes. */
export function listBilledInvoices(earlierInvoices: SeriesInvoice[]): SeriesInvoice[] {
  return earlierInvoices.slice(earlierInvoices.map(isFinal).lastIndexOf(true) + 1)
}

export function sumBilledNetCents(billedInvoices: SeriesAmounts[]): number {
  return sumCents(billedInvoices.map((invoice) => invoice.totalNetCents))
}

/** Returns the `netCents` with which the series adds up to the invoice's cumulative net. */
export function calculateNetCents(invoice: InvoiceInput, billedNetCents: number): number {
  if (invoice.cumulativeNetCents === null) return invoice.netCents
  const totalNetCents = applyInvoiceSign(invoice.kind, invoice.cumulativeNetCents - billedNetCents)
  return totalNetCents - sumCents(invoice.furtherVatLines.map((line) => line.netCents))
}

/** The inverse of `calculateNetCents`. Returns null for an invoice without a cumulative net. */
export function deriveSubtraction(invoice: InvoiceInput): Subtraction | null {
  const { cumulativeNetCents } = invoice
  if (cumulativeNetCents === null) return null
  const { totalNetCents } = calculateInvoiceAmounts(invoice)
  return { cumulativeNetCents, billedNetCents: cumulativeNetCents - totalNetCents }
}

/** Returns the credit note that has the same signed amounts as `invoice`. */
export function convertToCreditNote(invoice: InvoiceInput): InvoiceInput {
  return {
    ...invoice,
    kind: "credit_note",
    isFinalCredit: invoice.kind === "final",
    netCents: negateCents(invoice.netCents),
    vatAdjustmentCents: negateCents(invoice.vatAdjustmentCents),
    furtherVatLines: invoice.furtherVatLines.map(({ netCents, vatBp }) => ({
      netCents: negateCents(netCents),
      vatBp,
    })),
  }
}

/**
 * Returns the invoices whose cumulative net equals neither the sum of the stored nets, nor the sum
 * that results once the earlier outdated invoices are recalculated.
 */
export function listOutdatedInvoices<Row extends SeriesAmounts>(series: Row[]): Row[] {
  const outdatedInvoices: Row[] = []
  let storedSumCents = 0
  let recalculatedSumCents = 0
  for (const invoice of series) {
    const { totalNetCents, cumulativeNetCents } = invoice
    storedSumCents += totalNetCents
    recalculatedSumCents += totalNetCents
    if (cumulativeNetCents !== null) {
      const isCurrent = [storedSumCents, recalculatedSumCents].includes(cumulativeNetCents)
      if (!isCurrent) outdatedInvoices.push(invoice)
      recalculatedSumCents = cumulativeNetCents
    }
    if (isFinal(invoice)) {
      storedSumCents = 0
      recalculatedSumCents = 0
    }
  }
  return outdatedInvoices
}

export function isInvoiceOutdated(
  invoice: InvoiceInput,
  billedInvoices: SeriesAmounts[],
  creditNotes: InvoiceInput[],
): boolean {
  const lastInvoice = { ...invoice, ...calculateInvoiceAmounts(invoice) }
  const creditedCents = calculateCreditedCents(creditNotes.filter((note) => !belongsToSeries(note)))
  if (isInvoiceCancelled(lastInvoice.grossCents, creditedCents)) return false
  return listOutdatedInvoices([...billedInvoices, lastInvoice]).includes(lastInvoice)
}
