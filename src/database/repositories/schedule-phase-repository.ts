import { eq } from "drizzle-orm"

import type { Executor, Transaction } from "@/database/database"
import { schedulePhases } from "@/database/schema/schedule"
import type { SchedulePhase } from "@/domain/entities/schedule-phase"

export type SchedulePhaseInput = Omit<SchedulePhase, "id">

export async function findSchedulePhase(
  executor: Executor,
  phaseId: string,
): Promise<SchedulePhase | null> {
  const [phase] = await executor.select().from(schedulePhases).where(eq(schedulePhases.id, phaseId))
  return phase ?? null
}

/** Creates the phase when `phaseId` is null. Returns its id. */
export async function saveSchedulePhase(
  { executor, createUuid }: Transaction,
  phaseId: string | null,
  input: SchedulePhaseInput,
): Promise<string> {
  if (phaseId !== null) {
    await executor.update(schedulePhases).set(input).where(eq(schedulePhases.id, phaseId))
    return phaseId
  }
  const id = createUuid()
  await executor.insert(schedulePhases).values({ ...input, id })
  return id
}

export async function deleteSchedulePhase(
  { executor }: Transaction,
  phaseId: string,
): Promise<void> {
  await executor.delete(schedulePhases).where(eq(schedulePhases.id, phaseId))
}
