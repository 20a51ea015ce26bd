import * as Notifications from "expo-notifications"
import { Platform } from "react-native"

import type { LocalNotification, NotificationScheduler } from "@/device/notification-scheduler"

const CHANNEL_ID = "reminders"

function convertRequest({
  identifier,
  content,
}: Notifications.NotificationRequest): LocalNotification {
  const triggerAt = content.data?.triggerAt
  return {
    id: identifier,
    title: content.title ?? "",
    body: content.body ?? "",
    triggerAt: typeof triggerAt === "string" ? triggerAt : "",
  }
}

async function requestPermission(channelName: string): Promise<boolean> {
  if (Platform.OS === "android") {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: channelName,
      importance: Notifications.AndroidImportance.DEFAULT,
    })
  }
  const permission = await Notifications.requestPermissionsAsync({
    ios: { allowAlert: true, allowSound: true },
  })
  return permission.granted
}

async function scheduleNotification({
  id,
  title,
  body,
  triggerAt,
}: LocalNotification): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    // iOS reports a DATE trigger back as a relative interval, so `data` keeps the instant.
    content: { title, body, sound: true, data: { triggerAt } },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: new Date(triggerAt),
      channelId: CHANNEL_ID,
    },
  })
}

function subscribeToResponses(listener: (notificationId: string) => void): () => void {
  let lastResponseKey: string | null = null

  // The response that launched the app can arrive both as the last response and as an event.
  function handleResponse({ notification }: Notifications.NotificationResponse): void {
    Notifications.clearLastNotificationResponse()
    const responseKey = `${notification.request.identifier}@${notification.date}`
    if (responseKey === lastResponseKey) return
    lastResponseKey = responseKey
    listener(notification.request.identifier)
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse)
  const launchResponse = Notifications.getLastNotificationResponse()
  if (launchResponse) handleResponse(launchResponse)
  return () => subscription.remove()
}

export function createExpoNotificationScheduler(): NotificationScheduler {
  // Without a handler, a notification that fires in the foreground is dropped.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  })

  return {
    hasPermission: async () => (await Notifications.getPermissionsAsync()).granted,
    requestPermission,
    listScheduledNotifications: async () =>
      (await Notifications.getAllScheduledNotificationsAsync()).map(convertRequest),
    scheduleNotification,
    cancelNotification: Notifications.cancelScheduledNotificationAsync,
    subscribeToResponses,
  }
}
