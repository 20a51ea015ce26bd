import {
  applyInvoiceSign,
  calculateVatBreakdown,
  type VatRateTotal,
} from "@/domain/finances/invoice-amounts"
import { getInvoiceState } from "@/domain/finances/invoice-state"
import { joinTexts } from "@/domain/join-texts"
import {
  getPaymentType,
  type CostItemRecord,
  type FinanceRecords,
  type InvoiceRecord,
} from "@/domain/reports/finance-records"
import type { DocumentContext } from "@/formats/document-context"
import { formatInvoiceState } from "@/i18n/format-invoice-state"

/** The sum of each of these columns is the total of the same name in `ProjectTotals`. */
export const AMOUNT_NAMES = [
  "netCents",
  "vatCents",
  "grossCents",
  "paidCents",
  "realizedSavingCents",
  "deductionCents",
  "retainedCents",
  "openCents",
  "overpaidCents",
] as const

/** An invoice, a payment or a cost item. A credit note and its refunds are negative. */
export interface FinanceRow {
  type: string
  date: string
  number?: string
  companyName?: string | null
  tradeName: string | null
  description?: string | null
  amounts: Partial<Record<(typeof AMOUNT_NAMES)[number], number>>
  status?: string
  dueDate?: string | null
  discountDeadline?: string | null
  retentionDueDate?: string | null
  deductionReason?: string | null
  note?: string | null
  roundingCents?: number
  rateTotals: VatRateTotal[]
}

function buildInvoiceRow({ t, today }: DocumentContext, invoice: InvoiceRecord): FinanceRow {
  const { kind, creditedInvoiceNumber } = invoice
  const { rateTotals, roundingCents } = calculateVatBreakdown(invoice)
  return {
    ...invoice,
    type: t(`finances.kinds.${kind}`),
    date: invoice.invoiceDate,
    description: joinTexts([
      invoice.isOutdated && t("finances.hints.outdated"),
      creditedInvoiceNumber &&
        t("reports.project.creditsInvoice", { number: creditedInvoiceNumber }),
    ]),
    amounts: {
      netCents: invoice.totalNetCents,
      vatCents: invoice.vatCents,
      grossCents: invoice.grossCents,
      realizedSavingCents: invoice.discountTakenCents,
      deductionCents: invoice.deductionCents,
      retainedCents: invoice.retainedCents,
      openCents: invoice.openCents,
      overpaidCents: invoice.overpaidCents,
    },
    status: formatInvoiceState(invoice, getInvoiceState(invoice, today), t),
    roundingCents: applyInvoiceSign(kind, roundingCents),
    rateTotals: rateTotals.map(({ vatBp, netCents, vatCents }) => ({
      vatBp,
      netCents: applyInvoiceSign(kind, netCents),
      vatCents: applyInvoiceSign(kind, vatCents),
    })),
  }
}

function listPaymentRows({ t }: DocumentContext, invoice: InvoiceRecord): FinanceRow[] {
  const { kind, number, companyName, tradeName } = invoice
  return invoice.payments.map((payment) => ({
    type: t(`reports.paymentTypes.${getPaymentType(kind, payment)}`),
    date: payment.date,
    number,
    companyName,
    tradeName,
    amounts: { paidCents: applyInvoiceSign(kind, payment.amountCents) },
    rateTotals: [],
  }))
}

function buildCostItemRow({ t }: DocumentContext, costItem: CostItemRecord): FinanceRow {
  const { netCents, grossCents } = costItem
  return {
    ...costItem,
    type: t(`finances.categories.${costItem.category}`),
    description: costItem.title,
    amounts: { netCents, vatCents: grossCents - netCents, grossCents, paidCents: grossCents },
    status: t("finances.states.paid"),
    ...calculateVatBreakdown(costItem),
  }
}

/** Returns the invoices, then the cost items, then the payments, each by date. */
export function listFinanceRows(
  context: DocumentContext,
  { invoices, costItems }: FinanceRecords,
): FinanceRow[] {
  return [
    ...invoices.map((invoice) => buildInvoiceRow(context, invoice)),
    ...costItems.map((costItem) => buildCostItemRow(context, costItem)),
    ...invoices
      .flatMap((invoice) => listPaymentRows(context, invoice))
      .sort((left, right) => Date.parse(left.date) - Date.parse(right.date)),
  ]
}
