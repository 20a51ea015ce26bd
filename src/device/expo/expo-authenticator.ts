import {
  authenticateAsync,
  cancelAuthenticate,
  getEnrolledLevelAsync,
  type LocalAuthenticationError,
  SecurityLevel,
} from "expo-local-authentication"
import { Platform } from "react-native"

import type { Authenticator } from "@/device/authenticator"

const CANCELLATION_ERRORS = new Set<LocalAuthenticationError>([
  "user_cancel",
  "system_cancel",
  "app_cancel",
])

export const expoAuthenticator: Authenticator = {
  async getEnrollmentLevel() {
    const level = await getEnrolledLevelAsync()
    if (level === SecurityLevel.NONE) return "none"
    return level === SecurityLevel.SECRET ? "passcode" : "biometric"
  },

  async authenticateUser({ message, cancelLabel }) {
    // Android answers `app_cancel` for as long as an earlier prompt is pending.
    if (Platform.OS === "android") await cancelAuthenticate()
    const result = await authenticateAsync({ promptMessage: message, cancelLabel })
    if (result.success) return "success"
    return CANCELLATION_ERRORS.has(result.error) ? "cancelled" : "failed"
  },
}
