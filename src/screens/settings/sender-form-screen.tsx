import type { ReactNode } from "react"

export function SenderFormScreen(_props: StackScreenProps<"SenderForm">): ReactNode {
  return null
}
