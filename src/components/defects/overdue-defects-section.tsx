import type { ReactNode } from "react"

import type { Project } from "@/domain/entities/project"

export function OverdueDefectsSection(_props: { project: Project }): ReactNode {
  return null
}
