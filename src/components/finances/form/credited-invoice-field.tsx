import { useMemo, type ReactElement } from "react"
import { useFormContext } from "react-hook-form"
import { useTranslation } from "react-i18next"

import { PickerField } from "@/components/form/picker-field"
import { Banner } from "@/components/ui/banner"
import type { Option } from "@/components/ui/option"
import { isInvoiceCancelled } from "@/domain/finances/cumulative-billing"
import type { InvoiceFormValues } from "@/domain/finances/invoice-form-values"
import { joinTexts } from "@/domain/join-texts"
import { useCreditableInvoiceOptions } from "@/hooks/finances/use-invoice-form-queries"
import { useInvoicePreview } from "@/hooks/finances/use-invoice-preview"
import { useFormatters } from "@/hooks/use-formatters"

export function CreditedInvoiceField(): ReactElement {
  const { t } = useTranslation()
  const { formatMoney } = useFormatters()
  const { control, setValues } = useFormContext<InvoiceFormValues>()
  const { project, invoiceId, invoice, creditableCents } = useInvoicePreview()
  const { creditedInvoiceId } = invoice
  const { rows: invoices, isCurrent, paging } = useCreditableInvoiceOptions(invoiceId, invoice)
  const creditedInvoice = invoices.find(({ id }) => id === creditedInvoiceId)
  const paidCents = creditedInvoice?.paidCents ?? 0
  const isOverpaidByLink =
    paidCents > 0 && creditableCents !== null && paidCents > creditableCents - invoice.grossCents

  const invoiceOptions = useMemo(
    () =>
      invoices.map(({ id, number, companyName, openCents }) => ({
        value: id,
        label: number,
        sublabel: joinTexts([
          companyName,
          t("finances.hints.open", { amount: formatMoney(openCents, project.currency) }),
        ]),
      })),
    [invoices, project.currency, formatMoney, t],
  )
  // A restored draft can name an invoice that was deleted since. It must stay clearable.
  const isDeleted =
    isCurrent && creditedInvoiceId !== null && !invoices.some(({ id }) => id === creditedInvoiceId)
  const options: Option[] = isDeleted
    ? [{ value: creditedInvoiceId, label: t("finances.form.deletedInvoice") }, ...invoiceOptions]
    : invoiceOptions

  function copyCompanyAndTrade(selectedId: string): void {
    const selectedInvoice = invoices.find(({ id }) => id === selectedId)
    if (selectedInvoice === undefined) return
    setValues({
      companyId: selectedInvoice.companyId ?? "",
      tradeId: selectedInvoice.tradeId ?? "",
    })
  }

  /** Without its link, the cancellation of a progress invoice must count in the series instead. */
  function unlinkCreditNote(): void {
    const cancelsProgressInvoice =
      creditedInvoice?.kind === "progress" &&
      isInvoiceCancelled(creditedInvoice.grossCents, invoice.grossCents)
    const isProgressCredit = invoice.isProgressCredit || cancelsProgressInvoice
    setValues({ creditedInvoiceId: "", isProgressCredit })
  }

  return (
    <>
      <PickerField
        control={control}
        name="creditedInvoiceId"
        label={t("finances.fields.creditedInvoice")}
        hint={t("finances.form.creditedInvoiceHint")}
        options={options}
        paging={paging}
        isClearable
        onValueChange={copyCompanyAndTrade}
      />
      {isOverpaidByLink && (
        <Banner
          tone="warning"
          message={t("finances.form.creditOverpays")}
          action={{
            label: t("finances.form.unlinkCreditNote"),
            onPress: unlinkCreditNote,
          }}
        />
      )}
    </>
  )
}
