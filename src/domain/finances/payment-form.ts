import type { z } from "zod"

import { formatAmountInput } from "@/domain/amount-input"
import { createReaderSchema, FieldReader } from "@/domain/finances/field-reader"
import type { CreditedInvoiceInput } from "@/domain/finances/invoice-input"
import {
  applyPayment,
  calculateSettlementCents,
  inferDiscountTaken,
  proposePayment,
  type PaymentRequest,
} from "@/domain/finances/payment-request"
import { listInvoiceViolations } from "@/domain/finances/rule-violations"
import { createAmountField, requiredDateField } from "@/domain/form-fields"

export type PaymentFormValues = {
  amount: string
  /** False while `amount` is the proposal, which follows the date and the discount switch. */
  isAmountEdited: boolean
  date: string
  discountTaken: boolean
}

export type PaymentFieldName = "amount" | "date" | "discountTaken"

export function buildPaymentFormValues(request: PaymentRequest, locale: string): PaymentFormValues {
  const { amountCents, date, discountTaken } = request
  return {
    amount: formatAmountInput(amountCents, locale),
    isAmountEdited: false,
    date,
    discountTaken,
  }
}

export function readPaymentFields(values: PaymentFormValues, reader: FieldReader): PaymentRequest {
  return {
    amountCents: reader.readField("amount", values.amount, createAmountField(reader.locale)) ?? 0,
    date: reader.readField("date", values.date, requiredDateField) ?? "",
    discountTaken: values.discountTaken,
  }
}

/** Returns the values that follow from a change of `fieldName`. A typed amount is never replaced. */
export function derivePaymentValues(
  invoice: CreditedInvoiceInput,
  values: PaymentFormValues,
  fieldName: PaymentFieldName,
  locale: string,
): Partial<PaymentFormValues> {
  const { date, amountCents, discountTaken } = readPaymentFields(values, new FieldReader(locale))
  const isAmountEdited = values.isAmountEdited || fieldName === "amount"
  if (fieldName === "discountTaken") {
    const settlementCents = calculateSettlementCents(invoice, discountTaken)
    return isAmountEdited ? {} : { amount: formatAmountInput(settlementCents, locale) }
  }
  if (!isAmountEdited) return buildPaymentFormValues(proposePayment(invoice, date), locale)
  return { isAmountEdited, discountTaken: inferDiscountTaken(invoice, date, amountCents) }
}

export function createPaymentFormSchema(
  invoice: CreditedInvoiceInput,
  locale: string,
): z.ZodType<PaymentRequest, PaymentFormValues> {
  return createReaderSchema(locale, (values: PaymentFormValues, reader) => {
    const request = readPaymentFields(values, reader)
    if (reader.issues.length > 0) return request

    const violations = listInvoiceViolations(applyPayment(invoice, request), invoice.creditedCents)
    // An amount of 0 claims the discount for payments that were recorded without it.
    const claimsDiscount =
      request.discountTaken && !invoice.discountTaken && violations.length === 0
    if (request.amountCents === 0 && !claimsDiscount) {
      reader.addIssue("amount", "finances.errors.paymentAmountZero")
    }
    if (violations.includes("negative_amount_due")) {
      reader.addIssue("discountTaken", "finances.errors.negativeAmountDue")
    }
    return request
  })
}
