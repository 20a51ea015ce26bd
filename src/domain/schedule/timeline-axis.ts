import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays"
import { differenceInCalendarISOWeeks } from "date-fns/differenceInCalendarISOWeeks"
import { differenceInCalendarMonths } from "date-fns/differenceInCalendarMonths"
import { differenceInCalendarYears } from "date-fns/differenceInCalendarYears"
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
  /** The number of units that the cell spans. */
  unitCount: number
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
  { minDayWidth: 10, majorUnit: "month", minorUnit: "day", minorStep: 2 },
  { minDayWidth: 3.2, majorUnit: "month", minorUnit: "week", minorStep: 1 },
  { minDayWidth: 1, majorUnit: "year", minorUnit: "month", minorStep: 1 },
  { minDayWidth: 0.35, majorUnit: "year", minorUnit: "month", minorStep: 3 },
  { minDayWidth: 0.1, majorUnit: null, minorUnit: "year", minorStep: 1 },
  { minDayWidth: 0.05, majorUnit: null, minorUnit: "year", minorStep: 2 },
]

/** Steps count from a fixed day, so that the same cells are kept at every scroll position. */
const STEP_ORIGIN_DATE = "2000-01-01"

interface UnitCalendar {
  listStarts: (interval: { start: Date; end: Date }) => Date[]
  getEnd: (start: Date) => Date
  countUnitsBetween: (later: Date, earlier: Date) => number
}

const CALENDAR_BY_UNIT: Record<AxisUnit, UnitCalendar> = {
  day: {
    listStarts: eachDayOfInterval,
    getEnd: endOfDay,
    countUnitsBetween: differenceInCalendarDays,
  },
  week: {
    listStarts: (interval) => eachWeekOfInterval(interval, { weekStartsOn: 1 }),
    getEnd: endOfISOWeek,
    countUnitsBetween: differenceInCalendarISOWeeks,
  },
  month: {
    listStarts: eachMonthOfInterval,
    getEnd: endOfMonth,
    countUnitsBetween: differenceInCalendarMonths,
  },
  year: {
    listStarts: eachYearOfInterval,
    getEnd: endOfYear,
    countUnitsBetween: differenceInCalendarYears,
  },
}

function listAxisCells(timeline: Timeline, span: Span, unit: AxisUnit, step: number): AxisCell[] {
  const { listStarts, getEnd, countUnitsBetween } = CALENDAR_BY_UNIT[unit]
  const stepOrigin = parseCalendarDate(STEP_ORIGIN_DATE)
  const starts = listStarts({
    start: parseCalendarDate(getDateAtX(timeline, span.x)),
    end: parseCalendarDate(getDateAtX(timeline, span.x + span.width)),
  })
  return starts
    .filter((start) => countUnitsBetween(start, stepOrigin) % step === 0)
    .map((start) => {
      const range = { start: getCalendarDate(start), end: getCalendarDate(getEnd(start)) }
      const { x, width } = getRangeSpan(timeline, range)
      return { unit, unitCount: step, startDate: range.start, x, width: width * step }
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
