import Minus from "lucide-react-native/icons/minus"
import Plus from "lucide-react-native/icons/plus"
import Trash from "lucide-react-native/icons/trash"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import type { DiaryFormHandle } from "@/components/diary/diary-form-types"
import { FieldFrame } from "@/components/form/field-frame"
import { FieldInput } from "@/components/form/field-input"
import { useField, type Field } from "@/components/form/use-field"
import { IconButton } from "@/components/ui/icon-button"
import { Text } from "@/components/ui/text"

export interface AttendanceFieldProps {
  form: DiaryFormHandle
  index: number
  companyName: string
  onRemove: () => void
}

/** A stepper for one company's workers. Stepping below 1 removes the company. */
export function AttendanceField({
  form: { control },
  index,
  companyName: name,
  onRemove,
}: AttendanceFieldProps): ReactElement {
  const { t } = useTranslation()
  const label = t("diary.attendance.workerCount", { name })
  const field: Field<string> = useField({
    control,
    name: `attendances.${index}.workerCount`,
    label,
  })
  const workerCount = Number.parseInt(field.value, 10) || 0
  const decreaseButton =
    workerCount > 1
      ? {
          icon: Minus,
          label: t("diary.attendance.decrease", { name }),
          onPress: () => field.setValue(String(workerCount - 1)),
        }
      : { icon: Trash, label: t("diary.attendance.remove", { name }), onPress: onRemove }

  return (
    <FieldFrame errorMessage={field.frameProps.errorMessage}>
      <View className="flex-row items-center gap-3">
        <Text variant="label" numberOfLines={3} className="flex-1">
          {name}
        </Text>
        <FieldInput
          field={field}
          label={label}
          keyboardType="number-pad"
          selectTextOnFocus
          className="w-38"
          inputClassName="px-0 text-center tabular-nums"
          leading={<IconButton hasHaptic {...decreaseButton} />}
          trailing={
            <IconButton
              hasHaptic
              icon={Plus}
              label={t("diary.attendance.increase", { name })}
              onPress={() => field.setValue(String(workerCount + 1))}
            />
          }
        />
      </View>
    </FieldFrame>
  )
}
