/**
 * Invoices and cost items together, with credit notes negated and cost items counted as paid.
 * gross = paid + realizedSaving + deduction + retained + open - overpaid.
 */
export interface ProjectTotals {
  recordCount: number
  netCents: number
  vatCents: number
  grossCents: number
  paidCents: number
  /** The sum of the discounts taken. */
  realizedSavingCents: number
  deductionCents: number
  retainedCents: number
  openCents: number
  overpaidCents: number
  overdueCents: number
  potentialSavingCents: number
}
