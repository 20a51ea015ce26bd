import { endOfISOWeek } from "date-fns/endOfISOWeek"

import { getCalendarDate, parseCalendarDate } from "@/domain/calendar-date"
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

export type DeadlinePeriod = "overdue" | "today" | "thisWeek" | "later"

/** The week ends on Sunday. */
export function getDeadlinePeriod(date: string, today: string): DeadlinePeriod {
  if (date < today) return "overdue"
  if (date === today) return "today"
  return date <= getCalendarDate(endOfISOWeek(parseCalendarDate(today))) ? "thisWeek" : "later"
}
