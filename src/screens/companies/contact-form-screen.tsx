import type { ReactNode } from "react"

export function ContactFormScreen(_props: StackScreenProps<"ContactForm">): ReactNode {
  return null
}
