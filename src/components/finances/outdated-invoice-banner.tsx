import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { Banner } from "@/components/ui/banner"
import {
  isInvoiceOutdated,
  sumBilledNetCents,
  type SeriesInvoice,
} from "@/domain/finances/cumulative-billing"
import { calculateInvoiceAmounts } from "@/domain/finances/invoice-amounts"
import type { InvoiceInput } from "@/domain/finances/invoice-input"
import { useFormatters } from "@/hooks/use-formatters"

export interface OutdatedInvoiceBannerProps {
  invoice: InvoiceInput
  billedInvoices: SeriesInvoice[]
  creditNotes: InvoiceInput[]
  currency: string
  onRecalculate: () => void
}

/** Renders nothing while `invoice` adds up to its cumulative net, or is cancelled. */
export function OutdatedInvoiceBanner({
  invoice,
  billedInvoices,
  creditNotes,
  currency,
  onRecalculate,
}: OutdatedInvoiceBannerProps): ReactElement | null {
  const { t } = useTranslation()
  const { formatMoney } = useFormatters()
  const { cumulativeNetCents } = invoice
  if (cumulativeNetCents === null || !isInvoiceOutdated(invoice, billedInvoices, creditNotes))
    return null

  return (
    <Banner
      tone="warning"
      message={t("finances.subtraction.outdated", {
        savedAmount: formatMoney(calculateInvoiceAmounts(invoice).totalNetCents, currency),
        newAmount: formatMoney(cumulativeNetCents - sumBilledNetCents(billedInvoices), currency),
      })}
      action={{ label: t("finances.subtraction.recalculate"), onPress: onRecalculate }}
    />
  )
}
