import { countDaysBetween, getCalendarDate } from "@/domain/calendar-date"
import type { Settings } from "@/domain/entities/settings"

const BACKUP_PROMPT_DELAY_DAYS = 14

/** True once a change has gone 14 days without a backup. A dismissal lasts for another 14 days. */
export function isBackupPromptDue(
  settings: Pick<Settings, "firstChangeSinceBackupAt" | "backupPromptDismissedAt">,
  today: string,
): boolean {
  function hasDelayElapsed(instant: string): boolean {
    return countDaysBetween(getCalendarDate(new Date(instant)), today) >= BACKUP_PROMPT_DELAY_DAYS
  }

  const { firstChangeSinceBackupAt, backupPromptDismissedAt } = settings
  if (firstChangeSinceBackupAt === null || !hasDelayElapsed(firstChangeSinceBackupAt)) return false
  return backupPromptDismissedAt === null || hasDelayElapsed(backupPromptDismissedAt)
}
