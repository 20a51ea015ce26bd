import { getTableColumns, getTableName, sql, type Column } from "drizzle-orm"
import { toSnakeCase } from "drizzle-orm/casing"
import type { SQLiteTable } from "drizzle-orm/sqlite-core"
import type { z } from "zod"

import type { Executor } from "@/database/database"
import { attachments } from "@/database/schema/attachments"
import { companies, contacts, trades } from "@/database/schema/companies"
import { defectEvents, defectPins, defects, drawings } from "@/database/schema/defects"
import { diaryAdditions, diaryAttendances, diaryEntries } from "@/database/schema/diary"
import { costItems, invoices, invoiceVatLines, payments } from "@/database/schema/finances"
import { projects } from "@/database/schema/projects"
import { schedulePhases } from "@/database/schema/schedule"
import { exportedRecordsSchema, type ExportedRecords } from "@/domain/archive/project-records"

/** A table that has a column of the right type for every field of `Schema`. */
type TableOf<Schema extends z.ZodObject> = SQLiteTable & { $inferSelect: z.infer<Schema> }

function buildJsonValue(column: Column): string {
  const name = `"${toSnakeCase(column.name)}"`
  if (column.dataType === "boolean") return `json(iif(${name}, 'true', 'false'))`
  if (column.dataType === "json") return `json(${name})`
  // json_object rounds a REAL to 15 digits, whereas quote keeps as many as the value needs.
  return column.getSQLType() === "real" ? `json(lower(quote(${name})))` : name
}

/** Returns the expression of a JSON object with the columns that `rowSchema` has as fields. */
function buildJsonObject<Schema extends z.ZodObject>(
  table: TableOf<Schema>,
  rowSchema: Schema,
): string {
  const properties = Object.entries(getTableColumns<SQLiteTable>(table))
    .filter(([fieldName]) => fieldName in rowSchema.shape)
    .map(([fieldName, column]) => `'${fieldName}', ${buildJsonValue(column)}`)
  return `json_object(${properties.join(", ")})`
}

/** Returns the subquery of a JSON array with the matching rows, in the order of their insertion. */
function buildJsonArray<Schema extends z.ZodObject>(
  table: TableOf<Schema>,
  { element }: z.ZodArray<Schema>,
  condition: string,
): string {
  const rows = `json_group_array(${buildJsonObject(table, element)} order by rowid)`
  return `(select ${rows} from ${getTableName(table)} where ${condition})`
}

const IN_PROJECT = "project_id = projects.id"
const IN_COMPANY = `company_id in (select id from companies where ${IN_PROJECT})`
const IN_INVOICE = `invoice_id in (select id from invoices where ${IN_PROJECT})`
const IN_DEFECT = `defect_id in (select id from defects where ${IN_PROJECT})`
const IN_DIARY_ENTRY = `diary_entry_id in (select id from diary_entries where ${IN_PROJECT})`

const { shape } = exportedRecordsSchema
const JSON_EXPRESSIONS: Record<keyof ExportedRecords, string> = {
  project: buildJsonObject(projects, shape.project),
  trades: buildJsonArray(trades, shape.trades, IN_PROJECT),
  companies: buildJsonArray(companies, shape.companies, IN_PROJECT),
  contacts: buildJsonArray(contacts, shape.contacts, IN_COMPANY),
  invoices: buildJsonArray(invoices, shape.invoices, IN_PROJECT),
  invoiceVatLines: buildJsonArray(invoiceVatLines, shape.invoiceVatLines, IN_INVOICE),
  payments: buildJsonArray(payments, shape.payments, IN_INVOICE),
  costItems: buildJsonArray(costItems, shape.costItems, IN_PROJECT),
  defects: buildJsonArray(defects, shape.defects, IN_PROJECT),
  defectEvents: buildJsonArray(defectEvents, shape.defectEvents, IN_DEFECT),
  diaryEntries: buildJsonArray(diaryEntries, shape.diaryEntries, IN_PROJECT),
  diaryAttendances: buildJsonArray(diaryAttendances, shape.diaryAttendances, IN_DIARY_ENTRY),
  diaryAdditions: buildJsonArray(diaryAdditions, shape.diaryAdditions, IN_DIARY_ENTRY),
  schedulePhases: buildJsonArray(schedulePhases, shape.schedulePhases, IN_PROJECT),
  attachments: buildJsonArray(
    attachments,
    shape.attachments,
    `${IN_PROJECT} and draft_key is null`,
  ),
  drawings: buildJsonArray(drawings, shape.drawings, IN_PROJECT),
  defectPins: buildJsonArray(defectPins, shape.defectPins, IN_DEFECT),
}

/**
 * Returns the project with all its child rows, except drafts and their attachments. SQLite serializes
 * them, because a native `JSON.parse` is much faster on Hermes than Drizzle's mapping of every value.
 */
export async function getExportedRecords(
  executor: Executor,
  projectId: string,
): Promise<ExportedRecords> {
  const columns = sql.raw(Object.values(JSON_EXPRESSIONS).join(", "))
  const [row] = await executor.values<string[]>(
    sql`select ${columns} from projects where id = ${projectId}`,
  )
  if (!row) throw new Error(`No project has projectId ${projectId}`)

  const names = Object.keys(JSON_EXPRESSIONS)
  const entries = row.map((json, index) => [names[index], JSON.parse(json) as unknown])
  return Object.fromEntries(entries) as ExportedRecords
}
