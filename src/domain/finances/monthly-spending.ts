import { addMonths } from "date-fns/addMonths"
import { differenceInCalendarMonths } from "date-fns/differenceInCalendarMonths"

import { getCalendarDate, parseCalendarDate } from "@/domain/calendar-date"

/** A longer gap is left out, so that one mistyped year does not add thousands of empty months. */
const MAX_EMPTY_MONTH_COUNT = 11

export interface MonthlySpending {
  /** `YYYY-MM`. */
  month: string
  /** Negative when the month's refunds exceed its payments. */
  spentCents: number
}

export function getMonthStartDate(month: string): string {
  return `${month}-01`
}

function listEmptyMonths(previousMonth: string, nextMonth: string): MonthlySpending[] {
  const start = parseCalendarDate(getMonthStartDate(previousMonth))
  const end = parseCalendarDate(getMonthStartDate(nextMonth))
  const monthCount = differenceInCalendarMonths(end, start) - 1
  if (monthCount > MAX_EMPTY_MONTH_COUNT) return []
  return Array.from({ length: monthCount }, (_, index) => ({
    month: getCalendarDate(addMonths(start, index + 1)).slice(0, 7),
    spentCents: 0,
  }))
}

/** Adds up `entries` per month, in ascending order and with the empty months between them. */
export function buildSpendingSeries(entries: MonthlySpending[]): MonthlySpending[] {
  const series: MonthlySpending[] = []
  const sortedEntries = [...entries].sort((left, right) => (left.month < right.month ? -1 : 1))
  for (const { month, spentCents } of sortedEntries) {
    const previous = series.at(-1)
    if (previous?.month === month) {
      previous.spentCents += spentCents
      continue
    }
    if (previous) series.push(...listEmptyMonths(previous.month, month))
    series.push({ month, spentCents })
  }
  return series
}
