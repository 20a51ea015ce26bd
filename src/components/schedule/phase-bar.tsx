import type { ReactElement } from "react"
import { View } from "react-native"
import Svg, { Polygon, Rect } from "react-native-svg"

import { BAR_COLORS_BY_STATUS } from "@/components/schedule/phase-tones"
import { useThemeColor } from "@/components/ui/use-theme-color"
import type { SchedulePhase } from "@/domain/entities/schedule-phase"
import { COMPLETE_PERCENT, type PhaseStatus } from "@/domain/schedule/phase-status"
import { intersectSpans, type Span } from "@/domain/schedule/timeline"

const BAR_HEIGHT = 20
const MIN_BAR_WIDTH = 4
const CORNER_RADIUS = 5
const DIAMOND_POINTS = "10,1.5 18.5,10 10,18.5 1.5,10"

export interface PhaseBarProps {
  phase: SchedulePhase
  status: PhaseStatus
  phaseSpan: Span
  /** The part of the timeline that is rendered. */
  renderSpan: Span
}

/** A bar filled to its percent done, or a diamond for a milestone. */
export function PhaseBar({
  phase,
  status,
  phaseSpan,
  renderSpan,
}: PhaseBarProps): ReactElement | null {
  const progressColor = useThemeColor(BAR_COLORS_BY_STATUS[status].progress)
  const trackColor = useThemeColor(BAR_COLORS_BY_STATUS[status].track)
  const barWidth = Math.max(phaseSpan.width, MIN_BAR_WIDTH)
  // Android draws each Svg into a bitmap of its size, and crashes on one as wide as a long phase.
  const surface = intersectSpans({ x: phaseSpan.x, width: barWidth }, renderSpan)
  if (surface === null) return null

  if (phase.milestone) {
    return (
      <View style={{ marginLeft: phaseSpan.x + (phaseSpan.width - BAR_HEIGHT) / 2 }}>
        <Svg testID="milestone-diamond" width={BAR_HEIGHT} height={BAR_HEIGHT}>
          <Polygon
            points={DIAMOND_POINTS}
            fill={status === "done" ? progressColor : trackColor}
            stroke={progressColor}
            strokeWidth={2}
            strokeLinejoin="round"
          />
        </Svg>
      </View>
    )
  }

  // The half-unit insets keep the one-unit stroke inside the surface.
  const frame = {
    x: phaseSpan.x - surface.x + 0.5,
    y: 0.5,
    height: BAR_HEIGHT - 1,
    rx: CORNER_RADIUS,
  }
  const trackWidth = barWidth - 1
  return (
    <View style={{ marginLeft: surface.x }}>
      <Svg testID="phase-bar" width={surface.width} height={BAR_HEIGHT}>
        <Rect {...frame} width={trackWidth} fill={trackColor} stroke={progressColor} />
        <Rect
          {...frame}
          width={(trackWidth * phase.percentDone) / COMPLETE_PERCENT}
          fill={progressColor}
        />
      </Svg>
    </View>
  )
}
