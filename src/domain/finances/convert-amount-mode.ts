import {
  formatOptionalAmountInput,
  type AmountFormValues,
  type VatLineFormValues,
} from "@/domain/finances/amount-form-values"
import { FieldReader } from "@/domain/finances/field-reader"
import { calculateLineGrossCents, sumInvoiceLines } from "@/domain/finances/invoice-amounts"
import { readAmountFields } from "@/domain/finances/read-amount-fields"
import { sumCents } from "@/domain/money"

/** Returns the changes with which a form in "net" or "gross" mode states its amounts in `mode`. */
export function convertAmountMode(
  values: AmountFormValues,
  mode: "net" | "gross",
  locale: string,
): Partial<AmountFormValues> {
  if (values.amountMode === mode) return {}
  const lines = readAmountFields(values, new FieldReader(locale))

  function replaceLineAmounts(amountsCents: number[]): VatLineFormValues[] {
    return values.furtherVatLines.map(({ vatRate }, index) => ({
      amount: formatOptionalAmountInput(amountsCents[index] ?? 0, locale),
      vatRate,
    }))
  }

  if (mode === "gross") {
    const furtherGrossCents = lines.furtherVatLines.map(calculateLineGrossCents)
    const firstGrossCents = sumInvoiceLines(lines).grossCents - sumCents(furtherGrossCents)
    return {
      amountMode: "gross",
      grossAmount: formatOptionalAmountInput(firstGrossCents, locale),
      furtherVatLines: replaceLineAmounts(furtherGrossCents),
    }
  }
  return {
    amountMode: "net",
    netAmount: formatOptionalAmountInput(lines.netCents, locale),
    hasVatAdjustment: lines.vatAdjustmentCents !== 0,
    vatAdjustment: formatOptionalAmountInput(lines.vatAdjustmentCents, locale),
    furtherVatLines: replaceLineAmounts(lines.furtherVatLines.map((line) => line.netCents)),
  }
}
