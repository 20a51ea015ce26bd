import type { ReactNode } from "react"

import type { Project } from "@/domain/entities/project"

export function TodayDiarySection(_props: { project: Project }): ReactNode {
  return null
}
