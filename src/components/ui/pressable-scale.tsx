import type { ReactElement, ReactNode } from "react"
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native"
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
} from "react-native-reanimated"
import { twMerge } from "tailwind-merge"

import { playSelectionHaptic } from "@/components/ui/haptics"
import { SPRING_CONFIG } from "@/components/ui/motion"

const PRESSED_SCALE = 0.97

const AnimatedPressable = Animated.createAnimatedComponent(Pressable)

export interface PressableScaleProps extends Omit<
  PressableProps,
  "children" | "style" | "onPress" | "onPressIn" | "onPressOut"
> {
  children?: ReactNode
  style?: StyleProp<ViewStyle>
  /** Plays the selection haptic on press. */
  hasHaptic?: boolean
  onPress: () => void
}

export function PressableScale({
  hasHaptic = false,
  onPress,
  className,
  style,
  ...props
}: PressableScaleProps): ReactElement {
  const isMotionReduced = useReducedMotion()
  const scale = useSharedValue(1)
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }))

  function animateScale(targetScale: number): void {
    if (!isMotionReduced) scale.set(withSpring(targetScale, SPRING_CONFIG))
  }

  function handlePress(): void {
    if (hasHaptic) playSelectionHaptic()
    onPress()
  }

  return (
    <AnimatedPressable
      role="button"
      className={twMerge("active:opacity-70", props.disabled && "opacity-40", className)}
      style={[style, scaleStyle]}
      onPress={handlePress}
      onPressIn={() => animateScale(PRESSED_SCALE)}
      onPressOut={() => animateScale(1)}
      {...props}
    />
  )
}
