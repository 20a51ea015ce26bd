import type { ProjectTotals } from "@/domain/finances/project-totals"

/** The state filters that the Finances tab always offers. */
const PRIMARY_STATE_FILTERS = ["all", "open", "overdue", "paid"] as const

/** The further ones list the records behind a figure of the Overview. */
const STATE_FILTERS = [
  ...PRIMARY_STATE_FILTERS,
  "with_payments",
  "discount_taken",
  "discount_available",
  "retained",
  "deducted",
  "overpaid",
] as const
export type FinanceStateFilter = (typeof STATE_FILTERS)[number]

/** The total that heads the list of each filter. */
export const FILTER_TOTAL_NAMES = {
  all: "grossCents",
  open: "openCents",
  overdue: "overdueCents",
  paid: "grossCents",
  with_payments: "paidCents",
  discount_taken: "realizedSavingCents",
  discount_available: "potentialSavingCents",
  retained: "retainedCents",
  deducted: "deductionCents",
  overpaid: "overpaidCents",
} as const satisfies Record<FinanceStateFilter, keyof ProjectTotals>

/** The `tradeId` that selects the records without a trade. */
export const NO_TRADE = "none"

/** An id of null selects every record. */
export interface FinanceFilter {
  state: FinanceStateFilter
  tradeId: string | null
  companyId: string | null
}

export const DEFAULT_FINANCE_FILTER: FinanceFilter = {
  state: "all",
  tradeId: null,
  companyId: null,
}

/** A further filter is offered only while it is selected, and first, so that it is in view. */
export function listOfferedStates(selectedState: FinanceStateFilter): FinanceStateFilter[] {
  const primaryStates: FinanceStateFilter[] = [...PRIMARY_STATE_FILTERS]
  return primaryStates.includes(selectedState) ? primaryStates : [selectedState, ...primaryStates]
}
