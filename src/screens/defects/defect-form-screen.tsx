import type { ReactNode } from "react"

export function DefectFormScreen(_props: StackScreenProps<"DefectForm">): ReactNode {
  return null
}
