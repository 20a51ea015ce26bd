import type { ReactElement } from "react"
import { Pressable, StyleSheet, View } from "react-native"
import Animated from "react-native-reanimated"

import { ROW_HEIGHT } from "@/components/schedule/chart-metrics"
import { PhaseBar } from "@/components/schedule/phase-bar"
import { PhaseNameCell } from "@/components/schedule/phase-name-cell"
import type { TimelineScroll } from "@/components/schedule/use-timeline-scroll"
import type { SchedulePhase } from "@/domain/entities/schedule-phase"
import { getPhaseStatus } from "@/domain/schedule/phase-status"
import {
  getDayCenterX,
  getRangeSpan,
  intersectSpans,
  type Span,
  type Timeline,
} from "@/domain/schedule/timeline"
import type { AxisCell } from "@/domain/schedule/timeline-axis"
import { useToday } from "@/hooks/use-today"

export interface ChartRowsProps {
  phases: SchedulePhase[]
  timeline: Timeline
  gridCells: AxisCell[]
  scroll: TimelineScroll
  nameColumnWidth: number
  viewportWidth: number
  onOpenPhase: (phaseId: string) => void
}

/** Fixed names beside bars that scroll horizontally. */
export function ChartRows({
  phases,
  timeline,
  gridCells,
  scroll: { scrollX, renderSpan, scrollToDate, scrollViewProps },
  nameColumnWidth,
  viewportWidth,
  onOpenPhase,
}: ChartRowsProps): ReactElement {
  const today = useToday()
  const rows = phases.map((phase) => ({
    phase,
    status: getPhaseStatus(phase, today),
    phaseSpan: getRangeSpan(timeline, phase),
  }))

  /** Scrolls to a bar that is out of view, and opens the phase of one that is in view. */
  function handleRowPress(phase: SchedulePhase, phaseSpan: Span): void {
    if (intersectSpans(phaseSpan, { x: scrollX.get(), width: viewportWidth })) onOpenPhase(phase.id)
    else scrollToDate(phase.start)
  }

  return (
    <View aria-hidden className="flex-row">
      <View className="border-r border-border" style={{ width: nameColumnWidth }}>
        {rows.map(({ phase, status, phaseSpan }) => (
          <PhaseNameCell
            key={phase.id}
            name={phase.name}
            status={status}
            phaseSpan={phaseSpan}
            viewportWidth={viewportWidth}
            scrollX={scrollX}
            onPress={() => handleRowPress(phase, phaseSpan)}
          />
        ))}
      </View>
      <Animated.ScrollView
        horizontal
        bounces={false}
        overScrollMode="never"
        scrollEventThrottle={16}
        showsHorizontalScrollIndicator={false}
        {...scrollViewProps}
      >
        {/* The minimum height keeps the content scrollable until the first rows are loaded. */}
        <View className="overflow-hidden" style={{ width: timeline.width, minHeight: ROW_HEIGHT }}>
          {gridCells.map((cell) => (
            <View
              key={cell.startDate}
              className="absolute top-0 bottom-0 bg-border"
              style={{ left: cell.x, width: StyleSheet.hairlineWidth }}
            />
          ))}
          {rows.map((row) => (
            <Pressable
              key={row.phase.id}
              tabIndex={-1}
              className="justify-center active:opacity-60"
              style={{ height: ROW_HEIGHT }}
              onPress={() => handleRowPress(row.phase, row.phaseSpan)}
            >
              <PhaseBar {...row} renderSpan={renderSpan} />
            </Pressable>
          ))}
          <View
            className="pointer-events-none absolute top-0 bottom-0 -ml-px w-0.5 bg-foreground"
            style={{ left: getDayCenterX(timeline, today) }}
          />
        </View>
      </Animated.ScrollView>
    </View>
  )
}
