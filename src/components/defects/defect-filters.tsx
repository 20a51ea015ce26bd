import ChevronDown from "lucide-react-native/icons/chevron-down"
import { useState, type ReactElement, type ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { Capsule } from "@/components/ui/capsule"
import { FilterCapsules } from "@/components/ui/filter-capsules"
import { OptionPickerSheet } from "@/components/ui/option-picker-sheet"
import {
  DEFECT_STATUS_FILTERS,
  type DefectFilter,
  type DefectStatusFilter,
} from "@/domain/defects/defect-filter"
import { useCompaniesQuery } from "@/hooks/companies/use-companies-query"
import { useTradesQuery } from "@/hooks/companies/use-trades-query"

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
  const { t } = useTranslation()
  const companies = useCompaniesQuery(projectId).data ?? []
  const trades = useTradesQuery(projectId).data ?? []
  return (
    <>
      <RecordFilterCapsule
        label={t("defects.fields.company")}
        allLabel={t("defects.filters.allCompanies")}
        records={companies}
        recordId={filter.companyId}
        onChange={(companyId) => onChange({ ...filter, companyId })}
      />
      <RecordFilterCapsule
        label={t("defects.fields.trade")}
        allLabel={t("defects.filters.allTrades")}
        records={trades}
        recordId={filter.tradeId}
        onChange={(tradeId) => onChange({ ...filter, tradeId })}
      />
    </>
  )
}

interface RecordFilterCapsuleProps {
  label: string
  allLabel: string
  records: { id: string; name: string }[]
  recordId: string | null
  onChange: (recordId: string | null) => void
}

function RecordFilterCapsule({
  label,
  allLabel,
  records,
  recordId,
  onChange,
}: RecordFilterCapsuleProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const recordOptions = records.map(({ id, name }) => ({ value: id, label: name }))
  return (
    <>
      <Capsule
        label={records.find(({ id }) => id === recordId)?.name ?? label}
        isSelected={recordId !== null}
        trailingIcon={ChevronDown}
        onPress={() => setIsSheetOpen(true)}
      />
      <OptionPickerSheet
        isOpen={isSheetOpen}
        title={label}
        options={[{ value: "", label: allLabel }, ...recordOptions]}
        value={recordId ?? ""}
        onSelect={(value) => onChange(value || null)}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  )
}
