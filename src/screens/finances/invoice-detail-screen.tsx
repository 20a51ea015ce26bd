import Pencil from "lucide-react-native/icons/pencil"
import { useState, type ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { DeleteInvoiceButton } from "@/components/finances/detail/delete-invoice-button"
import { InvoiceDetails } from "@/components/finances/detail/invoice-details"
import { getPaymentLabels } from "@/components/finances/payment/payment-labels"
import { PaymentSheet } from "@/components/finances/payment/payment-sheet"
import { QueryBoundary } from "@/components/query/query-boundary"
import { ScreenQueryBoundary } from "@/components/query/screen-query-boundary"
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
  const invoice = invoiceQuery.data

  return (
    <ScreenQueryBoundary query={projectQuery}>
      {(project) => (
        <Screen>
          <ScreenHeader
            title={t(
              `finances.kinds.${invoice?.kind === "credit_note" ? "credit_note" : "standard"}`,
            )}
            subtitle={invoice?.number}
            right={
              invoice && (
                <>
                  <DeleteInvoiceButton invoice={invoice} />
                  <IconButton
                    icon={Pencil}
                    label={t("finances.detail.edit")}
                    onPress={() => navigation.navigate("InvoiceForm", { projectId, invoiceId })}
                  />
                </>
              )
            }
            onBack={() => navigation.goBack()}
          />
          <QueryBoundary query={invoiceQuery}>
            {() => invoice && <InvoiceDetails invoice={invoice} currency={project.currency} />}
          </QueryBoundary>
          {invoice && invoice.openCents !== 0 && (
            <Button
              label={getPaymentLabels(invoice.kind, t).record}
              className="mx-4 my-3"
              onPress={() => setIsPaymentSheetOpen(true)}
            />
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
    </ScreenQueryBoundary>
  )
}
