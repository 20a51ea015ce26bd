import type { ReactNode } from "react"
import type { StackScreenProps } from "@/navigation/routes"

export function CostFormScreen(_props: StackScreenProps<"CostForm">): ReactNode {
  return null
}
