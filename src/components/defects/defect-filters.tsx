import type { ReactElement, ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { CompanyFilterCapsule, TradeFilterCapsule } from "@/components/companies/filter-capsules"
import { FilterCapsules } from "@/components/ui/filter-capsules"
import {
  DEFECT_STATUS_FILTERS,
  type DefectFilter,
  type DefectStatusFilter,
} from "@/domain/defects/defect-filter"

export interface DefectFilterProps {
  filter: DefectFilter
  onChange: (filter: DefectFilter) => void
}

export function StatusFilterCapsules({
  filter,
  onChange,
  children,
}: DefectFilterProps & { children?: ReactNode }): ReactElement {
  const { t } = useTranslation()

  function getLabel(status: DefectStatusFilter): string {
    if (status === "all" || status === "overdue") return t(`common.${status}`)
    return status === "unresolved" ? t("defects.filters.unresolved") : t(`defects.status.${status}`)
  }

  return (
    <FilterCapsules
      options={DEFECT_STATUS_FILTERS.map((value) => ({ value, label: getLabel(value) }))}
      value={filter.status}
      onChange={(status) => onChange({ ...filter, status })}
    >
      {children}
    </FilterCapsules>
  )
}

/** The company filter and the trade filter. */
export function AssignmentFilterCapsules({
  projectId,
  filter,
  onChange,
}: DefectFilterProps & { projectId: string }): ReactElement {
  return (
    <>
      <CompanyFilterCapsule
        projectId={projectId}
        value={filter.companyId}
        onChange={(companyId) => onChange({ ...filter, companyId })}
      />
      <TradeFilterCapsule
        projectId={projectId}
        value={filter.tradeId}
        onChange={(tradeId) => onChange({ ...filter, tradeId })}
      />
    </>
  )
}
