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
import {
  buildInvoiceInput,
  type InvoiceInput,
  type PaymentInput,
} from "@/domain/finances/invoice-input"

export type VatLineFormValues = { netAmount: string; vatRate: string }
export type PaymentRowFormValues = { date: string; amount: string; isRetentionPayout: boolean }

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
  creditedInvoiceId: string
  furtherVatLines: VatLineFormValues[]
  dueDate: string
  discountRate: string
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

function buildPaymentRows(payments: PaymentInput[], locale: string): PaymentRowFormValues[] {
  const rows = payments.map(({ date, amountCents, isRetentionPayout }) => ({
    date,
    amount: formatAmountInput(amountCents, locale),
    isRetentionPayout,
  }))
  const startsWithPayment = rows[0]?.isRetentionPayout === false
  return startsWithPayment ? rows : [EMPTY_PAYMENT_ROW, ...rows]
}

export function buildInvoiceFormValues(invoice: InvoiceInput, locale: string): InvoiceFormValues {
  const { cumulativeNetCents, discountBp } = invoice
  const hasDeduction = invoice.deductionCents > 0 || invoice.deductionReason !== null
  return {
    ...buildAmountFormValues(invoice, locale),
    kind: invoice.kind,
    companyId: invoice.companyId ?? "",
    tradeId: invoice.tradeId ?? "",
    number: invoice.number,
    invoiceDate: invoice.invoiceDate,
    creditedInvoiceId: invoice.creditedInvoiceId ?? "",
    amountMode: cumulativeNetCents === null ? "net" : "cumulative",
    cumulativeNetAmount:
      cumulativeNetCents === null ? "" : formatAmountInput(cumulativeNetCents, locale),
    furtherVatLines: invoice.furtherVatLines.map((line) => ({
      netAmount: formatAmountInput(line.netCents, locale),
      vatRate: formatPercentInput(line.vatBp, locale),
    })),
    dueDate: invoice.dueDate ?? "",
    discountRate: discountBp === 0 ? "" : formatPercentInput(discountBp, locale),
    discountDeadline: invoice.discountDeadline ?? "",
    discountRecipient: invoice.discountRecipient ?? "",
    discountTaken: invoice.discountTaken,
    hasDeduction,
    deductionAmount: hasDeduction ? formatAmountInput(invoice.deductionCents, locale) : "",
    deductionReason: invoice.deductionReason ?? "",
    retentionMode: invoice.retentionCents > 0 ? "amount" : "none",
    retentionRate: "",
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
