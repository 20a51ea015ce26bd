import type { ReactElement, ReactNode } from "react"
import { useFormContext, useWatch } from "react-hook-form"

import { QueryBoundary } from "@/components/query/query-boundary"
import type { Project } from "@/domain/entities/project"
import { calculateCreditedCents } from "@/domain/finances/calculated-invoice"
import { FieldReader } from "@/domain/finances/field-reader"
import { calculateUnsignedAmounts } from "@/domain/finances/invoice-amounts"
import type { InvoiceFormContext } from "@/domain/finances/invoice-form-schema"
import type { InvoiceFormValues } from "@/domain/finances/invoice-form-values"
import { readInvoiceFields } from "@/domain/finances/read-invoice-fields"
import { useInvoiceFormContextQuery } from "@/hooks/finances/use-invoice-form-queries"
import { InvoicePreviewContext, type InvoicePreview } from "@/hooks/finances/use-invoice-preview"
import { useFormatters } from "@/hooks/use-formatters"

export interface InvoicePreviewProviderProps {
  project: Project
  invoiceId: string | null
  children: ReactNode
}

/** Calculates the invoice once per change, for the parts of the form that show its figures. */
export function InvoicePreviewProvider({
  project,
  invoiceId,
  children,
}: InvoicePreviewProviderProps): ReactElement {
  const { locale } = useFormatters()
  const { control, getValues } = useFormContext<InvoiceFormValues>()
  // `useWatch` subscribes, but types every field as optional.
  useWatch({ control })
  const values = getValues()
  const contextQuery = useInvoiceFormContextQuery(project.id, invoiceId, values)

  function buildPreview(context: InvoiceFormContext): InvoicePreview {
    const input = readInvoiceFields(values, new FieldReader(locale), context)
    const amounts = calculateUnsignedAmounts(input, calculateCreditedCents(context.creditNotes))
    return { ...context, project, invoiceId, invoice: { ...input, ...amounts } }
  }

  return (
    <QueryBoundary query={contextQuery}>
      {(context) => (
        <InvoicePreviewContext value={buildPreview(context)}>{children}</InvoicePreviewContext>
      )}
    </QueryBoundary>
  )
}
