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

/** Returns the empty filter unless `filterName` is a status filter. */
export function parseDefectFilter(filterName: string | undefined): DefectFilter {
  const status = DEFECT_STATUS_FILTERS.find((statusFilter) => statusFilter === filterName)
  return { ...EMPTY_DEFECT_FILTER, status: status ?? "all" }
}

export function isDefectFilterEmpty({ status, companyId, tradeId }: DefectFilter): boolean {
  return status === "all" && companyId === null && tradeId === null
}
