import type { CalculatedInvoice } from "@/domain/finances/calculated-invoice"
import { calculateUnsignedAmounts } from "@/domain/finances/invoice-amounts"
import type { CreditedInvoiceInput, InvoiceInput } from "@/domain/finances/invoice-input"
import { listInvoiceViolations } from "@/domain/finances/rule-violations"

export interface PaymentRequest {
  date: string
  /** 0 adds no payment, and only changes `discountTaken`. */
  amountCents: number
  discountTaken: boolean
}

export function applyPayment(invoice: InvoiceInput, request: PaymentRequest): InvoiceInput {
  const { date, amountCents, discountTaken } = request
  const addedPayments = amountCents === 0 ? [] : [{ date, amountCents, isRetentionPayout: false }]
  return { ...invoice, discountTaken, payments: [...invoice.payments, ...addedPayments] }
}

/** Returns the payment or refund that settles the invoice, with or without its discount. */
export function calculateSettlementCents(
  invoice: CreditedInvoiceInput,
  discountTaken: boolean,
): number {
  return calculateUnsignedAmounts({ ...invoice, discountTaken }, invoice.creditedCents).openCents
}

/** Proposes to settle the invoice on `date`, with the discount whenever the rules allow it. */
export function proposePayment(invoice: CalculatedInvoice, date: string): PaymentRequest {
  const buildRequest = (discountTaken: boolean): PaymentRequest => ({
    date,
    discountTaken,
    amountCents: calculateSettlementCents(invoice, discountTaken),
  })
  const discountedInvoice = applyPayment(invoice, buildRequest(true))
  return buildRequest(listInvoiceViolations(discountedInvoice, invoice.creditedCents).length === 0)
}

/**
 * Infers whether a typed payment takes the discount: it has to settle the discounted amount, but not
 * the full one. A discount that is already taken stays taken.
 */
export function inferDiscountTaken(
  invoice: CalculatedInvoice,
  date: string,
  amountCents: number,
): boolean {
  if (invoice.discountTaken) return true
  const proposal = proposePayment(invoice, date)
  const isDiscountedAmount = amountCents >= proposal.amountCents && amountCents < invoice.openCents
  return proposal.discountTaken && isDiscountedAmount
}
