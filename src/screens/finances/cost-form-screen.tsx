import type { ReactNode } from "react"

export function CostFormScreen(_props: StackScreenProps<"CostForm">): ReactNode {
  return null
}
