import type { ReactElement, ReactNode } from "react"
import { useFormContext, useWatch } from "react-hook-form"

import type { Project } from "@/domain/entities/project"
import { calculateCreditedCents } from "@/domain/finances/calculated-invoice"
import { FieldReader } from "@/domain/finances/field-reader"
import { calculateUnsignedAmounts } from "@/domain/finances/invoice-amounts"
import type { InvoiceFormValues } from "@/domain/finances/invoice-form-values"
import { readInvoiceFields } from "@/domain/finances/read-invoice-fields"
import { useInvoiceFormContextQuery } from "@/hooks/finances/use-invoice-form-queries"
import { InvoicePreviewContext } from "@/hooks/finances/use-invoice-preview"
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
  const { billedInvoices = [], creditNotes = [] } =
    useInvoiceFormContextQuery(project.id, invoiceId, values).data ?? {}

  const input = readInvoiceFields(values, new FieldReader(locale), {
    projectId: project.id,
    billedInvoices,
  })
  const invoice = {
    ...input,
    ...calculateUnsignedAmounts(input, calculateCreditedCents(creditNotes)),
  }
  return (
    <InvoicePreviewContext value={{ project, invoiceId, invoice, billedInvoices }}>
      {children}
    </InvoicePreviewContext>
  )
}
