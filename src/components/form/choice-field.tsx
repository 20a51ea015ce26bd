import type { ReactElement } from "react"
import type { FieldValues } from "react-hook-form"
import { View } from "react-native"

import { FieldFrame } from "@/components/form/field-frame"
import type { FieldProps } from "@/components/form/field-props"
import { useField } from "@/components/form/use-field"
import { Capsule } from "@/components/ui/capsule"
import type { Option } from "@/components/ui/option"

export interface ChoiceFieldProps<TValues extends FieldValues, TOutput> extends FieldProps<
  TValues,
  TOutput
> {
  options: readonly Option[]
}

export function ChoiceField<TValues extends FieldValues, TOutput>(
  props: ChoiceFieldProps<TValues, TOutput>,
): ReactElement {
  const field = useField(props)
  return (
    <FieldFrame {...field.frameProps}>
      <View role="radiogroup" aria-label={props.label} className="flex-row flex-wrap gap-x-2">
        {props.options.map((option) => (
          <Capsule
            key={option.value}
            role="radio"
            aria-checked={option.value === field.value}
            label={option.label}
            isSelected={option.value === field.value}
            onPress={() => field.setValue(option.value)}
          />
        ))}
      </View>
    </FieldFrame>
  )
}
