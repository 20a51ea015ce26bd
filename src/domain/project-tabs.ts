import type { DefectFilter } from "@/domain/defects/defect-filter"
import type { Project } from "@/domain/entities/project"
import type { FinanceFilter } from "@/domain/finances/finance-filter"

export const PROJECT_TABS = [
  "overview",
  "finances",
  "defects",
  "diary",
  "companies",
  "schedule",
  "documents",
] as const

export type ProjectTab = (typeof PROJECT_TABS)[number]

/** A request to select a tab. Each navigation passes a new object, even for the same values. */
export interface ProjectTabRequest {
  tab: ProjectTab
  /** The tab clears its filters, then scrolls to this record and highlights it. */
  recordId?: string
  /** Applies the request to `tab` without selecting it. */
  keepsSelectedTab?: boolean
  financeFilter?: Partial<FinanceFilter>
  defectFilter?: Partial<DefectFilter>
}

export interface ProjectTabProps {
  project: Project
  /** The latest request for this tab. A new request remounts the tab, so it is initial state. */
  request: ProjectTabRequest | null
}
