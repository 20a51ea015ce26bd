import { sumCents } from "@/domain/money"

export interface BudgetUsage {
  /** Null when no budget is set. All three amounts are gross. */
  budgetCents: number | null
  invoicedCents: number
  paidCents: number
}

/** `tradeId` and `tradeName` are null for the records without a trade. */
export interface TradeBudgetUsage extends BudgetUsage {
  tradeId: string | null
  tradeName: string | null
}

/** Negative for an overrun, and null without a budget. */
export function calculateRemainingCents(usage: BudgetUsage): number | null {
  return usage.budgetCents === null ? null : usage.budgetCents - usage.invoicedCents
}

/** Everything invoiced counts against the project's budget, also in trades without one. */
export function sumBudgetUsages(usages: BudgetUsage[]): BudgetUsage {
  const budgetsCents = usages.flatMap((usage) => usage.budgetCents ?? [])
  return {
    budgetCents: budgetsCents.length === 0 ? null : sumCents(budgetsCents),
    invoicedCents: sumCents(usages.map((usage) => usage.invoicedCents)),
    paidCents: sumCents(usages.map((usage) => usage.paidCents)),
  }
}

export function isOverBudget(usage: BudgetUsage): boolean {
  return (calculateRemainingCents(usage) ?? 0) < 0
}

/** Puts overruns first, and then the highest invoiced amount. */
export function sortByRelevance(usages: TradeBudgetUsage[]): TradeBudgetUsage[] {
  return [...usages].sort(
    (left, right) =>
      Number(isOverBudget(right)) - Number(isOverBudget(left)) ||
      right.invoicedCents - left.invoicedCents,
  )
}
