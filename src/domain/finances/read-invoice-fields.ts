import { calculateNetCents, type SeriesInvoice } from "@/domain/finances/cumulative-billing"
import type { FieldReader } from "@/domain/finances/field-reader"
import { calculateUnsignedAmounts } from "@/domain/finances/invoice-amounts"
import { isBlankPaymentRow, type InvoiceFormValues } from "@/domain/finances/invoice-form-values"
import {
  buildInvoiceInput,
  type InvoiceInput,
  type PaymentInput,
  type VatLineInput,
} from "@/domain/finances/invoice-input"
import { createSignedAmountField, readAmountFields } from "@/domain/finances/read-amount-fields"
import {
  createAmountField,
  createOptionalField,
  createPercentField,
  createRequiredNameField,
  createVatRateField,
  optionalDateField,
  optionalLongTextField,
  optionalNameField,
  requiredDateField,
} from "@/domain/form-fields"
import { MAX_DISCOUNT_BP } from "@/domain/limits"
import { FULL_RATE_BP, scaleCents } from "@/domain/money"

const numberField = createRequiredNameField("finances.errors.numberRequired")
const deductionReasonField = createRequiredNameField("finances.errors.deductionReasonRequired")

function readVatLines(values: InvoiceFormValues, reader: FieldReader): VatLineInput[] {
  const amountField = createSignedAmountField(reader.locale)
  const rateField = createVatRateField(reader.locale)
  return values.furtherVatLines.map(({ netAmount, vatRate }, index) => ({
    netCents: reader.readField(`furtherVatLines.${index}.netAmount`, netAmount, amountField) ?? 0,
    vatBp: reader.readField(`furtherVatLines.${index}.vatRate`, vatRate, rateField) ?? 0,
  }))
}

function readPayments(values: InvoiceFormValues, reader: FieldReader): PaymentInput[] {
  const amountField = createAmountField(reader.locale)
  return values.payments.flatMap((row, index) => {
    if (isBlankPaymentRow(row)) return []
    return {
      date: reader.readField(`payments.${index}.date`, row.date, requiredDateField) ?? "",
      amountCents: reader.readField(`payments.${index}.amount`, row.amount, amountField) ?? 0,
      isRetentionPayout: row.isRetentionPayout,
    }
  })
}

function readDiscount(values: InvoiceFormValues, reader: FieldReader): Partial<InvoiceInput> {
  const { discountRate, discountDeadline, discountRecipient } = values
  const rateField = createOptionalField(
    createPercentField(reader.locale, MAX_DISCOUNT_BP, "finances.errors.discountRateRange"),
  )
  return {
    discountBp: reader.readField("discountRate", discountRate, rateField) ?? 0,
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

function readRetentionCents(
  values: InvoiceFormValues,
  reader: FieldReader,
  grossCents: number,
): number {
  const { locale } = reader
  if (values.retentionMode === "amount") {
    const amountField = createAmountField(locale)
    return reader.readField("retentionAmount", values.retentionAmount, amountField) ?? 0
  }
  const rateField = createPercentField(locale, FULL_RATE_BP, "finances.errors.retentionRateRange")
  const retentionBp = reader.readField("retentionRate", values.retentionRate, rateField) ?? 0
  return scaleCents(grossCents, retentionBp, FULL_RATE_BP)
}

function readRetention(
  values: InvoiceFormValues,
  reader: FieldReader,
  grossCents: number,
): Partial<InvoiceInput> {
  if (values.retentionMode === "none") return {}
  const { retentionDueDate } = values
  return {
    retentionCents: readRetentionCents(values, reader, grossCents),
    retentionDueDate: reader.readField("retentionDueDate", retentionDueDate, optionalDateField),
  }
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
    furtherVatLines: readVatLines(values, reader),
    payments: readPayments(values, reader),
    note: reader.readField("note", values.note, optionalLongTextField),
  })
  const invoice = { ...typedInvoice, netCents: calculateNetCents(typedInvoice, billedInvoices) }
  if (values.kind === "credit_note") {
    return { ...invoice, creditedInvoiceId: values.creditedInvoiceId || null }
  }
  return {
    ...invoice,
    dueDate: reader.readField("dueDate", values.dueDate, optionalDateField),
    ...readDiscount(values, reader),
    ...readDeduction(values, reader),
    ...readRetention(values, reader, calculateUnsignedAmounts(invoice).grossCents),
  }
}
