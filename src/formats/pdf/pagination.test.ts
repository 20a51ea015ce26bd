import fc from "fast-check"

import { sumHeightsPx } from "@/formats/pdf/blocks"
import { paginateSections } from "@/formats/pdf/pagination"
import { createChapter, createSection, type Section } from "@/formats/pdf/sections"
import { createTable } from "@/formats/pdf/table"
import { createText } from "@/formats/pdf/text-blocks"
import { extractText } from "@test/printed-html"

const PAGE_WIDTH_PX = 680
const PAGE_HEIGHT_PX = 930

function listPageTexts(sections: Section[], heightPx = PAGE_HEIGHT_PX) {
  return paginateSections(sections, PAGE_WIDTH_PX, heightPx).map((page) =>
    extractText(page.map((fragment) => fragment.markup).join("")),
  )
}

function createNumberedTable(rowCount: number, note: string | null = null) {
  const rows = Array.from({ length: rowCount }, (_, index) => ({ cells: [`${index + 1}`], note }))
  return createTable([{ header: "Name" }], rows)
}

test("a table repeats its header on the next page", () => {
  expect(listPageTexts([createNumberedTable(34)])[1]).toBe("Name 33 34")
})

test("a row moves to the next page together with its note", () => {
  expect(listPageTexts([createNumberedTable(21, "note")])[1]).toBe("Name 21 note")
})

test("a short table moves to the next page whole", () => {
  expect(listPageTexts([createNumberedTable(29), createNumberedTable(3)])[1]).toBe("Name 1 2 3")
})

test("a chapter's title is not left alone at the end of a page", () => {
  const chapter = createChapter("Title", null, [createSection(createText("second"))])

  expect(listPageTexts([createSection(createText("first")), ...chapter], 90)).toEqual([
    "first",
    "Title second",
  ])
})

test("a text of 20,000 characters spans pages without losing a word", () => {
  const text = Array.from({ length: 4200 }, (_, index) => index).join(" ")

  const pageTexts = listPageTexts([createSection(createText(text))])

  expect(pageTexts).toHaveLength(4)
  expect(pageTexts.join(" ")).toBe(text)
})

test("a run of empty lines produces no blank page", () => {
  const text = `first${"\n".repeat(500)}last`

  expect(listPageTexts([createSection(createText(text))])).toEqual(["first last"])
})

test("no page exceeds its height, whatever the cells hold", () => {
  const textArbitrary = fc
    .tuple(fc.constantFrom("W", "word ", "line\n", "裂"), fc.integer({ min: 1, max: 2000 }))
    .map(([unit, repeatCount]) => unit.repeat(repeatCount))
  const rowArbitrary = fc.record({
    cells: fc.tuple(textArbitrary, textArbitrary),
    note: textArbitrary,
  })

  fc.assert(
    fc.property(fc.array(rowArbitrary, { minLength: 1, maxLength: 3 }), (rows) => {
      const table = createTable([{ header: "A", widthPx: 90 }, { header: "B" }], rows)
      const sections = createChapter("Title", "Note", [table])
      const pages = paginateSections(sections, PAGE_WIDTH_PX, PAGE_HEIGHT_PX)

      expect(Math.max(...pages.map(sumHeightsPx))).toBeLessThanOrEqual(PAGE_HEIGHT_PX)
    }),
    { seed: 842, numRuns: 30 },
  )
})
