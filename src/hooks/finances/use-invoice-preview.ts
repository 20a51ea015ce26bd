import { createContext } from "react"

import type { Project } from "@/domain/entities/project"
import type { InvoiceAmounts } from "@/domain/finances/invoice-amounts"
import type { InvoiceFormContext } from "@/domain/finances/invoice-form-schema"
import type { InvoiceInput } from "@/domain/finances/invoice-input"
import { useRequiredContext } from "@/hooks/use-required-context"

export interface InvoicePreview extends InvoiceFormContext {
  project: Project
  /** Null for a new invoice. */
  invoiceId: string | null
  /** The amounts are unsigned, as the document states them. */
  invoice: InvoiceInput & InvoiceAmounts
}

export const InvoicePreviewContext = createContext<InvoicePreview | null>(null)

/** Returns the invoice as typed so far. The calling component renders on every keystroke. */
export function useInvoicePreview(): InvoicePreview {
  return useRequiredContext(InvoicePreviewContext, "InvoicePreviewContext")
}
