const LOCK_TIMEOUT_MS = 60_000

export interface ClockReading {
  epochMs: number
  monotonicMs: number
}

/**
 * Compares both clocks, because the user can set the system time and the monotonic time can pause
 * while the device sleeps.
 */
export function hasLockTimeoutElapsed(start: ClockReading, end: ClockReading): boolean {
  const systemElapsedMs = end.epochMs - start.epochMs
  const monotonicElapsedMs = end.monotonicMs - start.monotonicMs
  return systemElapsedMs < 0 || Math.max(systemElapsedMs, monotonicElapsedMs) >= LOCK_TIMEOUT_MS
}
