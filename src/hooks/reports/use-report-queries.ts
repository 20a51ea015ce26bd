import { keepPreviousData, type UseQueryResult } from "@tanstack/react-query"

import { countDefects } from "@/database/repositories/defect-list-repository"
import {
  countDiaryEntries,
  listCompanyDefectCounts,
  type CompanyDefectCount,
} from "@/database/repositories/report-count-repository"
import type { DefectFilter } from "@/domain/defects/defect-filter"
import type { DiaryPeriod } from "@/domain/reports/diary-period"
import { buildCompanyNoticeFilter } from "@/domain/reports/notice-filter"
import { useDatabaseQuery } from "@/hooks/use-database-query"
import { useToday } from "@/hooks/use-today"

export interface NoticeCounts {
  companyCounts: CompanyDefectCount[]
  filteredDefectCount: number
  filteredCompanyCount: number
}

export function useNoticeCountsQuery(
  projectId: string,
  filter: DefectFilter | undefined,
): UseQueryResult<NoticeCounts> {
  const today = useToday()
  return useDatabaseQuery(["noticeCounts", projectId, filter, today], async (executor) => {
    const unresolvedSelection = { projectId, filter: buildCompanyNoticeFilter(null), today }
    const selection = filter ? { projectId, filter, today } : unresolvedSelection
    return {
      companyCounts: await listCompanyDefectCounts(executor, unresolvedSelection),
      filteredDefectCount: await countDefects(executor, selection),
      filteredCompanyCount: (await listCompanyDefectCounts(executor, selection)).length,
    }
  })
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
