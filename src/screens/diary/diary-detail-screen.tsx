import type { ReactNode } from "react"
import type { StackScreenProps } from "@/navigation/routes"

export function DiaryDetailScreen(_props: StackScreenProps<"DiaryDetail">): ReactNode {
  return null
}
