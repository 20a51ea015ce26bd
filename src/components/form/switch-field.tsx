import type { ReactElement } from "react"
import type { FieldValues } from "react-hook-form"
import { View } from "react-native"

import { FieldFrame } from "@/components/form/field-frame"
import type { FieldProps } from "@/components/form/field-props"
import { useField } from "@/components/form/use-field"
import { Switch } from "@/components/ui/switch"
import { Text } from "@/components/ui/text"

export function SwitchField<TValues extends FieldValues, TOutput>(
  props: FieldProps<TValues, TOutput, boolean>,
): ReactElement {
  const { label, hint, className } = props
  const field = useField(props)
  return (
    <FieldFrame errorMessage={field.frameProps.errorMessage} className={className}>
      <Switch label={label} hint={hint} isChecked={field.value} onCheckedChange={field.setValue}>
        <View className="flex-1 gap-0.5">
          <Text className="font-medium">{label}</Text>
          {hint ? (
            <Text variant="secondary" tone="muted">
              {hint}
            </Text>
          ) : null}
        </View>
      </Switch>
    </FieldFrame>
  )
}
