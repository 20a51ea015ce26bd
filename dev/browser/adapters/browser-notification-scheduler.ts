import type { LocalNotification, NotificationScheduler } from "@/device/notification-scheduler"

import { getDeviceState, updateDeviceState } from "../device-state"

const responseListeners = new Set<(notificationId: string) => void>()

function listOtherNotifications(notificationId: string): LocalNotification[] {
  return getDeviceState().scheduledNotifications.filter(({ id }) => id !== notificationId)
}

export function pressNotification(notificationId: string): void {
  for (const listener of responseListeners) listener(notificationId)
}

export const browserNotificationScheduler: NotificationScheduler = {
  hasPermission: async () => !getDeviceState().areNotificationsDenied,
  requestPermission: async () => !getDeviceState().areNotificationsDenied,
  listScheduledNotifications: async () => getDeviceState().scheduledNotifications,

  async scheduleNotification(notification) {
    const scheduledNotifications = [...listOtherNotifications(notification.id), notification]
    scheduledNotifications.sort((first, second) => first.triggerAt.localeCompare(second.triggerAt))
    updateDeviceState({ scheduledNotifications })
  },

  async cancelNotification(notificationId) {
    updateDeviceState({ scheduledNotifications: listOtherNotifications(notificationId) })
  },

  subscribeToResponses(listener) {
    responseListeners.add(listener)
    return () => responseListeners.delete(listener)
  },
}
