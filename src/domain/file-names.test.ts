import { buildTitleFromFileName, getFileExtension, sanitizeFileStem } from "@/domain/file-names"

test.each([
  ['Haus 3/4: "Süd"', "Haus 3 4 Süd"],
  ["../../secret", "secret"],
  ["Ends with a dot.", "Ends with a dot"],
  ["CON", "_CON"],
  ["///", "project"],
  ["ü".repeat(120), "ü".repeat(50)],
])("the file stem for %j is %j", (text, expectedStem) => {
  expect(sanitizeFileStem(text, "project")).toBe(expectedStem)
})

test.each([
  ["Plan.PDF", ".pdf"],
  ["README", ""],
  ["a.b/../c", ""],
])("the extension of %j is %j", (fileName, expectedExtension) => {
  expect(getFileExtension(fileName)).toBe(expectedExtension)
})

test("a title from a long file name does not end in half an emoji", () => {
  expect(buildTitleFromFileName(`${"x".repeat(119)}🏠.pdf`)).toBe("x".repeat(119))
})
