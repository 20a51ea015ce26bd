import { formatAmountInput, formatPercentInput } from "@/domain/amount-input"
import type { InvoiceLines } from "@/domain/finances/invoice-amounts"
import { calculateGrossCents, splitGrossCents } from "@/domain/money"

/** The field in which the amount is typed, per mode. Only an invoice can be cumulative. */
export const AMOUNT_FIELD_NAMES = {
  net: "netAmount",
  gross: "grossAmount",
  cumulative: "cumulativeNetAmount",
} as const
export type AmountMode = keyof typeof AMOUNT_FIELD_NAMES

export type VatLineFormValues = { amount: string; vatRate: string }

/** The amount fields that the invoice form and the cost form share. */
export type AmountFormValues = {
  /** In "gross" mode, the net amounts and the VAT adjustment follow from the gross amounts. */
  amountMode: AmountMode
  netAmount: string
  grossAmount: string
  cumulativeNetAmount: string
  vatRate: string
  hasVatAdjustment: boolean
  vatAdjustment: string
  /** Each amount is gross in "gross" mode, and net otherwise. A cost has no further lines. */
  furtherVatLines: VatLineFormValues[]
}

/** Formats the value of a field in which an empty text means 0. */
export function formatOptionalAmountInput(cents: number, locale: string): string {
  return cents === 0 ? "" : formatAmountInput(cents, locale)
}

/** An adjustment that only makes up for a gross without a net amount is shown as that gross. */
function inferAmountMode(amount: InvoiceLines): AmountMode {
  const { vatAdjustmentCents, furtherVatLines = [] } = amount
  if (vatAdjustmentCents === 0 || furtherVatLines.length > 0) return "net"
  const { netCents } = splitGrossCents(calculateGrossCents(amount), amount.vatBp)
  return netCents === amount.netCents ? "gross" : "net"
}

export function buildAmountFormValues(amount: InvoiceLines, locale: string): AmountFormValues {
  return {
    amountMode: inferAmountMode(amount),
    netAmount: formatAmountInput(amount.netCents, locale),
    grossAmount: formatAmountInput(calculateGrossCents(amount), locale),
    cumulativeNetAmount: "",
    vatRate: formatPercentInput(amount.vatBp, locale),
    hasVatAdjustment: amount.vatAdjustmentCents !== 0,
    vatAdjustment: formatOptionalAmountInput(amount.vatAdjustmentCents, locale),
    furtherVatLines: (amount.furtherVatLines ?? []).map((line) => ({
      amount: formatAmountInput(line.netCents, locale),
      vatRate: formatPercentInput(line.vatBp, locale),
    })),
  }
}

export function buildEmptyAmountFormValues(vatBp: number, locale: string): AmountFormValues {
  const amount = { netCents: 0, vatBp, vatAdjustmentCents: 0 }
  return { ...buildAmountFormValues(amount, locale), netAmount: "" }
}
