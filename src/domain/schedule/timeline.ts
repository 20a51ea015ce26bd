import { addCalendarDays, countDaysBetween } from "@/domain/calendar-date"

export const TIMELINE_ZOOMS = ["days", "weeks", "months", "all"] as const
export type TimelineZoom = (typeof TIMELINE_ZOOMS)[number]

const MIN_DAY_WIDTH_BY_ZOOM: Record<TimelineZoom, number> = {
  days: 24,
  weeks: 4,
  months: 1.2,
  all: 0,
}

/** Space before the first and after the last day, so that a milestone there is not cut off. */
const TIMELINE_PADDING = 16
const MAX_DAY_COUNT_SHOWN_WHOLE = 60
const MAX_DAY_COUNT_TO_TODAY = 31

/** Both dates are inclusive. */
export interface DateRange {
  start: string
  end: string
}

/** A horizontal extent in layout units. */
export interface Span {
  x: number
  width: number
}

/** The linear scale between calendar days and horizontal positions. */
export interface Timeline extends DateRange {
  dayWidth: number
  width: number
}

function countDaysInRange({ start, end }: DateRange): number {
  return countDaysBetween(start, end) + 1
}

export function getInitialZoom(range: DateRange): TimelineZoom {
  return countDaysInRange(range) <= MAX_DAY_COUNT_SHOWN_WHOLE ? "all" : "weeks"
}

/** Leaves the range unchanged when `today` is so far away that the chart would open empty. */
export function extendRangeToToday({ start, end }: DateRange, today: string): DateRange {
  const startsSoon = today < start && countDaysBetween(today, start) <= MAX_DAY_COUNT_TO_TODAY
  const endedRecently = today > end && countDaysBetween(end, today) <= MAX_DAY_COUNT_TO_TODAY
  return { start: startsSoon ? today : start, end: endedRecently ? today : end }
}

/** The timeline is never narrower than `viewportWidth`. */
export function createTimeline(
  range: DateRange,
  zoom: TimelineZoom,
  viewportWidth: number,
): Timeline {
  const dayCount = countDaysInRange(range)
  const fittingDayWidth = (viewportWidth - 2 * TIMELINE_PADDING) / dayCount
  const dayWidth = Math.max(MIN_DAY_WIDTH_BY_ZOOM[zoom], fittingDayWidth)
  return { ...range, dayWidth, width: Math.round(dayCount * dayWidth) + 2 * TIMELINE_PADDING }
}

export function getRangeSpan(timeline: Timeline, range: DateRange): Span {
  return {
    x: TIMELINE_PADDING + countDaysBetween(timeline.start, range.start) * timeline.dayWidth,
    width: countDaysInRange(range) * timeline.dayWidth,
  }
}

export function getDayCenterX(timeline: Timeline, date: string): number {
  const { x, width } = getRangeSpan(timeline, { start: date, end: date })
  return x + width / 2
}

export function getDateAtX(timeline: Timeline, x: number): string {
  return addCalendarDays(timeline.start, Math.floor((x - TIMELINE_PADDING) / timeline.dayWidth))
}

/** Returns null when the spans do not overlap. */
export function intersectSpans(first: Span, second: Span): Span | null {
  const x = Math.max(first.x, second.x)
  const width = Math.min(first.x + first.width, second.x + second.width) - x
  return width > 0 ? { x, width } : null
}
