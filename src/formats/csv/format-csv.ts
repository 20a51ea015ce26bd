import { unparse } from "papaparse"

import { formatAmountInput } from "@/domain/amount-input"
import type { CsvDialectName } from "@/domain/reports/csv-dialect"

/** Excel reads a CSV file as UTF-8 only when it starts with a byte order mark. */
const BYTE_ORDER_MARK = "\uFEFF"

const DIALECTS: Record<CsvDialectName, { delimiter: string; numberLocale: string }> = {
  english: { delimiter: ",", numberLocale: "en" },
  german: { delimiter: ";", numberLocale: "de" },
  swiss: { delimiter: ";", numberLocale: "en" },
}

const FORMULA_PATTERN = /^\s*[=+\-@\t\r]/
/** Such as 00417, 2027.10, 12/2026 or 27E4. */
const NUMERIC_PATTERN = /^[\d.,(€$£][\d\s.,:/%()€$£+e-]*$/i
/** Numeric text that a spreadsheet displays unchanged, such as 417 or 2027-0417. */
const STABLE_NUMERIC_PATTERN = /^([1-9]\d{0,10}|\d{3,}[-/]\d{3,})$/
const MONTH_NAME = [
  "jan(uary?)?|feb(ruary?)?|m[aä]r(ch|z)?|mrz|apr(il)?|ma[iy]|jun[ei]?|jul[iy]?",
  "aug(ust)?|sep(t|tember)?|o[ck]t(ober)?|nov(ember)?|de[cz](ember)?",
].join("|")
/** An English or German month with numbers, such as MAR-12 or 1. Mai. */
const MONTH_PATTERN = new RegExp(`^(?=.*\\d)[\\d\\s./-]*(${MONTH_NAME})[\\d\\s.,/-]*$`, "i")

export type CsvCell = string | { cents: number } | { date: string } | null

/** Without an apostrophe, a spreadsheet converts even quoted text to a formula, number or date. */
function escapeText(text: string): string {
  const isConverted =
    FORMULA_PATTERN.test(text) ||
    MONTH_PATTERN.test(text) ||
    (NUMERIC_PATTERN.test(text) && !STABLE_NUMERIC_PATTERN.test(text))
  return isConverted ? `'${text}` : text
}

function formatCell(cell: CsvCell, numberLocale: string): string | null {
  if (cell === null) return null
  if (typeof cell === "string") return escapeText(cell)
  // ISO 8601 is the one date format that spreadsheets read alike in every region.
  return "date" in cell ? cell.date : formatAmountInput(cell.cents, numberLocale)
}

export function formatCsv(rows: CsvCell[][], dialectName: CsvDialectName): string {
  const { delimiter, numberLocale } = DIALECTS[dialectName]
  const csv = unparse(
    rows.map((row) => row.map((cell) => formatCell(cell, numberLocale))),
    {
      delimiter,
      // LibreOffice also splits at semicolons and tabs by default.
      quotes: (text: string) => /^'|[;\t]/.test(text),
    },
  )
  return `${BYTE_ORDER_MARK}${csv}\r\n`
}
