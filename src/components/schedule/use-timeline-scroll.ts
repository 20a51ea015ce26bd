import { type RefObject, useEffect, useEffectEvent, useRef, useState } from "react"
import type Animated from "react-native-reanimated"
import {
  clamp,
  type ScrollHandlerProcessed,
  type SharedValue,
  useAnimatedScrollHandler,
  useReducedMotion,
  useSharedValue,
} from "react-native-reanimated"
import { scheduleOnRN } from "react-native-worklets"

import { getDayCenterX, type Span, type Timeline } from "@/domain/schedule/timeline"

/** A focused date sits left of the centre, which leaves more room for what follows it. */
const FOCUS_FRACTION = 0.35

export interface TimelineScroll {
  scrollX: SharedValue<number>
  /** The viewport, with at least one viewport width on either side. */
  renderSpan: Span
  scrollToDate: (date: string) => void
  scrollViewProps: {
    ref: RefObject<Animated.ScrollView | null>
    onScroll: ScrollHandlerProcessed
    onContentSizeChange: (width: number) => void
  }
}

/** Tracks the chart's horizontal position, and returns to the focused date when the scale changes. */
export function useTimelineScroll(
  timeline: Timeline,
  viewportWidth: number,
  initialDate: string,
): TimelineScroll {
  const scrollViewRef = useRef<Animated.ScrollView>(null)
  const isMotionReduced = useReducedMotion()
  const focusedDateRef = useRef(initialDate)
  const scrollX = useSharedValue(getScrollOffset(initialDate))
  const [pageIndex, setPageIndex] = useState(
    Math.floor(getScrollOffset(initialDate) / viewportWidth),
  )
  const [contentWidth, setContentWidth] = useState(0)

  function getScrollOffset(date: string): number {
    const offset = getDayCenterX(timeline, date) - viewportWidth * FOCUS_FRACTION
    return clamp(offset, 0, Math.max(0, timeline.width - viewportWidth))
  }

  function scrollToDate(date: string): void {
    focusedDateRef.current = date
    scrollViewRef.current?.scrollTo({ x: getScrollOffset(date), animated: !isMotionReduced })
  }

  const restoreFocusedDate = useEffectEvent(() => {
    scrollViewRef.current?.scrollTo({ x: getScrollOffset(focusedDateRef.current), animated: false })
  })
  // A scroll view clamps offsets to its measured content, so this waits for the new width.
  useEffect(() => restoreFocusedDate(), [contentWidth])

  const onScroll = useAnimatedScrollHandler(({ contentOffset }) => {
    scrollX.set(contentOffset.x)
    const nextPageIndex = Math.floor(contentOffset.x / viewportWidth)
    if (nextPageIndex !== pageIndex) scheduleOnRN(setPageIndex, nextPageIndex)
  })

  // After zooming out, `pageIndex` can lie beyond the timeline until the next scroll event.
  const pageX = Math.min(pageIndex * viewportWidth, timeline.width - viewportWidth)
  return {
    scrollX,
    renderSpan: {
      x: Math.max(0, pageX - viewportWidth),
      width: Math.min(4 * viewportWidth, timeline.width),
    },
    scrollToDate,
    scrollViewProps: {
      ref: scrollViewRef,
      onScroll,
      // A covered screen can report no width, which is not a change of scale.
      onContentSizeChange: (width) => setContentWidth(width || contentWidth),
    },
  }
}
