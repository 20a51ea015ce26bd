import type { Authenticator } from "@/device/authenticator"

import { getDeviceState } from "../device-state"
import { showSystemDialog } from "../system-dialog"

export const browserAuthenticator: Authenticator = {
  getEnrollmentLevel: async () => getDeviceState().enrollmentLevel,

  async authenticateUser({ message, cancelLabel }) {
    const { enrollmentLevel, authenticationMode } = getDeviceState()
    if (enrollmentLevel === "none") return "failed"
    if (authenticationMode !== "prompt") return authenticationMode

    const formData = await showSystemDialog(
      "Simulated biometric prompt",
      <>
        <p>{message}</p>
        <button name="success">Authenticate</button>
        <button>Fail</button>
      </>,
      cancelLabel,
    )
    if (formData === null) return "cancelled"
    return formData.has("success") ? "success" : "failed"
  },
}
