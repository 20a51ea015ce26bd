import { keepPreviousData, type UseQueryResult } from "@tanstack/react-query"

import {
  createPhaseRowSource,
  findScheduleSummary,
  listUpcomingPhases,
  type PhaseListItem,
  type ScheduleSummary,
} from "@/database/repositories/schedule-list-repository"
import type { RowRange } from "@/database/row-source"
import { useDatabaseQuery } from "@/hooks/use-database-query"
import { useToday } from "@/hooks/use-today"

/** Consecutive phases of a project, starting at row index `offset`. */
export interface PhaseWindow {
  offset: number
  phases: PhaseListItem[]
}

export function useScheduleSummaryQuery(
  projectId: string,
  targetPhaseId: string | undefined,
): UseQueryResult<ScheduleSummary | null> {
  const today = useToday()
  return useDatabaseQuery(["scheduleSummary", projectId, today, targetPhaseId], (executor) =>
    findScheduleSummary(executor, projectId, today, targetPhaseId),
  )
}

export function useUpcomingPhasesQuery(projectId: string): UseQueryResult<PhaseListItem[]> {
  return useDatabaseQuery(["upcomingPhases", projectId], (executor) =>
    listUpcomingPhases(executor, projectId),
  )
}

/** Keeps the previous window while the next one loads, so scrolling shows no empty frame. */
export function usePhaseWindowQuery(
  projectId: string,
  range: RowRange,
): UseQueryResult<PhaseWindow> {
  return useDatabaseQuery(
    ["phaseWindow", projectId, range],
    async (executor): Promise<PhaseWindow> => ({
      offset: range.offset,
      phases: await createPhaseRowSource(projectId).listRows(executor, range),
    }),
    { placeholderData: keepPreviousData },
  )
}
