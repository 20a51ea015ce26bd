import type { ReactNode } from "react"

export function ProjectScreen(_props: StackScreenProps<"Project">): ReactNode {
  return null
}
