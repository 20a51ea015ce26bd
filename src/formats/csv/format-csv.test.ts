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

test.each([
  "00417",
  "202700000417",
  "27E4",
  "2027.10",
  "1.234",
  "1.3.",
  "10:30",
  "2027-03",
  "2027-03-01",
  "4/17",
  "12/2026",
  "MAR-12",
  "März 2027",
  "1. Mai",
  "417-",
  "(417)",
  "5%",
  "-1,00",
])("the text %j does not become a number or a date", (text) => {
  expect(formatCsv([[text]], "german")).toBe(`\uFEFF"'${text}"\r\n`)
})

test.each([
  "417",
  "20270417",
  "2027-0417",
  "2027/0417",
  "R-00417",
  "E-417",
  "Marino 3",
  "May",
  "3. Abschlag",
])("the text %j, which a spreadsheet displays as it is, gets no apostrophe", (text) => {
  expect(formatCsv([[text]], "german")).toBe(`\uFEFF${text}\r\n`)
})

test("a date stays a date", () => {
  expect(formatCsv([[{ date: "2027-03-01" }]], "german")).toBe("\uFEFF2027-03-01\r\n")
})

test("quotes and line breaks stay inside their cell", () => {
  expect(formatCsv([['3/4" pipe\nbrass', null, "b"]], "english")).toBe(
    '\uFEFF"3/4"" pipe\nbrass",,b\r\n',
  )
})
