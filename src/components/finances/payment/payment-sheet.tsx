import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { PaymentForm } from "@/components/finances/payment/payment-form"
import { getPaymentLabels } from "@/components/finances/payment/payment-labels"
import { QueryBoundary } from "@/components/query/query-boundary"
import { Sheet } from "@/components/ui/sheet"
import { useToast } from "@/components/ui/toast"
import type { Project } from "@/domain/entities/project"
import { useInvoiceQuery } from "@/hooks/finances/use-finance-queries"
import { usePaymentFormSessionQuery } from "@/hooks/finances/use-form-session-queries"

export interface PaymentSheetProps {
  project: Project
  invoiceId: string
  onClose: () => void
}

/** Records a payment or refund. Mount it to open it, so that each proposal is calculated anew. */
export function PaymentSheet({ project, invoiceId, onClose }: PaymentSheetProps): ReactElement {
  const { t } = useTranslation()
  const { showToast } = useToast()
  const invoiceQuery = useInvoiceQuery(invoiceId)
  const sessionQuery = usePaymentFormSessionQuery(project.id, invoiceId)
  const title = getPaymentLabels(invoiceQuery.data?.kind ?? "standard", t).record

  function handleSaved(): void {
    onClose()
    showToast(t("common.saved"), "success")
  }

  return (
    <Sheet isOpen={!sessionQuery.isPending} title={title} onClose={onClose}>
      <QueryBoundary query={invoiceQuery}>
        {(invoice) => (
          <QueryBoundary query={sessionQuery}>
            {(session) =>
              invoice && (
                <PaymentForm
                  invoice={invoice}
                  currency={project.currency}
                  session={session}
                  onSaved={handleSaved}
                />
              )
            }
          </QueryBoundary>
        )}
      </QueryBoundary>
    </Sheet>
  )
}
