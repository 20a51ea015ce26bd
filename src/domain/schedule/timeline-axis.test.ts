import { assert, constantFrom, integer, property } from "fast-check"

import { addCalendarDays } from "@/domain/calendar-date"
import { createTimeline, TIMELINE_ZOOMS, type TimelineZoom } from "@/domain/schedule/timeline"
import { type AxisCell, buildTimelineAxis } from "@/domain/schedule/timeline-axis"

const FIVE_YEARS = { start: "2025-01-01", end: "2029-12-31" }

function buildAxis(zoom: TimelineZoom, width: number) {
  return buildTimelineAxis(createTimeline(FIVE_YEARS, zoom, 250), { x: 16, width })
}

function listStartDates(cells: AxisCell[]): string[] {
  return cells.map((cell) => cell.startDate)
}

test("has cells only for the days within the span", () => {
  expect(listStartDates(buildAxis("days", 60).minorCells)).toEqual([
    "2025-01-01",
    "2025-01-02",
    "2025-01-03",
  ])
})

test("a two-week job in one viewport is labelled every second day", () => {
  const timeline = createTimeline({ start: "2027-03-22", end: "2027-04-04" }, "all", 250)
  const { minorCells } = buildTimelineAxis(timeline, { x: 16, width: 217 })
  expect(listStartDates(minorCells).slice(-3)).toEqual(["2027-03-30", "2027-04-01", "2027-04-03"])
})

test("weeks start on Monday", () => {
  expect(listStartDates(buildAxis("weeks", 60).minorCells)).toEqual([
    "2024-12-30",
    "2025-01-06",
    "2025-01-13",
  ])
})

test("months above the weeks are as wide as their days", () => {
  expect(buildAxis("weeks", 150).majorCells).toMatchObject([
    { unit: "month", startDate: "2025-01-01", x: 16, width: 124 },
    { unit: "month", startDate: "2025-02-01", x: 140, width: 112 },
  ])
})

test("five years in one viewport are labelled by year", () => {
  expect(listStartDates(buildAxis("all", 217).minorCells)).toEqual([
    "2025-01-01",
    "2026-01-01",
    "2027-01-01",
    "2028-01-01",
    "2029-01-01",
  ])
})

test("every cell has room for its label, for any project of up to ten years", () => {
  const dayCounts = integer({ min: 0, max: 3652 })
  const viewportWidths = integer({ min: 180, max: 600 })
  assert(
    property(
      dayCounts,
      viewportWidths,
      constantFrom(...TIMELINE_ZOOMS),
      (dayCount, width, zoom) => {
        const range = { start: "2027-03-15", end: addCalendarDays("2027-03-15", dayCount) }
        const { minorCells } = buildTimelineAxis(createTimeline(range, zoom, width), {
          x: 0,
          width,
        })
        expect(Math.min(...minorCells.map((cell) => cell.width))).toBeGreaterThanOrEqual(20)
      },
    ),
    { seed: 1 },
  )
})
