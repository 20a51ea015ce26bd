import {
  createTimeline,
  extendRangeToToday,
  getDateAtX,
  getInitialZoom,
  getRangeSpan,
  intersectSpans,
} from "@/domain/schedule/timeline"

const TWO_WEEKS = { start: "2027-03-22", end: "2027-04-04" }
const FIVE_YEARS = { start: "2025-01-01", end: "2029-12-31" }

test("a two-week job opens as a whole", () => {
  expect(getInitialZoom(TWO_WEEKS)).toBe("all")
})

test("a five-year project opens in weeks", () => {
  expect(getInitialZoom(FIVE_YEARS)).toBe("weeks")
})

test("the zoom 'all' fits five years into the viewport", () => {
  expect(createTimeline(FIVE_YEARS, "all", 250).width).toBe(250)
})

test("a short job fills the viewport at a coarse zoom", () => {
  expect(createTimeline(TWO_WEEKS, "months", 312)).toMatchObject({ width: 312, dayWidth: 20 })
})

test("a bar covers its first and its last day", () => {
  const timeline = createTimeline(TWO_WEEKS, "days", 250)
  expect(getRangeSpan(timeline, { start: "2027-03-27", end: "2027-03-29" })).toEqual({
    x: 136,
    width: 72,
  })
})

test.each([
  [135, "2027-03-26"],
  [136, "2027-03-27"],
  [0, "2027-03-21"],
])("position %d lies on %s", (x, expectedDate) => {
  expect(getDateAtX(createTimeline(TWO_WEEKS, "days", 250), x)).toBe(expectedDate)
})

test("the range starts today when the first phase is a few weeks away", () => {
  expect(extendRangeToToday(TWO_WEEKS, "2027-03-01")).toEqual({
    start: "2027-03-01",
    end: "2027-04-04",
  })
})

test("the range ends today when the last phase ended recently", () => {
  expect(extendRangeToToday(TWO_WEEKS, "2027-04-10")).toEqual({
    start: "2027-03-22",
    end: "2027-04-10",
  })
})

test("the range of a project that ended long ago is unchanged", () => {
  expect(extendRangeToToday(TWO_WEEKS, "2030-01-01")).toEqual(TWO_WEEKS)
})

test("intersectSpans cuts a long span down to the overlap", () => {
  expect(intersectSpans({ x: 0, width: 40_000 }, { x: 500, width: 1000 })).toEqual({
    x: 500,
    width: 1000,
  })
})

test("intersectSpans returns null for spans that only touch", () => {
  expect(intersectSpans({ x: 0, width: 500 }, { x: 500, width: 1000 })).toBeNull()
})
