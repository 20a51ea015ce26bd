import type { ReactNode } from "react"

export function DrawingScreen(_props: StackScreenProps<"Drawing">): ReactNode {
  return null
}
