import { and, count, eq, getTableColumns, lt, lte, max, min, sql, type SQL } from "drizzle-orm"

import type { Executor } from "@/database/database"
import { findSchedulePhase } from "@/database/repositories/schedule-phase-repository"
import type { RowRange, RowSource } from "@/database/row-source"
import { companies, trades } from "@/database/schema/companies"
import { schedulePhases } from "@/database/schema/schedule"
import type { SchedulePhase } from "@/domain/entities/schedule-phase"
import { COMPLETE_PERCENT } from "@/domain/schedule/phase-status"
import type { DateRange } from "@/domain/schedule/timeline"

const UPCOMING_PHASE_COUNT = 3
const PHASE_ORDER = [schedulePhases.start, schedulePhases.end, schedulePhases.id]

export interface PhaseListItem extends SchedulePhase {
  tradeName: string | null
  companyName: string | null
}

export interface ScheduleSummary extends DateRange {
  phaseCount: number
  /** The number of phases that start on or before today. */
  startedPhaseCount: number
  /** The position of the phase with `targetPhaseId`. */
  target: PhasePosition | null
}

/** Where a phase's bar begins in the chart. */
interface PhasePosition {
  rowIndex: number
  start: string
}

async function listPhases(
  executor: Executor,
  condition: SQL | undefined,
  { offset, limit }: RowRange,
): Promise<PhaseListItem[]> {
  return executor
    .select({
      ...getTableColumns(schedulePhases),
      tradeName: trades.name,
      companyName: companies.name,
    })
    .from(schedulePhases)
    .leftJoin(trades, eq(trades.id, schedulePhases.tradeId))
    .leftJoin(companies, eq(companies.id, schedulePhases.companyId))
    .where(condition)
    .orderBy(...PHASE_ORDER)
    .limit(limit)
    .offset(offset)
}

/** The project's phases by start date, then by end date. */
export function createPhaseRowSource(projectId: string): RowSource<PhaseListItem> {
  const isInProject = eq(schedulePhases.projectId, projectId)
  return {
    countRows: async (executor) => executor.$count(schedulePhases, isInProject),
    listRows: (executor, range) => listPhases(executor, isInProject, range),
  }
}

async function findPhasePosition(
  executor: Executor,
  phaseId: string,
): Promise<PhasePosition | null> {
  const phase = await findSchedulePhase(executor, phaseId)
  if (phase === null) return null

  const isEarlier = sql`${PHASE_ORDER} < ${[phase.start, phase.end, phase.id]}`
  const rowIndex = await executor.$count(
    schedulePhases,
    and(eq(schedulePhases.projectId, phase.projectId), isEarlier),
  )
  return { rowIndex, start: phase.start }
}

/** Returns the three unfinished phases with the earliest start. */
export async function listUpcomingPhases(
  executor: Executor,
  projectId: string,
): Promise<PhaseListItem[]> {
  return listPhases(
    executor,
    and(eq(schedulePhases.projectId, projectId), lt(schedulePhases.percentDone, COMPLETE_PERCENT)),
    { offset: 0, limit: UPCOMING_PHASE_COUNT },
  )
}

/** Returns null for a project without phases. */
export async function findScheduleSummary(
  executor: Executor,
  projectId: string,
  today: string,
  targetPhaseId?: string,
): Promise<ScheduleSummary | null> {
  const isInProject = eq(schedulePhases.projectId, projectId)
  const [totals] = await executor
    .select({ start: min(schedulePhases.start), end: max(schedulePhases.end), phaseCount: count() })
    .from(schedulePhases)
    .where(isInProject)
  if (!totals?.start || !totals.end) return null

  const startedPhaseCount = await executor.$count(
    schedulePhases,
    and(isInProject, lte(schedulePhases.start, today)),
  )
  const target = targetPhaseId ? await findPhasePosition(executor, targetPhaseId) : null
  return { ...totals, start: totals.start, end: totals.end, startedPhaseCount, target }
}
