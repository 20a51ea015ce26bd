import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { Banner } from "@/components/ui/banner"
import type { InvoiceInput } from "@/domain/finances/invoice-input"
import { isDiscountPaidLate } from "@/domain/finances/rule-violations"
import { useFormatters } from "@/hooks/use-formatters"

export interface LateDiscountBannerProps {
  invoice: InvoiceInput
}

/** Renders nothing unless `invoice` takes its discount with a payment after the deadline. */
export function LateDiscountBanner({ invoice }: LateDiscountBannerProps): ReactElement | null {
  const { t } = useTranslation()
  const { formatDate } = useFormatters()
  if (invoice.discountDeadline === null || !isDiscountPaidLate(invoice)) return null
  return (
    <Banner
      tone="warning"
      title={t("finances.payment.lateTitle")}
      message={t("finances.payment.lateMessage", { date: formatDate(invoice.discountDeadline) })}
    />
  )
}
