import { formatAmountInput, formatPercentInput } from "@/domain/amount-input"
import type { SingleRateAmount } from "@/domain/money"

/** The field in which the amount is typed, per mode. Only an invoice can be cumulative. */
export const AMOUNT_FIELD_NAMES = {
  net: "netAmount",
  gross: "grossAmount",
  cumulative: "cumulativeNetAmount",
} as const
export type AmountMode = keyof typeof AMOUNT_FIELD_NAMES

/** The amount fields that the invoice form and the cost form share. */
export type AmountFormValues = {
  /** In "gross" mode, the net amount and the VAT adjustment follow from `grossAmount`. */
  amountMode: AmountMode
  netAmount: string
  grossAmount: string
  cumulativeNetAmount: string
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
    cumulativeNetAmount: "",
    vatRate: formatPercentInput(amount.vatBp, locale),
    hasVatAdjustment: amount.vatAdjustmentCents !== 0,
    vatAdjustment: formatOptionalAmountInput(amount.vatAdjustmentCents, locale),
  }
}

export function buildEmptyAmountFormValues(vatBp: number, locale: string): AmountFormValues {
  const amount = { netCents: 0, vatBp, vatAdjustmentCents: 0 }
  return { ...buildAmountFormValues(amount, locale), netAmount: "" }
}
