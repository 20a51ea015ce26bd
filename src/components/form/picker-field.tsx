import { useMutation } from "@tanstack/react-query"
import ChevronDown from "lucide-react-native/icons/chevron-down"
import { type ReactElement, useState } from "react"
import type { FieldValues } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { ZodError } from "zod"

import { FieldButton } from "@/components/form/field-button"
import { FieldFrame } from "@/components/form/field-frame"
import type { FieldProps } from "@/components/form/field-props"
import { useField } from "@/components/form/use-field"
import type { Option } from "@/components/ui/option"
import { OptionPickerSheet } from "@/components/ui/option-picker-sheet"
import { useErrorTranslator } from "@/hooks/use-error-translator"

export interface PickerFieldProps<TValues extends FieldValues, TOutput> extends FieldProps<
  TValues,
  TOutput
> {
  options: readonly Option[]
  placeholder?: string
  emptyMessage?: string
  /** Allows the empty value "". */
  isClearable?: boolean
  /** Stores a new option and returns its value. A thrown `ZodError` is shown in the sheet. */
  onCreate?: (name: string) => Promise<string>
}

export function PickerField<TValues extends FieldValues, TOutput>(
  props: PickerFieldProps<TValues, TOutput>,
): ReactElement {
  const { label, options, placeholder, emptyMessage, isClearable, onCreate } = props
  const { t } = useTranslation()
  const translateError = useErrorTranslator()
  const field = useField(props)
  const [isOpen, setIsOpen] = useState(false)
  const createMutation = useMutation({
    mutationFn: onCreate,
    onSuccess: (value) => {
      field.setValue(value)
      setIsOpen(false)
    },
  })

  function openSheet(): void {
    createMutation.reset()
    setIsOpen(true)
  }

  function getCreateErrorMessage(): string | undefined {
    const { error } = createMutation
    if (!error) return undefined
    const errorKey = error instanceof ZodError ? error.issues[0]?.message : undefined
    return errorKey ? translateError(errorKey) : t("ui.createFailed")
  }

  return (
    <FieldFrame {...field.frameProps}>
      <FieldButton
        label={label}
        valueText={options.find((option) => option.value === field.value)?.label}
        placeholder={placeholder ?? t("ui.choose")}
        icon={ChevronDown}
        isInvalid={field.isInvalid}
        onPress={openSheet}
        onClear={isClearable ? () => field.setValue("") : undefined}
      />
      <OptionPickerSheet
        isOpen={isOpen}
        title={label}
        options={options}
        value={field.value}
        emptyMessage={emptyMessage}
        creation={
          onCreate && {
            onCreate: createMutation.mutate,
            isPending: createMutation.isPending,
            errorMessage: getCreateErrorMessage(),
          }
        }
        onSelect={field.setValue}
        onClose={() => setIsOpen(false)}
      />
    </FieldFrame>
  )
}
