import type { Invoice, InvoiceVatLine, Payment } from "@/domain/entities/invoice"

export type VatLineInput = Pick<InvoiceVatLine, "netCents" | "vatBp">
export type PaymentInput = Pick<Payment, "date" | "amountCents" | "isRetentionPayout">

/** Everything that the user enters for one invoice. A credit note's amounts are positive. */
export interface InvoiceInput extends Omit<Invoice, "id" | "billingSeriesId" | "createdAt"> {
  furtherVatLines: VatLineInput[]
  payments: PaymentInput[]
}

export interface CreditedInvoiceInput extends InvoiceInput {
  /** The gross of the credit notes that are linked to the invoice, as a positive amount. */
  creditedCents: number
}

type RequiredInvoiceFields = Pick<InvoiceInput, "projectId" | "invoiceDate" | "vatBp">

/** Completes `fields` to a standard invoice without terms or payments. */
export function buildInvoiceInput(
  fields: RequiredInvoiceFields & Partial<InvoiceInput>,
): InvoiceInput {
  return {
    companyId: null,
    tradeId: null,
    kind: "standard",
    number: "",
    netCents: 0,
    vatAdjustmentCents: 0,
    furtherVatLines: [],
    cumulativeNetCents: null,
    isProgressCredit: false,
    isFinalCredit: false,
    creditedInvoiceId: null,
    dueDate: null,
    discountBp: 0,
    discountBasisCents: null,
    discountDeadline: null,
    discountRecipient: null,
    discountTaken: false,
    deductionCents: 0,
    deductionReason: null,
    retentionCents: 0,
    retentionBp: null,
    retentionDueDate: null,
    payments: [],
    note: null,
    ...fields,
  }
}
