import { z } from "zod"

import { parseSignedAmountCents } from "@/domain/amount-input"
import type { AmountFormValues } from "@/domain/finances/amount-form-values"
import type { FieldReader } from "@/domain/finances/field-reader"
import {
  AMOUNT_ERROR_KEYS,
  createAmountField,
  createOptionalField,
  createVatRateField,
  type FieldSchema,
} from "@/domain/form-fields"
import { MAX_VAT_ADJUSTMENT_CENTS } from "@/domain/limits"
import { splitGrossCents, type SingleRateAmount } from "@/domain/money"

export function createSignedAmountField(locale: string): FieldSchema<number> {
  return z.string().transform((text, context) => {
    const result = parseSignedAmountCents(text, locale)
    if (result.success) return result.cents
    context.addIssue(AMOUNT_ERROR_KEYS[result.reason])
    return z.NEVER
  })
}

function createVatAdjustmentField(locale: string): FieldSchema<number | null> {
  return createOptionalField(
    createSignedAmountField(locale).refine(
      (cents) => Math.abs(cents) <= MAX_VAT_ADJUSTMENT_CENTS,
      "finances.errors.vatAdjustmentRange",
    ),
  )
}

/** In "cumulative" mode `netCents` is 0, because it depends on the earlier invoices. */
export function readAmountFields(values: AmountFormValues, reader: FieldReader): SingleRateAmount {
  const { locale } = reader
  const amountField = createAmountField(locale)
  const vatBp = reader.readField("vatRate", values.vatRate, createVatRateField(locale)) ?? 0
  if (values.amountMode === "gross") {
    const grossCents = reader.readField("grossAmount", values.grossAmount, amountField) ?? 0
    return splitGrossCents(grossCents, vatBp)
  }

  const adjustmentField = createVatAdjustmentField(locale)
  const netCents =
    values.amountMode === "net" ? reader.readField("netAmount", values.netAmount, amountField) : 0
  const adjustmentCents = reader.readField("vatAdjustment", values.vatAdjustment, adjustmentField)
  return { netCents: netCents ?? 0, vatBp, vatAdjustmentCents: adjustmentCents ?? 0 }
}
