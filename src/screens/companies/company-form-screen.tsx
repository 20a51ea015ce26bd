import type { ReactNode } from "react"

export function CompanyFormScreen(_props: StackScreenProps<"CompanyForm">): ReactNode {
  return null
}
