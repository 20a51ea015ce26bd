import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { Banner } from "@/components/ui/banner"
import { useToast } from "@/components/ui/toast"
import { recalculateCumulativeInvoice } from "@/database/repositories/invoice-repository"
import type { Invoice } from "@/domain/entities/invoice"
import { RuleViolationError } from "@/domain/finances/rule-violations"
import { useFormatters } from "@/hooks/use-formatters"
import { useProjectMutation } from "@/hooks/use-service-mutation"

export interface OutdatedInvoiceBannerProps {
  invoice: Invoice
  currency: string
}

export function OutdatedInvoiceBanner({
  invoice,
  currency,
}: OutdatedInvoiceBannerProps): ReactElement {
  const { t } = useTranslation()
  const { showToast } = useToast()
  const { formatMoney } = useFormatters()
  const navigation = useNavigation()
  const { id: invoiceId, projectId, cumulativeNetCents } = invoice

  function handleError(error: Error): void {
    if (!(error instanceof RuleViolationError)) {
      showToast(t("common.errors.writeFailed"), "error")
      return
    }
    // The form shows the new difference, and offers a credit note when it is negative.
    showToast(t("finances.detail.recalculationRefused"))
    navigation.navigate("InvoiceForm", { projectId, invoiceId })
  }

  const recalculation = useProjectMutation(
    projectId,
    (transaction) => recalculateCumulativeInvoice(transaction, invoiceId),
    {
      onSuccess: () => showToast(t("finances.detail.recalculated"), "success"),
      onError: handleError,
    },
  )

  return (
    <Banner
      tone="warning"
      message={t("finances.detail.outdatedMessage", {
        amount: formatMoney(cumulativeNetCents ?? 0, currency),
      })}
      action={{ label: t("finances.detail.recalculate"), onPress: () => recalculation.mutate() }}
    />
  )
}
