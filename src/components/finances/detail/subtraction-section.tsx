import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { OutdatedInvoiceBanner } from "@/components/finances/outdated-invoice-banner"
import { SubtractionRows } from "@/components/finances/subtraction-rows"
import { ListSection } from "@/components/ui/list-section"
import { useToast } from "@/components/ui/toast"
import type { InvoiceWithRelations } from "@/database/repositories/invoice-lookup-repository"
import { recalculateCumulativeInvoice } from "@/database/repositories/invoice-repository"
import { RuleViolationError } from "@/domain/finances/rule-violations"
import { useProjectMutation } from "@/hooks/use-service-mutation"

export interface SubtractionSectionProps {
  invoice: InvoiceWithRelations
  currency: string
}

export function SubtractionSection({ invoice, currency }: SubtractionSectionProps): ReactElement {
  const { t } = useTranslation()
  const { showToast } = useToast()
  const navigation = useNavigation()
  const { id: invoiceId, projectId, billedInvoices } = invoice

  function handleError(error: Error): void {
    if (!(error instanceof RuleViolationError)) {
      showToast(t("common.errors.writeFailed"), "error")
      return
    }
    // The form names the violated rule, and offers a credit note for a negative difference.
    showToast(t("finances.subtraction.refused"))
    navigation.navigate("InvoiceForm", { projectId, invoiceId })
  }

  const recalculation = useProjectMutation(
    projectId,
    (transaction) => recalculateCumulativeInvoice(transaction, invoiceId),
    {
      onSuccess: () => showToast(t("finances.subtraction.recalculated"), "success"),
      onError: handleError,
    },
  )

  return (
    <>
      <OutdatedInvoiceBanner
        invoice={invoice}
        billedInvoices={billedInvoices}
        creditNotes={invoice.creditNotes}
        currency={currency}
        onRecalculate={() => recalculation.mutate()}
      />
      <ListSection title={t("finances.subtraction.title")}>
        <View className="px-4 py-2">
          <SubtractionRows invoice={invoice} billedInvoices={billedInvoices} currency={currency} />
        </View>
      </ListSection>
    </>
  )
}
