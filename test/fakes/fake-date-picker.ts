/** The dialog variant of `DatePicker`. A pick with an empty queue is dismissed. */
export class FakeDatePicker {
  readonly presentation = "dialog"
  readonly initialDates: string[] = []
  dismissCount = 0

  private readonly queue: string[] = []

  async pickDate(initialDate: string): Promise<string | null> {
    this.initialDates.push(initialDate)
    return this.queue.shift() ?? null
  }

  async dismissDialog(): Promise<void> {
    this.dismissCount += 1
  }

  queueDate(date: string): void {
    this.queue.push(date)
  }
}
