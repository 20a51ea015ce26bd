import { eq } from "drizzle-orm"
import type { SQLiteInsertValue, SQLiteTable } from "drizzle-orm/sqlite-core"

import type { Transaction } from "@/database/database"
import { attachments } from "@/database/schema/attachments"
import { companies, contacts, trades } from "@/database/schema/companies"
import { defectEvents, defectPins, defects, drawings } from "@/database/schema/defects"
import { diaryAdditions, diaryAttendances, diaryEntries } from "@/database/schema/diary"
import { costItems, invoices, invoiceVatLines, payments } from "@/database/schema/finances"
import { projects } from "@/database/schema/projects"
import { schedulePhases } from "@/database/schema/schedule"
import type { ExportedRecords } from "@/domain/archive/project-records"
import {
  buildRecordSearchText,
  type SearchableEntityName,
  type SearchableRecord,
} from "@/domain/search/searchable-fields"

/** Keeps the widest table far below SQLite's limit of 32,766 parameters per statement. */
const ROWS_PER_STATEMENT = 100

function addSearchText<Name extends SearchableEntityName, Row extends SearchableRecord<Name>>(
  entityName: Name,
  rows: Row[],
): (Row & { searchText: string })[] {
  return rows.map((row) => ({ ...row, searchText: buildRecordSearchText(entityName, row) }))
}

/** Inserts a project and its child rows with their own ids and timestamps, in the given order. */
export async function insertProjectRecords(
  { executor }: Transaction,
  records: ExportedRecords,
  onRowsInserted?: (rowCount: number) => Promise<void>,
): Promise<void> {
  async function insertRows<Table extends SQLiteTable>(
    table: Table,
    rows: SQLiteInsertValue<Table>[],
  ): Promise<void> {
    for (let index = 0; index < rows.length; index += ROWS_PER_STATEMENT) {
      const batch = rows.slice(index, index + ROWS_PER_STATEMENT)
      await executor.insert(table).values(batch)
      await onRowsInserted?.(batch.length)
    }
  }

  const companyRows = addSearchText("company", records.companies).map((company) => ({
    ...company,
    nameSearchText: buildRecordSearchText("companyName", company),
  }))
  const unsignedEntryRows = addSearchText("diaryEntry", records.diaryEntries).map((entry) => ({
    ...entry,
    signature: null,
    signedAt: null,
  }))

  await insertRows(projects, addSearchText("project", [records.project]))
  await insertRows(trades, addSearchText("trade", records.trades))
  await insertRows(companies, companyRows)
  await insertRows(contacts, addSearchText("contact", records.contacts))
  await insertRows(invoices, addSearchText("invoice", records.invoices))
  await insertRows(invoiceVatLines, records.invoiceVatLines)
  await insertRows(payments, records.payments)
  await insertRows(costItems, addSearchText("costItem", records.costItems))
  await insertRows(defects, addSearchText("defect", records.defects))
  await insertRows(defectEvents, addSearchText("defectEvent", records.defectEvents))
  await insertRows(diaryEntries, unsignedEntryRows)
  await insertRows(diaryAttendances, addSearchText("diaryAttendance", records.diaryAttendances))
  await insertRows(diaryAdditions, addSearchText("diaryAddition", records.diaryAdditions))
  await insertRows(schedulePhases, records.schedulePhases)
  await insertRows(drawings, addSearchText("drawing", records.drawings))
  await insertRows(attachments, addSearchText("attachment", records.attachments))
  await insertRows(defectPins, records.defectPins)

  // A signed entry accepts no attendances or attachments, so it is signed after they are inserted.
  for (const { id, signature, signedAt } of records.diaryEntries) {
    if (signature === null && signedAt === null) continue
    await executor.update(diaryEntries).set({ signature, signedAt }).where(eq(diaryEntries.id, id))
  }
}
