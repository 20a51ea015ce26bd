import Share from "lucide-react-native/icons/share"
import { useState, type ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { CompanyFilterCapsule, TradeFilterCapsule } from "@/components/companies/filter-capsules"
import { FilterTotal } from "@/components/finances/list/filter-total"
import { CsvExportSheet } from "@/components/reports/csv-export-sheet"
import { Capsule } from "@/components/ui/capsule"
import type { Project } from "@/domain/entities/project"
import { NO_TRADE, type FinanceFilter } from "@/domain/finances/finance-filter"
import { useFinanceTotalsQuery } from "@/hooks/finances/use-finance-queries"

export interface FinanceListHeaderProps {
  project: Project
  filter: FinanceFilter
  onFilterChange: (filter: FinanceFilter) => void
}

export function FinanceListHeader({
  project,
  filter,
  onFilterChange,
}: FinanceListHeaderProps): ReactElement | null {
  const { t } = useTranslation()
  const [isCsvSheetOpen, setIsCsvSheetOpen] = useState(false)
  const projectTotals = useFinanceTotalsQuery(project.id).data
  if (projectTotals?.recordCount === 0) return null

  return (
    <View className="gap-3 px-4 pt-4 pb-2">
      <FilterTotal project={project} filter={filter} />
      <View className="flex-row flex-wrap gap-x-2">
        <CompanyFilterCapsule
          projectId={project.id}
          value={filter.companyId}
          onChange={(companyId) => onFilterChange({ ...filter, companyId })}
        />
        <TradeFilterCapsule
          projectId={project.id}
          value={filter.tradeId}
          additionalOptions={[{ value: NO_TRADE, label: t("finances.filters.noTrade") }]}
          onChange={(tradeId) => onFilterChange({ ...filter, tradeId })}
        />
        <Capsule
          icon={Share}
          label={t("finances.list.csv")}
          aria-label={t("finances.list.exportCsv")}
          className="ml-auto"
          onPress={() => setIsCsvSheetOpen(true)}
        />
      </View>
      <CsvExportSheet
        isOpen={isCsvSheetOpen}
        project={project}
        onClose={() => setIsCsvSheetOpen(false)}
      />
    </View>
  )
}
