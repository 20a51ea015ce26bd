import type { ReactElement } from "react"
import { View } from "react-native"
import Animated, { type SharedValue, useAnimatedStyle } from "react-native-reanimated"

import { MAX_FONT_SCALE } from "@/components/schedule/chart-metrics"
import { Text } from "@/components/ui/text"
import { parseCalendarDate } from "@/domain/calendar-date"
import type { AxisCell, TimelineAxis } from "@/domain/schedule/timeline-axis"
import { useFormatters } from "@/hooks/use-formatters"

const STICKY_LABEL_WIDTH = 64

export interface ChartAxisProps {
  axis: TimelineAxis
  todayX: number
  scrollX: SharedValue<number>
}

/** The date labels. They follow `scrollX`, because they are fixed while the rows scroll vertically. */
export function ChartAxis({ axis, todayX, scrollX }: ChartAxisProps): ReactElement {
  const { formatDate } = useFormatters()
  const scrollStyle = useAnimatedStyle(() => ({ transform: [{ translateX: -scrollX.get() }] }))

  function formatLabel({ unit, startDate }: AxisCell, monthStyle: "month" | "monthYear"): string {
    if (unit === "month") return formatDate(startDate, monthStyle)
    const date = parseCalendarDate(startDate)
    return String(unit === "year" ? date.getFullYear() : date.getDate())
  }

  return (
    <View aria-hidden className="flex-1 overflow-hidden">
      <Animated.View className="flex-1" style={scrollStyle}>
        {axis.majorCells.map((cell) => (
          <StickyLabel
            key={cell.startDate}
            cell={cell}
            label={formatLabel(cell, "monthYear")}
            scrollX={scrollX}
          />
        ))}
        {axis.minorCells.map((cell) => (
          <Text
            key={cell.startDate}
            variant="caption"
            tone="muted"
            numberOfLines={1}
            ellipsizeMode="clip"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            className={
              cell.unit === "day" && cell.unitCount === 1
                ? "absolute bottom-1.5 text-center"
                : "absolute bottom-1.5 pl-1"
            }
            style={{ left: cell.x, width: cell.width }}
          >
            {formatLabel(cell, "month")}
          </Text>
        ))}
        <View
          className="absolute -bottom-1 -ml-1 size-2 rounded-full bg-foreground"
          style={{ left: todayX }}
        />
      </Animated.View>
    </View>
  )
}

interface StickyLabelProps {
  cell: AxisCell
  label: string
  scrollX: SharedValue<number>
}

/** Stays at the left edge of the viewport until the next cell leaves no room for it. */
function StickyLabel({ cell: { x, width }, label, scrollX }: StickyLabelProps): ReactElement {
  const stickyStyle = useAnimatedStyle(() => {
    const translateX = Math.max(0, scrollX.get() - x)
    const isClipped = translateX > 0 && width - translateX < STICKY_LABEL_WIDTH
    return { opacity: isClipped ? 0 : 1, transform: [{ translateX }] }
  })
  return (
    <View className="absolute top-1.5 overflow-hidden" style={{ left: x, width }}>
      <Animated.View style={stickyStyle}>
        <Text
          variant="caption"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          className="pl-1 font-semibold"
        >
          {label}
        </Text>
      </Animated.View>
    </View>
  )
}
