import { addDays } from "date-fns/addDays"
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays"
import { formatISO } from "date-fns/formatISO"
import { parseISO } from "date-fns/parseISO"

// A calendar date is a `YYYY-MM-DD` string. It converts to and from local time only, never UTC,
// and compares correctly as a string.

/** Returns the device's local day of `time`. */
export function getCalendarDate(time: Date): string {
  return formatISO(time, { representation: "date" })
}

/** Returns the start of the local day. */
export function parseCalendarDate(date: string): Date {
  return parseISO(date)
}

export function addCalendarDays(date: string, dayCount: number): string {
  return getCalendarDate(addDays(parseCalendarDate(date), dayCount))
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: string, endDate: string): number {
  return differenceInCalendarDays(parseCalendarDate(endDate), parseCalendarDate(startDate))
}
