import type { ReactElement } from "react"
import type { FieldValues } from "react-hook-form"

import { NumberField, type NumberFieldProps } from "@/components/form/number-field"

export function PercentField<TValues extends FieldValues, TOutput>(
  props: Omit<NumberFieldProps<TValues, TOutput>, "unit">,
): ReactElement {
  return <NumberField unit="%" {...props} />
}
