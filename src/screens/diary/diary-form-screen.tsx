import type { ReactNode } from "react"

export function DiaryFormScreen(_props: StackScreenProps<"DiaryForm">): ReactNode {
  return null
}
