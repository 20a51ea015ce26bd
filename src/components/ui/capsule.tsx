import type { ReactElement } from "react"
import { View } from "react-native"
import { twMerge } from "tailwind-merge"

import { Icon, type IconComponent } from "@/components/ui/icon"
import { PressableScale, type PressableScaleProps } from "@/components/ui/pressable-scale"
import { Text } from "@/components/ui/text"

export interface CapsuleProps extends Omit<PressableScaleProps, "children"> {
  label: string
  isSelected?: boolean
  icon?: IconComponent
  trailingIcon?: IconComponent
}

/** A 40-high capsule inside a 48-high touch target. */
export function Capsule({
  label,
  isSelected = false,
  icon,
  trailingIcon,
  className,
  ...props
}: CapsuleProps): ReactElement {
  const tone = isSelected ? "inverted" : "default"
  return (
    <PressableScale
      aria-label={label}
      hasHaptic
      className={twMerge("min-h-12 max-w-72 min-w-12 justify-center", className)}
      {...props}
    >
      <View
        className={twMerge(
          "min-h-10 flex-row items-center justify-center gap-1.5 rounded-full px-3 py-1 min-[360px]:px-4",
          isSelected ? "bg-primary" : "bg-muted",
        )}
      >
        {icon && <Icon icon={icon} size={16} tone={tone} />}
        <Text variant="label" tone={tone} numberOfLines={1} className="shrink">
          {label}
        </Text>
        {trailingIcon && <Icon icon={trailingIcon} size={16} tone={tone} />}
      </View>
    </PressableScale>
  )
}
