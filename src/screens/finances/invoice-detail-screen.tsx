import Pencil from "lucide-react-native/icons/pencil"
import { useState, type ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { DeleteInvoiceButton } from "@/components/finances/detail/delete-invoice-button"
import { InvoiceDetails } from "@/components/finances/detail/invoice-details"
import { getPaymentLabels } from "@/components/finances/payment/payment-labels"
import { PaymentSheet } from "@/components/finances/payment/payment-sheet"
import { ScreenQueryBoundary } from "@/components/query/screen-query-boundary"
import { RecordQueryBoundary } from "@/components/records/record-query-boundary"
import { ActionBar } from "@/components/ui/action-bar"
import { Button } from "@/components/ui/button"
import { IconButton } from "@/components/ui/icon-button"
import { Screen } from "@/components/ui/screen"
import { ScreenHeader } from "@/components/ui/screen-header"
import { useInvoiceQuery } from "@/hooks/finances/use-finance-queries"
import { useProjectQuery } from "@/hooks/projects/use-project-queries"
import type { StackScreenProps } from "@/navigation/routes"

export function InvoiceDetailScreen({
  route,
  navigation,
}: StackScreenProps<"InvoiceDetail">): ReactElement {
  const { t } = useTranslation()
  const { projectId, invoiceId } = route.params
  const projectQuery = useProjectQuery(projectId)
  const invoiceQuery = useInvoiceQuery(invoiceId)
  const [isPaymentSheetOpen, setIsPaymentSheetOpen] = useState(false)

  return (
    <ScreenQueryBoundary query={projectQuery}>
      {(project) => (
        <RecordQueryBoundary query={invoiceQuery}>
          {(invoice) => (
            <Screen>
              <ScreenHeader
                title={
                  invoice.kind === "credit_note"
                    ? t("finances.kinds.credit_note")
                    : t("finances.kinds.standard")
                }
                subtitle={invoice.number}
                right={
                  <>
                    <IconButton
                      icon={Pencil}
                      label={t("finances.form.editInvoice")}
                      onPress={() => navigation.navigate("InvoiceForm", { projectId, invoiceId })}
                    />
                    <DeleteInvoiceButton invoice={invoice} />
                  </>
                }
                onBack={() => navigation.goBack()}
              />
              <InvoiceDetails invoice={invoice} currency={project.currency} />
              {invoice.openCents !== 0 && (
                <ActionBar>
                  <Button
                    label={getPaymentLabels(invoice.kind, t).record}
                    className="grow"
                    onPress={() => setIsPaymentSheetOpen(true)}
                  />
                </ActionBar>
              )}
              {isPaymentSheetOpen && (
                <PaymentSheet
                  project={project}
                  invoiceId={invoiceId}
                  onClose={() => setIsPaymentSheetOpen(false)}
                />
              )}
            </Screen>
          )}
        </RecordQueryBoundary>
      )}
    </ScreenQueryBoundary>
  )
}
