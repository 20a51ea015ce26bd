import { convertContainerPoint } from "@/domain/drawings/drawing-viewport"

test("a tap on a zoomed and panned drawing yields the unzoomed point under it", () => {
  const viewport = {
    containerSize: { width: 400, height: 600 },
    drawingSize: { width: 400, height: 300 },
    scale: 4,
    center: { x: 100, y: 200 },
  }

  expect(convertContainerPoint({ x: 240, y: 100 }, viewport)).toEqual({ x: 110, y: 150 })
})
