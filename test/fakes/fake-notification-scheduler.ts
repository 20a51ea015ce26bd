import type { Clock } from "@/device/clock"
import type { LocalNotification, NotificationScheduler } from "@/device/notification-scheduler"

const IOS_PENDING_NOTIFICATION_LIMIT = 64

export class FakeNotificationScheduler implements NotificationScheduler {
  /** A request turns `undetermined` into `granted`. */
  permission: "undetermined" | "granted" | "denied" = "undetermined"
  channelName: string | null = null

  private readonly clock: Clock
  private readonly notifications = new Map<string, LocalNotification>()
  private readonly listeners = new Set<(notificationId: string) => void>()
  private launchNotificationId: string | null = null

  constructor(clock: Clock) {
    this.clock = clock
  }

  async hasPermission(): Promise<boolean> {
    return this.permission === "granted"
  }

  async requestPermission(channelName: string): Promise<boolean> {
    this.channelName = channelName
    if (this.permission === "undetermined") this.permission = "granted"
    return this.hasPermission()
  }

  async listScheduledNotifications(): Promise<LocalNotification[]> {
    return this.getPendingNotifications()
  }

  async scheduleNotification(notification: LocalNotification): Promise<void> {
    if (!this.isInFuture(notification)) {
      throw new Error(`triggerAt must be in the future, got ${notification.triggerAt}`)
    }
    this.notifications.set(notification.id, notification)
  }

  async cancelNotification(notificationId: string): Promise<void> {
    this.notifications.delete(notificationId)
  }

  subscribeToResponses(listener: (notificationId: string) => void): () => void {
    this.listeners.add(listener)
    if (this.launchNotificationId !== null) listener(this.launchNotificationId)
    this.launchNotificationId = null
    return () => {
      this.listeners.delete(listener)
    }
  }

  /** Returns the notifications that have not fired yet, earliest first. */
  getPendingNotifications(): LocalNotification[] {
    return [...this.notifications.values()]
      .filter((notification) => this.isInFuture(notification))
      .sort((left, right) => Date.parse(left.triggerAt) - Date.parse(right.triggerAt))
      .slice(0, IOS_PENDING_NOTIFICATION_LIMIT)
  }

  /** Without a subscriber, the response is delivered at the next launch. */
  pressNotification(notificationId: string): void {
    if (this.listeners.size === 0) this.launchNotificationId = notificationId
    for (const listener of this.listeners) listener(notificationId)
  }

  private isInFuture({ triggerAt }: LocalNotification): boolean {
    return Date.parse(triggerAt) > this.clock.getCurrentTime().getTime()
  }
}
