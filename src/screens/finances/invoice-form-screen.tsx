import type { ReactNode } from "react"

export function InvoiceFormScreen(_props: StackScreenProps<"InvoiceForm">): ReactNode {
  return null
}
