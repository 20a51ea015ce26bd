import type { UseQueryResult } from "@tanstack/react-query"

import { listProjectOutdatedInvoices } from "@/database/repositories/billing-series-repository"
import {
  listMonthlySpending,
  listTradeBudgetUsages,
} from "@/database/repositories/budget-repository"
import {
  buildFinanceConditions,
  createFinanceRowSource,
  type FinanceRecord,
} from "@/database/repositories/finance-list-repository"
import {
  findInvoiceWithRelations,
  type InvoiceWithRelations,
} from "@/database/repositories/invoice-lookup-repository"
import { selectTotals } from "@/database/repositories/project-totals-repository"
import type { TradeBudgetUsage } from "@/domain/finances/budget"
import type { SeriesInvoice } from "@/domain/finances/cumulative-billing"
import { DEFAULT_FINANCE_FILTER, type FinanceFilter } from "@/domain/finances/finance-filter"
import type { MonthlySpending } from "@/domain/finances/monthly-spending"
import type { ProjectTotals } from "@/domain/finances/project-totals"
import { useDatabaseQuery } from "@/hooks/use-database-query"
import type { PagedRows } from "@/hooks/use-paged-rows"
import { useToday } from "@/hooks/use-today"

export function useFinanceTotalsQuery(
  projectId: string,
  filter: FinanceFilter = DEFAULT_FINANCE_FILTER,
): UseQueryResult<ProjectTotals> {
  const today = useToday()
  return useDatabaseQuery(["financeTotals", projectId, filter, today], (executor) =>
    selectTotals(executor, buildFinanceConditions(projectId, filter, today), today),
  )
}

export function useFinanceRows(projectId: string, filter: FinanceFilter): PagedRows<FinanceRecord> {
  const today = useToday()
  return {
    queryKey: ["financeRows", projectId, filter, today],
    source: createFinanceRowSource(buildFinanceConditions(projectId, filter, today)),
  }
}

export function useTradeBudgetUsagesQuery(projectId: string): UseQueryResult<TradeBudgetUsage[]> {
  return useDatabaseQuery(["tradeBudgetUsages", projectId], (executor) =>
    listTradeBudgetUsages(executor, projectId),
  )
}

export function useMonthlySpendingQuery(projectId: string): UseQueryResult<MonthlySpending[]> {
  return useDatabaseQuery(["monthlySpending", projectId], (executor) =>
    listMonthlySpending(executor, projectId),
  )
}

export function useOutdatedInvoicesQuery(projectId: string): UseQueryResult<SeriesInvoice[]> {
  return useDatabaseQuery(["outdatedInvoices", projectId], (executor) =>
    listProjectOutdatedInvoices(executor, projectId),
  )
}

/** The data is null once the invoice is deleted. */
export function useInvoiceQuery(invoiceId: string): UseQueryResult<InvoiceWithRelations | null> {
  return useDatabaseQuery(["invoice", invoiceId], (executor) =>
    findInvoiceWithRelations(executor, invoiceId),
  )
}
