import type { ReactNode } from "react"
import type { StackScreenProps } from "@/navigation/routes"

export function DefectFormScreen(_props: StackScreenProps<"DefectForm">): ReactNode {
  return null
}
