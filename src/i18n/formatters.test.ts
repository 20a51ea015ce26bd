import { createFormatters } from "@/i18n/formatters"

const english = createFormatters("en-US")
const german = createFormatters("de-DE")

test("an amount has the English form", () => {
  expect(english.formatMoney(119000, "EUR")).toBe("€1,190.00")
})

test("an amount has the German form", () => {
  expect(german.formatMoney(119000, "EUR")).toBe("1.190,00\u00a0€")
})

test("English in Germany shows an amount with the separators that its fields read", () => {
  expect(createFormatters("en-DE").formatMoney(984084, "EUR")).toContain("9.840,84")
})

test("a day and its month stay on one line", () => {
  expect(german.formatDate("2027-01-26", "dayMonth")).toBe("26.\u00a0Jan.")
})

test("a total of many maximum amounts keeps its last cent", () => {
  expect(english.formatMoney(999_999_999_999_999, "EUR")).toBe("€9,999,999,999,999.99")
})

test("a negated zero has no minus sign", () => {
  expect(english.formatMoney(-0, "EUR")).toBe("€0.00")
})

test("a rate shows only the decimals that it has", () => {
  expect(english.formatPercent(810)).toBe("8.1%")
})

test("an instant is shown in local time", () => {
  expect(german.formatInstant(new Date(2027, 2, 15, 23, 30).toISOString())).toBe(
    "15. März 2027, 23:30",
  )
})

test.each([
  [0, "0 B"],
  [1536, "1.5 KB"],
  [200 * 1024 * 1024, "200 MB"],
])("%d bytes are shown as %s", (sizeBytes, expectedText) => {
  expect(english.formatFileSize(sizeBytes)).toBe(expectedText)
})
