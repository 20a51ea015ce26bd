import type { ReactElement } from "react"
import { useFormContext, useWatch } from "react-hook-form"
import { useTranslation } from "react-i18next"

import { CreditedInvoiceField } from "@/components/finances/form/credited-invoice-field"
import { PickerField } from "@/components/form/picker-field"
import { SwitchField } from "@/components/form/switch-field"
import { ListRow } from "@/components/ui/list-row"
import { INVOICE_KINDS } from "@/domain/entities/invoice"
import { formatOptionalAmountInput } from "@/domain/finances/amount-form-values"
import { convertAmountMode } from "@/domain/finances/convert-amount-mode"
import type { InvoiceFormValues } from "@/domain/finances/invoice-form-values"
import { useInvoicePreview } from "@/hooks/finances/use-invoice-preview"
import { useFormatters } from "@/hooks/use-formatters"

const CUMULATIVE_KINDS: string[] = ["progress", "final"]

/** The invoice's kind, and the further questions that each kind raises. */
export function InvoiceKindFields(): ReactElement {
  const { t } = useTranslation()
  const { locale } = useFormatters()
  const { control, getValues, setValues } = useFormContext<InvoiceFormValues>()
  const { invoice, billedInvoices } = useInvoicePreview()
  const isCumulative = useWatch({ control, name: "amountMode" }) === "cumulative"
  const canCorrectSeries = !isCumulative && billedInvoices.length > 0

  /** Fills only an empty field, so that switching back and forth changes no amount. */
  function setCumulative(isEnabled: boolean): void {
    if (isEnabled) {
      const cumulativeNetAmount =
        getValues("cumulativeNetAmount") || formatOptionalAmountInput(invoice.totalNetCents, locale)
      const netValues = convertAmountMode(getValues(), "net", locale)
      setValues({ ...netValues, amountMode: "cumulative", cumulativeNetAmount })
    } else {
      const netAmount =
        getValues("netAmount") || formatOptionalAmountInput(Math.max(invoice.netCents, 0), locale)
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
      {invoice.kind === "credit_note" && (
        <>
          <CreditedInvoiceField />
          {(canCorrectSeries || invoice.isProgressCredit) && (
            <SwitchField
              control={control}
              name="isProgressCredit"
              label={t("finances.fields.isProgressCredit")}
              hint={t("finances.form.progressCreditHint")}
            />
          )}
          <SwitchField
            control={control}
            name="isFinalCredit"
            label={t("finances.fields.isFinalCredit")}
            hint={t("finances.form.finalCreditHint")}
          />
        </>
      )}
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
