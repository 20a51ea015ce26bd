import type { ReactElement } from "react"
import { View, type ViewProps } from "react-native"
import { twMerge } from "tailwind-merge"

import { PressableScale } from "@/components/ui/pressable-scale"

export interface CardProps extends ViewProps {
  /** Makes the whole card a button. */
  onPress?: () => void
}

export function Card({ onPress, className, ...props }: CardProps): ReactElement {
  const cardClassName = twMerge("rounded-xl border border-border bg-card p-4", className)
  if (onPress) return <PressableScale className={cardClassName} onPress={onPress} {...props} />
  return <View className={cardClassName} {...props} />
}
