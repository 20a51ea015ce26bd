import type { ReactNode } from "react"

export function DefectDetailScreen(_props: StackScreenProps<"DefectDetail">): ReactNode {
  return null
}
