import type { ReactNode } from "react"
import type { StackScreenProps } from "@/navigation/routes"

export function InvoiceFormScreen(_props: StackScreenProps<"InvoiceForm">): ReactNode {
  return null
}
