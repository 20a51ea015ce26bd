import { addMonths } from "date-fns/addMonths"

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

/** Returns the number of months since January of year 0. */
function parseMonthIndex(month: string): number {
  return Number(month.slice(0, 4)) * 12 + Number(month.slice(5)) - 1
}

function listEmptyMonths(previousMonth: string, nextMonth: string): MonthlySpending[] {
  const monthCount = parseMonthIndex(nextMonth) - parseMonthIndex(previousMonth) - 1
  if (monthCount === 0 || monthCount > MAX_EMPTY_MONTH_COUNT) return []
  const start = parseCalendarDate(getMonthStartDate(previousMonth))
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
