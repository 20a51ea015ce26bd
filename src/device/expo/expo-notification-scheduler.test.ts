import { Platform } from "react-native"

import { createExpoNotificationScheduler } from "@/device/expo/expo-notification-scheduler"
import { requireModuleMock } from "@test/require-module-mock"

jest.mock("expo-notifications", () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: "date" },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}))

const notifications = requireModuleMock<typeof import("expo-notifications")>("expo-notifications")
const scheduler = createExpoNotificationScheduler()
const TRIGGER_AT = "2027-03-16T07:00:00.000Z"
const NOTIFICATION = { id: "defect:1", title: "Due today", body: "Crack", triggerAt: TRIGGER_AT }

function createResponse(identifier: string) {
  return { notification: { date: 1000, request: { identifier } } }
}

function emitResponse(identifier: string): void {
  notifications.addNotificationResponseReceivedListener.mock.lastCall[0](createResponse(identifier))
}

beforeEach(() => {
  jest.clearAllMocks()
  notifications.getLastNotificationResponse.mockReturnValue(null)
})

test("shows notifications while the app is in the foreground", async () => {
  createExpoNotificationScheduler()

  const [handler] = notifications.setNotificationHandler.mock.lastCall
  expect(await handler.handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldShowList: true,
  })
})

test.each([true, false])("reports the permission state granted = %s", async (granted) => {
  notifications.requestPermissionsAsync.mockResolvedValue({ granted })
  notifications.getPermissionsAsync.mockResolvedValue({ granted })

  expect(await scheduler.requestPermission("Fristen")).toBe(granted)
  expect(await scheduler.hasPermission()).toBe(granted)
})

test("creates the translated channel on Android only", async () => {
  notifications.requestPermissionsAsync.mockResolvedValue({ granted: true })

  await scheduler.requestPermission("Fristen")

  expect(notifications.setNotificationChannelAsync.mock.calls).toMatchObject(
    Platform.OS === "android" ? [["reminders", { name: "Fristen" }]] : [],
  )
})

test("schedules a date trigger in the app's channel", async () => {
  await scheduler.scheduleNotification(NOTIFICATION)

  expect(notifications.scheduleNotificationAsync.mock.lastCall).toMatchObject([
    { trigger: { type: "date", date: new Date(TRIGGER_AT), channelId: "reminders" } },
  ])
})

test("lists a notification as it was scheduled, whatever trigger the system reports", async () => {
  await scheduler.scheduleNotification(NOTIFICATION)
  const [request] = notifications.scheduleNotificationAsync.mock.lastCall
  const trigger = { type: "timeInterval", seconds: 72_000 }
  notifications.getAllScheduledNotificationsAsync.mockResolvedValue([{ ...request, trigger }])

  expect(await scheduler.listScheduledNotifications()).toEqual([NOTIFICATION])
})

test("cancels a notification by its id", async () => {
  await scheduler.cancelNotification("defect:1")

  expect(notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith("defect:1")
})

test("rejects when scheduling fails", async () => {
  notifications.scheduleNotificationAsync.mockRejectedValueOnce(new Error("Too many alarms"))

  await expect(scheduler.scheduleNotification(NOTIFICATION)).rejects.toThrow("Too many alarms")
})

test("reports each tapped notification", () => {
  const listener = jest.fn()
  scheduler.subscribeToResponses(listener)

  emitResponse("defect:1")
  emitResponse("defect:2")

  expect(listener.mock.calls).toEqual([["defect:1"], ["defect:2"]])
})

test("reports the notification that launched the app once", () => {
  notifications.getLastNotificationResponse.mockReturnValue(createResponse("defect:1"))
  const listener = jest.fn()

  scheduler.subscribeToResponses(listener)
  emitResponse("defect:1")

  expect(listener.mock.calls).toEqual([["defect:1"]])
})
