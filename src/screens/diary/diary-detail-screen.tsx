import type { ReactNode } from "react"

export function DiaryDetailScreen(_props: StackScreenProps<"DiaryDetail">): ReactNode {
  return null
}
