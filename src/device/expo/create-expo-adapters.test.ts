import { getLocales } from "expo-localization"
import * as ScreenCapture from "expo-screen-capture"
import { shareAsync } from "expo-sharing"
import { AppState, Linking, Platform } from "react-native"

import { createExpoAdapters } from "@/device/expo/create-expo-adapters"

jest.mock("@react-native-community/datetimepicker", () => ({}))
jest.mock("expo", () => ({
  ...jest.requireActual("expo"),
  requireOptionalNativeModule: () => null,
}))
jest.mock("expo-image", () => ({}))
jest.mock("expo-intent-launcher", () => ({}))
jest.mock("expo-contacts", () => ({ ContactField: {} }))
jest.mock("expo-localization", () => ({ getLocales: jest.fn() }))
jest.mock("expo-notifications", () => ({ setNotificationHandler: jest.fn() }))
jest.mock("expo-screen-capture")
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }))
jest.mock("expo-sqlite", () => ({}))

const adapters = createExpoAdapters()

test("only Android has a directory exporter", () => {
  expect(adapters.directoryExporter !== null).toBe(Platform.OS === "android")
})

test("the share sheet receives the file and its MIME type", async () => {
  await adapters.shareSheet.shareFile("file:///a.zip", "application/zip")

  expect(shareAsync).toHaveBeenCalledWith("file:///a.zip", { mimeType: "application/zip" })
})

test("the share sheet rejects when sharing fails", async () => {
  jest.mocked(shareAsync).mockRejectedValueOnce(new Error("Another share request"))

  await expect(adapters.shareSheet.shareFile("file:///a.csv", "text/csv")).rejects.toThrow(
    "Another share request",
  )
})

test("the link opener opens the system settings", async () => {
  await adapters.linkOpener.openSystemSettings()

  expect(Linking.openSettings).toHaveBeenCalledTimes(1)
})

test("the link opener rejects a URL that no app handles", async () => {
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error("Unable to open URL"))

  await expect(adapters.linkOpener.openUrl("tel:123")).rejects.toThrow("Unable to open URL")
})

test("the device locale has every language and the first region", () => {
  const getLocalesMock: jest.Mock = jest.mocked(getLocales)
  getLocalesMock.mockReturnValue([
    { languageCode: "fr", regionCode: "CH", currencyCode: "CHF" },
    { languageCode: null },
    { languageCode: "de", regionCode: "DE", currencyCode: "EUR" },
  ])

  expect(adapters.localization.getDeviceLocale()).toEqual({
    languageCodes: ["fr", "de"],
    regionCode: "CH",
    currencyCode: "CHF",
  })
})

test.each(["EEA", ""])("the invalid region code %j is dropped", (regionCode) => {
  const getLocalesMock: jest.Mock = jest.mocked(getLocales)
  getLocalesMock.mockReturnValue([{ languageCode: "de", regionCode, currencyCode: "EUR" }])

  expect(adapters.localization.getDeviceLocale().regionCode).toBeNull()
})

test.each([
  ["active", "active"],
  ["background", "background"],
  ["unknown", "inactive"],
] as const)("the lifecycle reports the app state %s as %s", (status, expectedState) => {
  const listener = jest.fn()
  adapters.appLifecycle.subscribeToState(listener)

  jest.mocked(AppState.addEventListener).mock.lastCall?.[1](status)

  expect(listener).toHaveBeenCalledWith(expectedState)
})

test.each([
  [true, "preventScreenCaptureAsync", "enableAppSwitcherProtectionAsync"],
  [false, "allowScreenCaptureAsync", "disableAppSwitcherProtectionAsync"],
] as const)(
  "screen protection %s calls %s on Android and %s on iOS",
  async (isEnabled, androidFunctionName, iosFunctionName) => {
    await adapters.screenPrivacy.setProtectionEnabled(isEnabled)

    const isAndroid = Platform.OS === "android"
    expect(ScreenCapture[androidFunctionName]).toHaveBeenCalledTimes(isAndroid ? 1 : 0)
    expect(ScreenCapture[iosFunctionName]).toHaveBeenCalledTimes(isAndroid ? 0 : 1)
  },
)

test("the PDF rasterizer is unavailable without the native WebView", async () => {
  const result = adapters.pdfRasterizer.openDocument("file:///plan.pdf")

  await expect(result).rejects.toMatchObject({ reason: "unavailable" })
})
