import type { ReactElement } from "react"
import { useFormContext, useWatch } from "react-hook-form"
import { useTranslation } from "react-i18next"

import { CreditedInvoiceField } from "@/components/finances/form/credited-invoice-field"
import { PickerField } from "@/components/form/picker-field"
import { ListRow } from "@/components/ui/list-row"
import { INVOICE_KINDS } from "@/domain/entities/invoice"
import { formatOptionalAmountInput } from "@/domain/finances/amount-form-values"
import type { InvoiceFormValues } from "@/domain/finances/invoice-form-values"
import { useInvoicePreview } from "@/hooks/finances/use-invoice-preview"
import { useFormatters } from "@/hooks/use-formatters"

const CUMULATIVE_KINDS: string[] = ["progress", "final"]

/** The invoice's kind, and the one further question that each kind raises. */
export function InvoiceKindFields(): ReactElement {
  const { t } = useTranslation()
  const { locale } = useFormatters()
  const { control, setValues } = useFormContext<InvoiceFormValues>()
  const { invoice } = useInvoicePreview()
  const isCumulative = useWatch({ control, name: "amountMode" }) === "cumulative"

  function setCumulative(isEnabled: boolean): void {
    if (isEnabled) {
      const cumulativeNetAmount = formatOptionalAmountInput(invoice.totalNetCents, locale)
      setValues({ amountMode: "cumulative", cumulativeNetAmount })
    } else {
      const netAmount = formatOptionalAmountInput(Math.max(invoice.netCents, 0), locale)
      setValues({ amountMode: "net", netAmount })
    }
  }

  function handleKindChange(kind: string): void {
    const keepsCumulative = kind === invoice.kind || CUMULATIVE_KINDS.includes(kind)
    if (isCumulative && !keepsCumulative) setCumulative(false)
  }

  return (
    <>
      <PickerField
        control={control}
        name="kind"
        label={t("finances.fields.kind")}
        options={INVOICE_KINDS.map((value) => ({ value, label: t(`finances.kinds.${value}`) }))}
        onValueChange={handleKindChange}
      />
      {invoice.kind === "credit_note" && <CreditedInvoiceField />}
      {(isCumulative || CUMULATIVE_KINDS.includes(invoice.kind)) && (
        <ListRow
          label={t("finances.fields.isCumulative")}
          sublabel={t("finances.form.cumulativeHint")}
          isChecked={isCumulative}
          className="px-0 py-0"
          onCheckedChange={setCumulative}
        />
      )}
    </>
  )
}
