import type { ReactNode } from "react"

export function CompanyDetailScreen(_props: StackScreenProps<"CompanyDetail">): ReactNode {
  return null
}
