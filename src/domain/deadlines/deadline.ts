import { endOfISOWeek } from "date-fns/endOfISOWeek"

import { addCalendarDays, getCalendarDate, parseCalendarDate } from "@/domain/calendar-date"
import type { Currency } from "@/domain/currency"

export const DEADLINE_KINDS = ["defect", "discount", "payment", "retention"] as const
export type DeadlineKind = (typeof DEADLINE_KINDS)[number]

export interface DeadlineReference {
  kind: DeadlineKind
  /** A defect's id for the kind "defect", otherwise an invoice's. */
  recordId: string
}

export interface Deadline extends DeadlineReference {
  date: string
  /** The defect's number and title, or the invoice's number. */
  title: string
  /** The saving, open amount or retention. Null for a defect. */
  amountCents: number | null
  companyName: string | null
  projectId: string
  projectName: string
  currency: Currency
}

export const DEADLINE_PERIODS = ["overdue", "today", "thisWeek", "later"] as const
export type DeadlinePeriod = (typeof DEADLINE_PERIODS)[number]

/** Both dates are inclusive, and a missing one leaves that side unbounded. */
export interface DeadlineRange {
  firstDate?: string
  lastDate?: string
}

/** The week ends on Sunday. */
function getLastDateOfWeek(today: string): string {
  return getCalendarDate(endOfISOWeek(parseCalendarDate(today)))
}

export function getDeadlinePeriod(date: string, today: string): DeadlinePeriod {
  if (date < today) return "overdue"
  if (date === today) return "today"
  return date <= getLastDateOfWeek(today) ? "thisWeek" : "later"
}

/** As a filter, "thisWeek" includes today. */
export function getDeadlineFilterRange(
  filter: DeadlinePeriod | "all",
  today: string,
): DeadlineRange {
  const lastDateOfWeek = getLastDateOfWeek(today)
  return {
    all: {},
    overdue: { lastDate: addCalendarDays(today, -1) },
    today: { firstDate: today, lastDate: today },
    thisWeek: { firstDate: today, lastDate: lastDateOfWeek },
    later: { firstDate: addCalendarDays(lastDateOfWeek, 1) },
  }[filter]
}
