import type { ReactElement } from "react"

import { InvoiceForm } from "@/components/finances/form/invoice-form"
import { ScreenQueryBoundary } from "@/components/query/screen-query-boundary"
import { useInvoiceFormSessionQuery } from "@/hooks/finances/use-form-session-queries"
import { useProjectQuery } from "@/hooks/projects/use-project-queries"
import type { StackScreenProps } from "@/navigation/routes"

export function InvoiceFormScreen({ route }: StackScreenProps<"InvoiceForm">): ReactElement {
  const { projectId, invoiceId = null, focusedPaymentRowIndex } = route.params
  const projectQuery = useProjectQuery(projectId)
  const sessionQuery = useInvoiceFormSessionQuery(projectId, invoiceId)
  return (
    <ScreenQueryBoundary query={projectQuery}>
      {(project) => (
        <ScreenQueryBoundary query={sessionQuery}>
          {(session) => (
            <InvoiceForm
              project={project}
              session={session}
              focusedPaymentRowIndex={focusedPaymentRowIndex}
            />
          )}
        </ScreenQueryBoundary>
      )}
    </ScreenQueryBoundary>
  )
}
