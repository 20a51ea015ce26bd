import type { Invoice } from "@/domain/entities/invoice"
import type { StoredInvoiceAmounts } from "@/domain/finances/invoice-amounts"

export type InvoiceState = "open" | "overdue" | "paid"

type InvoiceRow = Invoice & StoredInvoiceAmounts

export type InvoiceStateFields = Pick<InvoiceRow, "openCents" | "dueDate">
export type DiscountFields = Pick<
  InvoiceRow,
  "openCents" | "discountCents" | "discountTaken" | "discountDeadline"
>

/** An open credit note has a negative `openCents`, and is never overdue. */
export function getInvoiceState(invoice: InvoiceStateFields, today: string): InvoiceState {
  const { openCents, dueDate } = invoice
  if (openCents === 0) return "paid"
  return openCents > 0 && dueDate !== null && dueDate < today ? "overdue" : "open"
}

/** Returns true when a payment on `date` can still earn the invoice's discount. */
export function isDiscountAvailable(invoice: DiscountFields, date: string): boolean {
  const { openCents, discountCents, discountTaken, discountDeadline } = invoice
  const isInTime = discountDeadline !== null && date <= discountDeadline
  return openCents > 0 && discountCents > 0 && !discountTaken && isInTime
}
