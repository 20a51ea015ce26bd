import { and, eq, gte, isNotNull, isNull, lte, not, sql, type SQL } from "drizzle-orm"
import type { SQLiteColumn } from "drizzle-orm/sqlite-core"

import type { Executor, Transaction } from "@/database/database"
import {
  HAS_HELD_RETENTION,
  hasAvailableDiscount,
  IS_PAYABLE_INVOICE,
} from "@/database/invoice-conditions"
import type { RowRange, RowSource } from "@/database/row-source"
import { companies } from "@/database/schema/companies"
import { defects } from "@/database/schema/defects"
import { invoices } from "@/database/schema/finances"
import { projects } from "@/database/schema/projects"
import { DEFECT_LABEL, isInList } from "@/database/sql-expressions"
import {
  DEADLINE_KINDS,
  type Deadline,
  type DeadlineKind,
  type DeadlineRange,
  type DeadlineReference,
} from "@/domain/deadlines/deadline"
import { buildReminderId } from "@/domain/deadlines/reminder"

interface DeadlineColumns {
  table: typeof defects | typeof invoices
  date: SQLiteColumn
  title: SQLiteColumn | SQL
  amountCents: SQLiteColumn | SQL
  condition: SQL
}

export interface DeadlineSelection extends DeadlineRange {
  kinds: readonly DeadlineKind[]
  today: string
}

function getDeadlineColumns(today: string): Record<DeadlineKind, DeadlineColumns> {
  const invoiceColumns = { table: invoices, title: invoices.number }
  return {
    defect: {
      table: defects,
      date: defects.deadline,
      title: DEFECT_LABEL,
      amountCents: sql`null`,
      // The literals match the WHERE clause of the partial index.
      condition: sql`${defects.status} in ('open', 'in_progress')`,
    },
    discount: {
      ...invoiceColumns,
      date: invoices.discountDeadline,
      amountCents: invoices.discountCents,
      condition: hasAvailableDiscount(today),
    },
    payment: {
      ...invoiceColumns,
      date: invoices.dueDate,
      amountCents: invoices.openCents,
      condition: IS_PAYABLE_INVOICE,
    },
    retention: {
      ...invoiceColumns,
      date: invoices.retentionDueDate,
      amountCents: invoices.retainedCents,
      condition: HAS_HELD_RETENTION,
    },
  }
}

function isInDateRange(
  date: SQLiteColumn,
  { firstDate, lastDate }: DeadlineRange,
): SQL | undefined {
  return and(
    firstDate ? gte(date, firstDate) : isNotNull(date),
    lastDate ? lte(date, lastDate) : undefined,
  )
}

/** Returns the deadlines of all projects, earliest first. */
export async function listDeadlines(
  executor: Executor,
  { kinds, today, ...dateRange }: DeadlineSelection,
  { offset, limit }: RowRange,
): Promise<Deadline[]> {
  const columnsByKind = getDeadlineColumns(today)
  const selects = kinds.map((kind) => {
    const { table, date, title, amountCents, condition } = columnsByKind[kind]
    return sql`
      select ${kind} as kind, ${table.id} as record_id, ${table}.rowid as row_id, ${date} as date,
        ${title} as title, ${amountCents} as amount_cents, ${table.projectId} as project_id,
        ${table.companyId} as company_id
      from ${table}
      where ${and(condition, isInDateRange(date, dateRange))}`
  })
  const page = sql`(
    ${sql.join(selects, sql` union all `)} order by date, row_id limit ${limit} offset ${offset}
  ) as deadlines`

  return executor
    .select({
      kind: sql<DeadlineKind>`deadlines.kind`,
      recordId: sql<string>`deadlines.record_id`,
      date: sql<string>`deadlines.date`,
      title: sql<string>`deadlines.title`,
      amountCents: sql<number | null>`deadlines.amount_cents`,
      companyName: companies.name,
      projectId: projects.id,
      projectName: projects.name,
      currency: projects.currency,
    })
    .from(page)
    .innerJoin(projects, eq(projects.id, sql`deadlines.project_id`))
    .leftJoin(companies, eq(companies.id, sql`deadlines.company_id`))
    .orderBy(sql`deadlines.date, deadlines.row_id, deadlines.kind`)
}

export function createDeadlineRowSource(
  today: string,
  dateRange: DeadlineRange = {},
): RowSource<Deadline> {
  return {
    async countRows(executor) {
      let rowCount = 0
      for (const { table, date, condition } of Object.values(getDeadlineColumns(today))) {
        rowCount += await executor.$count(table, and(condition, isInDateRange(date, dateRange)))
      }
      return rowCount
    },
    listRows: (executor, range) =>
      listDeadlines(executor, { kinds: DEADLINE_KINDS, today, ...dateRange }, range),
  }
}

/** Returns null when the record has been deleted. */
export async function findDeadlineProjectId(
  executor: Executor,
  { kind, recordId }: DeadlineReference,
): Promise<string | null> {
  const table = kind === "defect" ? defects : invoices
  const [row] = await executor
    .select({ projectId: table.projectId })
    .from(table)
    .where(eq(table.id, recordId))
  return row?.projectId ?? null
}

/** Sets `reminderId` on the given defects and clears it on all others. */
export async function saveDefectReminderIds(
  { executor }: Transaction,
  defectIds: string[],
): Promise<void> {
  const hasReminder = isInList(defects.id, defectIds)
  await executor
    .update(defects)
    .set({ reminderId: null })
    .where(and(isNotNull(defects.reminderId), not(hasReminder)))

  const unmarkedDefects = await executor
    .select({ id: defects.id })
    .from(defects)
    .where(and(hasReminder, isNull(defects.reminderId)))
  for (const { id } of unmarkedDefects) {
    const reminderId = buildReminderId({ kind: "defect", recordId: id })
    await executor.update(defects).set({ reminderId }).where(eq(defects.id, id))
  }
}
