import { addCalendarDays } from "@/domain/calendar-date"
import type { Company } from "@/domain/entities/company"
import type { SchedulePhase } from "@/domain/entities/schedule-phase"

import { generateLocation, generateRows, type GeneratorContext } from "./generator-context"

/** The schedule is centred on today. */
const SCHEDULE_DURATION_DAYS = 1825

function generatePercentDone(
  { getFraction, getInteger }: GeneratorContext,
  startDay: number,
  endDay: number,
): number {
  if (startDay > 0) return 0
  return endDay < 0 && getFraction() < 0.97 ? 100 : getInteger(0, 90)
}

export function generateSchedulePhases(
  context: GeneratorContext,
  companies: Company[],
): SchedulePhase[] {
  const { projectId, recordCount, today, getFraction, getInteger, pickItem } = context
  return generateRows(recordCount, (rowIndex) => {
    const company = pickItem(companies)
    const milestone = getFraction() < 0.1
    const startDay = Math.round((rowIndex / recordCount - 0.5) * SCHEDULE_DURATION_DAYS)
    const endDay = milestone ? startDay : startDay + getInteger(14, 56)
    return {
      id: context.createUuid(),
      projectId,
      name: generateLocation(context),
      tradeId: company.tradeId,
      companyId: company.id,
      start: addCalendarDays(today, startDay),
      end: addCalendarDays(today, endDay),
      percentDone: generatePercentDone(context, startDay, endDay),
      milestone,
    }
  })
}
