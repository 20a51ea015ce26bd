import { calculateRemainingCents, sortByRelevance, sumBudgetUsages } from "@/domain/finances/budget"

function buildUsage(tradeName: string, budgetCents: number | null, invoicedCents: number) {
  return { tradeId: tradeName, tradeName, budgetCents, invoicedCents, paidCents: 0 }
}

test("a trade without a budget still counts against the project's budget", () => {
  const usages = [buildUsage("Roof", 500_000, 100_000), buildUsage("Garden", null, 50_000)]

  expect(calculateRemainingCents(sumBudgetUsages(usages))).toBe(350_000)
})

test("a project without trade budgets has no remaining amount", () => {
  expect(calculateRemainingCents(sumBudgetUsages([buildUsage("Garden", null, 50_000)]))).toBeNull()
})

test("overruns are listed first, then the highest invoiced amount", () => {
  const usages = [
    buildUsage("Garden", null, 50_000),
    buildUsage("Roof", 100_000, 100_000),
    buildUsage("Tiles", 1000, 1001),
  ]

  expect(sortByRelevance(usages).map((usage) => usage.tradeName)).toEqual([
    "Tiles",
    "Roof",
    "Garden",
  ])
})
