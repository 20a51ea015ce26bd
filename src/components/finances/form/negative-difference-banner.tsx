import type { ReactElement } from "react"
import { useFormContext } from "react-hook-form"
import { useTranslation } from "react-i18next"

import { Banner } from "@/components/ui/banner"
import { convertToCreditNote } from "@/domain/finances/cumulative-billing"
import {
  buildInvoiceFormValues,
  type InvoiceFormValues,
} from "@/domain/finances/invoice-form-values"
import { useInvoicePreview } from "@/hooks/finances/use-invoice-preview"
import { useFormatters } from "@/hooks/use-formatters"

/** Offers a credit note for a cumulative net that is below the earlier invoices. */
export function NegativeDifferenceBanner(): ReactElement {
  const { t } = useTranslation()
  const { formatMoney, locale } = useFormatters()
  const { setValues } = useFormContext<InvoiceFormValues>()
  const { project, invoice } = useInvoicePreview()
  // Payments would turn into refunds, which count with the opposite sign.
  const canBecomeCreditNote = invoice.payments.length === 0

  function handleConvert(): void {
    const values = buildInvoiceFormValues(convertToCreditNote(invoice), locale)
    const { kind, isFinalCredit, vatAdjustment, furtherVatLines } = values
    setValues({ kind, isFinalCredit, vatAdjustment, furtherVatLines })
  }

  return (
    <Banner
      tone="warning"
      message={t("finances.form.negativeDifference", {
        amount: formatMoney(-invoice.totalNetCents, project.currency),
      })}
      action={
        canBecomeCreditNote
          ? { label: t("finances.form.convertToCreditNote"), onPress: handleConvert }
          : undefined
      }
    />
  )
}
