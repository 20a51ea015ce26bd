import type { ReactElement } from "react"
import { useFormContext } from "react-hook-form"
import { useTranslation } from "react-i18next"

import { LateDiscountBanner } from "@/components/finances/late-discount-banner"
import { SwitchField } from "@/components/form/switch-field"
import { formatAmountInput } from "@/domain/amount-input"
import type { InvoiceFormValues } from "@/domain/finances/invoice-form-values"
import { calculateSettlementCents } from "@/domain/finances/payment-request"
import { useInvoicePreview } from "@/hooks/finances/use-invoice-preview"
import { useFormatters } from "@/hooks/use-formatters"
import { useToday } from "@/hooks/use-today"

export function DiscountTakenField(): ReactElement {
  const { t } = useTranslation()
  const { locale } = useFormatters()
  const today = useToday()
  const { control, getValues, setValue } = useFormContext<InvoiceFormValues>()
  const { invoice } = useInvoicePreview()
  const hasTerms = invoice.discountBp > 0 && invoice.discountDeadline !== null

  function fillFirstPayment(discountTaken: boolean): void {
    // Without a rate, the amount due would still be the undiscounted one.
    if (!discountTaken || invoice.discountBp === 0) return
    const { date, amount } = getValues("payments.0")
    if (date === "") setValue("payments.0.date", today)
    if (amount.trim() === "") {
      const settlementCents = calculateSettlementCents(invoice, true)
      setValue("payments.0.amount", formatAmountInput(settlementCents, locale))
    }
  }

  return (
    <>
      <SwitchField
        control={control}
        name="discountTaken"
        label={t("finances.fields.discountTaken")}
        hint={hasTerms ? undefined : t("finances.form.discountTakenHint")}
        onValueChange={fillFirstPayment}
      />
      <LateDiscountBanner invoice={invoice} />
    </>
  )
}
