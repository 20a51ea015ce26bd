import { DEFECT_STATUSES } from "@/domain/entities/defect"

/** "unresolved" matches the statuses `open` and `in_progress`. */
export const DEFECT_STATUS_FILTERS = ["all", "unresolved", "overdue", ...DEFECT_STATUSES] as const
export type DefectStatusFilter = (typeof DEFECT_STATUS_FILTERS)[number]

export interface DefectFilter {
  status: DefectStatusFilter
  /** Null matches every company. */
  companyId: string | null
  /** Null matches every trade. */
  tradeId: string | null
}

export const EMPTY_DEFECT_FILTER: DefectFilter = { status: "all", companyId: null, tradeId: null }

export function isDefectFilterEmpty({ status, companyId, tradeId }: DefectFilter): boolean {
  return status === "all" && companyId === null && tradeId === null
}

export function matchesNewDefect(status: DefectStatusFilter): boolean {
  return status === "all" || status === "unresolved" || status === "open"
}
