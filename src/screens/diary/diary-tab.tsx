import type { ReactNode } from "react"

import type { ProjectTabProps } from "@/domain/project-tabs"

export function DiaryTab(_props: ProjectTabProps): ReactNode {
  return null
}
