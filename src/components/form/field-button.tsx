import X from "lucide-react-native/icons/x"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { Pressable, View } from "react-native"
import { twMerge } from "tailwind-merge"

import { Icon, type IconComponent } from "@/components/ui/icon"
import { INPUT_FRAME_CLASS_NAME } from "@/components/ui/input"
import { Text } from "@/components/ui/text"

export interface FieldButtonProps {
  label: string
  /** Undefined while the field is empty. */
  valueText: string | undefined
  placeholder: string
  icon: IconComponent
  isInvalid: boolean
  onPress: () => void
  /** Shows a clear button in place of the icon while the field has a value. */
  onClear?: () => void
}

/** A control that looks like an input and opens a picker. */
export function FieldButton({
  label,
  valueText,
  placeholder,
  icon,
  isInvalid,
  onPress,
  onClear,
}: FieldButtonProps): ReactElement {
  const { t } = useTranslation()
  const canClear = onClear !== undefined && valueText !== undefined

  return (
    <View
      className={twMerge(
        INPUT_FRAME_CLASS_NAME,
        "overflow-hidden",
        isInvalid && "border-destructive",
      )}
    >
      <Pressable
        role="button"
        aria-label={label}
        aria-valuetext={valueText ?? placeholder}
        className={twMerge(
          "min-h-12 flex-1 flex-row items-center gap-2 py-2 pl-3.5 active:bg-muted",
          !canClear && "pr-3.5",
        )}
        onPress={onPress}
      >
        <Text tone={valueText ? "default" : "muted"} numberOfLines={2} className="flex-1">
          {valueText ?? placeholder}
        </Text>
        {!canClear && <Icon icon={icon} tone="muted" />}
      </Pressable>
      {canClear && (
        <Pressable
          role="button"
          aria-label={t("ui.clearField", { label })}
          className="size-12 items-center justify-center active:bg-muted"
          onPress={onClear}
        >
          <Icon icon={X} tone="muted" />
        </Pressable>
      )}
    </View>
  )
}
