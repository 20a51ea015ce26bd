import type { ReactElement } from "react"
import { KeyboardController } from "react-native-keyboard-controller"

import type { Field } from "@/components/form/use-field"
import { Input, type InputProps } from "@/components/ui/input"
import { MAX_LONG_TEXT_LENGTH, MAX_NAME_LENGTH } from "@/domain/limits"

const NEXT_KEY_PROPS: Partial<InputProps> = {
  returnKeyType: "next",
  submitBehavior: "submit",
  onSubmitEditing: () => KeyboardController.setFocusTo("next"),
}

export interface FieldInputProps extends InputProps {
  field: Field<string>
}

/** An input bound to a field. Unless it sets `returnKeyType`, Return focuses the next input. */
export function FieldInput({ field, ...props }: FieldInputProps): ReactElement {
  const hasNextKey = !props.multiline && props.returnKeyType === undefined
  const maxLength = props.multiline ? MAX_LONG_TEXT_LENGTH : MAX_NAME_LENGTH

  function handleChangeText(text: string): void {
    field.setValue(text)
    if (text.length > maxLength) field.markTouched()
  }

  return (
    <Input
      value={field.value}
      isInvalid={field.isInvalid}
      onChangeText={handleChangeText}
      // An empty field is validated only on submit.
      onBlur={field.value === "" ? undefined : field.markTouched}
      {...props}
      {...(hasNextKey && NEXT_KEY_PROPS)}
    />
  )
}
