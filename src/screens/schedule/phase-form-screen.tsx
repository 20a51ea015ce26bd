import type { ReactNode } from "react"

export function PhaseFormScreen(_props: StackScreenProps<"PhaseForm">): ReactNode {
  return null
}
