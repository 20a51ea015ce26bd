import type { ReactNode } from "react"

export function StorageScreen(_props: StackScreenProps<"Storage">): ReactNode {
  return null
}
