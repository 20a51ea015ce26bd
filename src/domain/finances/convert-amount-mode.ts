import {
  buildAmountFormValues,
  formatOptionalAmountInput,
  type AmountFormValues,
} from "@/domain/finances/amount-form-values"
import { FieldReader } from "@/domain/finances/field-reader"
import { readAmountFields } from "@/domain/finances/read-amount-fields"
import { calculateGrossCents } from "@/domain/money"

/** Returns the changes with which a form in "net" or "gross" mode states its amount in `mode`. */
export function convertAmountMode(
  values: AmountFormValues,
  mode: "net" | "gross",
  locale: string,
): Partial<AmountFormValues> {
  if (values.amountMode === mode) return {}
  const amount = readAmountFields(values, new FieldReader(locale))
  if (mode === "gross") {
    const grossAmount = formatOptionalAmountInput(calculateGrossCents(amount), locale)
    return { amountMode: "gross", grossAmount }
  }
  const { hasVatAdjustment, vatAdjustment } = buildAmountFormValues(amount, locale)
  const netAmount = formatOptionalAmountInput(amount.netCents, locale)
  return { amountMode: "net", netAmount, hasVatAdjustment, vatAdjustment }
}
