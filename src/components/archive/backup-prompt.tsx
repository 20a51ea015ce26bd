import type { ReactNode } from "react"

export function BackupPrompt(_props: { className?: string }): ReactNode {
  return null
}
