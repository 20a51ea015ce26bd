import { formatAmountInput, formatPercentInput } from "@/domain/amount-input"
import type { SingleRateAmount } from "@/domain/money"

/** The amount fields that the invoice form and the cost form share. */
export type AmountFormValues = {
  /** In "gross" mode, typing `grossAmount` fills `netAmount` and `vatAdjustment`. */
  amountMode: "net" | "gross" | "cumulative"
  netAmount: string
  grossAmount: string
  vatRate: string
  hasVatAdjustment: boolean
  vatAdjustment: string
}

/** Formats the value of a field in which an empty text means 0. */
export function formatOptionalAmountInput(cents: number, locale: string): string {
  return cents === 0 ? "" : formatAmountInput(cents, locale)
}

export function buildAmountFormValues(amount: SingleRateAmount, locale: string): AmountFormValues {
  return {
    amountMode: "net",
    netAmount: formatAmountInput(amount.netCents, locale),
    grossAmount: "",
    vatRate: formatPercentInput(amount.vatBp, locale),
    hasVatAdjustment: amount.vatAdjustmentCents !== 0,
    vatAdjustment: formatOptionalAmountInput(amount.vatAdjustmentCents, locale),
  }
}
