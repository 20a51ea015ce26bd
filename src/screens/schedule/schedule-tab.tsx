import type { ReactNode } from "react"

import type { ProjectTabProps } from "@/domain/project-tabs"

export function ScheduleTab(_props: ProjectTabProps): ReactNode {
  return null
}
