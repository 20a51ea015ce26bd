import type { ReactNode } from "react"

export function DocumentViewerScreen(_props: StackScreenProps<"DocumentViewer">): ReactNode {
  return null
}
