import type { ReactNode } from "react"
import type { StackScreenProps } from "@/navigation/routes"

export function PhotoViewerScreen(_props: StackScreenProps<"PhotoViewer">): ReactNode {
  return null
}
