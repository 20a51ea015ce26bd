import {
  applyInvoiceSign,
  calculateUnsignedAmounts,
  calculateVatBreakdown,
  sumInvoiceLines,
  type InvoiceLines,
} from "@/domain/finances/invoice-amounts"
import type { CreditedInvoiceInput } from "@/domain/finances/invoice-input"

export type CalculationStepName =
  | "net"
  | "netAtRate"
  | "vat"
  | "vatAdjustment"
  | "gross"
  | "deduction"
  | "discount"
  | "retention"
  | "retentionAtRate"
  | "creditNotes"
  | "offset"
  | "due"
  | "paid"
  | "refunded"
  | "overpaid"
  | "open"

export interface CalculationStep {
  name: CalculationStepName
  /** Signed, so that each total equals the previous total plus the steps between them. */
  cents: number
  rateBp?: number
  isTotal?: boolean
}

function omitZeroSteps(steps: CalculationStep[]): CalculationStep[] {
  return steps.filter((step) => step.cents !== 0)
}

/** Returns the arithmetic from net to gross, unsigned as the document states it. */
export function listGrossSteps(lines: InvoiceLines): CalculationStep[] {
  const { rateTotals, roundingCents } = calculateVatBreakdown(lines)
  const netName = rateTotals.length === 1 ? "net" : "netAtRate"
  return [
    ...rateTotals.flatMap((total): CalculationStep[] => [
      { name: netName, cents: total.netCents, rateBp: total.vatBp },
      { name: "vat", cents: total.vatCents, rateBp: total.vatBp },
    ]),
    ...omitZeroSteps([{ name: "vatAdjustment", cents: roundingCents }]),
    { name: "gross", cents: sumInvoiceLines(lines).grossCents, isTotal: true },
  ]
}

/** Returns the unsigned arithmetic that follows the gross, down to the amount due. */
export function listDueSteps(invoice: CreditedInvoiceInput): CalculationStep[] {
  const amounts = calculateUnsignedAmounts(invoice, invoice.creditedCents)
  const offsetCents = invoice.creditedInvoiceId === null ? 0 : amounts.grossCents
  return [
    ...omitZeroSteps([
      { name: "deduction", cents: -invoice.deductionCents },
      { name: "discount", cents: -amounts.discountTakenCents, rateBp: invoice.discountBp },
      invoice.retentionBp === null
        ? { name: "retention", cents: -amounts.retainedCents }
        : { name: "retentionAtRate", cents: -amounts.retainedCents, rateBp: invoice.retentionBp },
      { name: "creditNotes", cents: -amounts.creditedCents },
      { name: "offset", cents: -offsetCents },
    ]),
    { name: "due", cents: amounts.dueCents, isTotal: true },
  ]
}

/** Returns the unsigned arithmetic that follows the amount due, down to the open amount. */
export function listOpenSteps(invoice: CreditedInvoiceInput): CalculationStep[] {
  const amounts = calculateUnsignedAmounts(invoice, invoice.creditedCents)
  return [
    ...omitZeroSteps([
      { name: invoice.kind === "credit_note" ? "refunded" : "paid", cents: -amounts.paidCents },
      { name: "overpaid", cents: amounts.overpaidCents },
    ]),
    { name: "open", cents: amounts.openCents, isTotal: true },
  ]
}

/** Returns the arithmetic from net down to the open amount, negated for a credit note. */
export function listCalculationSteps(invoice: CreditedInvoiceInput): CalculationStep[] {
  const dueSteps = listDueSteps(invoice)
  const hasReductions = dueSteps.length > 1
  const steps = [
    ...listGrossSteps(invoice),
    ...(hasReductions ? dueSteps : []),
    ...listOpenSteps(invoice),
  ]
  return steps.map((step) => ({ ...step, cents: applyInvoiceSign(invoice.kind, step.cents) }))
}
