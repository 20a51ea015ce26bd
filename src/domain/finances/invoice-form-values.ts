import { formatAmountInput, formatPercentInput } from "@/domain/amount-input"
import type { EInvoice } from "@/domain/e-invoice/e-invoice"
import type { PrepaymentTreatment } from "@/domain/e-invoice/map-e-invoice"
import type { InvoiceKind } from "@/domain/entities/invoice"
import type { Project } from "@/domain/entities/project"
import {
  buildAmountFormValues,
  formatOptionalAmountInput,
  type AmountFormValues,
} from "@/domain/finances/amount-form-values"
import { deriveSubtraction, type Subtraction } from "@/domain/finances/cumulative-billing"
import {
  buildInvoiceInput,
  type InvoiceInput,
  type PaymentInput,
} from "@/domain/finances/invoice-input"

export type PaymentRowFormValues = {
  date: string
  amount: string
  isRetentionPayout: boolean
  /** The answer to the prepayment question added this row. */
  isPrepayment?: boolean
}

export const EMPTY_PAYMENT_ROW: PaymentRowFormValues = {
  date: "",
  amount: "",
  isRetentionPayout: false,
}

export type InvoiceFormValues = AmountFormValues & {
  kind: InvoiceKind
  companyId: string
  tradeId: string
  number: string
  invoiceDate: string
  isProgressCredit: boolean
  isFinalCredit: boolean
  creditedInvoiceId: string
  /** Keeps the saved net until the user changes the cumulative net, or recalculates. */
  savedSubtraction: Subtraction | null
  dueDate: string
  discountRate: string
  hasDiscountBasis: boolean
  discountBasis: string
  discountDeadline: string
  discountRecipient: string
  discountTaken: boolean
  hasDeduction: boolean
  deductionAmount: string
  deductionReason: string
  /** "none" hides the retention fields. */
  retentionMode: "none" | "percent" | "amount"
  retentionRate: string
  retentionAmount: string
  retentionDueDate: string
  /** Never empty: the first row is the form's paid date and paid amount. Blank rows are not saved. */
  payments: PaymentRowFormValues[]
  note: string
  /** The name of the imported file, or "" for a typed invoice. */
  importedFileName: string
  /** What the imported file states. Null also for a PDF without invoice data. */
  eInvoice: EInvoice | null
  prepaymentTreatment: PrepaymentTreatment | ""
}

export function isBlankPaymentRow(row: PaymentRowFormValues): boolean {
  return row.date === "" && row.amount.trim() === ""
}

export function hasDiscountInput(values: InvoiceFormValues): boolean {
  const { discountRate, discountDeadline, discountRecipient, discountTaken } = values
  return discountTaken || [discountRate, discountDeadline, discountRecipient].some(Boolean)
}

/** The first row is never the retention payout. */
export function startsWithOrdinaryPayment(rows: { isRetentionPayout: boolean }[]): boolean {
  return rows[0]?.isRetentionPayout === false
}

function buildPaymentRows(payments: PaymentInput[], locale: string): PaymentRowFormValues[] {
  const rows = payments.map(({ date, amountCents, isRetentionPayout }) => ({
    date,
    amount: formatAmountInput(amountCents, locale),
    isRetentionPayout,
  }))
  return startsWithOrdinaryPayment(rows) ? rows : [EMPTY_PAYMENT_ROW, ...rows]
}

/** Returns the index of the form row that shows the payment at `paymentIndex`. */
export function getPaymentRowIndex(payments: PaymentInput[], paymentIndex: number): number {
  return startsWithOrdinaryPayment(payments) ? paymentIndex : paymentIndex + 1
}

function getRetentionMode(invoice: InvoiceInput): InvoiceFormValues["retentionMode"] {
  if (invoice.retentionBp !== null) return "percent"
  return invoice.retentionCents > 0 ? "amount" : "none"
}

export function buildInvoiceFormValues(invoice: InvoiceInput, locale: string): InvoiceFormValues {
  const { cumulativeNetCents, discountBp, discountBasisCents, retentionBp } = invoice
  const hasDeduction = invoice.deductionCents > 0 || invoice.deductionReason !== null
  return {
    ...buildAmountFormValues(invoice, locale),
    kind: invoice.kind,
    companyId: invoice.companyId ?? "",
    tradeId: invoice.tradeId ?? "",
    number: invoice.number,
    invoiceDate: invoice.invoiceDate,
    isProgressCredit: invoice.isProgressCredit,
    isFinalCredit: invoice.isFinalCredit,
    creditedInvoiceId: invoice.creditedInvoiceId ?? "",
    ...(cumulativeNetCents !== null && {
      amountMode: "cumulative",
      cumulativeNetAmount: formatAmountInput(cumulativeNetCents, locale),
    }),
    savedSubtraction: deriveSubtraction(invoice),
    dueDate: invoice.dueDate ?? "",
    discountRate: discountBp === 0 ? "" : formatPercentInput(discountBp, locale),
    hasDiscountBasis: discountBasisCents !== null,
    discountBasis: discountBasisCents === null ? "" : formatAmountInput(discountBasisCents, locale),
    discountDeadline: invoice.discountDeadline ?? "",
    discountRecipient: invoice.discountRecipient ?? "",
    discountTaken: invoice.discountTaken,
    hasDeduction,
    deductionAmount: hasDeduction ? formatAmountInput(invoice.deductionCents, locale) : "",
    deductionReason: invoice.deductionReason ?? "",
    retentionMode: getRetentionMode(invoice),
    retentionRate: retentionBp === null ? "" : formatPercentInput(retentionBp, locale),
    retentionAmount: formatOptionalAmountInput(invoice.retentionCents, locale),
    retentionDueDate: invoice.retentionDueDate ?? "",
    payments: buildPaymentRows(invoice.payments, locale),
    note: invoice.note ?? "",
    importedFileName: "",
    eInvoice: null,
    prepaymentTreatment: "",
  }
}

export function buildNewInvoiceFormValues(
  project: Project,
  today: string,
  locale: string,
): InvoiceFormValues {
  const invoice = buildInvoiceInput({
    projectId: project.id,
    invoiceDate: today,
    vatBp: project.defaultVatBp,
  })
  return { ...buildInvoiceFormValues(invoice, locale), netAmount: "" }
}
