import { countDaysBetween } from "@/domain/calendar-date"
import type { DiscountTerm } from "@/domain/e-invoice/e-invoice"
import { parseDecimalHundredths } from "@/formats/e-invoice/xml-values"

/** XRechnung rule BR-DE-18, such as `#SKONTO#TAGE=14#PROZENT=2.00#BASISBETRAG=500.00#`. */
const DISCOUNT_LINE_PATTERN =
  /#SKONTO#TAGE=(\d{1,4})#PROZENT=([\d.]+)#(?:BASISBETRAG=(-?[\d.]+)#)?/g

/** A discount as the file states it, where any part may be missing. */
export interface StatedDiscount {
  discountBp: number | null
  basisCents: number | null
  /** The day from which `dayCount` runs. Without `dayCount`, it is the deadline itself. */
  referenceDate: string | null
  dayCount: number | null
}

/** Reads the `#SKONTO#` lines of a payment terms text (BT-20). */
export function parseDiscountLines(paymentTerms: string): StatedDiscount[] {
  return Array.from(paymentTerms.matchAll(DISCOUNT_LINE_PATTERN), (match) => {
    const [, dayCount, percent = "", basisAmount = ""] = match
    return {
      discountBp: parseDecimalHundredths(percent),
      basisCents: parseDecimalHundredths(basisAmount),
      referenceDate: null,
      dayCount: Number(dayCount),
    }
  })
}

/** Keeps the discounts that have a deadline and a rate above 0, each once. */
export function buildDiscountTerms(
  statedDiscounts: StatedDiscount[],
  invoiceDate: string,
  payableCents: number,
): DiscountTerm[] {
  const terms: DiscountTerm[] = []
  for (const discount of statedDiscounts) {
    const { discountBp, basisCents, referenceDate } = discount
    const hasDeadline = referenceDate !== null || discount.dayCount !== null
    if (discountBp === null || discountBp <= 0 || !hasDeadline) continue

    const dayCount =
      countDaysBetween(invoiceDate, referenceDate ?? invoiceDate) + (discount.dayCount ?? 0)
    if (terms.some((term) => term.dayCount === dayCount && term.discountBp === discountBp)) continue

    const hasOwnBasis = basisCents !== null && basisCents !== payableCents
    terms.push(hasOwnBasis ? { dayCount, discountBp, basisCents } : { dayCount, discountBp })
  }
  return terms
}
