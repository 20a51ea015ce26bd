import type { CostItem } from "@/domain/entities/cost-item"
import type { InvoiceKind, Payment } from "@/domain/entities/invoice"
import type { CalculatedInvoice } from "@/domain/finances/calculated-invoice"

export interface InvoiceRecord extends CalculatedInvoice {
  companyName: string | null
  tradeName: string | null
  creditedInvoiceNumber: string | null
  /** An earlier invoice of its cumulative series has changed since its net was calculated. */
  isOutdated: boolean
}

export interface CostItemRecord extends CostItem {
  tradeName: string | null
  grossCents: number
}

/** Every invoice and cost item of a project, oldest first, with references resolved to names. */
export interface FinanceRecords {
  invoices: InvoiceRecord[]
  costItems: CostItemRecord[]
}

export function getPaymentType(
  invoiceKind: InvoiceKind,
  payment: Payment,
): "payment" | "refund" | "retention_payout" {
  if (payment.isRetentionPayout) return "retention_payout"
  return invoiceKind === "credit_note" ? "refund" : "payment"
}
