import { setHours } from "date-fns/setHours"

import { addCalendarDays, getCalendarDate, parseCalendarDate } from "@/domain/calendar-date"
import type { DeadlineKind, DeadlineReference } from "@/domain/deadlines/deadline"

const REMINDER_HOUR = 8

/** iOS keeps at most 64 pending notifications. */
export const MAX_SCHEDULED_REMINDER_COUNT = 60

export const REMINDER_KINDS: readonly DeadlineKind[] = ["defect", "discount", "retention"]

export function getReminderTime(date: string): Date {
  return setHours(parseCalendarDate(date), REMINDER_HOUR)
}

/** Returns the earliest date whose reminder time is still in the future. */
export function getFirstReminderDate(currentTime: Date): string {
  const today = getCalendarDate(currentTime)
  return currentTime < getReminderTime(today) ? today : addCalendarDays(today, 1)
}

export function buildReminderId({ kind, recordId }: DeadlineReference): string {
  return `${kind}:${recordId}`
}

export function parseReminderId(reminderId: string): DeadlineReference | null {
  const [kindText, recordId] = reminderId.split(":")
  const kind = REMINDER_KINDS.find((reminderKind) => reminderKind === kindText)
  return kind && recordId ? { kind, recordId } : null
}
