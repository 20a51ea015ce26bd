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

export const ALL_TRADES = "all"
export const NO_TRADE = "none"

export interface FinanceFilter {
  state: FinanceStateFilter
  /** A trade's id, `ALL_TRADES` or `NO_TRADE`. */
  trade: string
}

export const DEFAULT_FINANCE_FILTER: FinanceFilter = { state: "all", trade: ALL_TRADES }

/** A further filter is offered only while it is selected, and first, so that it is in view. */
export function listOfferedStates(selectedState: FinanceStateFilter): FinanceStateFilter[] {
  const primaryStates: FinanceStateFilter[] = [...PRIMARY_STATE_FILTERS]
  return primaryStates.includes(selectedState) ? primaryStates : [selectedState, ...primaryStates]
}

/** Returns the `filter` of a request for the Finances tab. */
export function serializeFinanceFilter({ state, trade }: FinanceFilter): string {
  return `${state}:${trade}`
}

/** Also accepts the name of a state filter alone, such as "overdue". */
export function parseFinanceFilter(text = ""): FinanceFilter {
  const [stateName, trade = ALL_TRADES] = text.split(":")
  return { state: STATE_FILTERS.find((state) => state === stateName) ?? "all", trade }
}
