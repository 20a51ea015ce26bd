import type { ReactNode } from "react"
import type { StackScreenProps } from "@/navigation/routes"

export function InvoiceDetailScreen(_props: StackScreenProps<"InvoiceDetail">): ReactNode {
  return null
}
