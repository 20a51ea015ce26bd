import type { ReactElement } from "react"
import { useFormContext } from "react-hook-form"
import { useTranslation } from "react-i18next"

import { LateDiscountBanner } from "@/components/finances/late-discount-banner"
import { SwitchField } from "@/components/form/switch-field"
import type { InvoiceFormValues } from "@/domain/finances/invoice-form-values"
import { useInvoicePreview } from "@/hooks/finances/use-invoice-preview"
import { usePaymentAutofill } from "@/hooks/finances/use-payment-autofill"

export function DiscountTakenField(): ReactElement {
  const { t } = useTranslation()
  const { control } = useFormContext<InvoiceFormValues>()
  const { invoice } = useInvoicePreview()
  const { fillPayment, clearPayment } = usePaymentAutofill()
  const hasTerms = invoice.discountBp > 0 && invoice.discountDeadline !== null

  return (
    <>
      <SwitchField
        control={control}
        name="discountTaken"
        label={t("finances.fields.discountTaken")}
        hint={hasTerms ? undefined : t("finances.form.discountTakenHint")}
        onValueChange={(isTaken) => (isTaken ? fillPayment() : clearPayment())}
      />
      <LateDiscountBanner invoice={invoice} />
    </>
  )
}
