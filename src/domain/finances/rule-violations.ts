import {
  calculateUnsignedAmounts,
  listRetentionPayoutsCents,
} from "@/domain/finances/invoice-amounts"
import type { InvoiceInput } from "@/domain/finances/invoice-input"
import { MAX_AMOUNT_CENTS } from "@/domain/limits"
import { sumCents } from "@/domain/money"

/** The rules that span several fields or records. The entity schemas check single fields. */
export type RuleViolation =
  | "negative_net"
  | "net_above_maximum"
  | "negative_gross"
  | "negative_amount_due"
  | "retention_above_maximum"
  | "invalid_retention_payout"
  | "cumulative_standard_invoice"
  | "discount_without_rate"
  | "discount_without_deadline"
  | "discount_without_payment"
  | "discount_paid_late"
  | "credit_note_with_reductions"
  | "credit_note_is_credited"
  | "payments_change_sign"
  | "linked_credit_note_with_payments"
  | "invalid_credited_invoice"
  | "credit_above_amount_due"

export class RuleViolationError extends Error {
  readonly violations: RuleViolation[]

  constructor(violations: RuleViolation[]) {
    super(`The invoice violates these rules: ${violations.join(", ")}`)
    this.violations = violations
  }
}

function listDiscountViolations(invoice: InvoiceInput, paidDate: string | null): RuleViolation[] {
  const { discountTaken, discountBp, discountDeadline } = invoice
  if (!discountTaken) return []

  const violations: RuleViolation[] = []
  if (discountBp === 0) violations.push("discount_without_rate")
  if (discountDeadline === null) violations.push("discount_without_deadline")
  if (paidDate === null) violations.push("discount_without_payment")
  if (paidDate !== null && discountDeadline !== null && paidDate > discountDeadline) {
    violations.push("discount_paid_late")
  }
  return violations
}

function listKindViolations(invoice: InvoiceInput): RuleViolation[] {
  const violations: RuleViolation[] = []
  const isLinked = invoice.creditedInvoiceId !== null
  if (invoice.kind === "credit_note") {
    if (invoice.discountBp > 0 || invoice.deductionCents > 0 || invoice.retentionCents > 0) {
      violations.push("credit_note_with_reductions")
    }
    if (isLinked && invoice.payments.length > 0) violations.push("linked_credit_note_with_payments")
  } else if (isLinked) {
    violations.push("invalid_credited_invoice")
  }
  if (invoice.kind === "standard" && invoice.cumulativeNetCents !== null) {
    violations.push("cumulative_standard_invoice")
  }
  return violations
}

/** The first payout ends the hold, whatever its amount. Further ones pay the rest of the retention. */
function hasValidPayouts(invoice: InvoiceInput): boolean {
  const payoutsCents = listRetentionPayoutsCents(invoice)
  if (payoutsCents.length === 0) return true
  if (payoutsCents.length === 1) return invoice.retentionCents > 0
  return !payoutsCents.slice(1).includes(0) && sumCents(payoutsCents) <= invoice.retentionCents
}

/** `creditedCents` is the gross of the credit notes that are linked to `invoice`. */
export function listInvoiceViolations(invoice: InvoiceInput, creditedCents = 0): RuleViolation[] {
  const { grossCents, dueCents, paidDate } = calculateUnsignedAmounts(invoice, creditedCents)
  const violations = listKindViolations(invoice)

  if (invoice.netCents < 0) violations.push("negative_net")
  else if (grossCents < 0) violations.push("negative_gross")
  else if (dueCents < 0) violations.push("negative_amount_due")

  // The form calculates these two from a cumulative net and a percent, so it cannot limit them.
  if (invoice.netCents > MAX_AMOUNT_CENTS) violations.push("net_above_maximum")
  if (invoice.retentionCents > MAX_AMOUNT_CENTS) violations.push("retention_above_maximum")

  if (!hasValidPayouts(invoice)) violations.push("invalid_retention_payout")

  return [...violations, ...listDiscountViolations(invoice, paidDate)]
}

export function isDiscountPaidLate(invoice: InvoiceInput): boolean {
  return listInvoiceViolations(invoice).includes("discount_paid_late")
}
