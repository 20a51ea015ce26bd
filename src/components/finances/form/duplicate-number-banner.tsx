import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { Banner } from "@/components/ui/banner"
import { useDuplicateInvoiceDateQuery } from "@/hooks/finances/use-invoice-form-queries"
import { useInvoicePreview } from "@/hooks/finances/use-invoice-preview"
import { useFormatters } from "@/hooks/use-formatters"

export function DuplicateNumberBanner(): ReactElement | null {
  const { t } = useTranslation()
  const { formatDate } = useFormatters()
  const { invoiceId, invoice } = useInvoicePreview()
  const duplicateDate = useDuplicateInvoiceDateQuery(invoiceId, invoice).data
  if (!duplicateDate) return null
  return (
    <Banner
      tone="warning"
      message={t("finances.form.duplicateNumber", { date: formatDate(duplicateDate) })}
    />
  )
}
