import { FONTS } from "@/formats/pdf/styles"
import { wrapParagraph } from "@/formats/pdf/text-metrics"

test("a paragraph breaks at spaces", () => {
  expect(wrapParagraph("screed cracked near the door", FONTS.body, 100)).toEqual([
    "screed cracked",
    "near the door",
  ])
})

test("a word that is wider than a line starts a new line and breaks inside", () => {
  expect(wrapParagraph("a WWWWWW", FONTS.body, 50)).toEqual(["a", "WWWW", "WW"])
})

test("a surrogate pair is not broken", () => {
  expect(wrapParagraph("👷👷👷", FONTS.body, 35)).toEqual(["👷👷", "👷"])
})
