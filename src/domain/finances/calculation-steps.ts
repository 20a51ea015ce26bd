import {
  applyInvoiceSign,
  calculateUnsignedAmounts,
  listVatRateTotals,
} from "@/domain/finances/invoice-amounts"
import type { InvoiceInput } from "@/domain/finances/invoice-input"

export type CalculationStepName =
  | "net"
  | "netAtRate"
  | "vat"
  | "vatAdjustment"
  | "gross"
  | "deduction"
  | "discount"
  | "retention"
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

/** Returns an invoice's arithmetic from net down to the open amount. */
export function listCalculationSteps(
  invoice: InvoiceInput & { creditedCents: number },
): CalculationStep[] {
  const amounts = calculateUnsignedAmounts(invoice, invoice.creditedCents)
  const rateTotals = listVatRateTotals(invoice)
  const isCreditNote = invoice.kind === "credit_note"
  const offsetCents = invoice.creditedInvoiceId === null ? 0 : amounts.grossCents

  const reductionSteps = omitZeroSteps([
    { name: "deduction", cents: -invoice.deductionCents },
    { name: "discount", cents: -amounts.discountTakenCents, rateBp: invoice.discountBp },
    { name: "retention", cents: -amounts.retainedCents },
    { name: "creditNotes", cents: -amounts.creditedCents },
  ])
  const dueStep: CalculationStep = { name: "due", cents: amounts.dueCents, isTotal: true }

  const steps: CalculationStep[] = [
    ...rateTotals.flatMap(({ netCents, vatCents, vatBp }): CalculationStep[] => [
      { name: rateTotals.length === 1 ? "net" : "netAtRate", cents: netCents, rateBp: vatBp },
      { name: "vat", cents: vatCents, rateBp: vatBp },
    ]),
    ...omitZeroSteps([{ name: "vatAdjustment", cents: invoice.vatAdjustmentCents }]),
    { name: "gross", cents: amounts.grossCents, isTotal: true },
    ...(reductionSteps.length > 0 ? [...reductionSteps, dueStep] : []),
    ...omitZeroSteps([
      { name: "offset", cents: -offsetCents },
      { name: isCreditNote ? "refunded" : "paid", cents: -amounts.paidCents },
      { name: "overpaid", cents: amounts.overpaidCents },
    ]),
    { name: "open", cents: amounts.openCents, isTotal: true },
  ]
  return steps.map((step) => ({ ...step, cents: applyInvoiceSign(invoice.kind, step.cents) }))
}
