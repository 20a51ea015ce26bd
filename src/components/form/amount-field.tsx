import type { ReactElement } from "react"
import type { FieldValues } from "react-hook-form"

import { NumberField, type NumberFieldProps } from "@/components/form/number-field"
import { useFormatters } from "@/hooks/use-formatters"

export interface AmountFieldProps<TValues extends FieldValues, TOutput> extends Omit<
  NumberFieldProps<TValues, TOutput>,
  "unit" | "isInteger"
> {
  /** ISO 4217 code. */
  currency: string
}

export function AmountField<TValues extends FieldValues, TOutput>({
  currency,
  ...props
}: AmountFieldProps<TValues, TOutput>): ReactElement {
  const { getCurrencySymbol } = useFormatters()
  return <NumberField unit={getCurrencySymbol(currency)} {...props} />
}
