import { useEffect, useEffectEvent, useRef } from "react"
import { useFormContext } from "react-hook-form"

import { formatAmountInput } from "@/domain/amount-input"
import { isBlankPaymentRow, type InvoiceFormValues } from "@/domain/finances/invoice-form-values"
import { calculateSettlementCents } from "@/domain/finances/payment-request"
import { useInvoicePreview } from "@/hooks/finances/use-invoice-preview"
import { useFormatters } from "@/hooks/use-formatters"
import { useToday } from "@/hooks/use-today"

type FieldName = "date" | "amount"

interface PaymentAutofill {
  /** Fills an empty paid date with today, and an empty paid amount with the discounted amount due. */
  fillPayment: () => void
  /** Takes back what `fillPayment` filled in, unless the user has changed the amount. */
  clearPayment: () => void
}

/** Fills the invoice form's first payment. Its amount follows the amount due until it is edited. */
export function usePaymentAutofill(): PaymentAutofill {
  const { locale } = useFormatters()
  const today = useToday()
  const { getValues, setValue } = useFormContext<InvoiceFormValues>()
  const { invoice } = useInvoicePreview()
  const filledTextsRef = useRef<Partial<Record<FieldName, string>>>({})
  const payouts = invoice.payments.filter((payment) => payment.isRetentionPayout)
  const dueCents = calculateSettlementCents({ ...invoice, payments: payouts }, true)
  const dueAmount = formatAmountInput(dueCents, locale)

  function fillField(fieldName: FieldName, text: string): void {
    filledTextsRef.current[fieldName] = text
    setValue(`payments.0.${fieldName}`, text)
  }

  function isAutofilled(fieldName: FieldName): boolean {
    return getValues(`payments.0.${fieldName}`) === filledTextsRef.current[fieldName]
  }

  const updateAmount = useEffectEvent((amount: string) => {
    if (isAutofilled("amount")) fillField("amount", amount)
  })
  useEffect(() => updateAmount(dueAmount), [dueAmount])

  function fillPayment(): void {
    const furtherRows = getValues("payments").slice(1)
    if (furtherRows.some((row) => !row.isRetentionPayout && !isBlankPaymentRow(row))) return
    const { date, amount } = getValues("payments.0")
    if (date === "") fillField("date", today)
    if (amount.trim() === "") fillField("amount", dueAmount)
  }

  function clearPayment(): void {
    if (isAutofilled("amount")) {
      setValue("payments.0.amount", "")
      if (isAutofilled("date")) setValue("payments.0.date", "")
    }
    filledTextsRef.current = {}
  }

  return { fillPayment, clearPayment }
}
