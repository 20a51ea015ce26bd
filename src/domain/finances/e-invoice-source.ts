import type { EInvoice } from "@/domain/e-invoice/e-invoice"
import { getStatedAmounts } from "@/domain/e-invoice/map-e-invoice"
import { applyInvoiceSign, calculateInvoiceAmounts } from "@/domain/finances/invoice-amounts"
import {
  EMPTY_PAYMENT_ROW,
  hasDiscountInput,
  isBlankPaymentRow,
  type InvoiceFormValues,
} from "@/domain/finances/invoice-form-values"
import type { InvoiceInput } from "@/domain/finances/invoice-input"

export function isPrepaymentUndecided({
  eInvoice,
  prepaymentTreatment,
}: InvoiceFormValues): boolean {
  const hasPrepayment = eInvoice !== null && getStatedAmounts(eInvoice).prepaidCents > 0
  return hasPrepayment && prepaymentTreatment === ""
}

/**
 * Returns the changes to `formValues` for an answer to the prepayment question. `fileValues` is the
 * file as mapped with that answer. Typed payments are kept, and so is a discount that the file lacks.
 */
export function pickPrepaymentValues(
  fileValues: InvoiceFormValues,
  formValues: InvoiceFormValues,
): Partial<InvoiceFormValues> {
  const affectsKind = [fileValues.kind, formValues.kind].includes("credit_note")
  const kindValues = affectsKind ? fileValues : formValues
  const discountValues = hasDiscountInput(fileValues) || affectsKind ? fileValues : formValues
  const prepaymentRows = fileValues.payments
    .filter((row) => !isBlankPaymentRow(row))
    .map((row) => ({ ...row, isPrepayment: true }))
  const typedRows = formValues.payments.filter(
    (row) => !isBlankPaymentRow(row) && !row.isPrepayment,
  )
  const payments = [...prepaymentRows, ...typedRows]
  return {
    kind: kindValues.kind,
    isFinalCredit: kindValues.isFinalCredit,
    amountMode: fileValues.amountMode,
    netAmount: fileValues.netAmount,
    grossAmount: fileValues.grossAmount,
    vatRate: fileValues.vatRate,
    hasVatAdjustment: fileValues.hasVatAdjustment,
    vatAdjustment: fileValues.vatAdjustment,
    furtherVatLines: fileValues.furtherVatLines,
    discountRate: discountValues.discountRate,
    hasDiscountBasis: discountValues.hasDiscountBasis,
    discountBasis: discountValues.discountBasis,
    discountDeadline: discountValues.discountDeadline,
    payments: payments.length > 0 ? payments : [EMPTY_PAYMENT_ROW],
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
