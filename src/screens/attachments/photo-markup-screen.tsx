import type { ReactNode } from "react"

export function PhotoMarkupScreen(_props: StackScreenProps<"PhotoMarkup">): ReactNode {
  return null
}
