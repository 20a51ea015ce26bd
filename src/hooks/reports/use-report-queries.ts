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
}

export function useNoticeCountsQuery(
  projectId: string,
  filter: DefectFilter | undefined,
): UseQueryResult<NoticeCounts> {
  const today = useToday()
  return useDatabaseQuery(
    ["noticeCounts", projectId, filter, today],
    async (executor) => ({
      companyCounts: await listCompanyDefectCounts(executor, {
        projectId,
        filter: buildCompanyNoticeFilter(null),
        today,
      }),
      filteredDefectCount: filter ? await countDefects(executor, { projectId, filter, today }) : 0,
    }),
    // The form takes its initial company from the first result, which must not be a stale one.
    { gcTime: 0 },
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
