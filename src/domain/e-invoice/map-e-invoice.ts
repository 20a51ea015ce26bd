import { addCalendarDays } from "@/domain/calendar-date"
import type { DiscountTerm, EInvoice } from "@/domain/e-invoice/e-invoice"
import { mapVatLines } from "@/domain/e-invoice/map-vat-lines"
import { findSellerCompany } from "@/domain/e-invoice/seller-company"
import type { Company } from "@/domain/entities/company"
import { buildInvoiceInput, type InvoiceInput } from "@/domain/finances/invoice-input"
import { MAX_DISCOUNT_BP } from "@/domain/limits"
import { negateCents, scaleCents } from "@/domain/money"

/** Whether a stated prepayment was paid on this invoice, or was billed in earlier invoices. */
export type PrepaymentTreatment = "payment" | "billed_earlier"

export interface EInvoiceMappingOptions {
  projectId: string
  companies: readonly Company[]
  today: string
  prepaymentTreatment: PrepaymentTreatment
}

export type StatedAmounts = Pick<EInvoice, "grossCents" | "prepaidCents" | "payableCents">

type DiscountFields = Pick<InvoiceInput, "discountBp" | "discountDeadline">

/** Returns the file's totals with the sign of the form, where a credit note is positive. */
export function getStatedAmounts(eInvoice: EInvoice): StatedAmounts {
  const applySign = (cents: number): number =>
    eInvoice.grossCents < 0 ? negateCents(cents) : cents
  return {
    grossCents: applySign(eInvoice.grossCents),
    prepaidCents: applySign(eInvoice.prepaidCents),
    payableCents: applySign(eInvoice.payableCents),
  }
}

/** The form applies its rate to gross, so a rate on a smaller basis is lowered in proportion. */
function convertToRateOfGross(term: DiscountTerm, eInvoice: EInvoice, grossCents: number): number {
  const basisCents = Math.min(term.basisCents ?? eInvoice.payableCents, grossCents)
  return basisCents > 0 ? scaleCents(term.discountBp, basisCents, grossCents) : 0
}

/** Returns the highest discount whose deadline has not passed. */
function findBestDiscount(
  eInvoice: EInvoice,
  grossCents: number,
  today: string,
): DiscountFields | null {
  const [bestDiscount = null] = [...eInvoice.discountTerms]
    .sort((left, right) => right.dayCount - left.dayCount)
    .map((term) => ({
      discountBp: convertToRateOfGross(term, eInvoice, grossCents),
      discountDeadline: addCalendarDays(eInvoice.invoiceDate, term.dayCount),
    }))
    .filter(({ discountBp }) => discountBp > 0 && discountBp <= MAX_DISCOUNT_BP)
    .filter(({ discountDeadline }) => discountDeadline >= today)
    .sort((left, right) => right.discountBp - left.discountBp)
  return bestDiscount
}

/** Builds the invoice with which the form opens. `companyId` is null for an unknown seller. */
export function mapEInvoiceToInvoice(
  eInvoice: EInvoice,
  { projectId, companies, today, prepaymentTreatment }: EInvoiceMappingOptions,
): InvoiceInput {
  const { number, invoiceDate, dueDate, sellerName } = eInvoice
  const statedAmounts = getStatedAmounts(eInvoice)
  const prepaidCents = Math.max(statedAmounts.prepaidCents, 0)
  const paymentCents = prepaymentTreatment === "payment" ? prepaidCents : 0
  const billedEarlierCents = prepaidCents - paymentCents

  const balanceCents = statedAmounts.grossCents - billedEarlierCents
  const grossCents = Math.abs(balanceCents)
  // More was billed earlier than the total, so the seller owes the difference.
  const kind = balanceCents < 0 ? "credit_note" : eInvoice.kind
  const company = sellerName === null ? null : findSellerCompany(sellerName, companies)
  const payment = { date: invoiceDate, amountCents: paymentCents, isRetentionPayout: false }

  return buildInvoiceInput({
    projectId,
    companyId: company?.id ?? null,
    tradeId: company?.tradeId ?? null,
    kind,
    number,
    invoiceDate,
    dueDate,
    payments: paymentCents > 0 ? [payment] : [],
    ...mapVatLines(eInvoice, grossCents),
    ...(kind === "credit_note" ? null : findBestDiscount(eInvoice, grossCents, today)),
  })
}
