import type { ReactNode } from "react"
import type { StackScreenProps } from "@/navigation/routes"

export function DiarySignatureScreen(_props: StackScreenProps<"DiarySignature">): ReactNode {
  return null
}
