import type { TFunction } from "i18next"

import type { InvoiceKind } from "@/domain/entities/invoice"
import type { InvoiceState } from "@/domain/finances/invoice-state"

export function formatInvoiceState(kind: InvoiceKind, state: InvoiceState, t: TFunction): string {
  return t(`finances.states.${kind === "credit_note" && state === "paid" ? "settled" : state}`)
}
