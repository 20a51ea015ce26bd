import { and, eq, getTableColumns, inArray, isNull, sql, type SQL } from "drizzle-orm"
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

type ParentTable = typeof companies | typeof invoices | typeof defects | typeof diaryEntries

/** Returns the project with all its child rows, except drafts and their attachments. */
export async function getExportedRecords(
  executor: Executor,
  projectId: string,
): Promise<ExportedRecords> {
  /** Selects the fields of `rowSchema`, in the order in which the rows were inserted. */
  async function selectRows<Schema extends z.ZodObject>(
    table: SQLiteTable & { $inferSelect: z.infer<Schema> },
    rowSchema: Schema,
    condition: SQL | undefined,
  ): Promise<z.infer<Schema>[]> {
    const columns = Object.entries(getTableColumns(table)).filter(
      ([fieldName]) => fieldName in rowSchema.shape,
    )
    const rows = await executor
      .select(Object.fromEntries(columns))
      .from(table)
      .where(condition)
      .orderBy(sql`rowid`)
    return rows as z.infer<Schema>[]
  }

  function selectParentIds(table: ParentTable): SQL {
    return sql`(select ${table.id} from ${table} where ${eq(table.projectId, projectId)})`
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
