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

/** Adds `byteCount` to the progress. Rejects with a `CancellationError` once the task is aborted. */
export type AdvanceProgress = (byteCount: number) => Promise<void>

export function createProgressTracker(
  clock: Clock,
  totalBytes: number,
  options: TaskOptions,
): AdvanceProgress {
  let completedBytes = 0
  let lastYieldMs = clock.getMonotonicMs()
  return async (byteCount) => {
    completedBytes += byteCount
    if (clock.getMonotonicMs() - lastYieldMs >= YIELD_INTERVAL_MS) {
      options.onProgress?.(Math.min(1, completedBytes / Math.max(1, totalBytes)))
      await yieldToEventLoop()
      lastYieldMs = clock.getMonotonicMs()
    }
    assertNotCancelled(options.signal)
  }
}
