import type { AppLifecycle, LifecycleState } from "@/device/app-lifecycle"
import type { Clock } from "@/device/clock"

const listeners = new Set<(state: LifecycleState) => void>()

let clockOffsetMs = 0
let isBackgroundSimulated = false

function getState(): LifecycleState {
  return isBackgroundSimulated || document.hidden ? "background" : "active"
}

function notifyListeners(): void {
  for (const listener of listeners) listener(getState())
}

document.addEventListener("visibilitychange", notifyListeners)

/** Moves the app to the background for one frame, during which the clock advances by `durationMs`. */
export function simulateBackground(durationMs: number): void {
  isBackgroundSimulated = true
  notifyListeners()
  requestAnimationFrame(() => {
    clockOffsetMs += durationMs
    isBackgroundSimulated = false
    notifyListeners()
  })
}

export const browserClock: Clock = {
  getCurrentTime: () => new Date(Date.now() + clockOffsetMs),
  getMonotonicMs: () => performance.now() + clockOffsetMs,
}

export const browserAppLifecycle: AppLifecycle = {
  getState,
  subscribeToState(listener) {
    listeners.add(listener)
    return () => listeners.delete(listener)
  },
}
