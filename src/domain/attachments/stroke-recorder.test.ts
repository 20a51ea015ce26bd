import { StrokeRecorder } from "@/domain/attachments/stroke-recorder"

test("a point outside the surface is clamped to its edge", () => {
  expect(new StrokeRecorder().addPoint({ x: -0.2, y: 1.3 })).toEqual([{ x: 0, y: 1 }])
})

test("a point is rounded to four decimals", () => {
  expect(new StrokeRecorder().addPoint({ x: 1 / 3, y: 2 / 3 })).toEqual([{ x: 0.3333, y: 0.6667 }])
})

test("a point that has hardly moved is skipped", () => {
  const recorder = new StrokeRecorder()
  recorder.addPoint({ x: 0.5, y: 0.5 })

  expect(recorder.addPoint({ x: 0.501, y: 0.5 })).toHaveLength(1)
})

test("the next stroke has none of the finished stroke's points", () => {
  const recorder = new StrokeRecorder()
  recorder.addPoint({ x: 0.5, y: 0.5 })

  recorder.finishStroke()

  expect(recorder.addPoint({ x: 0.1, y: 0.1 })).toEqual([{ x: 0.1, y: 0.1 }])
})
