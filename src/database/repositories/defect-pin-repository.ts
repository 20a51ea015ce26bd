import { and, eq, getTableColumns, max, sql, type SQL } from "drizzle-orm"

import type { Executor, Transaction } from "@/database/database"
import {
  buildDefectCondition,
  type DefectSelection,
} from "@/database/repositories/defect-conditions"
import { listDrawings } from "@/database/repositories/drawing-repository"
import { defectPins, defects } from "@/database/schema/defects"
import { isInList } from "@/database/sql-expressions"
import type { DrawingWithImage } from "@/domain/drawings/drawing-image"
import type { Defect } from "@/domain/entities/defect"
import type { DefectPin } from "@/domain/entities/drawing"

export type PinListItem = DefectPin & Pick<Defect, "number" | "title" | "status" | "deadline">

export interface DrawingSummary extends DrawingWithImage {
  pinCount: number
  /** The highest number of a pinned defect, whatever the filter, or 0 without pins. */
  lastDefectNumber: number
}

/** Places the defect's pin, or moves it, because a defect has at most one. */
export async function saveDefectPin({ executor }: Transaction, pin: DefectPin): Promise<void> {
  await executor
    .insert(defectPins)
    .values(pin)
    .onConflictDoUpdate({ target: defectPins.defectId, set: pin })
}

export async function deleteDefectPin({ executor }: Transaction, defectId: string): Promise<void> {
  await executor.delete(defectPins).where(eq(defectPins.defectId, defectId))
}

/** For a cross join, which makes SQLite start at the pins instead of scanning all defects. */
function buildPinCondition(drawingIds: string[]): SQL | undefined {
  return and(isInList(defectPins.drawingId, drawingIds), eq(defects.id, defectPins.defectId))
}

/** Returns the drawing's pins of the selected defects, by defect number. */
export async function listDrawingPins(
  executor: Executor,
  drawingId: string,
  selection: DefectSelection,
): Promise<PinListItem[]> {
  const { number, title, status, deadline } = getTableColumns(defects)
  return executor
    .select({ ...getTableColumns(defectPins), number, title, status, deadline })
    .from(defectPins)
    .crossJoin(defects)
    .where(and(buildPinCondition([drawingId]), buildDefectCondition(selection)))
    .orderBy(defects.number)
}

/** Returns all drawings of the project. `pinCount` counts only the selected defects. */
export async function listDrawingSummaries(
  executor: Executor,
  selection: DefectSelection,
): Promise<DrawingSummary[]> {
  const drawings = await listDrawings(executor, selection.projectId)
  const drawingIds = drawings.map(({ id }) => id)
  const countRows = await executor
    .select({
      drawingId: defectPins.drawingId,
      pinCount: sql<number>`count(*) filter (where ${buildDefectCondition(selection)})`,
      lastDefectNumber: max(defects.number),
    })
    .from(defectPins)
    .crossJoin(defects)
    .where(buildPinCondition(drawingIds))
    .groupBy(defectPins.drawingId)
  return drawings.map((drawing) => {
    const countRow = countRows.find((row) => row.drawingId === drawing.id)
    return {
      ...drawing,
      pinCount: countRow?.pinCount ?? 0,
      lastDefectNumber: countRow?.lastDefectNumber ?? 0,
    }
  })
}
