import type { LifecycleState } from "@/device/app-lifecycle"
import type {
  AuthenticationPrompt,
  AuthenticationResult,
  Authenticator,
} from "@/device/authenticator"
import type { DeviceAdapters } from "@/device/device-adapters"
import { type ClockReading, hasLockTimeoutElapsed } from "@/domain/lock/lock-timeout"

/** `no_passcode` grants access, because otherwise the user could never open their only copy. */
export type AuthenticationOutcome = AuthenticationResult | "no_passcode"

export interface LockState {
  isLocked: boolean
  /** False from a locked launch until the first unlock. */
  hasBeenUnlocked: boolean
  isInBackground: boolean
  /** Null until the first attempt after locking has ended. */
  lastOutcome: AuthenticationOutcome | null
}

export interface LockController {
  getState: () => LockState
  subscribeToState: (listener: () => void) => () => void
  /** Resolves to whether access is granted, which also unlocks. Concurrent calls share one prompt. */
  authenticateUser: (prompt: AuthenticationPrompt) => Promise<boolean>
  /** Locks after the timeout and prompts once per lock. Returns the function that stops it. */
  monitorLifecycle: (unlockPrompt: AuthenticationPrompt) => () => void
}

async function attemptAuthentication(
  authenticator: Authenticator,
  prompt: AuthenticationPrompt,
): Promise<AuthenticationOutcome> {
  try {
    if ((await authenticator.getEnrollmentLevel()) === "none") return "no_passcode"
    return await authenticator.authenticateUser(prompt)
  } catch {
    return "failed"
  }
}

export function createLockController(
  { appLifecycle, authenticator, clock }: DeviceAdapters,
  isLockedAtLaunch: boolean,
): LockController {
  const listeners = new Set<() => void>()
  let state: LockState = {
    isLocked: isLockedAtLaunch,
    hasBeenUnlocked: !isLockedAtLaunch,
    isInBackground: false,
    lastOutcome: null,
  }
  let backgroundStart: ClockReading | null = null
  let pendingAuthentication: Promise<boolean> | null = null

  function updateState(changes: Partial<LockState>): void {
    state = { ...state, ...changes }
    for (const listener of listeners) listener()
  }

  function readClock(): ClockReading {
    return { epochMs: clock.getCurrentTime().getTime(), monotonicMs: clock.getMonotonicMs() }
  }

  async function runAuthentication(prompt: AuthenticationPrompt): Promise<boolean> {
    const lastOutcome = await attemptAuthentication(authenticator, prompt)
    pendingAuthentication = null
    if (lastOutcome === "cancelled" || lastOutcome === "failed") {
      updateState({ lastOutcome })
      return false
    }
    // Android's passcode screen puts the app in the background; that time must not lock it again.
    backgroundStart &&= readClock()
    updateState({ lastOutcome, isLocked: false, hasBeenUnlocked: true })
    return true
  }

  function authenticateUser(prompt: AuthenticationPrompt): Promise<boolean> {
    pendingAuthentication ??= runAuthentication(prompt)
    return pendingAuthentication
  }

  function enterBackground(): void {
    backgroundStart ??= readClock()
    updateState({ isInBackground: true })
  }

  function enterForeground(unlockPrompt: AuthenticationPrompt): void {
    if (backgroundStart && hasLockTimeoutElapsed(backgroundStart, readClock())) {
      updateState({ isLocked: true, lastOutcome: null })
    }
    // Closing a prompt also activates the app, so prompting on every activation would never end.
    const shouldPrompt = state.isLocked && state.lastOutcome === null && !pendingAuthentication
    // Android never shows or ends a prompt that was requested while the app left the foreground.
    if (backgroundStart) pendingAuthentication = null
    backgroundStart = null
    updateState({ isInBackground: false })
    if (shouldPrompt) void authenticateUser(unlockPrompt)
  }

  return {
    getState: () => state,
    authenticateUser,

    subscribeToState(listener) {
      listeners.add(listener)
      return () => {
        listeners.delete(listener)
      }
    },

    monitorLifecycle(unlockPrompt) {
      function handleStateChange(lifecycleState: LifecycleState): void {
        if (lifecycleState === "background") enterBackground()
        if (lifecycleState === "active") enterForeground(unlockPrompt)
      }
      handleStateChange(appLifecycle.getState())
      const unsubscribe = appLifecycle.subscribeToState(handleStateChange)
      return () => {
        unsubscribe()
        backgroundStart = null
        updateState({ isInBackground: false })
      }
    },
  }
}
