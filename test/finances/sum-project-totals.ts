import { eq } from "drizzle-orm"

import type { Executor } from "@/database/database"
import { listProjectInvoices } from "@/database/repositories/calculated-invoice-repository"
import { costItems } from "@/database/schema/finances"
import type { CalculatedInvoice } from "@/domain/finances/calculated-invoice"
import { getInvoiceState, isDiscountAvailable } from "@/domain/finances/invoice-state"
import type { ProjectTotals } from "@/domain/finances/project-totals"
import { calculateGrossCents, sumCents } from "@/domain/money"

/** The reference for `getProjectTotals`: loads every row and applies the domain functions to it. */
export async function sumProjectTotals(
  executor: Executor,
  projectId: string,
  today: string,
): Promise<ProjectTotals> {
  const invoices = await listProjectInvoices(executor, projectId)
  const costs = await executor.select().from(costItems).where(eq(costItems.projectId, projectId))
  const costNetCents = sumCents(costs.map((costItem) => costItem.netCents))
  const costGrossCents = sumCents(costs.map(calculateGrossCents))
  const sumInvoices = (getCents: (invoice: CalculatedInvoice) => number) =>
    sumCents(invoices.map(getCents))

  return {
    recordCount: invoices.length + costs.length,
    netCents: sumInvoices((invoice) => invoice.totalNetCents) + costNetCents,
    vatCents: sumInvoices((invoice) => invoice.vatCents) + costGrossCents - costNetCents,
    grossCents: sumInvoices((invoice) => invoice.grossCents) + costGrossCents,
    paidCents: sumInvoices((invoice) => invoice.paidCents) + costGrossCents,
    realizedSavingCents: sumInvoices((invoice) => invoice.discountTakenCents),
    deductionCents: sumInvoices((invoice) => invoice.deductionCents),
    retainedCents: sumInvoices((invoice) => invoice.retainedCents),
    openCents: sumInvoices((invoice) => invoice.openCents),
    overpaidCents: sumInvoices((invoice) => invoice.overpaidCents),
    overdueCents: sumInvoices((invoice) =>
      getInvoiceState(invoice, today) === "overdue" ? invoice.openCents : 0,
    ),
    potentialSavingCents: sumInvoices((invoice) =>
      isDiscountAvailable(invoice, today) ? invoice.discountCents : 0,
    ),
  }
}
