import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { DraftFormSheet } from "@/components/drafts/draft-form-sheet"
import { PaymentForm } from "@/components/finances/payment/payment-form"
import { getPaymentLabels } from "@/components/finances/payment/payment-labels"
import { QueryBoundary } from "@/components/query/query-boundary"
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
  const invoiceQuery = useInvoiceQuery(invoiceId)
  const sessionQuery = usePaymentFormSessionQuery(project.id, invoiceId)
  const title = getPaymentLabels(invoiceQuery.data?.kind ?? "standard", t).record

  return (
    <DraftFormSheet title={title} query={sessionQuery} onClose={onClose}>
      {(session) => (
        <QueryBoundary query={invoiceQuery}>
          {(invoice) =>
            invoice && (
              <PaymentForm
                invoice={invoice}
                currency={project.currency}
                session={session}
                onSaved={onClose}
              />
            )
          }
        </QueryBoundary>
      )}
    </DraftFormSheet>
  )
}
