import type { TFunction } from "i18next"

import { listDeadlines, saveDefectReminderIds } from "@/database/repositories/deadline-repository"
import { getSettings, updateSettings } from "@/database/repositories/settings-repository"
import type { LocalNotification } from "@/device/notification-scheduler"
import { getCalendarDate } from "@/domain/calendar-date"
import type { Deadline } from "@/domain/deadlines/deadline"
import {
  buildReminderId,
  getFirstReminderDate,
  getReminderTime,
  MAX_SCHEDULED_REMINDER_COUNT,
  REMINDER_KINDS,
} from "@/domain/deadlines/reminder"
import type { Settings } from "@/domain/entities/settings"
import { joinTexts } from "@/domain/join-texts"
import type { ServiceContext } from "@/services/service-context"

/** With the lock enabled the text is generic, because it shows on the system's lock screen. */
function buildNotification(
  deadline: Deadline,
  settings: Settings,
  t: TFunction,
): LocalNotification {
  const { kind, title, companyName, projectName, date } = deadline
  const text = settings.lockEnabled
    ? { title: t("deadlines.reminders.privateTitle"), body: t("deadlines.reminders.privateBody") }
    : {
        title: t("deadlines.reminders.notificationTitle", { kind: t(`deadlines.kinds.${kind}`) }),
        body: joinTexts([title, companyName, projectName]),
      }
  return { ...text, id: buildReminderId(deadline), triggerAt: getReminderTime(date).toISOString() }
}

function includesNotification(list: LocalNotification[], notification: LocalNotification): boolean {
  const fieldNames = ["id", "title", "body", "triggerAt"] as const
  return list.some((entry) => fieldNames.every((name) => entry[name] === notification[name]))
}

/** Returns the settings, after switching reminders off if their permission has been revoked. */
async function loadPermittedSettings({ database, adapters }: ServiceContext): Promise<Settings> {
  const settings = await database.runRead(getSettings)
  if (!settings.remindersOn || (await adapters.notificationScheduler.hasPermission()))
    return settings

  const changes = { remindersOn: false, notificationPermissionDenied: true }
  await database.runTransaction((transaction) => updateSettings(transaction, changes))
  return { ...settings, ...changes }
}

/** Makes the scheduled notifications equal the earliest deadlines in the database. */
export async function reconcileReminders(context: ServiceContext, t: TFunction): Promise<void> {
  const { clock, notificationScheduler } = context.adapters
  const settings = await loadPermittedSettings(context)
  const currentTime = clock.getCurrentTime()
  const today = getCalendarDate(currentTime)

  async function listRemindedDeadlines(firstDate: string): Promise<Deadline[]> {
    if (!settings.remindersOn) return []
    const selection = { kinds: REMINDER_KINDS, today, firstDate }
    const range = { offset: 0, limit: MAX_SCHEDULED_REMINDER_COUNT }
    return context.database.runRead((executor) => listDeadlines(executor, selection, range))
  }

  const futureDeadlines = await listRemindedDeadlines(getFirstReminderDate(currentTime))
  const expectedNotifications = futureDeadlines.map((deadline) =>
    buildNotification(deadline, settings, t),
  )
  // Android alarms are inexact, so today's reminders can still be pending after 08:00.
  const validNotifications = (await listRemindedDeadlines(today))
    .map((deadline) => buildNotification(deadline, settings, t))
    .concat(expectedNotifications)
  const scheduledNotifications = await notificationScheduler.listScheduledNotifications()

  for (const notification of scheduledNotifications) {
    if (includesNotification(validNotifications, notification)) continue
    await notificationScheduler.cancelNotification(notification.id)
  }
  for (const notification of expectedNotifications) {
    if (includesNotification(scheduledNotifications, notification)) continue
    await notificationScheduler.scheduleNotification(notification)
  }

  const defectIds = futureDeadlines
    .filter((deadline) => deadline.kind === "defect")
    .map((deadline) => deadline.recordId)
  await context.database.runTransaction((transaction) =>
    saveDefectReminderIds(transaction, defectIds),
  )
}
