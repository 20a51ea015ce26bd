import ChevronDown from "lucide-react-native/icons/chevron-down"
import { type ReactElement, useState } from "react"
import type { FieldValues } from "react-hook-form"
import { useTranslation } from "react-i18next"

import { FieldButton } from "@/components/form/field-button"
import { FieldFrame } from "@/components/form/field-frame"
import type { FieldProps } from "@/components/form/field-props"
import { useField } from "@/components/form/use-field"
import type { Option } from "@/components/ui/option"
import { OptionPickerSheet, type OptionPaging } from "@/components/ui/option-picker-sheet"
import { createRequiredNameField } from "@/domain/form-fields"
import { useErrorTranslator } from "@/hooks/use-error-translator"

const optionNameField = createRequiredNameField("ui.errors.nameRequired")

export interface CreateOptionRequest {
  name: string
  /** Selects the new option and closes the sheet. */
  onCreated: (value: string) => void
}

export interface PickerFieldProps<TValues extends FieldValues, TOutput> extends FieldProps<
  TValues,
  TOutput
> {
  options: readonly Option[]
  paging?: OptionPaging
  placeholder?: string
  emptyMessage?: string
  /** Allows the empty value "". */
  isClearable?: boolean
  /** Lets the user create an option from the search text. */
  onCreate?: (request: CreateOptionRequest) => void
}

export function PickerField<TValues extends FieldValues, TOutput>(
  props: PickerFieldProps<TValues, TOutput>,
): ReactElement {
  const { label, options, paging, placeholder, emptyMessage, isClearable, onCreate } = props
  const { t } = useTranslation()
  const translateError = useErrorTranslator()
  const field = useField(props)
  const [isOpen, setIsOpen] = useState(false)

  function validateName(name: string): string | undefined {
    const errorKey = optionNameField.safeParse(name).error?.issues[0]?.message
    return errorKey && translateError(errorKey)
  }

  function handleCreated(value: string): void {
    field.setValue(value)
    setIsOpen(false)
  }

  return (
    <FieldFrame {...field.frameProps}>
      <FieldButton
        label={label}
        valueText={options.find((option) => option.value === field.value)?.label}
        placeholder={placeholder ?? t("ui.choose")}
        icon={ChevronDown}
        isInvalid={field.isInvalid}
        onPress={() => setIsOpen(true)}
        onClear={isClearable ? () => field.setValue("") : undefined}
      />
      <OptionPickerSheet
        isOpen={isOpen}
        title={label}
        options={options}
        paging={paging}
        value={field.value}
        emptyMessage={emptyMessage}
        creation={
          onCreate && {
            validateName,
            onCreate: (name) =>
              onCreate({ name: optionNameField.parse(name), onCreated: handleCreated }),
          }
        }
        onSelect={field.setValue}
        onClose={() => setIsOpen(false)}
      />
    </FieldFrame>
  )
}
