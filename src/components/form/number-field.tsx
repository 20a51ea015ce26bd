import Diff from "lucide-react-native/icons/diff"
import type { ReactElement } from "react"
import type { FieldValues } from "react-hook-form"
import { useTranslation } from "react-i18next"

import { FieldFrame } from "@/components/form/field-frame"
import { FieldInput } from "@/components/form/field-input"
import type { FieldProps } from "@/components/form/field-props"
import { useField } from "@/components/form/use-field"
import { IconButton } from "@/components/ui/icon-button"
import { Text } from "@/components/ui/text"

export interface NumberFieldProps<TValues extends FieldValues, TOutput> extends FieldProps<
  TValues,
  TOutput
> {
  /** Shown after the number. */
  unit?: string
  placeholder?: string
  /** Shows a keypad without a decimal separator. */
  isInteger?: boolean
  /** Adds a button that negates the value, because iOS keypads have no minus key. */
  hasSignToggle?: boolean
  autoFocus?: boolean
}

function toggleSign(text: string): string {
  const trimmedText = text.trim()
  return trimmedText.startsWith("-") ? trimmedText.slice(1) : `-${trimmedText}`
}

export function NumberField<TValues extends FieldValues, TOutput>(
  props: NumberFieldProps<TValues, TOutput>,
): ReactElement {
  const { label, unit, placeholder, isInteger, hasSignToggle, autoFocus } = props
  const { t } = useTranslation()
  const field = useField(props)

  return (
    <FieldFrame {...field.frameProps}>
      <FieldInput
        field={field}
        label={label}
        accessibilityHint={unit}
        placeholder={placeholder}
        autoFocus={autoFocus}
        keyboardType={isInteger ? "number-pad" : "decimal-pad"}
        // A tap beside a right-aligned minus would put the caret before it.
        inputClassName={field.value === "-" ? "text-left" : "text-right tabular-nums"}
        leading={
          hasSignToggle && (
            <IconButton
              icon={Diff}
              label={t("ui.toggleSign")}
              hasHaptic
              onPress={() => field.setValue(toggleSign(field.value))}
            />
          )
        }
        trailing={
          unit ? (
            <Text aria-hidden tone="muted" className="-ml-1.5 pr-3.5">
              {unit}
            </Text>
          ) : null
        }
      />
    </FieldFrame>
  )
}
