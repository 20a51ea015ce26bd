import type {
  AuthenticationPrompt,
  AuthenticationResult,
  Authenticator,
  EnrollmentLevel,
} from "@/device/authenticator"

/** A prompt with an empty queue ends with `defaultResult`. */
export class FakeAuthenticator implements Authenticator {
  readonly prompts: AuthenticationPrompt[] = []
  enrollmentLevel: EnrollmentLevel = "biometric"
  defaultResult: AuthenticationResult = "success"

  private readonly queue: (AuthenticationResult | Promise<AuthenticationResult>)[] = []

  async getEnrollmentLevel(): Promise<EnrollmentLevel> {
    return this.enrollmentLevel
  }

  async authenticateUser(prompt: AuthenticationPrompt): Promise<AuthenticationResult> {
    this.prompts.push(prompt)
    if (this.enrollmentLevel === "none") return "failed"
    return this.queue.shift() ?? this.defaultResult
  }

  /** A promise keeps the prompt open until it resolves. */
  queueResult(result: AuthenticationResult | Promise<AuthenticationResult>): void {
    this.queue.push(result)
  }
}
