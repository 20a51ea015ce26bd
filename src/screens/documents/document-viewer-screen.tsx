import type { ReactNode } from "react"
import type { StackScreenProps } from "@/navigation/routes"

export function DocumentViewerScreen(_props: StackScreenProps<"DocumentViewer">): ReactNode {
  return null
}
