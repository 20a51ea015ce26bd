import { getInvoiceState, type InvoiceState } from "@/domain/finances/invoice-state"
import { sumCents } from "@/domain/money"
import type { CostItemRecord, InvoiceRecord } from "@/domain/reports/finance-records"
import { selectListedRecords } from "@/domain/reports/project-report-data"
import type { DocumentContext } from "@/formats/document-context"
import { addSectionTitle, type Section } from "@/formats/pdf/sections"
import type { ColorName } from "@/formats/pdf/styles"
import { createDetailCell, createTable, type TableRow } from "@/formats/pdf/table"
import { joinTexts } from "@/domain/join-texts"
import { createInvoiceDetails } from "@/formats/reports/project-report/invoice-details"
import { describeTruncation } from "@/formats/reports/project-report/truncation-note"
import { formatInvoiceState } from "@/i18n/format-invoice-state"

const STATE_COLORS: Record<InvoiceState, ColorName> = {
  open: "warning",
  overdue: "destructive",
  paid: "success",
}

const INVOICE_AMOUNT_NAMES = ["totalNetCents", "grossCents", "paidCents", "openCents"] as const

function createInvoiceRow(context: DocumentContext, invoice: InvoiceRecord): TableRow {
  const { t, formatters, formatAmount, today } = context
  const { kind, dueDate } = invoice
  const state = getInvoiceState(invoice, today)
  const dueText =
    invoice.openCents > 0 && dueDate !== null
      ? t("reports.project.dueOn", { date: formatters.formatDate(dueDate, "numeric") })
      : null
  const description = joinTexts([
    formatters.formatDate(invoice.invoiceDate, "numeric"),
    kind !== "standard" && t(`finances.kinds.${kind}`),
    invoice.tradeName,
  ])
  return {
    cells: [
      createDetailCell(joinTexts([invoice.number, invoice.companyName]), description, {
        font: "strong",
      }),
      createDetailCell(formatInvoiceState(invoice, state, t), dueText, {
        color: STATE_COLORS[state],
      }),
      ...INVOICE_AMOUNT_NAMES.map((amountName) => formatAmount(invoice[amountName])),
    ],
    note: createInvoiceDetails(context, invoice),
  }
}

export function createInvoiceSections(
  context: DocumentContext,
  invoices: InvoiceRecord[],
): Section[] {
  if (invoices.length === 0) return []
  const { t, formatAmount } = context
  const totals = INVOICE_AMOUNT_NAMES.map((amountName) =>
    formatAmount(sumCents(invoices.map((invoice) => invoice[amountName]))),
  )
  const table = createTable(
    [
      { header: t("reports.columns.invoice") },
      { header: t("reports.columns.status"), widthPx: 84 },
      { header: t("reports.amounts.netCents"), isNumeric: true },
      { header: t("reports.amounts.grossCents"), isNumeric: true },
      { header: t("reports.amounts.paidCents"), isNumeric: true },
      { header: t("reports.amounts.openCents"), isNumeric: true },
    ],
    [
      ...selectListedRecords(invoices).map((invoice) => createInvoiceRow(context, invoice)),
      { cells: [t("reports.project.allInvoices"), null, ...totals], isTotal: true },
    ],
  )
  const note = describeTruncation(context, invoices)
  return [addSectionTitle(t("reports.project.invoices"), table, note)]
}

function formatCostAmounts(
  { formatAmount }: DocumentContext,
  costItems: CostItemRecord[],
): string[] {
  const netCents = sumCents(costItems.map((costItem) => costItem.netCents))
  const grossCents = sumCents(costItems.map((costItem) => costItem.grossCents))
  return [netCents, grossCents - netCents, grossCents].map(formatAmount)
}

function createCostItemRow(context: DocumentContext, costItem: CostItemRecord): TableRow {
  const { t, formatters } = context
  const description = joinTexts([
    formatters.formatDate(costItem.date, "numeric"),
    t(`finances.categories.${costItem.category}`),
    costItem.tradeName,
  ])
  return {
    cells: [
      createDetailCell(costItem.title, description, { font: "strong" }),
      ...formatCostAmounts(context, [costItem]),
    ],
    note: costItem.note,
  }
}

export function createCostItemSections(
  context: DocumentContext,
  costItems: CostItemRecord[],
): Section[] {
  if (costItems.length === 0) return []
  const { t } = context
  const totals = formatCostAmounts(context, costItems)
  const table = createTable(
    [
      { header: t("reports.columns.description") },
      { header: t("reports.amounts.netCents"), isNumeric: true },
      { header: t("reports.amounts.vatCents"), isNumeric: true },
      { header: t("reports.amounts.grossCents"), isNumeric: true },
    ],
    [
      ...selectListedRecords(costItems).map((costItem) => createCostItemRow(context, costItem)),
      { cells: [t("reports.project.allCostItems"), ...totals], isTotal: true },
    ],
  )
  const note = describeTruncation(context, costItems)
  return [addSectionTitle(t("reports.project.costItems"), table, note)]
}
