import type { ReactNode } from "react"

export function InvoiceDetailScreen(_props: StackScreenProps<"InvoiceDetail">): ReactNode {
  return null
}
