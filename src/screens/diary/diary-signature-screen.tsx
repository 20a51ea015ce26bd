import type { ReactNode } from "react"

export function DiarySignatureScreen(_props: StackScreenProps<"DiarySignature">): ReactNode {
  return null
}
