import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { AmountRow } from "@/components/ui/amount-row"
import { Separator } from "@/components/ui/separator"
import { Text } from "@/components/ui/text"
import {
  deriveSubtraction,
  sumBilledNetCents,
  type SeriesInvoice,
} from "@/domain/finances/cumulative-billing"
import { calculateInvoiceAmounts } from "@/domain/finances/invoice-amounts"
import type { InvoiceInput } from "@/domain/finances/invoice-input"
import { useFormatters } from "@/hooks/use-formatters"

export interface SubtractionRowsProps {
  invoice: InvoiceInput
  billedInvoices: SeriesInvoice[]
  currency: string
}

/** Shows how an invoice's net follows from its cumulative net. */
export function SubtractionRows({
  invoice,
  billedInvoices,
  currency,
}: SubtractionRowsProps): ReactElement {
  const { t } = useTranslation()
  const { formatMoney } = useFormatters()
  const billedNetCents = sumBilledNetCents(billedInvoices)
  const subtractedCents = deriveSubtraction(invoice)?.billedNetCents ?? billedNetCents
  const savedRow = {
    id: "saved",
    number: t("finances.subtraction.saved"),
    totalNetCents: subtractedCents,
  }
  const rows = subtractedCents === billedNetCents ? billedInvoices : [savedRow]

  return (
    <>
      <AmountRow
        label={t("finances.subtraction.total")}
        amount={formatMoney(invoice.cumulativeNetCents ?? 0, currency)}
      />
      {rows.map(({ id, number, totalNetCents }) => (
        <AmountRow key={id} label={number} amount={formatMoney(-totalNetCents, currency)} />
      ))}
      {rows.length === 0 && (
        <Text variant="secondary" tone="muted" className="pb-1">
          {t("finances.subtraction.empty")}
        </Text>
      )}
      <Separator className="my-1" />
      <AmountRow
        isTotal
        label={t("finances.subtraction.difference")}
        amount={formatMoney(calculateInvoiceAmounts(invoice).totalNetCents, currency)}
      />
    </>
  )
}
