import { useTranslation } from "react-i18next"

import { updateSettings } from "@/database/repositories/settings-repository"
import { useServiceMutation, type Mutation } from "@/hooks/use-service-mutation"

/** Switches reminders on or off. They stay off when the notification permission is denied. */
export function useReminderSwitchMutation(): Mutation<boolean> {
  const { t } = useTranslation()
  return useServiceMutation(async ({ database, adapters }, isRequested: boolean) => {
    const channelName = t("deadlines.reminders.title")
    const remindersOn =
      isRequested && (await adapters.notificationScheduler.requestPermission(channelName))
    const changes = { remindersOn, notificationPermissionDenied: isRequested && !remindersOn }
    await database.runTransaction((transaction) => updateSettings(transaction, changes))
  })
}
