import fc from "fast-check"

import {
  formatAmountInput,
  formatPercentInput,
  parseAmountCents,
  parseHundredths,
  parsePercent,
  parseSignedAmountCents,
} from "@/domain/amount-input"
import { MAX_AMOUNT_CENTS } from "@/domain/limits"

const centsArbitrary = fc.integer({ min: -MAX_AMOUNT_CENTS, max: MAX_AMOUNT_CENTS })
const localeArbitrary = fc.constantFrom("en-US", "en-GB", "en-IN", "de-DE", "de-AT", "de-CH")

describe.each(["en-US", "de-DE"])("in %s", (locale) => {
  test.each([
    ["47,90", 4790],
    ["47.90", 4790],
    ["47,9", 4790],
    ["1,000.00", 100000],
    ["1.000,00", 100000],
    ["1 000,00", 100000],
    ["1\u202f000,00", 100000],
    ["1'000.00", 100000],
    ["1’000.00", 100000],
    ["1 000", 100000],
    ["1.234.567", 123456700],
    ["1,234,567", 123456700],
    ["19.99", 1999],
    [" € 12,50 ", 1250],
    ["12,50 EUR", 1250],
    ["12,50 Euro", 1250],
    ["Fr. 12.–", 1200],
    ["12,-", 1200],
    ["1.200,-- €", 120000],
    ["12,", 1200],
    [",5", 50],
    ["0", 0],
    ["1000000000", 100_000_000_000],
  ])("the amount %j is %d cents", (text, cents) => {
    expect(parseAmountCents(text, locale)).toEqual({ success: true, cents })
  })

  test.each([
    ["", "empty"],
    ["  ", "empty"],
    ["12abc", "not_a_number"],
    ["1e3", "not_a_number"],
    ["1,2,3", "not_a_number"],
    ["12 50", "not_a_number"],
    ["1.000.00", "not_a_number"],
    [",", "not_a_number"],
    ["0,125", "too_many_decimals"],
    ["1.234,567", "too_many_decimals"],
    ["-5", "negative"],
    ["−5,00 €", "negative"],
    ["1000000000.01", "above_maximum"],
    ["9".repeat(400), "above_maximum"],
  ])("the amount %j is refused as %s", (text, reason) => {
    expect(parseAmountCents(text, locale)).toEqual({ success: false, reason })
  })

  test.each([
    ["8,2", 820],
    ["8.2", 820],
    ["19 %", 1900],
  ])("the percentage %j is %d basis points", (text, hundredths) => {
    expect(parsePercent(text, locale)).toEqual({ success: true, hundredths })
  })

  test("a number keeps its minus sign", () => {
    expect(parseHundredths("-3,5", locale)).toEqual({ success: true, hundredths: -350 })
  })
})

test.each([
  ["1.234", "de-DE"],
  ["1,234", "en-US"],
])("%j in %s is a grouped integer", (text, locale) => {
  expect(parseAmountCents(text, locale)).toEqual({ success: true, cents: 123400 })
})

test.each([
  ["1.234", "en-US"],
  ["1,234", "de-DE"],
])("%j in %s has too many decimals", (text, locale) => {
  expect(parseAmountCents(text, locale)).toEqual({ success: false, reason: "too_many_decimals" })
})

test("an amount formatted for editing parses back in every locale", () => {
  fc.assert(
    fc.property(centsArbitrary, localeArbitrary, localeArbitrary, (cents, formatLocale, locale) => {
      const text = formatAmountInput(cents, formatLocale)
      expect(parseSignedAmountCents(text, locale)).toEqual({ success: true, cents })
    }),
    { seed: 1, numRuns: 300 },
  )
})

test("an amount pasted in any locale's currency format parses back", () => {
  fc.assert(
    fc.property(centsArbitrary, localeArbitrary, localeArbitrary, (cents, formatLocale, locale) => {
      const text = (cents / 100).toLocaleString(formatLocale, {
        style: "currency",
        currency: "EUR",
      })
      expect(parseSignedAmountCents(text, locale)).toEqual({ success: true, cents })
    }),
    { seed: 2, numRuns: 300 },
  )
})

test.each([
  [0, "0"],
  [810, "8,1"],
  [1900, "19"],
  [2000, "20"],
  [1025, "10,25"],
])("%d basis points are edited as %j", (rateBp, expectedText) => {
  expect(formatPercentInput(rateBp, "de-DE")).toBe(expectedText)
})
