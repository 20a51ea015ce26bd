import type { Clock } from "@/device/clock"

/** Starts at local noon on Monday, 2027-03-15, and moves only when a test moves it. */
export class FakeClock implements Clock {
  private epochMs = new Date(2027, 2, 15, 12).getTime()
  private monotonicMs = 0

  getCurrentTime(): Date {
    return new Date(this.epochMs)
  }

  getMonotonicMs(): number {
    return this.monotonicMs
  }

  /** Sets the system time and leaves the monotonic time unchanged. */
  setCurrentTime(time: Date): void {
    this.epochMs = time.getTime()
  }

  /** Sets the system time to local noon on `date` (`YYYY-MM-DD`). */
  setCurrentDate(date: string): void {
    this.setCurrentTime(new Date(`${date}T12:00:00`))
  }

  advanceTime(durationMs: number): void {
    this.epochMs += durationMs
    this.monotonicMs += durationMs
  }
}
