import { z } from "zod"

import { parseSignedAmountCents } from "@/domain/amount-input"
import type { AmountFormValues } from "@/domain/finances/amount-form-values"
import { FieldReader } from "@/domain/finances/field-reader"
import { sumInvoiceLines, type InvoiceLines } from "@/domain/finances/invoice-amounts"
import type { VatLineInput } from "@/domain/finances/invoice-input"
import {
  AMOUNT_ERROR_KEYS,
  createAmountField,
  createOptionalField,
  createVatRateField,
  type FieldSchema,
} from "@/domain/form-fields"
import { MAX_VAT_ADJUSTMENT_CENTS } from "@/domain/limits"
import { splitGrossCents, sumCents } from "@/domain/money"

/** A VAT line whose amount is net or gross, depending on the form's `amountMode`. */
interface TypedLine {
  cents: number
  vatBp: number
}

function createSignedAmountField(locale: string): FieldSchema<number> {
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

function readFurtherLines(values: AmountFormValues, reader: FieldReader): TypedLine[] {
  const amountField = createSignedAmountField(reader.locale)
  const rateField = createVatRateField(reader.locale)
  return values.furtherVatLines.map(({ amount, vatRate }, index) => ({
    cents: reader.readField(`furtherVatLines.${index}.amount`, amount, amountField) ?? 0,
    vatBp: reader.readField(`furtherVatLines.${index}.vatRate`, vatRate, rateField) ?? 0,
  }))
}

/** Returns the net amounts, and the adjustment with which they yield the typed gross total. */
function splitGrossLines(firstLine: TypedLine, furtherLines: TypedLine[]): Required<InvoiceLines> {
  const convertToNet = ({ cents, vatBp }: TypedLine): VatLineInput => ({
    netCents: splitGrossCents(cents, vatBp).netCents,
    vatBp,
  })
  const furtherVatLines = furtherLines.map(convertToNet)
  const lines = { ...convertToNet(firstLine), furtherVatLines, vatAdjustmentCents: 0 }
  const typedGrossCents = sumCents([firstLine, ...furtherLines].map((line) => line.cents))
  return { ...lines, vatAdjustmentCents: typedGrossCents - sumInvoiceLines(lines).grossCents }
}

function readNetFields(
  values: AmountFormValues,
  reader: FieldReader,
): Pick<InvoiceLines, "netCents" | "vatAdjustmentCents"> {
  const amountField = createAmountField(reader.locale)
  const adjustmentField = createVatAdjustmentField(reader.locale)
  const netCents =
    values.amountMode === "cumulative"
      ? 0
      : reader.readField("netAmount", values.netAmount, amountField)
  const adjustmentCents = reader.readField("vatAdjustment", values.vatAdjustment, adjustmentField)
  return { netCents: netCents ?? 0, vatAdjustmentCents: adjustmentCents ?? 0 }
}

/** Keeps the split of the hidden net fields while they still yield the typed gross. */
function restoreNetSplit(
  lines: Required<InvoiceLines>,
  values: AmountFormValues,
  locale: string,
): Required<InvoiceLines> {
  const previousLines = { ...lines, ...readNetFields(values, new FieldReader(locale)) }
  const hasSameGross =
    sumInvoiceLines(previousLines).grossCents === sumInvoiceLines(lines).grossCents
  return hasSameGross ? previousLines : lines
}

/** In "cumulative" mode `netCents` is 0, because it depends on the earlier invoices. */
export function readAmountFields(
  values: AmountFormValues,
  reader: FieldReader,
): Required<InvoiceLines> {
  const { locale } = reader
  const vatBp = reader.readField("vatRate", values.vatRate, createVatRateField(locale)) ?? 0
  const furtherLines = readFurtherLines(values, reader)
  if (values.amountMode === "gross") {
    const cents =
      reader.readField("grossAmount", values.grossAmount, createAmountField(locale)) ?? 0
    return restoreNetSplit(splitGrossLines({ cents, vatBp }, furtherLines), values, locale)
  }

  return {
    ...readNetFields(values, reader),
    vatBp,
    furtherVatLines: furtherLines.map((line) => ({ netCents: line.cents, vatBp: line.vatBp })),
  }
}
