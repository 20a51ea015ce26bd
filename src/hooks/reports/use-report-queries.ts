import { keepPreviousData, type UseQueryResult } from "@tanstack/react-query"

import { countDefects } from "@/database/repositories/defect-list-repository"
import {
  countDefectCompanies,
  countDiaryEntries,
  listCompanyDefectCounts,
  type CompanyDefectCount,
} from "@/database/repositories/report-count-repository"
import type { DefectFilter } from "@/domain/defects/defect-filter"
import type { DiaryPeriod } from "@/domain/reports/diary-period"
import { buildCompanyNoticeFilter } from "@/domain/reports/notice-filter"
import { useDatabaseQuery } from "@/hooks/use-database-query"
import { useOptionRows, type OptionRows } from "@/hooks/use-option-rows"
import { useToday } from "@/hooks/use-today"

export interface NoticeCounts {
  /** The preselected company and two more, which tells whether there is a choice. */
  initialCompanies: CompanyDefectCount[]
  filteredDefectCount: number
  filteredCompanyCount: number
}

export function useNoticeCountsQuery(
  projectId: string,
  filter: DefectFilter | undefined,
  companyId: string | undefined,
): UseQueryResult<NoticeCounts> {
  const today = useToday()
  return useDatabaseQuery(
    ["noticeCounts", projectId, filter, companyId, today],
    async (executor) => {
      const unresolvedSelection = { projectId, filter: buildCompanyNoticeFilter(null), today }
      const selection = filter ? { projectId, filter, today } : unresolvedSelection
      const request = { query: "", limit: 2, selectedId: companyId ?? filter?.companyId ?? null }
      return {
        initialCompanies: await listCompanyDefectCounts(executor, unresolvedSelection, request),
        filteredDefectCount: await countDefects(executor, selection),
        filteredCompanyCount: await countDefectCompanies(executor, selection),
      }
    },
  )
}

/** The companies that have defects to be fixed. */
export function useNoticeCompanyOptions(
  projectId: string,
  selectedId: string | null,
): OptionRows<CompanyDefectCount> {
  const selection = { projectId, filter: buildCompanyNoticeFilter(null), today: useToday() }
  return useOptionRows(["companyDefectCounts", selection], selectedId, (executor, request) =>
    listCompanyDefectCounts(executor, selection, request),
  )
}

export function useDiaryEntryCountQuery(
  projectId: string,
  period: DiaryPeriod,
): UseQueryResult<number> {
  return useDatabaseQuery(
    ["diaryEntryCount", projectId, period],
    (executor) => countDiaryEntries(executor, projectId, period),
    { placeholderData: keepPreviousData },
  )
}
