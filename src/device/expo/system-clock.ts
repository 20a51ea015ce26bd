import type { Clock } from "@/device/clock"

export const systemClock: Clock = {
  getCurrentTime: () => new Date(),
  getMonotonicMs: () => performance.now(),
}
