export interface Clock {
  getCurrentTime(): Date
  /** Unaffected by changes of the system time, but may pause while the device sleeps. */
  getMonotonicMs(): number
}
