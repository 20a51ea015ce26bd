import {
  calculateRemainingCents,
  isOverBudget,
  sumBudgetUsages,
  type BudgetUsage,
  type TradeBudgetUsage,
} from "@/domain/finances/budget"
import type { MonthlySpending } from "@/domain/finances/monthly-spending"
import type { ProjectTotals } from "@/domain/finances/project-totals"
import { negateCents } from "@/domain/money"
import type { DocumentContext } from "@/formats/document-context"
import { createGrid, createStack, createSvg, type Block } from "@/formats/pdf/blocks"
import { addSectionTitle, createSection, type Section } from "@/formats/pdf/sections"
import { renderProgressBar } from "@/formats/pdf/shapes"
import type { ColorName } from "@/formats/pdf/styles"
import { createTable, type TableRow } from "@/formats/pdf/table"
import { joinTexts } from "@/domain/join-texts"
import { createFactGrid, createText, type Fact } from "@/formats/pdf/text-blocks"

const BAR_HEIGHT_PX = 5
const BUDGET_BAR_TOP_PX = 1
const SPENDING_BAR_TOP_PX = 6

type AmountName = Exclude<keyof ProjectTotals, "recordCount">

function createBar(fraction: number, color: ColorName, topPx: number): Block {
  return createSvg(topPx + BAR_HEIGHT_PX, (width) =>
    renderProgressBar({ x: 0, y: topPx, width, height: BAR_HEIGHT_PX }, fraction, color),
  )
}

/** The totals of the Overview tab, and how they add up to gross. */
export function createTotalsSection(
  { t, formatAmount }: DocumentContext,
  totals: ProjectTotals,
): Section {
  const createRow = (name: AmountName, cents = totals[name]): TableRow => ({
    cells: [t(`reports.amounts.${name}`), formatAmount(cents)],
    isTotal: name === "grossCents",
  })
  const createOptionalRow = (name: AmountName, cents = totals[name]): TableRow[] =>
    cents === 0 ? [] : [createRow(name, cents)]
  const createAmountTable = (header: string, rows: TableRow[]): Block =>
    createTable([{ header }, { header: null, isNumeric: true }], rows).content
  const createHeadline = (name: AmountName): Fact => ({
    label: t(`reports.amounts.${name}`),
    value: formatAmount(totals[name]),
    style: { font: "heading" },
  })

  const headlines = (["grossCents", "paidCents", "openCents"] as const).map(createHeadline)
  const costs = createAmountTable(t("reports.project.totalCosts"), [
    createRow("netCents"),
    createRow("vatCents"),
    createRow("grossCents"),
  ])
  const openItems = createAmountTable(t("reports.project.openItems"), [
    createRow("overdueCents"),
    createRow("potentialSavingCents"),
  ])
  const settlement = createAmountTable(t("reports.project.settlement"), [
    createRow("paidCents"),
    createRow("realizedSavingCents"),
    ...createOptionalRow("deductionCents"),
    ...createOptionalRow("retainedCents"),
    createRow("openCents"),
    ...createOptionalRow("overpaidCents", negateCents(totals.overpaidCents)),
    createRow("grossCents"),
  ])
  const tables = createGrid([createStack([costs, openItems], 10), settlement], 2, 32)
  return createSection(createStack([createFactGrid(headlines, 3), tables], 16))
}

function createBudgetRow(
  { t, formatAmount }: DocumentContext,
  name: string,
  usage: BudgetUsage,
  { isTotal = false } = {},
): TableRow {
  const { budgetCents, invoicedCents, paidCents } = usage
  const remainingCents = calculateRemainingCents(usage)
  const isOverrun = isOverBudget(usage)
  const color = isOverrun ? "destructive" : "foreground"
  const label = joinTexts([name, isOverrun && t("finances.overview.overrun")])
  const bar = budgetCents ? createBar(invoicedCents / budgetCents, color, BUDGET_BAR_TOP_PX) : null
  const nameCell = createStack([
    createText(label, { font: isTotal ? "strong" : "body", color }),
    bar,
  ])
  const amounts = [budgetCents, invoicedCents, paidCents, remainingCents].map((cents) =>
    cents === null ? "–" : formatAmount(cents),
  )
  return { cells: [nameCell, ...amounts], isTotal }
}

export function createBudgetSections(
  context: DocumentContext,
  usages: TradeBudgetUsage[],
): Section[] {
  if (usages.every((usage) => usage.tradeId === null)) return []
  const { t } = context
  const totalUsage = sumBudgetUsages(usages)
  const totalRow = createBudgetRow(context, t("reports.project.total"), totalUsage, {
    isTotal: true,
  })
  const table = createTable(
    [
      { header: t("trades.trade") },
      { header: t("finances.overview.budget"), isNumeric: true },
      { header: t("finances.overview.invoiced"), isNumeric: true },
      { header: t("reports.amounts.paidCents"), isNumeric: true },
      { header: t("finances.overview.remaining"), isNumeric: true },
    ],
    [
      ...usages.map((usage) =>
        createBudgetRow(context, usage.tradeName ?? t("companies.noTrade"), usage),
      ),
      totalRow,
    ],
  )
  const hasPartialBudget =
    totalUsage.budgetCents !== null && usages.some((usage) => usage.budgetCents === null)
  const note = hasPartialBudget ? t("reports.project.unbudgetedCosts") : null
  return [addSectionTitle(t("reports.project.budget"), table, note)]
}

export function createSpendingSections(
  { t, formatters, formatAmount }: DocumentContext,
  monthlySpending: MonthlySpending[],
): Section[] {
  const months = monthlySpending.filter(({ spentCents }) => spentCents !== 0)
  if (months.length < 2) return []
  const maxSpentCents = Math.max(1, ...months.map(({ spentCents }) => spentCents))
  const table = createTable(
    [
      { header: t("reports.columns.month"), widthPx: 80 },
      { header: null },
      { header: t("reports.amounts.paidCents"), isNumeric: true },
    ],
    months.map(({ month, spentCents }) => ({
      cells: [
        formatters.formatDate(`${month}-01`, "monthYear"),
        createBar(spentCents / maxSpentCents, "foreground", SPENDING_BAR_TOP_PX),
        formatAmount(spentCents),
      ],
    })),
  )
  return [addSectionTitle(t("finances.overview.spending"), table)]
}
