import type { ReactNode } from "react"

export function ProjectFormScreen(_props: StackScreenProps<"ProjectForm">): ReactNode {
  return null
}
