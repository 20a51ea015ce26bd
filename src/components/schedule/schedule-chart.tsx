import LocateFixed from "lucide-react-native/icons/locate-fixed"
import { type ReactElement, useRef, useState } from "react"
import { useTranslation } from "react-i18next"
import { ScrollView, useWindowDimensions, View } from "react-native"
import { clamp } from "react-native-reanimated"

import { ChartAxis } from "@/components/schedule/chart-axis"
import { AXIS_HEIGHT, MAX_FONT_SCALE, ROW_HEIGHT } from "@/components/schedule/chart-metrics"
import { ChartRows } from "@/components/schedule/chart-rows"
import { useTimelineScroll } from "@/components/schedule/use-timeline-scroll"
import { Icon } from "@/components/ui/icon"
import { PressableScale } from "@/components/ui/pressable-scale"
import { RowHighlight } from "@/components/ui/row-highlight"
import { Text } from "@/components/ui/text"
import type { ScheduleSummary } from "@/database/repositories/schedule-list-repository"
import {
  createTimeline,
  extendRangeToToday,
  getDayCenterX,
  type TimelineZoom,
} from "@/domain/schedule/timeline"
import { buildTimelineAxis } from "@/domain/schedule/timeline-axis"
import { usePhaseWindowQuery } from "@/hooks/schedule/use-schedule-queries"
import { useFormatters } from "@/hooks/use-formatters"
import { useToday } from "@/hooks/use-today"

/** The rows take at most this part of the screen, which leaves the list below them in view. */
const MAX_HEIGHT_FRACTION = 0.46
const NAME_COLUMN_FRACTION = 0.36
const MIN_NAME_COLUMN_WIDTH = 132
const MAX_NAME_COLUMN_WIDTH = 200
/** The rendered rows move in steps, and reach at least one step beyond the visible ones. */
const WINDOW_STEP_ROW_COUNT = 4
/** The number of rows that stay in view above the row that the chart scrolls to. */
const LEADING_ROW_COUNT = 3

export interface ScheduleChartProps {
  projectId: string
  summary: ScheduleSummary
  zoom: TimelineZoom
  width: number
  onOpenPhase: (phaseId: string) => void
}

/** Ends in a half row when not every phase fits, which shows that the rows scroll. */
function getVisibleRowCount(phaseCount: number, screenHeight: number): number {
  const fittingRowCount = Math.floor((screenHeight * MAX_HEIGHT_FRACTION) / ROW_HEIGHT)
  return Math.min(phaseCount, fittingRowCount + 0.5)
}

function getWindowOffset(scrollY: number): number {
  const stepIndex = Math.floor(scrollY / ROW_HEIGHT / WINDOW_STEP_ROW_COUNT)
  return Math.max(0, stepIndex - 1) * WINDOW_STEP_ROW_COUNT
}

/**
 * A Gantt chart that loads and draws only the rows and days around its viewport. It opens at
 * `summary.target` and highlights it, or else at today.
 */
export function ScheduleChart({
  projectId,
  summary,
  zoom,
  width,
  onOpenPhase,
}: ScheduleChartProps): ReactElement {
  const { t } = useTranslation()
  const { formatDate } = useFormatters()
  const today = useToday()
  const { target } = summary

  const nameColumnWidth = clamp(
    Math.round(width * NAME_COLUMN_FRACTION),
    MIN_NAME_COLUMN_WIDTH,
    MAX_NAME_COLUMN_WIDTH,
  )
  const viewportWidth = width - nameColumnWidth
  const timeline = createTimeline(extendRangeToToday(summary, today), zoom, viewportWidth)
  const scroll = useTimelineScroll(timeline, viewportWidth, target?.start ?? today)
  const axis = buildTimelineAxis(timeline, scroll.renderSpan)

  const visibleRowCount = getVisibleRowCount(summary.phaseCount, useWindowDimensions().height)
  const lastStartedRowIndex = summary.startedPhaseCount - 1
  const initialRowIndex = target?.rowIndex ?? lastStartedRowIndex
  const rowScrollViewRef = useRef<ScrollView>(null)
  const hasMeasuredRowsRef = useRef(false)
  const [windowOffset, setWindowOffset] = useState(getWindowOffset(getScrollY(initialRowIndex)))
  const phaseWindow = usePhaseWindowQuery(projectId, {
    offset: windowOffset,
    limit: Math.ceil(visibleRowCount) + 3 * WINDOW_STEP_ROW_COUNT,
  }).data

  function getScrollY(rowIndex: number): number {
    return ROW_HEIGHT * clamp(rowIndex - LEADING_ROW_COUNT, 0, summary.phaseCount - visibleRowCount)
  }

  function scrollToRow(rowIndex: number): void {
    rowScrollViewRef.current?.scrollTo({ y: getScrollY(rowIndex), animated: false })
  }

  function handleRowsMeasured(): void {
    if (!hasMeasuredRowsRef.current) scrollToRow(initialRowIndex)
    hasMeasuredRowsRef.current = true
  }

  function handleTodayPress(): void {
    scrollToRow(lastStartedRowIndex)
    scroll.scrollToDate(today)
  }

  return (
    <View className="border-t border-b border-border">
      <View className="flex-row border-b border-border">
        <PressableScale
          aria-label={t("common.today")}
          hasHaptic
          className="flex-row items-center gap-2 border-r border-border pl-4"
          style={{ width: nameColumnWidth, height: AXIS_HEIGHT }}
          onPress={handleTodayPress}
        >
          <Icon icon={LocateFixed} size={16} />
          <Text variant="label" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {t("common.today")}
          </Text>
        </PressableScale>
        <ChartAxis axis={axis} todayX={getDayCenterX(timeline, today)} scrollX={scroll.scrollX} />
      </View>
      <View
        accessible
        role="img"
        aria-label={t("schedule.chart", {
          start: formatDate(summary.start),
          end: formatDate(summary.end),
        })}
        style={{ height: visibleRowCount * ROW_HEIGHT }}
      >
        <ScrollView
          ref={rowScrollViewRef}
          nestedScrollEnabled
          bounces={false}
          scrollsToTop={false}
          scrollEventThrottle={16}
          onContentSizeChange={handleRowsMeasured}
          onScroll={(event) => setWindowOffset(getWindowOffset(event.nativeEvent.contentOffset.y))}
        >
          <View
            style={{
              height: summary.phaseCount * ROW_HEIGHT,
              paddingTop: (phaseWindow?.offset ?? 0) * ROW_HEIGHT,
            }}
          >
            <ChartRows
              phases={phaseWindow?.phases ?? []}
              timeline={timeline}
              gridCells={axis.minorCells}
              scroll={scroll}
              nameColumnWidth={nameColumnWidth}
              viewportWidth={viewportWidth}
              onOpenPhase={onOpenPhase}
            />
            {target && (
              <View
                testID="target-row"
                className="pointer-events-none absolute right-0 left-0"
                style={{ top: target.rowIndex * ROW_HEIGHT, height: ROW_HEIGHT }}
              >
                <RowHighlight />
              </View>
            )}
          </View>
        </ScrollView>
      </View>
    </View>
  )
}
