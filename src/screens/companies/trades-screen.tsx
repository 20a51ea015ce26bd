import type { ReactNode } from "react"

export function TradesScreen(_props: StackScreenProps<"Trades">): ReactNode {
  return null
}
