import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { Banner } from "@/components/ui/banner"
import { useOutdatedInvoicesQuery } from "@/hooks/finances/use-finance-queries"

export interface OutdatedTotalsBannerProps {
  projectId: string
}

/** Leads to the first invoice that needs recalculating, and renders nothing without one. */
export function OutdatedTotalsBanner({
  projectId,
}: OutdatedTotalsBannerProps): ReactElement | null {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const invoice = useOutdatedInvoicesQuery(projectId).data?.[0]
  if (invoice === undefined) return null

  return (
    <Banner
      tone="warning"
      message={t("finances.overview.outdated", { number: invoice.number })}
      action={{
        label: t("finances.overview.showInvoice"),
        onPress: () => navigation.navigate("InvoiceDetail", { projectId, invoiceId: invoice.id }),
      }}
    />
  )
}
