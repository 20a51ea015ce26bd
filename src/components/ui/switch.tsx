import { Root, Thumb } from "@rn-primitives/switch"
import type { ReactElement, ReactNode } from "react"
import { View } from "react-native"
import Animated, { useAnimatedStyle, withSpring } from "react-native-reanimated"
import { twMerge } from "tailwind-merge"

import { playSelectionHaptic } from "@/components/ui/haptics"
import { SPRING_CONFIG } from "@/components/ui/motion"

const THUMB_TRAVEL = 20

export interface SwitchProps {
  label: string
  hint?: string
  isChecked: boolean
  onCheckedChange: (isChecked: boolean) => void
  disabled?: boolean
  /** Content before the track. It is part of the touch target. */
  children?: ReactNode
  className?: string
}

export function Switch({
  label,
  hint,
  isChecked,
  onCheckedChange,
  disabled,
  children,
  className,
}: SwitchProps): ReactElement {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(isChecked ? THUMB_TRAVEL : 0, SPRING_CONFIG) }],
  }))

  function handleCheckedChange(isNowChecked: boolean): void {
    playSelectionHaptic()
    onCheckedChange(isNowChecked)
  }

  return (
    <Root
      aria-label={label}
      // The primitive's default is the untranslated "on" or "off".
      aria-valuetext=""
      accessibilityHint={hint}
      checked={isChecked}
      disabled={disabled}
      className={twMerge(
        "min-h-12 flex-row items-center gap-3",
        disabled && "opacity-40",
        className,
      )}
      onCheckedChange={handleCheckedChange}
    >
      {children}
      <View className={twMerge("h-8 w-13 rounded-full p-1", isChecked ? "bg-primary" : "bg-input")}>
        <Animated.View className="size-6" style={thumbStyle}>
          <Thumb className="size-6 rounded-full bg-background" />
        </Animated.View>
      </View>
    </Root>
  )
}
