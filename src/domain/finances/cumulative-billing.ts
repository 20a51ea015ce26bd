import type { Invoice } from "@/domain/entities/invoice"
import { applyInvoiceSign } from "@/domain/finances/invoice-amounts"
import type { InvoiceInput } from "@/domain/finances/invoice-input"
import { sumCents } from "@/domain/money"

// A billing series is the progress and final invoices of one company and trade, ordered by invoice
// date and then by entry. A credit note belongs to it when it settles a negative difference, and so
// has a cumulative net.

export interface SeriesInvoice extends Pick<
  Invoice,
  "id" | "kind" | "number" | "cumulativeNetCents"
> {
  /** Negative for a credit note. */
  totalNetCents: number
}

/** Returns those of a series' `earlierInvoices` that a cumulative net includes. */
export function listBilledInvoices(earlierInvoices: SeriesInvoice[]): SeriesInvoice[] {
  const lastFinalIndex = earlierInvoices.map((invoice) => invoice.kind).lastIndexOf("final")
  return earlierInvoices.slice(lastFinalIndex + 1)
}

/** Returns the `netCents` with which the series adds up to the invoice's cumulative net. */
export function calculateNetCents(invoice: InvoiceInput, billedInvoices: SeriesInvoice[]): number {
  if (invoice.cumulativeNetCents === null) return invoice.netCents
  const billedNetCents = sumCents(billedInvoices.map((billed) => billed.totalNetCents))
  const totalNetCents = applyInvoiceSign(invoice.kind, invoice.cumulativeNetCents - billedNetCents)
  return totalNetCents - sumCents(invoice.furtherVatLines.map((line) => line.netCents))
}

/** Returns the ids of the invoices whose stored difference no longer fits their cumulative net. */
export function listOutdatedInvoiceIds(series: SeriesInvoice[]): string[] {
  const outdatedIds: string[] = []
  let billedNetCents = 0
  for (const { id, kind, totalNetCents, cumulativeNetCents } of series) {
    billedNetCents += totalNetCents
    if (cumulativeNetCents !== null && cumulativeNetCents !== billedNetCents) {
      outdatedIds.push(id)
      // Recalculating this invoice restores its cumulative net, so later ones need no change.
      billedNetCents = cumulativeNetCents
    }
    if (kind === "final") billedNetCents = 0
  }
  return outdatedIds
}
