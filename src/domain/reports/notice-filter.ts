import type { DefectFilter } from "@/domain/defects/defect-filter"

/** A company's notice lists the defects that it still has to fix. Null matches every company. */
export function buildCompanyNoticeFilter(companyId: string | null): DefectFilter {
  return { status: "unresolved", companyId, tradeId: null }
}
