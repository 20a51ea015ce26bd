export interface LocalNotification {
  id: string
  title: string
  body: string
  /** An ISO instant in the future. */
  triggerAt: string
}

export interface NotificationScheduler {
  hasPermission(): Promise<boolean>
  /** `channelName` is the translated name of the Android notification channel. */
  requestPermission(channelName: string): Promise<boolean>
  listScheduledNotifications(): Promise<LocalNotification[]>
  /** Replaces a scheduled notification with the same `id`. */
  scheduleNotification(notification: LocalNotification): Promise<void>
  cancelNotification(notificationId: string): Promise<void>
  /**
   * Calls `listener` once per tapped notification, including the one that launched the app.
   * Returns the function that unsubscribes.
   */
  subscribeToResponses(listener: (notificationId: string) => void): () => void
}
