import type { Invoice } from "@/domain/entities/invoice"
import type { StoredInvoiceAmounts } from "@/domain/finances/invoice-amounts"
import { isDiscountAvailable } from "@/domain/finances/invoice-state"

export interface InvoiceHint {
  name: "outdated" | "open" | "owed" | "saveUntil" | "overpaid" | "retained" | "saved"
  cents?: number
  date?: string | null
}

/** Returns what an invoice's gross and state do not tell, the most urgent first. */
export function listInvoiceHints(
  invoice: Invoice & StoredInvoiceAmounts & { isOutdated: boolean },
  today: string,
): InvoiceHint[] {
  const { grossCents, openCents, overpaidCents, retainedCents, discountCents } = invoice
  const hints: InvoiceHint[] = []
  if (invoice.isOutdated) hints.push({ name: "outdated" })
  if (openCents > 0 && openCents !== grossCents) hints.push({ name: "open", cents: openCents })
  if (openCents < 0) hints.push({ name: "owed", cents: -openCents })
  if (isDiscountAvailable(invoice, today)) {
    hints.push({ name: "saveUntil", cents: discountCents, date: invoice.discountDeadline })
  }
  if (overpaidCents !== 0) hints.push({ name: "overpaid", cents: Math.abs(overpaidCents) })
  if (retainedCents > 0) hints.push({ name: "retained", cents: retainedCents })
  if (invoice.discountTaken) hints.push({ name: "saved", cents: discountCents })
  return hints
}
