import type { ReactNode } from "react"

import type { Project } from "@/domain/entities/project"

export function BudgetOverviewSection(_props: { project: Project }): ReactNode {
  return null
}
