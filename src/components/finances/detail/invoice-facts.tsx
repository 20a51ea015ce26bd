import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { ListRow } from "@/components/ui/list-row"
import { ListSection } from "@/components/ui/list-section"
import type { InvoiceWithRelations } from "@/database/repositories/invoice-lookup-repository"
import { useFormatters } from "@/hooks/use-formatters"

export interface InvoiceFactsProps {
  invoice: InvoiceWithRelations
  currency: string
}

/** The entered fields that the calculation does not show. */
export function InvoiceFacts({ invoice, currency }: InvoiceFactsProps): ReactElement {
  const { t } = useTranslation()
  const { formatDate, formatMoney, formatPercent } = useFormatters()
  const { dueDate, discountBp, discountBasisCents, discountDeadline, retentionDueDate } = invoice
  const discountText = `${formatPercent(discountBp)} (${formatMoney(invoice.discountCents, currency)})`
  const facts: [label: string, value: string | null][] = [
    [t("trades.trade"), invoice.tradeName],
    [t("finances.fields.number"), invoice.number],
    [t("finances.fields.invoiceDate"), formatDate(invoice.invoiceDate)],
    [t("finances.fields.dueDate"), dueDate && formatDate(dueDate)],
    [t("finances.fields.discountRate"), discountBp === 0 ? null : discountText],
    [
      t("finances.fields.discountBasis"),
      discountBasisCents === null ? null : formatMoney(discountBasisCents, currency),
    ],
    [t("finances.fields.discountDeadline"), discountDeadline && formatDate(discountDeadline)],
    [t("finances.fields.discountRecipient"), invoice.discountRecipient],
    [t("finances.fields.deductionReason"), invoice.deductionReason],
    [t("finances.fields.retentionDueDate"), retentionDueDate && formatDate(retentionDueDate)],
  ]

  return (
    <ListSection title={t("finances.sections.details")}>
      {facts.map(
        ([label, value]) => value !== null && <ListRow key={label} label={label} value={value} />,
      )}
    </ListSection>
  )
}
