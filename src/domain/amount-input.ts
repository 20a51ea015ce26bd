import { CURRENCIES } from "@/domain/currency"
import { MAX_AMOUNT_CENTS } from "@/domain/limits"

export type NumberInputFailure = "empty" | "not_a_number" | "too_many_decimals"
export type AmountInputFailure = NumberInputFailure | "negative" | "above_maximum"

export type HundredthsParseResult =
  | { success: true; hundredths: number }
  | { success: false; reason: NumberInputFailure }

export type AmountParseResult =
  | { success: true; cents: number }
  | { success: false; reason: AmountInputFailure }

const CURRENCY_UNITS = [...CURRENCIES, "euros?", "s?fr\\.?", "kr\\.?", "zł", "kč", "lei"].join("|")
const CURRENCY_UNIT = `(?:(?:[a-z]{1,2}\\$|\\p{Sc}|${CURRENCY_UNITS})(?!\\p{L}))`
const CURRENCY_AFFIX_PATTERN = new RegExp(`^(-?)\\s*${CURRENCY_UNIT}|${CURRENCY_UNIT}$`, "iu")

/** An integer part, then optionally a separator with decimals or the dash of "12,-". */
const NUMBER_PATTERN = /^([\d.,' ]*?)(?:([.,])(\d*|-{1,2}))?$/
/** Groups of three digits with one kind of separator, or the Indian "12,34,567". */
const GROUPED_INTEGER_PATTERN =
  /^(?:[1-9]\d{0,2}([.,' ])\d{3}(?:\1\d{3})*|[1-9]\d?(?:,\d{2})+,\d{3})$/

const decimalSeparatorsByLocale: Record<string, "," | "."> = {}

/** Caches its results, because constructing an Intl format is a slow native call on Hermes. */
export function getDecimalSeparator(locale: string): "," | "." {
  decimalSeparatorsByLocale[locale] ??= new Intl.NumberFormat(locale).format(1.5).includes(",")
    ? ","
    : "."
  return decimalSeparatorsByLocale[locale]
}

function normalizeCharacters(text: string): string {
  return text
    .normalize("NFKC")
    .replace(/\p{Cf}/gu, "")
    .replace(/[\p{Pd}−]/gu, "-")
    .replace(/[‘’]/g, "'")
    .trim()
}

function parseUnsignedHundredths(text: string, locale: string): HundredthsParseResult {
  const match = NUMBER_PATTERN.exec(text)
  if (match === null || !/\d/.test(text)) return { success: false, reason: "not_a_number" }
  const [, integerText = "", separator, fractionText = ""] = match

  // "1.234" is the only form that depends on the locale: a grouped integer, or three decimals.
  const isLocaleDecimal = /^\d+$/.test(integerText) && separator === getDecimalSeparator(locale)
  if (GROUPED_INTEGER_PATTERN.test(text) && !isLocaleDecimal) {
    return { success: true, hundredths: Number(`${text.replace(/\D/g, "")}00`) }
  }

  const isIntegerValid = /^\d*$/.test(integerText) || GROUPED_INTEGER_PATTERN.test(integerText)
  const isSeparatorRepeated = separator !== undefined && integerText.includes(separator)
  if (!isIntegerValid || isSeparatorRepeated) return { success: false, reason: "not_a_number" }
  if (fractionText.length > 2) return { success: false, reason: "too_many_decimals" }

  const fractionDigits = fractionText.replace(/-/g, "").padEnd(2, "0")
  return { success: true, hundredths: Number(integerText.replace(/\D/g, "") + fractionDigits) }
}

/**
 * Parses a signed number with at most two decimals into an integer count of hundredths. Both
 * separators are accepted, because the keypad follows the device region rather than `locale`.
 */
export function parseHundredths(text: string, locale: string): HundredthsParseResult {
  const normalizedText = normalizeCharacters(text)
  if (normalizedText === "") return { success: false, reason: "empty" }

  const result = parseUnsignedHundredths(normalizedText.replace(/^[-+]\s*/, ""), locale)
  if (result.success && result.hundredths > 0 && normalizedText.startsWith("-")) {
    return { success: true, hundredths: -result.hundredths }
  }
  return result
}

/** Parses an amount that may be negative and may carry a currency symbol or code. */
export function parseSignedAmountCents(text: string, locale: string): AmountParseResult {
  const numberText = normalizeCharacters(text).replace(CURRENCY_AFFIX_PATTERN, "$1")
  const result = parseHundredths(numberText, locale)
  if (!result.success) return result
  if (Math.abs(result.hundredths) > MAX_AMOUNT_CENTS) {
    return { success: false, reason: "above_maximum" }
  }
  return { success: true, cents: result.hundredths }
}

export function parseAmountCents(text: string, locale: string): AmountParseResult {
  const result = parseSignedAmountCents(text, locale)
  return result.success && result.cents < 0 ? { success: false, reason: "negative" } : result
}

/** Parses a percentage, with or without its sign. One hundredth of a percent is a basis point. */
export function parsePercent(text: string, locale: string): HundredthsParseResult {
  return parseHundredths(text.replace(/%\s*$/, ""), locale)
}

/** Formats cents as editable text without grouping, such as "1234,50". */
export function formatAmountInput(cents: number, locale: string): string {
  const digits = String(Math.abs(cents)).padStart(3, "0")
  const sign = cents < 0 ? "-" : ""
  return sign + digits.slice(0, -2) + getDecimalSeparator(locale) + digits.slice(-2)
}

/** Formats basis points as editable text without trailing zeros, such as "19" or "8,1". */
export function formatPercentInput(rateBp: number, locale: string): string {
  return formatAmountInput(rateBp, locale).replace(/[.,]00$|0$/, "")
}
