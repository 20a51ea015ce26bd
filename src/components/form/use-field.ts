import { type FieldValues, useController } from "react-hook-form"

import type { FieldFrameProps } from "@/components/form/field-frame"
import type { FieldProps } from "@/components/form/field-props"
import { useErrorTranslator } from "@/hooks/use-error-translator"

export interface Field<TFieldValue> {
  value: TFieldValue
  isInvalid: boolean
  setValue: (value: TFieldValue) => void
  /** Validates the field now and on every later change. */
  markTouched: () => void
  frameProps: Omit<FieldFrameProps, "children">
}

/** Binds a field to react-hook-form and translates its error key. */
export function useField<TValues extends FieldValues, TOutput, TFieldValue>({
  control,
  name,
  label,
  hint,
  onValueChange,
  className,
}: FieldProps<TValues, TOutput, TFieldValue>): Field<TFieldValue> {
  const translateError = useErrorTranslator()
  const { field, fieldState } = useController({ control, name })
  const errorKey = fieldState.error?.message

  return {
    value: field.value,
    isInvalid: fieldState.invalid,
    setValue: (value) => {
      field.onChange(value)
      onValueChange?.(value)
    },
    markTouched: field.onBlur,
    frameProps: { label, hint, className, errorMessage: errorKey && translateError(errorKey) },
  }
}
