import { useRef, type ReactElement } from "react"
import { useFormContext } from "react-hook-form"
import { useTranslation } from "react-i18next"

import { LateDiscountBanner } from "@/components/finances/late-discount-banner"
import { SwitchField } from "@/components/form/switch-field"
import { formatAmountInput } from "@/domain/amount-input"
import type { InvoiceFormValues, PaymentRowFormValues } from "@/domain/finances/invoice-form-values"
import { calculateSettlementCents } from "@/domain/finances/payment-request"
import { useInvoicePreview } from "@/hooks/finances/use-invoice-preview"
import { useFormatters } from "@/hooks/use-formatters"
import { useToday } from "@/hooks/use-today"

interface Autofill {
  previousRow: PaymentRowFormValues
  date: string
  amount: string
}

/** Switching on fills an empty paid date and amount, and switching off takes them back. */
export function DiscountTakenField(): ReactElement {
  const { t } = useTranslation()
  const { locale } = useFormatters()
  const today = useToday()
  const { control, getValues, setValue } = useFormContext<InvoiceFormValues>()
  const { invoice } = useInvoicePreview()
  const autofillRef = useRef<Autofill | null>(null)
  const hasTerms = invoice.discountBp > 0 && invoice.discountDeadline !== null

  function fillFirstPayment(): void {
    // Without a rate, the amount due would still be the undiscounted one.
    if (invoice.discountBp === 0) return
    const previousRow = { ...getValues("payments.0") }
    const amountDue = formatAmountInput(calculateSettlementCents(invoice, true), locale)
    const date = previousRow.date || today
    const amount = previousRow.amount.trim() || amountDue
    autofillRef.current = { previousRow, date, amount }
    setValue("payments.0.date", date)
    setValue("payments.0.amount", amount)
  }

  function restoreFirstPayment(): void {
    const autofill = autofillRef.current
    const { date, amount } = getValues("payments.0")
    const isUntouched = autofill?.date === date && autofill.amount === amount
    if (!isUntouched) return
    setValue("payments.0.date", autofill.previousRow.date)
    setValue("payments.0.amount", autofill.previousRow.amount)
  }

  return (
    <>
      <SwitchField
        control={control}
        name="discountTaken"
        label={t("finances.fields.discountTaken")}
        hint={hasTerms ? undefined : t("finances.form.discountTakenHint")}
        onValueChange={(isTaken) => (isTaken ? fillFirstPayment() : restoreFirstPayment())}
      />
      <LateDiscountBanner invoice={invoice} />
    </>
  )
}
