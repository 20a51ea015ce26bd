import type { ReactNode } from "react"
import type { StackScreenProps } from "@/navigation/routes"

export function PhotoMarkupScreen(_props: StackScreenProps<"PhotoMarkup">): ReactNode {
  return null
}
