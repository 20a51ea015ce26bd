import type { SchedulePhase } from "@/domain/entities/schedule-phase"

export const COMPLETE_PERCENT = 100

export type PhaseStatus = "planned" | "running" | "late" | "done"

/** A phase is late from the day after its end until it is complete. */
export function getPhaseStatus(
  phase: Pick<SchedulePhase, "start" | "end" | "percentDone">,
  today: string,
): PhaseStatus {
  if (phase.percentDone === COMPLETE_PERCENT) return "done"
  if (phase.end < today) return "late"
  return phase.start <= today || phase.percentDone > 0 ? "running" : "planned"
}
