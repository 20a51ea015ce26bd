import type { EInvoice } from "@/domain/e-invoice/e-invoice"
import { getStatedAmounts } from "@/domain/e-invoice/map-e-invoice"
import { applyInvoiceSign, calculateInvoiceAmounts } from "@/domain/finances/invoice-amounts"
import type { InvoiceFormValues } from "@/domain/finances/invoice-form-values"
import type { InvoiceInput } from "@/domain/finances/invoice-input"

export function isPrepaymentUndecided({
  eInvoice,
  prepaymentTreatment,
}: InvoiceFormValues): boolean {
  const hasPrepayment = eInvoice !== null && getStatedAmounts(eInvoice).prepaidCents > 0
  return hasPrepayment && prepaymentTreatment === ""
}

/** Returns the fields that the answer to the prepayment question determines. */
export function pickPrepaymentValues(values: InvoiceFormValues): Partial<InvoiceFormValues> {
  return {
    kind: values.kind,
    isFinalCredit: values.isFinalCredit,
    amountMode: values.amountMode,
    netAmount: values.netAmount,
    vatRate: values.vatRate,
    hasVatAdjustment: values.hasVatAdjustment,
    vatAdjustment: values.vatAdjustment,
    furtherVatLines: values.furtherVatLines,
    discountRate: values.discountRate,
    hasDiscountBasis: values.hasDiscountBasis,
    discountBasis: values.discountBasis,
    discountDeadline: values.discountDeadline,
    payments: values.payments,
  }
}

export interface FileDifference {
  name: "gross" | "open"
  formCents: number
  fileCents: number
}

/** Compares gross with the file's total, and the open amount with its payable amount. */
export function listFileDifferences(
  invoice: InvoiceInput,
  eInvoice: EInvoice | null,
): FileDifference[] {
  if (eInvoice === null) return []
  const amounts = calculateInvoiceAmounts(invoice)
  const statedAmounts = getStatedAmounts(eInvoice)
  const comparisons: FileDifference[] = [
    {
      name: "gross",
      formCents: amounts.grossCents,
      fileCents: applyInvoiceSign(eInvoice.kind, statedAmounts.grossCents),
    },
    {
      name: "open",
      // A file states an overpayment as a negative payable amount.
      formCents: amounts.openCents - amounts.overpaidCents,
      fileCents: applyInvoiceSign(eInvoice.kind, statedAmounts.payableCents),
    },
  ]
  return comparisons.filter(({ formCents, fileCents }) => formCents !== fileCents)
}
