import { and, eq, getTableColumns, isNull, ne, sql, type SQL, type SQLWrapper } from "drizzle-orm"

import type { Executor } from "@/database/database"
import {
  HAS_HELD_RETENTION,
  hasAvailableDiscount,
  IS_OPEN_INVOICE,
  isOverdueInvoice,
} from "@/database/invoice-conditions"
import { getOutdatedInvoiceIds } from "@/database/repositories/billing-series-repository"
import type { FinanceConditions } from "@/database/repositories/project-totals-repository"
import type { RowRange, RowSource } from "@/database/row-source"
import { companies } from "@/database/schema/companies"
import { costItems, invoices } from "@/database/schema/finances"
import { isInList } from "@/database/sql-expressions"
import type { CostItem } from "@/domain/entities/cost-item"
import type { Invoice } from "@/domain/entities/invoice"
import {
  NO_TRADE,
  type FinanceFilter,
  type FinanceStateFilter,
} from "@/domain/finances/finance-filter"
import type { StoredInvoiceAmounts } from "@/domain/finances/invoice-amounts"

export interface InvoiceSummary extends Invoice, StoredInvoiceAmounts {
  recordType: "invoice"
  companyName: string | null
  /** The invoice is cumulative, and an earlier one has changed. */
  isOutdated: boolean
}

export interface CostItemSummary extends CostItem {
  recordType: "cost"
  grossCents: number
}

export type FinanceRecord = InvoiceSummary | CostItemSummary

/** Cost items count as paid. */
const COST_ITEM_STATES: FinanceStateFilter[] = ["all", "paid", "with_payments"]

function matchTrade(tradeIdColumn: SQLWrapper, tradeId: string | null): SQL | undefined {
  if (tradeId === null) return undefined
  return tradeId === NO_TRADE ? isNull(tradeIdColumn) : eq(tradeIdColumn, tradeId)
}

export function buildFinanceConditions(
  projectId: string,
  { state, tradeId, companyId }: FinanceFilter,
  today: string,
): FinanceConditions {
  const stateConditions: Record<FinanceStateFilter, SQL | undefined> = {
    all: undefined,
    open: IS_OPEN_INVOICE,
    overdue: isOverdueInvoice(today),
    paid: eq(invoices.openCents, 0),
    with_payments: ne(invoices.paidCents, 0),
    discount_taken: eq(invoices.discountTaken, true),
    discount_available: hasAvailableDiscount(today),
    retained: HAS_HELD_RETENTION,
    deducted: ne(invoices.deductionCents, 0),
    overpaid: ne(invoices.overpaidCents, 0),
  }
  const includesCostItems = COST_ITEM_STATES.includes(state) && companyId === null
  return {
    invoiceCondition: and(
      eq(invoices.projectId, projectId),
      matchTrade(invoices.tradeId, tradeId),
      companyId === null ? undefined : eq(invoices.companyId, companyId),
      stateConditions[state],
    ),
    costItemCondition: includesCostItems
      ? and(eq(costItems.projectId, projectId), matchTrade(costItems.tradeId, tradeId))
      : sql`false`,
  }
}

/** Selects the sort key of every listed record. The list is in descending order of this key. */
function selectSortKeys({ invoiceCondition, costItemCondition }: FinanceConditions): SQL {
  return sql`
    select ${invoices.invoiceDate} as date, ${invoices.createdAt}, ${invoices.id}
    from ${invoices} where ${invoiceCondition}
    union all
    select ${costItems.date}, ${costItems.createdAt}, ${costItems.id}
    from ${costItems} where ${costItemCondition}`
}

async function listInvoiceSummaries(executor: Executor, ids: string[]): Promise<InvoiceSummary[]> {
  const rows = await executor
    .select({ ...getTableColumns(invoices), companyName: companies.name })
    .from(invoices)
    .leftJoin(companies, eq(companies.id, invoices.companyId))
    .where(isInList(invoices.id, ids))
  const outdatedIds = await getOutdatedInvoiceIds(executor, rows)
  return rows.map((row) => ({ ...row, recordType: "invoice", isOutdated: outdatedIds.has(row.id) }))
}

async function listCostItemSummaries(
  executor: Executor,
  ids: string[],
): Promise<CostItemSummary[]> {
  const rows = await executor.select().from(costItems).where(isInList(costItems.id, ids))
  return rows.map((row) => ({ ...row, recordType: "cost" }))
}

async function listFinanceRecords(
  executor: Executor,
  conditions: FinanceConditions,
  { offset, limit }: RowRange,
): Promise<FinanceRecord[]> {
  const sortKeys = await executor.values<[date: string, createdAt: string, id: string]>(sql`
    ${selectSortKeys(conditions)}
    order by date desc, created_at desc, id desc limit ${limit} offset ${offset}`)
  const ids = sortKeys.map(([, , id]) => id)
  const records = [
    ...(await listInvoiceSummaries(executor, ids)),
    ...(await listCostItemSummaries(executor, ids)),
  ]
  return records.sort((left, right) => ids.indexOf(left.id) - ids.indexOf(right.id))
}

async function findRecordIndex(
  executor: Executor,
  conditions: FinanceConditions,
  recordId: string,
): Promise<number | null> {
  const [row] = await executor.values<[rowIndex: number]>(sql`
    select (
      select count(*) from (${selectSortKeys(conditions)}) as listed
      where (listed.date, listed.created_at, listed.id) > (target.date, target.created_at, target.id)
    )
    from (${selectSortKeys(conditions)}) as target where target.id = ${recordId}`)
  return row?.[0] ?? null
}

/** Lists invoices and cost items together, newest first. */
export function createFinanceRowSource(
  conditions: FinanceConditions,
): Required<RowSource<FinanceRecord>> {
  return {
    countRows: async (executor) =>
      (await executor.$count(invoices, conditions.invoiceCondition)) +
      (await executor.$count(costItems, conditions.costItemCondition)),
    listRows: (executor, range) => listFinanceRecords(executor, conditions, range),
    findRowIndex: (executor, recordId) => findRecordIndex(executor, conditions, recordId),
  }
}
