import { addCalendarDays } from "@/domain/calendar-date"
import { getKindOfTypeCode, type EInvoice } from "@/domain/e-invoice/e-invoice"
import { mapVatLines } from "@/domain/e-invoice/map-vat-lines"
import { findSellerCompany } from "@/domain/e-invoice/seller-company"
import type { Company } from "@/domain/entities/company"
import { sumInvoiceLines } from "@/domain/finances/invoice-amounts"
import { buildInvoiceInput, type InvoiceInput } from "@/domain/finances/invoice-input"
import { MAX_DISCOUNT_BP } from "@/domain/limits"
import { FULL_RATE_BP, negateCents, scaleCents } from "@/domain/money"

/** Whether a stated prepayment was paid on this invoice, or was billed in earlier invoices. */
export type PrepaymentTreatment = "payment" | "billed_earlier"

export interface EInvoiceMappingOptions {
  projectId: string
  companies: readonly Company[]
  today: string
  prepaymentTreatment: PrepaymentTreatment
}

type StatedAmounts = Pick<EInvoice, "grossCents" | "prepaidCents" | "payableCents">

type DiscountFields = Pick<InvoiceInput, "discountBp" | "discountBasisCents" | "discountDeadline">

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

/** Returns the highest saving whose deadline has not passed, and of equal ones the latest. */
function findBestDiscount(
  eInvoice: EInvoice,
  formGrossCents: number,
  today: string,
): DiscountFields | null {
  const [bestTerm] = eInvoice.discountTerms
    .map(({ dayCount, discountBp, basisCents = eInvoice.payableCents }) => ({
      dayCount,
      discountBp,
      basisCents,
      savingCents: scaleCents(basisCents, discountBp, FULL_RATE_BP),
      deadline: addCalendarDays(eInvoice.invoiceDate, dayCount),
    }))
    .filter((term) => term.savingCents > 0 && term.discountBp <= MAX_DISCOUNT_BP)
    .filter((term) => term.deadline >= today)
    .sort((left, right) => right.savingCents - left.savingCents || right.dayCount - left.dayCount)
  if (bestTerm === undefined) return null
  return {
    discountBp: bestTerm.discountBp,
    discountBasisCents: bestTerm.basisCents === formGrossCents ? null : bestTerm.basisCents,
    discountDeadline: bestTerm.deadline,
  }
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
  const lines = mapVatLines(eInvoice, Math.abs(balanceCents))
  const { grossCents } = sumInvoiceLines(lines)
  // More was billed earlier than the total, so the seller owes the difference.
  const kind = balanceCents < 0 ? "credit_note" : eInvoice.kind
  const company = sellerName === null ? null : findSellerCompany(sellerName, companies)
  const payment = { date: invoiceDate, amountCents: paymentCents, isRetentionPayout: false }

  return buildInvoiceInput({
    projectId,
    companyId: company?.id ?? null,
    tradeId: company?.tradeId ?? null,
    kind,
    isFinalCredit: kind === "credit_note" && getKindOfTypeCode(eInvoice.typeCode) === "final",
    number,
    invoiceDate,
    dueDate,
    payments: paymentCents > 0 ? [payment] : [],
    ...lines,
    ...(kind === "credit_note" ? null : findBestDiscount(eInvoice, grossCents, today)),
  })
}
