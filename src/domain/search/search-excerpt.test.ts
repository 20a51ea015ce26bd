import { findSearchExcerpt } from "@/domain/search/search-excerpt"
import { buildSearchTerms } from "@/domain/search-text"

test.each([
  ["tuer", "Kellertür klemmt", { before: "Keller", match: "tür", after: " klemmt" }],
  ["strasse", "Große Hauptstraße 4", { before: "Große Haupt", match: "straße", after: " 4" }],
  ["r-22", "R-2291", { before: "", match: "R-22", after: "91" }],
])("%j is located in the original spelling of %j", (query, text, expectedExcerpt) => {
  expect(findSearchExcerpt(text, buildSearchTerms(query))).toEqual(expectedExcerpt)
})

test("a long text is cut at a word before the match", () => {
  const text = "Formwork for the basement ceiling was removed and the screed was poured"

  expect(findSearchExcerpt(text, ["screed"])?.before).toBe("…was removed and the ")
})

test("a text without a match has no excerpt", () => {
  expect(findSearchExcerpt("Kellertür", ["fenster"])).toBeNull()
})
