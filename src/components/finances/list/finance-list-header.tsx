import Share from "lucide-react-native/icons/share"
import { useState, type ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { FilterTotal } from "@/components/finances/list/filter-total"
import { TradeFilter } from "@/components/finances/list/trade-filter"
import { CsvExportSheet } from "@/components/reports/csv-export-sheet"
import { Capsule } from "@/components/ui/capsule"
import type { Project } from "@/domain/entities/project"
import type { FinanceFilter } from "@/domain/finances/finance-filter"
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
    <View className="gap-3 px-4 pt-4 pb-3">
      <FilterTotal project={project} filter={filter} />
      <View className="flex-row flex-wrap justify-center gap-x-2">
        <TradeFilter
          projectId={project.id}
          value={filter.trade}
          onChange={(trade) => onFilterChange({ ...filter, trade })}
        />
        <Capsule
          icon={Share}
          label={t("finances.list.csv")}
          aria-label={t("finances.list.exportCsv")}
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
