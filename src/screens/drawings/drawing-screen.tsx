import type { ReactNode } from "react"
import type { StackScreenProps } from "@/navigation/routes"

export function DrawingScreen(_props: StackScreenProps<"Drawing">): ReactNode {
  return null
}
