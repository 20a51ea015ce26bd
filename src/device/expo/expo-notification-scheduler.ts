import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  getAllScheduledNotificationsAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  type NotificationRequest,
  type NotificationResponse,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from "expo-notifications"
import { Platform } from "react-native"

import type { LocalNotification, NotificationScheduler } from "@/device/notification-scheduler"

const CHANNEL_ID = "reminders"

function convertRequest({ identifier, content }: NotificationRequest): LocalNotification {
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
    await setNotificationChannelAsync(CHANNEL_ID, {
      name: channelName,
      importance: AndroidImportance.DEFAULT,
    })
  }
  const permission = await requestPermissionsAsync({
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
  await scheduleNotificationAsync({
    identifier: id,
    // iOS reports a DATE trigger back as a relative interval, so `data` keeps the instant.
    content: { title, body, sound: true, data: { triggerAt } },
    trigger: {
      type: SchedulableTriggerInputTypes.DATE,
      date: new Date(triggerAt),
      channelId: CHANNEL_ID,
    },
  })
}

function subscribeToResponses(listener: (notificationId: string) => void): () => void {
  let lastResponseKey: string | null = null

  // The response that launched the app can arrive both as the last response and as an event.
  function handleResponse({ notification }: NotificationResponse): void {
    clearLastNotificationResponse()
    const responseKey = `${notification.request.identifier}@${notification.date}`
    if (responseKey === lastResponseKey) return
    lastResponseKey = responseKey
    listener(notification.request.identifier)
  }

  const subscription = addNotificationResponseReceivedListener(handleResponse)
  const launchResponse = getLastNotificationResponse()
  if (launchResponse) handleResponse(launchResponse)
  return () => subscription.remove()
}

export function createExpoNotificationScheduler(): NotificationScheduler {
  // Without a handler, a notification that fires in the foreground is dropped.
  setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  })

  return {
    hasPermission: async () => (await getPermissionsAsync()).granted,
    requestPermission,
    listScheduledNotifications: async () =>
      (await getAllScheduledNotificationsAsync()).map(convertRequest),
    scheduleNotification,
    cancelNotification: cancelScheduledNotificationAsync,
    subscribeToResponses,
  }
}
