import type { UseQueryResult } from "@tanstack/react-query"

import { findDefectDetails } from "@/database/repositories/defect-details-repository"
import {
  createDefectRowSource,
  getDefectOverview,
  getDefectSuggestions,
  type DefectListItem,
  type DefectOverview,
  type DefectSuggestions,
} from "@/database/repositories/defect-list-repository"
import type { DefectDetails } from "@/domain/defects/defect-details"
import type { DefectFilter } from "@/domain/defects/defect-filter"
import { useDatabaseQuery } from "@/hooks/use-database-query"
import type { PagedRows } from "@/hooks/use-paged-rows"
import { useToday } from "@/hooks/use-today"

export function useDefectDetailsQuery(
  defectId: string | null,
): UseQueryResult<DefectDetails | null> {
  return useDatabaseQuery(["defectDetails", defectId], async (executor) =>
    defectId === null ? null : findDefectDetails(executor, defectId),
  )
}

export function useDefectRows(projectId: string, filter: DefectFilter): PagedRows<DefectListItem> {
  const selection = { projectId, filter, today: useToday() }
  return { queryKey: ["defectRows", selection], source: createDefectRowSource(selection) }
}

export function useDefectOverviewQuery(projectId: string): UseQueryResult<DefectOverview> {
  const today = useToday()
  return useDatabaseQuery(["defectOverview", projectId, today], (executor) =>
    getDefectOverview(executor, projectId, today),
  )
}

export function useDefectSuggestionsQuery(projectId: string): UseQueryResult<DefectSuggestions> {
  return useDatabaseQuery(["defectSuggestions", projectId], (executor) =>
    getDefectSuggestions(executor, projectId),
  )
}
