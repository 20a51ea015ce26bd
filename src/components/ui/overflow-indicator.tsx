import ChevronLeft from "lucide-react-native/icons/chevron-left"
import ChevronRight from "lucide-react-native/icons/chevron-right"
import { type ReactElement, useId } from "react"
import { View } from "react-native"
import Svg, { Defs, LinearGradient, Rect, Stop } from "react-native-svg"
import { twMerge } from "tailwind-merge"

import { Icon } from "@/components/ui/icon"
import { useThemeColor } from "@/components/ui/use-theme-color"

export interface OverflowIndicatorProps {
  side: "left" | "right"
}

/** A fade and a chevron at the edge of a muted row that scrolls further in that direction. */
export function OverflowIndicator({ side }: OverflowIndicatorProps): ReactElement {
  const gradientId = useId()
  const color = useThemeColor("muted")
  const isLeft = side === "left"

  return (
    <View
      aria-hidden
      className={twMerge(
        "pointer-events-none absolute top-0 bottom-0 w-11 justify-center px-1.5",
        isLeft ? "left-0 items-start" : "right-0 items-end",
      )}
    >
      <View className="absolute inset-0">
        <Svg width="100%" height="100%">
          <Defs>
            <LinearGradient id={gradientId} x1={isLeft ? 1 : 0} x2={isLeft ? 0 : 1}>
              <Stop offset={0} stopColor={color} stopOpacity={0} />
              <Stop offset={0.55} stopColor={color} />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      <Icon icon={isLeft ? ChevronLeft : ChevronRight} size={16} tone="muted" />
    </View>
  )
}
