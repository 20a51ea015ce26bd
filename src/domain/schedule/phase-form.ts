import { z } from "zod"

import { addCalendarDays, countDaysBetween } from "@/domain/calendar-date"
import type { SchedulePhase } from "@/domain/entities/schedule-phase"
import { createRequiredNameField, optionalIdField, requiredDateField } from "@/domain/form-fields"
import { COMPLETE_PERCENT } from "@/domain/schedule/phase-status"
import type { DateRange } from "@/domain/schedule/timeline"

/** Returns null unless `text` is empty or a whole percentage from 0 to 100. */
function parsePercentDone(text: string): number | null {
  const digits = /^\s*(\d*)\s*%?\s*$/.exec(text)?.[1]
  if (digits === undefined || Number(digits) > COMPLETE_PERCENT) return null
  return Number(digits)
}

/** A milestone uses `start` and `isReached`; any other phase uses `end` and `percentDone`. */
export const phaseFormSchema = z
  .object({
    name: createRequiredNameField("schedule.errors.nameRequired"),
    tradeId: optionalIdField,
    companyId: optionalIdField,
    milestone: z.boolean(),
    start: requiredDateField,
    end: requiredDateField,
    percentDone: z.string().transform(parsePercentDone),
    isReached: z.boolean(),
  })
  .refine((phase) => phase.milestone || phase.end >= phase.start, {
    path: ["end"],
    error: "schedule.errors.endBeforeStart",
  })
  .refine((phase) => phase.milestone || phase.percentDone !== null, {
    path: ["percentDone"],
    error: "schedule.errors.percentDoneRange",
  })
  .transform(({ isReached, ...phase }) =>
    phase.milestone
      ? { ...phase, end: phase.start, percentDone: isReached ? COMPLETE_PERCENT : 0 }
      : { ...phase, percentDone: phase.percentDone ?? 0 },
  )

export type PhaseFormValues = z.input<typeof phaseFormSchema>
export type PhaseFormOutput = z.output<typeof phaseFormSchema>

export function buildPhaseFormValues(phase: SchedulePhase | null, today: string): PhaseFormValues {
  return {
    name: phase?.name ?? "",
    tradeId: phase?.tradeId ?? "",
    companyId: phase?.companyId ?? "",
    milestone: phase?.milestone ?? false,
    start: phase?.start ?? today,
    end: phase?.end ?? today,
    percentDone: phase?.percentDone ? String(phase.percentDone) : "",
    isReached: phase?.percentDone === COMPLETE_PERCENT,
  }
}

/** Returns the end that keeps the phase's duration when it starts on `newStart`. */
export function calculateEndDate({ start, end }: DateRange, newStart: string): string {
  return addCalendarDays(newStart, Math.max(countDaysBetween(start, end), 0))
}
