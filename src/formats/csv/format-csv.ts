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

/** Papa Parse's own pattern would also turn a negative amount into text. */
const FORMULA_PATTERN = /^(?!-\d+[.,]\d\d$)\s*[=+\-@\t\r]/

export type CsvCell = string | { cents: number } | null

export function formatCsv(rows: CsvCell[][], dialectName: CsvDialectName): string {
  const { delimiter, numberLocale } = DIALECTS[dialectName]
  const formatCell = (cell: CsvCell): string | null =>
    cell === null || typeof cell === "string" ? cell : formatAmountInput(cell.cents, numberLocale)

  const csv = unparse(
    rows.map((row) => row.map(formatCell)),
    {
      delimiter,
      escapeFormulae: FORMULA_PATTERN,
      // LibreOffice also splits at semicolons and tabs by default.
      quotes: (text: string) => /[;\t]/.test(text),
    },
  )
  return `${BYTE_ORDER_MARK}${csv}\r\n`
}
