import type { Control, FieldPathByValue, FieldValues } from "react-hook-form"

/** Props of every form field. `TOutput` is the form's type after validation. */
export interface FieldProps<TValues extends FieldValues, TOutput, TFieldValue = string> {
  control: Control<TValues, unknown, TOutput>
  name: FieldPathByValue<TValues, TFieldValue>
  label: string
  /** Explanation under the field. An error replaces it. */
  hint?: string
  /** Called after the user has changed the value. */
  onValueChange?: (value: TFieldValue) => void
  className?: string
}
