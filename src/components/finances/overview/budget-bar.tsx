import type { ReactElement } from "react"
import { View, type DimensionValue } from "react-native"

import type { BudgetUsage } from "@/domain/finances/budget"

export interface BudgetBarProps {
  usage: BudgetUsage
}

/** Draws paid over invoiced on a track as long as the budget, and an overrun beyond the budget. */
export function BudgetBar({ usage }: BudgetBarProps): ReactElement {
  const { budgetCents, invoicedCents, paidCents } = usage
  const trackCents = Math.max(budgetCents ?? 0, invoicedCents, 1)
  const overrunCents = budgetCents === null ? 0 : invoicedCents - budgetCents

  function calculateWidth(cents: number): DimensionValue {
    return `${Math.min(Math.max(cents / trackCents, 0), 1) * 100}%`
  }

  return (
    <View aria-hidden className="h-2 overflow-hidden rounded-full bg-border">
      <View className="absolute h-2 bg-input" style={{ width: calculateWidth(invoicedCents) }} />
      <View className="absolute h-2 bg-primary" style={{ width: calculateWidth(paidCents) }} />
      {overrunCents > 0 && (
        <View
          className="absolute right-0 h-2 min-w-2 border-l-2 border-card bg-destructive"
          style={{ width: calculateWidth(overrunCents) }}
        />
      )}
    </View>
  )
}
