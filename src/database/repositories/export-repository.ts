import { and, eq, getTableColumns, inArray, isNull, sql, type Column, type SQL } from "drizzle-orm"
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

function buildJsonValue(column: Column): string {
  const name = `"${toSnakeCase(column.name)}"`
  if (column.dataType === "boolean") return `json(iif(${name}, 'true', 'false'))`
  if (column.dataType === "json") return `json(${name})`
  // json_object rounds a REAL to 15 digits, whereas quote keeps as many as the value needs.
  return column.getSQLType() === "real" ? `json(lower(quote(${name})))` : name
}

/** Returns the expression of a JSON object with the columns that `rowSchema` has as fields. */
function buildJsonObject(table: SQLiteTable, { shape }: z.ZodObject): SQL {
  const properties = Object.entries(getTableColumns(table))
    .filter(([fieldName]) => fieldName in shape)
    .map(([fieldName, column]) => `'${fieldName}', ${buildJsonValue(column)}`)
  return sql.raw(`json_object(${properties.join(", ")})`)
}

/** Returns the project with all its child rows, except drafts and their attachments. */
export async function getExportedRecords(
  executor: Executor,
  projectId: string,
): Promise<ExportedRecords> {
  /**
   * Returns rows in the order of their insertion. SQLite serializes them, because one native
   * `JSON.parse` is much faster on Hermes than Drizzle's mapping of every value.
   */
  async function selectRows<Schema extends z.ZodObject>(
    table: SQLiteTable & { $inferSelect: z.infer<Schema> },
    rowSchema: Schema,
    condition: SQL | undefined,
  ): Promise<z.infer<Schema>[]> {
    const rows = await executor.values<[json: string]>(
      sql`select ${buildJsonObject(table, rowSchema)} from ${table} where ${condition} order by rowid`,
    )
    return rows.map(([json]) => JSON.parse(json) as z.infer<Schema>)
  }

  function selectParentIds(table: SQLiteTable): SQL {
    return sql`(select id from ${table} where project_id = ${projectId})`
  }

  const { shape } = exportedRecordsSchema
  const [project] = await selectRows(projects, shape.project, eq(projects.id, projectId))
  if (!project) throw new Error(`No project has projectId ${projectId}`)

  const isInProject = sql`project_id = ${projectId}`
  const isInCompany = inArray(sql`company_id`, selectParentIds(companies))
  const isInInvoice = inArray(sql`invoice_id`, selectParentIds(invoices))
  const isInDefect = inArray(sql`defect_id`, selectParentIds(defects))
  const isInEntry = inArray(sql`diary_entry_id`, selectParentIds(diaryEntries))
  const isSavedAttachment = and(isInProject, isNull(attachments.draftKey))

  return {
    project,
    trades: await selectRows(trades, shape.trades.element, isInProject),
    companies: await selectRows(companies, shape.companies.element, isInProject),
    contacts: await selectRows(contacts, shape.contacts.element, isInCompany),
    invoices: await selectRows(invoices, shape.invoices.element, isInProject),
    invoiceVatLines: await selectRows(invoiceVatLines, shape.invoiceVatLines.element, isInInvoice),
    payments: await selectRows(payments, shape.payments.element, isInInvoice),
    costItems: await selectRows(costItems, shape.costItems.element, isInProject),
    defects: await selectRows(defects, shape.defects.element, isInProject),
    defectEvents: await selectRows(defectEvents, shape.defectEvents.element, isInDefect),
    diaryEntries: await selectRows(diaryEntries, shape.diaryEntries.element, isInProject),
    diaryAttendances: await selectRows(diaryAttendances, shape.diaryAttendances.element, isInEntry),
    diaryAdditions: await selectRows(diaryAdditions, shape.diaryAdditions.element, isInEntry),
    schedulePhases: await selectRows(schedulePhases, shape.schedulePhases.element, isInProject),
    attachments: await selectRows(attachments, shape.attachments.element, isSavedAttachment),
    drawings: await selectRows(drawings, shape.drawings.element, isInProject),
    defectPins: await selectRows(defectPins, shape.defectPins.element, isInDefect),
  }
}
