import type { TFunction } from "i18next"

import type { InvoiceKind } from "@/domain/entities/invoice"

export type PaymentLabels = Record<"title" | "date" | "amount" | "add" | "record", string>

/** The payment of a credit note is called a refund. */
export function getPaymentLabels(kind: InvoiceKind, t: TFunction): PaymentLabels {
  const name = kind === "credit_note" ? "refund" : "payment"
  return {
    title: t(`finances.${name}.title`),
    date: t(`finances.${name}.date`),
    amount: t(`finances.${name}.amount`),
    add: t(`finances.${name}.add`),
    record: t(`finances.${name}.record`),
  }
}
