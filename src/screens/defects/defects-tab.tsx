import type { ReactNode } from "react"

import type { ProjectTabProps } from "@/domain/project-tabs"

export function DefectsTab(_props: ProjectTabProps): ReactNode {
  return null
}
