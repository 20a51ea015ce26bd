import type { Clock } from "@/device/clock"
import { yieldToEventLoop } from "@/services/files/file-chunks"

/** A yield waits for up to a frame, so yielding after every chunk would halve the throughput. */
const YIELD_INTERVAL_MS = 100

export interface TaskOptions {
  signal?: AbortSignal
  /** Receives a fraction from 0 to 1. */
  onProgress?: (fraction: number) => void
}

export class CancellationError extends Error {
  constructor() {
    super("The task was cancelled")
  }
}

/** React Native's `AbortSignal` has no `throwIfAborted`. */
export function assertNotCancelled(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new CancellationError()
}

/** Adds `work` to the progress. Rejects with a `CancellationError` once the task is aborted. */
export type AdvanceProgress = (work: number) => Promise<void>

/** The caller chooses the unit of work, such as a byte or an image. */
export function createProgressTracker(
  clock: Clock,
  totalWork: number,
  options: TaskOptions,
): AdvanceProgress {
  let completedWork = 0
  let lastYieldMs = clock.getMonotonicMs()
  return async (work) => {
    completedWork += work
    if (clock.getMonotonicMs() - lastYieldMs >= YIELD_INTERVAL_MS) {
      options.onProgress?.(Math.min(1, completedWork / Math.max(1, totalWork)))
      await yieldToEventLoop()
      lastYieldMs = clock.getMonotonicMs()
    }
    assertNotCancelled(options.signal)
  }
}
