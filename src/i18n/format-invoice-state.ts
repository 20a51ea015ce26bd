import type { TFunction } from "i18next"

import type { CalculatedInvoice } from "@/domain/finances/calculated-invoice"
import type { InvoiceState } from "@/domain/finances/invoice-state"

/** Says "settled" instead of "paid" when the user transferred no money. */
export function formatInvoiceState(
  { kind, paidCents }: Pick<CalculatedInvoice, "kind" | "paidCents">,
  state: InvoiceState,
  t: TFunction,
): string {
  const isSettled = state === "paid" && (kind === "credit_note" || paidCents === 0)
  return t(`finances.states.${isSettled ? "settled" : state}`)
}
