import { selectCsvDialect } from "@/domain/reports/csv-dialect"

test.each([
  ["en-US", "english"],
  ["de", "german"],
  ["de-AT", "german"],
  ["de-CH", "swiss"],
])("the locale %s selects the %s dialect", (locale, expectedDialect) => {
  expect(selectCsvDialect(locale)).toBe(expectedDialect)
})
