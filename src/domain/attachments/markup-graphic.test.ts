import { buildMarkupGraphic, createMarkupShape } from "@/domain/attachments/markup-graphic"
import type { MarkupTool } from "@/domain/entities/markup"

const START = { x: 0.2, y: 0.5 }
const MIDDLE = { x: 0.4, y: 0.2 }
const END = { x: 0.6, y: 0.5 }

function buildGraphic(tool: MarkupTool) {
  return buildMarkupGraphic({
    widthPixels: 1000,
    heightPixels: 500,
    markup: [{ tool, color: "red", points: [START, END] }],
  })
}

test("an arrow has its head at the end of the drag", () => {
  expect(buildGraphic("arrow")?.paths[0]?.pathData).toBe(
    "M200 250 L600 250 M548 280 L600 250 L548 220",
  )
})

test("a circle has the drag as its diameter", () => {
  expect(buildGraphic("circle")?.paths[0]?.pathData).toBe(
    "M200 250 A200 200 0 0 1 600 250 A200 200 0 0 1 200 250 Z",
  )
})

test("a shape is drawn over a wider dark outline", () => {
  expect(buildGraphic("freehand")?.paths).toMatchObject([
    { color: "#1a1a1a", strokeWidth: 14 },
    { color: "#ff2d20", strokeWidth: 10 },
  ])
})

test("a photo without markup has no graphic", () => {
  expect(buildMarkupGraphic({ widthPixels: 1000, heightPixels: 500, markup: [] })).toBeNull()
})

test("an arrow keeps only the ends of its drag", () => {
  expect(createMarkupShape("arrow", "red", [START, MIDDLE, END])?.points).toEqual([START, END])
})

test("a freehand loop that ends at its start keeps every point", () => {
  expect(createMarkupShape("freehand", "red", [START, MIDDLE, END, START])?.points).toHaveLength(4)
})

test("a tap creates no shape", () => {
  expect(createMarkupShape("circle", "red", [START, { x: 0.205, y: 0.5 }])).toBeNull()
})
