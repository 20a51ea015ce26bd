import { eq, sql, type SQL, type SQLWrapper } from "drizzle-orm"

import type { Executor } from "@/database/database"
import { sumColumn } from "@/database/repositories/project-totals-repository"
import { listTrades } from "@/database/repositories/trade-repository"
import { costItems, invoices, payments } from "@/database/schema/finances"
import type { TradeBudgetUsage } from "@/domain/finances/budget"
import { applyInvoiceSign } from "@/domain/finances/invoice-amounts"
import { buildSpendingSeries, type MonthlySpending } from "@/domain/finances/monthly-spending"
import { groupByKey } from "@/domain/group-by-key"
import { sumCents } from "@/domain/money"

/**
 * Returns the trades that have a budget or records, by name, and then the records without a trade.
 * The rows add up to the project's gross and paid totals.
 */
export async function listTradeBudgetUsages(
  executor: Executor,
  projectId: string,
): Promise<TradeBudgetUsage[]> {
  const invoiceSums = await executor
    .select({
      tradeId: invoices.tradeId,
      invoicedCents: sumColumn(invoices.grossCents),
      paidCents: sumColumn(invoices.paidCents),
    })
    .from(invoices)
    .where(eq(invoices.projectId, projectId))
    .groupBy(invoices.tradeId)
  const costSums = await executor
    .select({
      tradeId: costItems.tradeId,
      invoicedCents: sumColumn(costItems.grossCents),
      paidCents: sumColumn(costItems.grossCents),
    })
    .from(costItems)
    .where(eq(costItems.projectId, projectId))
    .groupBy(costItems.tradeId)
  const sumsByTradeId = groupByKey([...invoiceSums, ...costSums], (row) => row.tradeId)

  return [...(await listTrades(executor, projectId)), { id: null, name: null, budgetCents: null }]
    .filter((trade) => trade.budgetCents !== null || sumsByTradeId.has(trade.id))
    .map((trade) => {
      const sums = sumsByTradeId.get(trade.id) ?? []
      return {
        tradeId: trade.id,
        tradeName: trade.name,
        budgetCents: trade.budgetCents,
        invoicedCents: sumCents(sums.map((row) => row.invoicedCents)),
        paidCents: sumCents(sums.map((row) => row.paidCents)),
      }
    })
}

function extractMonth(dateColumn: SQLWrapper): SQL<string> {
  return sql`substr(${dateColumn}, 1, 7)`
}

/** Returns payments and cost items minus refunds per month, which add up to the paid total. */
export async function listMonthlySpending(
  executor: Executor,
  projectId: string,
): Promise<MonthlySpending[]> {
  const paymentSums = await executor
    .select({
      month: extractMonth(payments.date),
      kind: invoices.kind,
      cents: sumColumn(payments.amountCents),
    })
    .from(invoices)
    .innerJoin(payments, eq(payments.invoiceId, invoices.id))
    .where(eq(invoices.projectId, projectId))
    .groupBy(extractMonth(payments.date), invoices.kind)
  const costSums = await executor
    .select({ month: extractMonth(costItems.date), spentCents: sumColumn(costItems.grossCents) })
    .from(costItems)
    .where(eq(costItems.projectId, projectId))
    .groupBy(extractMonth(costItems.date))

  const signedPaymentSums = paymentSums.map(({ month, kind, cents }) => ({
    month,
    spentCents: applyInvoiceSign(kind, cents),
  }))
  return buildSpendingSeries([...signedPaymentSums, ...costSums])
}
