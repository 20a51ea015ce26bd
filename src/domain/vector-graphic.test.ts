import { buildCurvePathData } from "@/domain/vector-graphic"

test("a curve starts and ends at the outer points", () => {
  expect(
    buildCurvePathData([
      { x: 0, y: 0 },
      { x: 10, y: 20 },
      { x: 30, y: 0 },
    ]),
  ).toBe("M0 0 Q10 20 20 10 L30 0")
})

test("a single point is a line of zero length", () => {
  expect(buildCurvePathData([{ x: 5, y: 7 }])).toBe("M5 7 L5 7")
})
