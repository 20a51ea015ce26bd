export type EnrollmentLevel = "none" | "passcode" | "biometric"

export type AuthenticationResult = "success" | "cancelled" | "failed"

export interface AuthenticationPrompt {
  message: string
  cancelLabel: string
}

export interface Authenticator {
  getEnrollmentLevel(): Promise<EnrollmentLevel>
  /** Shows the biometric prompt, with the device passcode as fallback. */
  authenticateUser(prompt: AuthenticationPrompt): Promise<AuthenticationResult>
}
