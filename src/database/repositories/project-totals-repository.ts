import { count, eq, sql, type SQL, type SQLWrapper } from "drizzle-orm"

import type { Executor } from "@/database/database"
import { hasAvailableDiscount, isOverdueInvoice } from "@/database/invoice-conditions"
import { costItems, invoices } from "@/database/schema/finances"
import type { ProjectTotals } from "@/domain/finances/project-totals"

/** Unlike Drizzle's `sum`, this yields a number, and 0 for no rows. */
export function sumColumn(column: SQLWrapper, condition?: SQL): SQL<number> {
  const filter = condition && sql`filter (where ${condition})`
  return sql`coalesce(sum(${column}) ${filter}, 0)`
}

export interface FinanceConditions {
  invoiceCondition: SQL | undefined
  costItemCondition: SQL | undefined
}

/** Sums the stored amounts of the matching invoices and cost items. */
export async function selectTotals(
  executor: Executor,
  { invoiceCondition, costItemCondition }: FinanceConditions,
  today: string,
): Promise<ProjectTotals> {
  const [invoiceTotals] = await executor
    .select({
      recordCount: count(),
      netCents: sumColumn(invoices.totalNetCents),
      grossCents: sumColumn(invoices.grossCents),
      paidCents: sumColumn(invoices.paidCents),
      realizedSavingCents: sumColumn(invoices.discountCents, eq(invoices.discountTaken, true)),
      deductionCents: sumColumn(invoices.deductionCents),
      retainedCents: sumColumn(invoices.retainedCents),
      openCents: sumColumn(invoices.openCents),
      overpaidCents: sumColumn(invoices.overpaidCents),
      overdueCents: sumColumn(invoices.openCents, isOverdueInvoice(today)),
      potentialSavingCents: sumColumn(invoices.discountCents, hasAvailableDiscount(today)),
    })
    .from(invoices)
    .where(invoiceCondition)
  const [costTotals] = await executor
    .select({
      recordCount: count(),
      netCents: sumColumn(costItems.netCents),
      grossCents: sumColumn(costItems.grossCents),
    })
    .from(costItems)
    .where(costItemCondition)
  if (!invoiceTotals || !costTotals) throw new Error("An aggregate query returned no row")

  const netCents = invoiceTotals.netCents + costTotals.netCents
  const grossCents = invoiceTotals.grossCents + costTotals.grossCents
  return {
    ...invoiceTotals,
    recordCount: invoiceTotals.recordCount + costTotals.recordCount,
    netCents,
    vatCents: grossCents - netCents,
    grossCents,
    paidCents: invoiceTotals.paidCents + costTotals.grossCents,
  }
}

export function getProjectTotals(
  executor: Executor,
  projectId: string,
  today: string,
): Promise<ProjectTotals> {
  const invoiceCondition = eq(invoices.projectId, projectId)
  const costItemCondition = eq(costItems.projectId, projectId)
  return selectTotals(executor, { invoiceCondition, costItemCondition }, today)
}
