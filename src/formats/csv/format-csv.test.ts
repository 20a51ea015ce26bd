import { formatCsv } from "@/formats/csv/format-csv"

test.each([
  ["german", '\uFEFF"Türen; innen";1234,50\r\n'],
  ["english", '\uFEFF"Türen; innen",1234.50\r\n'],
  ["swiss", '\uFEFF"Türen; innen";1234.50\r\n'],
] as const)("the %s dialect has its own separators", (dialectName, expectedCsv) => {
  expect(formatCsv([["Türen; innen", { cents: 123_450 }]], dialectName)).toBe(expectedCsv)
})

test.each(["=SUM(A1)", "+49 171", "-1+2", "@SUM(A1)", "\t=A1", " =A1", "=A1\nB", "-1,00\n=A1"])(
  "the text %j does not become a formula",
  (text) => {
    expect(formatCsv([[text]], "german")).toBe(`\uFEFF"'${text}"\r\n`)
  },
)

test.each([
  ["german", "\uFEFF-0,05\r\n"],
  ["english", "\uFEFF-0.05\r\n"],
] as const)("a negative amount stays a number in the %s dialect", (dialectName, expectedCsv) => {
  expect(formatCsv([[{ cents: -5 }]], dialectName)).toBe(expectedCsv)
})

test("quotes and line breaks stay inside their cell", () => {
  expect(formatCsv([['3/4" pipe\nbrass', null, "b"]], "english")).toBe(
    '\uFEFF"3/4"" pipe\nbrass",,b\r\n',
  )
})
