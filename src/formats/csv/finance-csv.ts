import type { CsvDialectName } from "@/domain/reports/csv-dialect"
import type { FinanceRecords } from "@/domain/reports/finance-records"
import { AMOUNT_NAMES, listFinanceRows, type FinanceRow } from "@/formats/csv/finance-rows"
import { formatCsv, type CsvCell } from "@/formats/csv/format-csv"
import type { DocumentContext } from "@/formats/document-context"

type CsvColumn = [header: string, getCell: (row: FinanceRow) => CsvCell | undefined]

function createAmountColumn(
  header: string,
  getCents: (row: FinanceRow) => number | undefined,
): CsvColumn {
  return [
    header,
    (row) => {
      const cents = getCents(row)
      return cents === undefined ? null : { cents }
    },
  ]
}

function createDateColumn(
  header: string,
  getDate: (row: FinanceRow) => string | null | undefined,
): CsvColumn {
  return [
    header,
    (row) => {
      const date = getDate(row)
      return date ? { date } : null
    },
  ]
}

function listFixedColumns({ t, project }: DocumentContext): CsvColumn[] {
  return [
    [t("reports.columns.type"), (row) => row.type],
    createDateColumn(t("reports.columns.date"), (row) => row.date),
    [t("finances.fields.number"), (row) => row.number],
    [t("companies.company"), (row) => row.companyName],
    [t("trades.trade"), (row) => row.tradeName],
    [t("reports.columns.description"), (row) => row.description],
    ...AMOUNT_NAMES.map((name) =>
      createAmountColumn(t(`reports.amounts.${name}`), (row) => row.amounts[name]),
    ),
    [t("projects.fields.currency"), () => project.currency],
    [t("reports.columns.status"), (row) => row.status],
    createDateColumn(t("finances.fields.dueDate"), (row) => row.dueDate),
    createDateColumn(t("finances.fields.discountDeadline"), (row) => row.discountDeadline),
    createDateColumn(t("finances.fields.retentionDueDate"), (row) => row.retentionDueDate),
    [t("finances.fields.deductionReason"), (row) => row.deductionReason],
    [t("finances.fields.note"), (row) => row.note],
    createAmountColumn(t("finances.steps.vatAdjustment"), (row) => row.roundingCents),
  ]
}

/** Returns a net and a VAT column for each rate in use, highest rate first. */
function listRateColumns({ t, formatters }: DocumentContext, rows: FinanceRow[]): CsvColumn[] {
  const ratesBp = new Set(rows.flatMap((row) => row.rateTotals.map((total) => total.vatBp)))
  return [...ratesBp]
    .sort((left, right) => right - left)
    .flatMap((vatBp) =>
      (["netCents", "vatCents"] as const).map((name) =>
        createAmountColumn(
          `${t(`reports.amounts.${name}`)} ${formatters.formatPercent(vatBp)}`,
          (row) => row.rateTotals.find((total) => total.vatBp === vatBp)?.[name],
        ),
      ),
    )
}

export function formatFinanceCsv(
  context: DocumentContext,
  records: FinanceRecords,
  dialectName: CsvDialectName,
): string {
  const rows = listFinanceRows(context, records)
  const columns = [...listFixedColumns(context), ...listRateColumns(context, rows)]
  const headers = columns.map(([header]) => header)
  const cellRows = rows.map((row) => columns.map(([, getCell]) => getCell(row) ?? null))
  return formatCsv([headers, ...cellRows], dialectName)
}
