import { eachDayOfInterval } from "date-fns/eachDayOfInterval"
import { eachMonthOfInterval } from "date-fns/eachMonthOfInterval"
import { eachWeekOfInterval } from "date-fns/eachWeekOfInterval"
import { eachYearOfInterval } from "date-fns/eachYearOfInterval"
import { endOfDay } from "date-fns/endOfDay"
import { endOfISOWeek } from "date-fns/endOfISOWeek"
import { endOfMonth } from "date-fns/endOfMonth"
import { endOfYear } from "date-fns/endOfYear"

import { getCalendarDate, parseCalendarDate } from "@/domain/calendar-date"
import { getDateAtX, getRangeSpan, type Span, type Timeline } from "@/domain/schedule/timeline"

export type AxisUnit = "day" | "week" | "month" | "year"

export interface AxisCell extends Span {
  unit: AxisUnit
  startDate: string
}

export interface TimelineAxis {
  /** The upper row of labels. Empty when the lower row shows years. */
  majorCells: AxisCell[]
  /** The lower row of labels, and the grid lines. */
  minorCells: AxisCell[]
}

interface AxisScale {
  minDayWidth: number
  majorUnit: AxisUnit | null
  minorUnit: AxisUnit
  /** Only every nth minor cell is kept, so that labels do not overlap. */
  minorStep: number
}

const COARSEST_SCALE: AxisScale = {
  minDayWidth: 0,
  majorUnit: null,
  minorUnit: "year",
  minorStep: 5,
}

const AXIS_SCALES: AxisScale[] = [
  { minDayWidth: 20, majorUnit: "month", minorUnit: "day", minorStep: 1 },
  { minDayWidth: 3, majorUnit: "month", minorUnit: "week", minorStep: 1 },
  { minDayWidth: 1, majorUnit: "year", minorUnit: "month", minorStep: 1 },
  { minDayWidth: 0.35, majorUnit: "year", minorUnit: "month", minorStep: 3 },
  { minDayWidth: 0.1, majorUnit: null, minorUnit: "year", minorStep: 1 },
  { minDayWidth: 0.05, majorUnit: null, minorUnit: "year", minorStep: 2 },
]

interface UnitCalendar {
  listStarts: (interval: { start: Date; end: Date }) => Date[]
  getEnd: (start: Date) => Date
}

const CALENDAR_BY_UNIT: Record<AxisUnit, UnitCalendar> = {
  day: { listStarts: eachDayOfInterval, getEnd: endOfDay },
  week: {
    listStarts: (interval) => eachWeekOfInterval(interval, { weekStartsOn: 1 }),
    getEnd: endOfISOWeek,
  },
  month: { listStarts: eachMonthOfInterval, getEnd: endOfMonth },
  year: { listStarts: eachYearOfInterval, getEnd: endOfYear },
}

function listAxisCells(timeline: Timeline, span: Span, unit: AxisUnit, step: number): AxisCell[] {
  const { listStarts, getEnd } = CALENDAR_BY_UNIT[unit]
  const starts = listStarts({
    start: parseCalendarDate(getDateAtX(timeline, span.x)),
    end: parseCalendarDate(getDateAtX(timeline, span.x + span.width)),
  })
  return starts
    .filter((start) => (unit === "year" ? start.getFullYear() : start.getMonth()) % step === 0)
    .map((start) => {
      const range = { start: getCalendarDate(start), end: getCalendarDate(getEnd(start)) }
      const { x, width } = getRangeSpan(timeline, range)
      return { unit, startDate: range.start, x, width: width * step }
    })
}

/** Builds the axis cells within `span`, in the finest units whose labels fit. */
export function buildTimelineAxis(timeline: Timeline, span: Span): TimelineAxis {
  const { majorUnit, minorUnit, minorStep } =
    AXIS_SCALES.find((scale) => timeline.dayWidth >= scale.minDayWidth) ?? COARSEST_SCALE
  return {
    majorCells: majorUnit === null ? [] : listAxisCells(timeline, span, majorUnit, 1),
    minorCells: listAxisCells(timeline, span, minorUnit, minorStep),
  }
}
