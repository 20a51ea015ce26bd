import type { DrawingViewport } from "@/domain/drawings/drawing-viewport"
import { listTouchedMarkers, listVisibleMarkers } from "@/domain/drawings/pin-markers"

const VIEWPORT: DrawingViewport = {
  containerSize: { width: 400, height: 700 },
  drawingSize: { width: 400, height: 300 },
  scale: 1,
  center: { x: 200, y: 150 },
}

function createPin(defectId: string, xFraction: number, yFraction: number) {
  return { defectId, drawingId: "drawing", xFraction, yFraction }
}

/** 500 pins in 25 columns and 20 rows. */
const GRID_PINS = Array.from({ length: 500 }, (_, index) =>
  createPin(`defect-${index}`, ((index % 25) + 0.5) / 25, (Math.floor(index / 25) + 0.5) / 20),
)

describe("listVisibleMarkers", () => {
  const closePins = [
    createPin("first", 0.5, 0.5),
    createPin("second", 0.52, 0.5),
    createPin("third", 0.54, 0.5),
  ]

  test("two close pins stay separate", () => {
    expect(listVisibleMarkers(closePins.slice(0, 2), VIEWPORT)).toHaveLength(2)
  })

  test("two pins at one position are merged", () => {
    const pins = [createPin("first", 0.5, 0.5), createPin("second", 0.5, 0.5)]

    expect(listVisibleMarkers(pins, VIEWPORT)).toMatchObject([{ kind: "cluster", pinCount: 2 }])
  })

  test("three close pins are merged", () => {
    expect(listVisibleMarkers(closePins, VIEWPORT)).toMatchObject([
      { kind: "cluster", pinCount: 3 },
    ])
  })

  test("the clusters of a whole drawing count every pin", () => {
    const pinCounts = listVisibleMarkers(GRID_PINS, VIEWPORT).map((marker) =>
      marker.kind === "cluster" ? marker.pinCount : 1,
    )

    expect(pinCounts.reduce((sum, pinCount) => sum + pinCount)).toBe(500)
  })

  test.each([1, 2, 4, 8])("500 pins need at most 180 markers at scale %d", (scale) => {
    expect(listVisibleMarkers(GRID_PINS, { ...VIEWPORT, scale }).length).toBeLessThanOrEqual(180)
  })

  test("pins at the same position are separate at scale 8", () => {
    const pins = GRID_PINS.slice(0, 61).map(({ defectId }) => createPin(defectId, 0.5, 0.5))

    expect(listVisibleMarkers(pins, { ...VIEWPORT, scale: 8 })).toHaveLength(61)
  })

  test("a pin far outside the viewport is omitted", () => {
    const pins = [createPin("centre", 0.5, 0.5), createPin("corner", 0, 0)]

    expect(listVisibleMarkers(pins, { ...VIEWPORT, scale: 4 })).toMatchObject([
      { pin: { defectId: "centre" }, point: { x: 200, y: 150 } },
    ])
  })

  test("the focused pin is not merged, and comes last", () => {
    expect(listVisibleMarkers(GRID_PINS, VIEWPORT, "defect-7").at(-1)).toMatchObject({
      kind: "pin",
      pin: { defectId: "defect-7" },
    })
  })
})

describe("listTouchedMarkers", () => {
  const markers = listVisibleMarkers(
    [createPin("left", 0.5, 0.5), createPin("right", 0.55, 0.5)],
    VIEWPORT,
  )

  test("overlapping pins are returned nearest first", () => {
    expect(listTouchedMarkers(markers, { x: 215, y: 127 }, 1)).toMatchObject([
      { pin: { defectId: "right" } },
      { pin: { defectId: "left" } },
    ])
  })

  test("the touch area keeps its size on screen when zoomed", () => {
    expect(listTouchedMarkers(markers, { x: 215, y: 145 }, 4)).toMatchObject([
      { pin: { defectId: "right" } },
    ])
  })

  test("a touch below a pin's tip misses it", () => {
    expect(listTouchedMarkers(markers, { x: 200, y: 165 }, 1)).toEqual([])
  })
})

test("touching two pins at one position selects the one that is drawn on top", () => {
  const pins = [createPin("covered", 0.5, 0.5), createPin("topmost", 0.5, 0.5)]
  const markers = listVisibleMarkers(pins, { ...VIEWPORT, scale: 8 })

  const [touchedMarker] = listTouchedMarkers(markers, { x: 200, y: 147 }, 8)

  expect(touchedMarker).toMatchObject({ pin: { defectId: "topmost" } })
})
