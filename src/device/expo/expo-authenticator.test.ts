import { Platform } from "react-native"

import { expoAuthenticator } from "@/device/expo/expo-authenticator"
import { requireModuleMock } from "@test/require-module-mock"

jest.mock("expo-local-authentication", () => ({
  ...jest.requireActual("expo-local-authentication"),
  authenticateAsync: jest.fn(),
  cancelAuthenticate: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}))

const { authenticateAsync, cancelAuthenticate, getEnrolledLevelAsync } = requireModuleMock<
  typeof import("expo-local-authentication")
>("expo-local-authentication")
const PROMPT = { message: "Unlock", cancelLabel: "Cancel" }

beforeEach(() => {
  jest.clearAllMocks()
  authenticateAsync.mockResolvedValue({ success: true })
})

test.each([
  [0, "none"],
  [1, "passcode"],
  [2, "biometric"],
  [3, "biometric"],
])("converts the security level %i to %s", async (securityLevel, expectedLevel) => {
  getEnrolledLevelAsync.mockResolvedValue(securityLevel)

  expect(await expoAuthenticator.getEnrollmentLevel()).toBe(expectedLevel)
})

test("authenticates without disabling the passcode fallback", async () => {
  expect(await expoAuthenticator.authenticateUser(PROMPT)).toBe("success")
  expect(authenticateAsync).toHaveBeenCalledWith({ promptMessage: "Unlock", cancelLabel: "Cancel" })
})

test.each([
  ["user_cancel", "cancelled"],
  ["system_cancel", "cancelled"],
  ["lockout", "failed"],
  ["not_available", "failed"],
  ["unknown: -1004, User interaction required.", "failed"],
])("converts the error %s to %s", async (error, expectedResult) => {
  authenticateAsync.mockResolvedValue({ success: false, error })

  expect(await expoAuthenticator.authenticateUser(PROMPT)).toBe(expectedResult)
})

test("rejects when the prompt cannot open", async () => {
  authenticateAsync.mockRejectedValue(new Error("No activity"))

  await expect(expoAuthenticator.authenticateUser(PROMPT)).rejects.toThrow("No activity")
})

test("cancels an earlier prompt on Android only", async () => {
  await expoAuthenticator.authenticateUser(PROMPT)

  expect(cancelAuthenticate).toHaveBeenCalledTimes(Platform.OS === "android" ? 1 : 0)
})
