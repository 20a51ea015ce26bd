import type { z } from "zod"

import { AMOUNT_FIELD_NAMES } from "@/domain/finances/amount-form-values"
import { listSaveViolations, type SaveContext } from "@/domain/finances/save-violations"
import { isPrepaymentUndecided } from "@/domain/finances/e-invoice-source"
import { createReaderSchema, type FieldIssue } from "@/domain/finances/field-reader"
import type { InvoiceFormValues } from "@/domain/finances/invoice-form-values"
import type { InvoiceInput } from "@/domain/finances/invoice-input"
import { readInvoiceFields, type InvoiceFieldContext } from "@/domain/finances/read-invoice-fields"
import type { RuleViolation } from "@/domain/finances/rule-violations"

/** The saved records that the form's amounts and rules depend on. */
export type InvoiceFormContext = InvoiceFieldContext & SaveContext

/** A late discount gets a dialog that offers to save without it, and no field error. */
type FieldViolation = Exclude<RuleViolation, "discount_paid_late">

function buildViolationIssue(violation: FieldViolation, values: InvoiceFormValues): FieldIssue {
  const amountField = AMOUNT_FIELD_NAMES[values.amountMode]
  const retentionField = values.retentionMode === "percent" ? "retentionRate" : "retentionAmount"
  const deductionField = values.hasDeduction ? "deductionAmount" : amountField
  const lastReductionField = values.retentionMode === "none" ? deductionField : retentionField
  const payoutField = `payments.${values.payments.findIndex((row) => row.isRetentionPayout)}.amount`

  const issues: Record<FieldViolation, [fieldName: string, errorKey: string]> = {
    negative_net: [amountField, "finances.errors.negativeDifference"],
    net_above_maximum: [amountField, "common.errors.amountAboveMaximum"],
    negative_gross: [amountField, "finances.errors.negativeGross"],
    negative_amount_due: [lastReductionField, "finances.errors.negativeAmountDue"],
    retention_above_maximum: [retentionField, "common.errors.amountAboveMaximum"],
    invalid_retention_payout: [payoutField, "finances.errors.invalidRetentionPayout"],
    cumulative_standard_invoice: ["kind", "finances.errors.cumulativeStandardInvoice"],
    discount_without_rate: ["discountRate", "finances.errors.discountRateRequired"],
    discount_without_deadline: ["discountDeadline", "finances.errors.discountDeadlineRequired"],
    discount_without_payment: ["discountTaken", "finances.errors.discountPaymentRequired"],
    credit_note_with_reductions: ["kind", "finances.errors.creditNoteWithReductions"],
    credit_note_is_credited: ["kind", "finances.errors.creditNoteIsCredited"],
    payments_change_sign: ["kind", "finances.errors.paymentsChangeSign"],
    linked_credit_note_with_payments: ["creditedInvoiceId", "finances.errors.linkedAndRefunded"],
    invalid_credited_invoice: ["creditedInvoiceId", "finances.errors.invalidCreditedInvoice"],
    credit_above_amount_due: [amountField, "finances.errors.creditAboveAmountDue"],
  }
  const [fieldName, errorKey] = issues[violation]
  return { fieldName, errorKey }
}

/** `loadContext` runs on each validation, so the result never depends on an outdated query. */
export function createInvoiceFormSchema(
  locale: string,
  loadContext: (values: InvoiceFormValues) => Promise<InvoiceFormContext>,
): z.ZodType<InvoiceInput, InvoiceFormValues> {
  return createReaderSchema(locale, async (values: InvoiceFormValues, reader) => {
    const context = await loadContext(values)
    const invoice = readInvoiceFields(values, reader, context)
    if (isPrepaymentUndecided(values)) {
      reader.addIssue("prepaymentTreatment", "finances.errors.prepaymentUndecided")
    }
    if (reader.issues.length > 0) return invoice

    for (const violation of listSaveViolations(invoice, context)) {
      if (violation === "discount_paid_late") continue
      reader.issues.push(buildViolationIssue(violation, values))
    }
    return invoice
  })
}
