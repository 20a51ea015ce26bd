import { getDecimalSeparator } from "@/domain/amount-input"

export const CSV_DIALECT_NAMES = ["english", "german", "swiss"] as const
export type CsvDialectName = (typeof CSV_DIALECT_NAMES)[number]

/** Returns the dialect that a spreadsheet with the regional settings of `locale` expects. */
export function selectCsvDialect(locale: string): CsvDialectName {
  if (/-(CH|LI)$/.test(locale)) return "swiss"
  return getDecimalSeparator(locale) === "," ? "german" : "english"
}
