import { z } from "zod"

import {
  calculateNetCents,
  sumBilledNetCents,
  type SeriesInvoice,
} from "@/domain/finances/cumulative-billing"
import type { FieldReader } from "@/domain/finances/field-reader"
import { calculateRetentionCents } from "@/domain/finances/invoice-amounts"
import { isBlankPaymentRow, type InvoiceFormValues } from "@/domain/finances/invoice-form-values"
import {
  buildInvoiceInput,
  type InvoiceInput,
  type PaymentInput,
} from "@/domain/finances/invoice-input"
import { readAmountFields } from "@/domain/finances/read-amount-fields"
import {
  createAmountField,
  createOptionalField,
  createPercentField,
  createRequiredNameField,
  optionalDateField,
  optionalLongTextField,
  optionalNameField,
  requiredDateField,
} from "@/domain/form-fields"
import { MAX_DISCOUNT_BP } from "@/domain/limits"
import { FULL_RATE_BP } from "@/domain/money"

const numberField = createRequiredNameField("finances.errors.numberRequired")
const deductionReasonField = createRequiredNameField("finances.errors.deductionReasonRequired")
const paidAmountTextField = z.string().trim().min(1, "finances.errors.paidAmountRequired")

/** A paid amount of 0 is no payment. A retention payout of 0 still ends the hold. */
function readPayments(values: InvoiceFormValues, reader: FieldReader): PaymentInput[] {
  const amountField = paidAmountTextField.pipe(createAmountField(reader.locale))
  return values.payments.flatMap((row, index) => {
    if (isBlankPaymentRow(row)) return []
    const amountCents = reader.readField(`payments.${index}.amount`, row.amount, amountField)
    if (amountCents === 0 && !row.isRetentionPayout) return []
    return {
      date: reader.readField(`payments.${index}.date`, row.date, requiredDateField) ?? "",
      amountCents: amountCents ?? 0,
      isRetentionPayout: row.isRetentionPayout,
    }
  })
}

function readDiscount(values: InvoiceFormValues, reader: FieldReader): Partial<InvoiceInput> {
  const { discountRate, discountBasis, discountDeadline, discountRecipient } = values
  const basisField = createOptionalField(createAmountField(reader.locale))
  const rateField = createOptionalField(
    createPercentField(reader.locale, MAX_DISCOUNT_BP, "finances.errors.discountRateRange"),
  )
  return {
    discountBp: reader.readField("discountRate", discountRate, rateField) ?? 0,
    discountBasisCents: reader.readField("discountBasis", discountBasis, basisField),
    discountDeadline: reader.readField("discountDeadline", discountDeadline, optionalDateField),
    discountRecipient: reader.readField("discountRecipient", discountRecipient, optionalNameField),
    discountTaken: values.discountTaken,
  }
}

function readDeduction(values: InvoiceFormValues, reader: FieldReader): Partial<InvoiceInput> {
  if (!values.hasDeduction) return {}
  const { deductionAmount, deductionReason } = values
  const amountField = createAmountField(reader.locale)
  return {
    deductionCents: reader.readField("deductionAmount", deductionAmount, amountField) ?? 0,
    deductionReason: reader.readField("deductionReason", deductionReason, deductionReasonField),
  }
}

function readRetention(values: InvoiceFormValues, reader: FieldReader): Partial<InvoiceInput> {
  const { retentionMode, retentionAmount, retentionRate } = values
  if (retentionMode === "none") return {}

  const { locale } = reader
  const dueDate = reader.readField("retentionDueDate", values.retentionDueDate, optionalDateField)
  if (retentionMode === "amount") {
    const cents = reader.readField("retentionAmount", retentionAmount, createAmountField(locale))
    return { retentionCents: cents ?? 0, retentionDueDate: dueDate }
  }
  const rateField = createPercentField(locale, FULL_RATE_BP, "finances.errors.retentionRateRange")
  const retentionBp = reader.readField("retentionRate", retentionRate, rateField)
  return { retentionBp, retentionDueDate: dueDate }
}

function readCumulativeNetCents(values: InvoiceFormValues, reader: FieldReader): number | null {
  if (values.amountMode !== "cumulative") return null
  const amountField = createAmountField(reader.locale)
  return reader.readField("cumulativeNetAmount", values.cumulativeNetAmount, amountField)
}

export interface InvoiceFieldContext {
  projectId: string
  /** The invoices that are subtracted from a cumulative net. */
  billedInvoices: SeriesInvoice[]
}

/** An invalid field reads as empty, and a field that the invoice's kind hides is ignored. */
export function readInvoiceFields(
  values: InvoiceFormValues,
  reader: FieldReader,
  { projectId, billedInvoices }: InvoiceFieldContext,
): InvoiceInput {
  const typedInvoice = buildInvoiceInput({
    ...readAmountFields(values, reader),
    projectId,
    kind: values.kind,
    companyId: values.companyId || null,
    tradeId: values.tradeId || null,
    number: reader.readField("number", values.number, numberField) ?? "",
    invoiceDate: reader.readField("invoiceDate", values.invoiceDate, requiredDateField) ?? "",
    cumulativeNetCents: readCumulativeNetCents(values, reader),
    payments: readPayments(values, reader),
    note: reader.readField("note", values.note, optionalLongTextField),
  })
  const { savedSubtraction, isProgressCredit, isFinalCredit } = values
  const billedNetCents =
    savedSubtraction?.cumulativeNetCents === typedInvoice.cumulativeNetCents
      ? savedSubtraction.billedNetCents
      : sumBilledNetCents(billedInvoices)
  const invoice = { ...typedInvoice, netCents: calculateNetCents(typedInvoice, billedNetCents) }
  if (values.kind === "credit_note") {
    return {
      ...invoice,
      isProgressCredit,
      isFinalCredit,
      creditedInvoiceId: values.creditedInvoiceId || null,
    }
  }
  const invoiceWithTerms = {
    ...invoice,
    dueDate: reader.readField("dueDate", values.dueDate, optionalDateField),
    ...readDiscount(values, reader),
    ...readDeduction(values, reader),
    ...readRetention(values, reader),
  }
  return { ...invoiceWithTerms, retentionCents: calculateRetentionCents(invoiceWithTerms) }
}
