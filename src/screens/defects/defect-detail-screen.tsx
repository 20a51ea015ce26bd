import type { ReactNode } from "react"
import type { StackScreenProps } from "@/navigation/routes"

export function DefectDetailScreen(_props: StackScreenProps<"DefectDetail">): ReactNode {
  return null
}
