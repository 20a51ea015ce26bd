import type { ReactElement } from "react"
import { useFormContext } from "react-hook-form"
import { useTranslation } from "react-i18next"

import { CalculationPanel } from "@/components/finances/calculation-panel"
import { AmountRow } from "@/components/ui/amount-row"
import { Banner } from "@/components/ui/banner"
import { Separator } from "@/components/ui/separator"
import { applyInvoiceSign } from "@/domain/finances/invoice-amounts"
import type { InvoiceFormValues } from "@/domain/finances/invoice-form-values"
import { useInvoicePreview } from "@/hooks/finances/use-invoice-preview"
import { useFormatters } from "@/hooks/use-formatters"

/** Shows how the net follows from the cumulative net, and offers a credit note when it is negative. */
export function CumulativeSubtraction(): ReactElement {
  const { t } = useTranslation()
  const { formatMoney } = useFormatters()
  const { setValue } = useFormContext<InvoiceFormValues>()
  const { project, invoice, billedInvoices } = useInvoicePreview()
  const { currency } = project
  const differenceCents = applyInvoiceSign(invoice.kind, invoice.totalNetCents)
  // Payments would turn into refunds, which count with the opposite sign.
  const canBecomeCreditNote = invoice.payments.length === 0

  return (
    <>
      <CalculationPanel>
        <AmountRow
          label={t("finances.form.cumulativeTotal")}
          amount={formatMoney(invoice.cumulativeNetCents ?? 0, currency)}
        />
        {billedInvoices.map(({ id, number, totalNetCents }) => (
          <AmountRow key={id} label={number} amount={formatMoney(-totalNetCents, currency)} />
        ))}
        <Separator className="my-1" />
        <AmountRow
          isTotal
          label={t("finances.form.difference")}
          amount={formatMoney(differenceCents, currency)}
        />
      </CalculationPanel>
      {differenceCents < 0 && invoice.kind !== "credit_note" && (
        <Banner
          tone="warning"
          message={t("finances.form.negativeDifference", {
            amount: formatMoney(-differenceCents, currency),
          })}
          action={
            canBecomeCreditNote
              ? {
                  label: t("finances.form.convertToCreditNote"),
                  onPress: () => setValue("kind", "credit_note"),
                }
              : undefined
          }
        />
      )}
    </>
  )
}
