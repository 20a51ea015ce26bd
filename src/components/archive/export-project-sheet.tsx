import type { ReactNode } from "react"

import type { Project } from "@/domain/entities/project"

export function ExportProjectSheet(_props: { project: Project; onClose: () => void }): ReactNode {
  return null
}
