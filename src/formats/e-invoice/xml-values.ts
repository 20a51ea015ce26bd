import { EInvoiceError } from "@/domain/e-invoice/e-invoice-error"
import { calendarDateSchema } from "@/domain/entities/column-schemas"
import {
  findAttribute,
  findText,
  throwMissingField,
  type XmlElement,
} from "@/formats/e-invoice/xml-element"

/** An xs:decimal whose hundredths are a safe integer. */
const DECIMAL_PATTERN = /^([+-]?)(?=\.?\d)0*(\d{0,13})(?:\.(\d*))?$/

/** UBL writes 2027-03-15 and CII 20270315. A time or a zone after the day is ignored. */
const DATE_PATTERN = /^(\d{4})-?(\d{2})-?(\d{2})/

/** Keyed by the unit codes of UN/ECE Recommendation 20. */
const DAYS_PER_UNIT = new Map([
  ["DAY", 1],
  ["WEE", 7],
])

/** Converts an amount to cents or a percentage to basis points, rounding half away from zero. */
export function parseDecimalHundredths(text: string): number | null {
  const match = DECIMAL_PATTERN.exec(text)
  if (match === null) return null
  const [, sign, integerDigits = "", fractionDigits = ""] = match
  const paddedFraction = fractionDigits.padEnd(3, "0")
  const roundingCarry = Number(paddedFraction[2]) >= 5 ? 1 : 0
  const magnitude = Number(integerDigits + paddedFraction.slice(0, 2)) + roundingCarry
  return sign === "-" && magnitude > 0 ? -magnitude : magnitude
}

function parseDate(text: string): string | null {
  const date = DATE_PATTERN.exec(text)?.slice(1).join("-")
  return calendarDateSchema.safeParse(date).data ?? null
}

function throwInvalidField(path: string, expectedType: string, text: string): never {
  throw new EInvoiceError("invalid_field", `${path} must be a ${expectedType}, got "${text}"`)
}

export function findHundredths(parent: XmlElement, path: string): number | null {
  const text = findText(parent, path)
  if (text === null) return null
  return parseDecimalHundredths(text) ?? throwInvalidField(path, "decimal number", text)
}

export function getHundredths(parent: XmlElement, path: string): number {
  return findHundredths(parent, path) ?? throwMissingField(path)
}

export function findDate(parent: XmlElement, path: string): string | null {
  const text = findText(parent, path)
  if (text === null) return null
  return parseDate(text) ?? throwInvalidField(path, "calendar date", text)
}

export function getDate(parent: XmlElement, path: string): string {
  return findDate(parent, path) ?? throwMissingField(path)
}

/** Returns null unless the element holds a whole number of days or weeks. */
export function findDayCount(parent: XmlElement, path: string): number | null {
  const unitCount = /^(\d{1,4})(?:\.0*)?$/.exec(findText(parent, path) ?? "")?.[1]
  const daysPerUnit = DAYS_PER_UNIT.get(findAttribute(parent, path, "unitCode") ?? "DAY")
  if (unitCount === undefined || daysPerUnit === undefined) return null
  return Number(unitCount) * daysPerUnit
}

/** The local names of a postal address's child elements. */
export interface AddressElementNames {
  streetLines: string[]
  postalCode: string
  city: string
}

export function findAddress(
  parent: XmlElement,
  path: string,
  { streetLines, postalCode, city }: AddressElementNames,
): string | null {
  const listParts = (names: string[]): string[] =>
    names.flatMap((name) => findText(parent, `${path}/${name}`) ?? [])
  const lines = [...listParts(streetLines), listParts([postalCode, city]).join(" ")]
  return lines.join("\n").trim() || null
}
