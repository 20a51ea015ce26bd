import { keepPreviousData, type UseQueryResult } from "@tanstack/react-query"

import {
  listDrawingPins,
  listDrawingSummaries,
  type DrawingSummary,
  type PinListItem,
} from "@/database/repositories/defect-pin-repository"
import { findDrawing, listDrawings } from "@/database/repositories/drawing-repository"
import type { DefectFilter } from "@/domain/defects/defect-filter"
import type { DrawingWithImage } from "@/domain/drawings/drawing-image"
import type { Drawing } from "@/domain/entities/drawing"
import { useDatabaseQuery } from "@/hooks/use-database-query"
import { useToday } from "@/hooks/use-today"

export function useDrawingQuery(drawingId: string): UseQueryResult<DrawingWithImage | null> {
  return useDatabaseQuery(["drawing", drawingId], (executor) => findDrawing(executor, drawingId))
}

export function useDrawingsQuery(projectId: string): UseQueryResult<DrawingWithImage[]> {
  return useDatabaseQuery(["drawings", projectId], (executor) => listDrawings(executor, projectId))
}

export function useDrawingSummariesQuery(
  projectId: string,
  filter: DefectFilter,
): UseQueryResult<DrawingSummary[]> {
  const selection = { projectId, filter, today: useToday() }
  // A loading state after a filter change would unmount the drawing and reset its zoom.
  return useDatabaseQuery(
    ["drawingSummaries", selection],
    (executor) => listDrawingSummaries(executor, selection),
    { placeholderData: keepPreviousData },
  )
}

export function useDrawingPinsQuery(
  { id, projectId }: Drawing,
  filter: DefectFilter,
): UseQueryResult<PinListItem[]> {
  const selection = { projectId, filter, today: useToday() }
  return useDatabaseQuery(
    ["drawingPins", id, selection],
    (executor) => listDrawingPins(executor, id, selection),
    { placeholderData: keepPreviousData },
  )
}
