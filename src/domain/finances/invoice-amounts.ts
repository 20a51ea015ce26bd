import type { InvoiceKind } from "@/domain/entities/invoice"
import type { InvoiceInput, PaymentInput, VatLineInput } from "@/domain/finances/invoice-input"
import { groupByKey } from "@/domain/group-by-key"
import {
  calculateVatCents,
  FULL_RATE_BP,
  negateCents,
  scaleCents,
  sumCents,
  type SingleRateAmount,
} from "@/domain/money"

/** The fields that determine the gross. A cost item has no further lines. */
export type InvoiceLines = SingleRateAmount & { furtherVatLines?: VatLineInput[] }

export interface VatRateTotal extends VatLineInput {
  vatCents: number
}

interface VatBreakdown {
  rateTotals: VatRateTotal[]
  /** The part of the VAT adjustment that is in no rate's total. */
  roundingCents: number
}

/** The results that are stored with the invoice, so that SQL only has to sum them. */
export interface StoredInvoiceAmounts {
  totalNetCents: number
  grossCents: number
  /** The discount on offer, whether or not it is taken. */
  discountCents: number
  /** The retention that is still held. */
  retainedCents: number
  /** The date of the latest payment other than the retention payout. */
  paidDate: string | null
  paidCents: number
  openCents: number
  overpaidCents: number
}

export interface InvoiceAmounts extends StoredInvoiceAmounts {
  /** Includes the VAT adjustment. */
  vatCents: number
  /** The realized saving: an invoice cannot be saved with a discount that was taken late. */
  discountTakenCents: number
  /** The gross of the credit notes that are linked to the invoice, as a positive amount. */
  creditedCents: number
  dueCents: number
}

/** Converts between an amount as typed and as it counts in totals, where a credit note is negative. */
export function applyInvoiceSign(kind: InvoiceKind, cents: number): number {
  return kind === "credit_note" ? negateCents(cents) : cents
}

export function calculateLineGrossCents({ netCents, vatBp }: VatLineInput): number {
  return netCents + calculateVatCents(netCents, vatBp)
}

/** Returns the unsigned net and VAT per rate. Lines of the same rate are added before rounding. */
function listVatRateTotals(invoice: InvoiceLines): VatRateTotal[] {
  const lines: VatLineInput[] = [invoice, ...(invoice.furtherVatLines ?? [])]
  return [...groupByKey(lines, (line) => line.vatBp)].map(([vatBp, rateLines]) => {
    const netCents = sumCents(rateLines.map((line) => line.netCents))
    return { vatBp, netCents, vatCents: calculateVatCents(netCents, vatBp) }
  })
}

/** With a single rate, the VAT adjustment belongs to that rate's VAT. */
export function calculateVatBreakdown(invoice: InvoiceLines): VatBreakdown {
  const { vatAdjustmentCents } = invoice
  const rateTotals = listVatRateTotals(invoice)
  if (rateTotals.length > 1) return { rateTotals, roundingCents: vatAdjustmentCents }
  return {
    rateTotals: rateTotals.map((total) => ({
      ...total,
      vatCents: total.vatCents + vatAdjustmentCents,
    })),
    roundingCents: 0,
  }
}

export function sumInvoiceLines(
  invoice: InvoiceLines,
): Pick<InvoiceAmounts, "totalNetCents" | "vatCents" | "grossCents"> {
  const rateTotals = listVatRateTotals(invoice)
  const totalNetCents = sumCents(rateTotals.map((total) => total.netCents))
  const vatCents = sumCents(rateTotals.map((total) => total.vatCents)) + invoice.vatAdjustmentCents
  return { totalNetCents, vatCents, grossCents: totalNetCents + vatCents }
}

function findPaidDate(payments: PaymentInput[]): string | null {
  const dates = payments.filter((payment) => !payment.isRetentionPayout).map(({ date }) => date)
  return dates.sort().at(-1) ?? null
}

/** Calculates the amounts as the document states them, which are positive for a credit note too. */
export function calculateUnsignedAmounts(invoice: InvoiceInput, creditedCents = 0): InvoiceAmounts {
  const { payments, deductionCents } = invoice
  const { totalNetCents, vatCents, grossCents } = sumInvoiceLines(invoice)
  const discountBasisCents = invoice.discountBasisCents ?? grossCents - deductionCents
  const discountCents = scaleCents(discountBasisCents, invoice.discountBp, FULL_RATE_BP)
  const discountTakenCents = invoice.discountTaken ? discountCents : 0
  const isRetentionPaidOut = payments.some((payment) => payment.isRetentionPayout)
  const retainedCents = isRetentionPaidOut ? 0 : invoice.retentionCents
  const reductionCents = discountTakenCents + deductionCents + retainedCents + creditedCents
  // A linked credit note is settled by lowering the amount due of the invoice that it credits.
  const dueCents = invoice.creditedInvoiceId === null ? grossCents - reductionCents : 0
  const paidCents = sumCents(payments.map((payment) => payment.amountCents))

  return {
    totalNetCents,
    vatCents,
    grossCents,
    discountCents,
    discountTakenCents,
    retainedCents,
    creditedCents,
    dueCents,
    paidDate: findPaidDate(payments),
    paidCents,
    openCents: Math.max(dueCents - paidCents, 0),
    overpaidCents: Math.max(paidCents - dueCents, 0),
  }
}

/** Calculates the amounts as they count in totals, which are negative for a credit note. */
export function calculateInvoiceAmounts(invoice: InvoiceInput, creditedCents = 0): InvoiceAmounts {
  const amounts = calculateUnsignedAmounts(invoice, creditedCents)
  if (invoice.kind !== "credit_note") return amounts
  return {
    ...amounts,
    totalNetCents: negateCents(amounts.totalNetCents),
    vatCents: negateCents(amounts.vatCents),
    grossCents: negateCents(amounts.grossCents),
    dueCents: negateCents(amounts.dueCents),
    paidCents: negateCents(amounts.paidCents),
    openCents: negateCents(amounts.openCents),
    overpaidCents: negateCents(amounts.overpaidCents),
  }
}

/** A retention that was typed as a percent follows the gross. */
export function calculateRetentionCents(invoice: InvoiceInput): number {
  if (invoice.retentionBp === null) return invoice.retentionCents
  return scaleCents(sumInvoiceLines(invoice).grossCents, invoice.retentionBp, FULL_RATE_BP)
}

export function listRetentionPayoutsCents({ payments }: InvoiceInput): number[] {
  return payments
    .filter((payment) => payment.isRetentionPayout)
    .map((payment) => payment.amountCents)
}

/** An overpayment has already paid that part of the retention. */
export function calculateRetentionPayoutCents(amounts: StoredInvoiceAmounts): number {
  return Math.max(amounts.retainedCents - amounts.overpaidCents, 0)
}

export function pickStoredAmounts(amounts: InvoiceAmounts): StoredInvoiceAmounts {
  const { vatCents, discountTakenCents, creditedCents, dueCents, ...storedAmounts } = amounts
  return storedAmounts
}
