import type { ReactNode } from "react"

export function PhotoViewerScreen(_props: StackScreenProps<"PhotoViewer">): ReactNode {
  return null
}
