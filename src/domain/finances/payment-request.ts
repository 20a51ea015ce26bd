import {
  calculateUnsignedAmounts,
  listRetentionPayoutsCents,
} from "@/domain/finances/invoice-amounts"
import type { CreditedInvoiceInput, InvoiceInput } from "@/domain/finances/invoice-input"
import { listInvoiceViolations } from "@/domain/finances/rule-violations"
import { sumCents } from "@/domain/money"

export interface PaymentRequest {
  date: string
  /** 0 adds no payment, and only changes `discountTaken`. */
  amountCents: number
  discountTaken: boolean
}

function isRestOfRetention(invoice: InvoiceInput, amountCents: number): boolean {
  const payoutsCents = listRetentionPayoutsCents(invoice)
  return payoutsCents.length > 0 && sumCents(payoutsCents) + amountCents <= invoice.retentionCents
}

export function applyPayment(invoice: InvoiceInput, request: PaymentRequest): InvoiceInput {
  const { date, amountCents, discountTaken } = request
  // A payout is exempt from the discount deadline, so it cannot be the payment that takes the discount.
  const takesDiscount = discountTaken && !invoice.discountTaken
  const isRetentionPayout = !takesDiscount && isRestOfRetention(invoice, amountCents)
  const addedPayments = amountCents === 0 ? [] : [{ date, amountCents, isRetentionPayout }]
  return { ...invoice, discountTaken, payments: [...invoice.payments, ...addedPayments] }
}

/** Returns the payment or refund that settles the invoice, with or without its discount. */
export function calculateSettlementCents(
  invoice: CreditedInvoiceInput,
  discountTaken: boolean,
): number {
  return calculateUnsignedAmounts({ ...invoice, discountTaken }, invoice.creditedCents).openCents
}

function canSettleWithDiscount(invoice: CreditedInvoiceInput, date: string): boolean {
  const amountCents = calculateSettlementCents(invoice, true)
  const settledInvoice = applyPayment(invoice, { date, amountCents, discountTaken: true })
  return listInvoiceViolations(settledInvoice, invoice.creditedCents).length === 0
}

/**
 * Proposes to settle the invoice on `date`, with the discount whenever the rules allow it. A discount
 * that is already taken stays taken after its deadline, so that the user is warned before losing it.
 */
export function proposePayment(invoice: CreditedInvoiceInput, date: string): PaymentRequest {
  const isDiscounted = canSettleWithDiscount(invoice, date)
  return {
    date,
    amountCents: calculateSettlementCents(invoice, isDiscounted),
    discountTaken: isDiscounted || invoice.discountTaken,
  }
}

/** A typed payment takes the discount when it settles the discounted amount, but not the full one. */
export function inferDiscountTaken(
  invoice: CreditedInvoiceInput,
  date: string,
  amountCents: number,
): boolean {
  if (invoice.discountTaken) return true
  return (
    canSettleWithDiscount(invoice, date) &&
    amountCents >= calculateSettlementCents(invoice, true) &&
    amountCents < calculateSettlementCents(invoice, false)
  )
}
