import type { ContactPicker, ContactPickResult } from "@/device/contact-picker"

/** A pick with an empty queue is cancelled. */
export class FakeContactPicker implements ContactPicker {
  private readonly queue: ContactPickResult[] = []

  async pickContact(): Promise<ContactPickResult> {
    return this.queue.shift() ?? { status: "cancelled" }
  }

  queueResult(result: ContactPickResult): void {
    this.queue.push(result)
  }
}
