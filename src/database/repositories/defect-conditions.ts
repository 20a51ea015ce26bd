import { and, eq, inArray, lt, type SQL } from "drizzle-orm"

import { defects } from "@/database/schema/defects"
import type { DefectFilter, DefectStatusFilter } from "@/domain/defects/defect-filter"
import { OPEN_DEFECT_STATUSES } from "@/domain/entities/defect"

/** The defects of a project that match `filter` on the day `today`. */
export interface DefectSelection {
  projectId: string
  filter: DefectFilter
  today: string
}

export function buildStatusCondition(status: DefectStatusFilter, today: string): SQL | undefined {
  const isUnresolved = inArray(defects.status, OPEN_DEFECT_STATUSES)
  switch (status) {
    case "all":
      return undefined
    case "unresolved":
      return isUnresolved
    case "overdue":
      return and(isUnresolved, lt(defects.deadline, today))
    default:
      return eq(defects.status, status)
  }
}

export function buildDefectCondition({
  projectId,
  filter,
  today,
}: DefectSelection): SQL | undefined {
  return and(
    eq(defects.projectId, projectId),
    buildStatusCondition(filter.status, today),
    filter.companyId === null ? undefined : eq(defects.companyId, filter.companyId),
    filter.tradeId === null ? undefined : eq(defects.tradeId, filter.tradeId),
  )
}
