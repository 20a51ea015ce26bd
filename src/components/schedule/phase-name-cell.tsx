import ChevronLeft from "lucide-react-native/icons/chevron-left"
import ChevronRight from "lucide-react-native/icons/chevron-right"
import TriangleAlert from "lucide-react-native/icons/triangle-alert"
import type { ReactElement } from "react"
import { Pressable, View } from "react-native"
import Animated, { type SharedValue, useAnimatedStyle } from "react-native-reanimated"

import { MAX_FONT_SCALE, ROW_HEIGHT } from "@/components/schedule/chart-metrics"
import { BADGE_TONE_BY_STATUS } from "@/components/schedule/phase-tones"
import { Icon } from "@/components/ui/icon"
import { Text } from "@/components/ui/text"
import type { PhaseStatus } from "@/domain/schedule/phase-status"
import type { Span } from "@/domain/schedule/timeline"

export interface PhaseNameCellProps {
  name: string
  status: PhaseStatus
  phaseSpan: Span
  viewportWidth: number
  scrollX: SharedValue<number>
  onPress: () => void
}

/** The fixed part of a chart row: its name, and an arrow towards a bar that is out of view. */
export function PhaseNameCell({
  name,
  status,
  phaseSpan: { x, width },
  viewportWidth,
  scrollX,
  onPress,
}: PhaseNameCellProps): ReactElement {
  const leftArrowStyle = useAnimatedStyle(() => ({ opacity: x + width <= scrollX.get() ? 1 : 0 }))
  const rightArrowStyle = useAnimatedStyle(() => ({
    opacity: x >= scrollX.get() + viewportWidth ? 1 : 0,
  }))
  const tone = BADGE_TONE_BY_STATUS[status]

  return (
    <View style={{ height: ROW_HEIGHT }}>
      <Pressable
        tabIndex={-1}
        className="flex-1 flex-row items-center gap-1 pr-1.5 pl-4 active:bg-muted"
        onPress={onPress}
      >
        <Text
          variant="caption"
          tone={status === "done" ? "muted" : "default"}
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          android_hyphenationFrequency="normal"
          className="flex-1 font-medium"
        >
          {name}
        </Text>
        {status === "late" && <Icon icon={TriangleAlert} size={14} tone={tone} />}
      </Pressable>
      <View
        className="pointer-events-none absolute top-0 bottom-0 left-full flex-row items-center justify-between px-1"
        style={{ width: viewportWidth }}
      >
        <Animated.View style={leftArrowStyle}>
          <Icon icon={ChevronLeft} size={16} tone={tone} />
        </Animated.View>
        <Animated.View style={rightArrowStyle}>
          <Icon icon={ChevronRight} size={16} tone={tone} />
        </Animated.View>
      </View>
    </View>
  )
}
