import type { ReactElement } from "react"
import { KeyboardController } from "react-native-keyboard-controller"

import type { Field } from "@/components/form/use-field"
import { Input, type InputProps } from "@/components/ui/input"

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
  return (
    <Input
      value={field.value}
      isInvalid={field.isInvalid}
      onChangeText={field.setValue}
      // Leaving a field validates it, but skipping an empty one is no mistake until Save.
      onBlur={field.value === "" ? undefined : field.markTouched}
      {...props}
      {...(hasNextKey && NEXT_KEY_PROPS)}
    />
  )
}
