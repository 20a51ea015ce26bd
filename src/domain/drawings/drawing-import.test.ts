import { buildPageTitle } from "@/domain/drawings/drawing-import"

test("the only page of a file has the file's title", () => {
  expect(buildPageTitle("Basement", 1, 1)).toBe("Basement")
})

test("a long title is cut so that the page number fits in 120 characters", () => {
  expect(buildPageTitle("x".repeat(120), 2, 12)).toBe(`(2/12) ${"x".repeat(113)}`)
})
