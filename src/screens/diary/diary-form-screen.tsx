import type { ReactNode } from "react"
import type { StackScreenProps } from "@/navigation/routes"

export function DiaryFormScreen(_props: StackScreenProps<"DiaryForm">): ReactNode {
  return null
}
