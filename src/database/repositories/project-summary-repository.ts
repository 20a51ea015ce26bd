import { and, eq, sql, type SQL } from "drizzle-orm"

import type { Executor } from "@/database/database"
import { IS_OPEN_INVOICE, isOverdueInvoice } from "@/database/invoice-conditions"
import { buildStatusCondition } from "@/database/repositories/defect-conditions"
import { PROJECT_ORDER } from "@/database/repositories/project-repository"
import { attachments } from "@/database/schema/attachments"
import { companies } from "@/database/schema/companies"
import { defects } from "@/database/schema/defects"
import { diaryEntries } from "@/database/schema/diary"
import { costItems, invoices } from "@/database/schema/finances"
import { projects } from "@/database/schema/projects"
import { schedulePhases } from "@/database/schema/schedule"
import type { Project } from "@/domain/entities/project"

export interface ProjectSummary extends Pick<
  Project,
  "id" | "name" | "siteAddress" | "status" | "currency"
> {
  openCents: number
  openDefectCount: number
  overdueInvoiceCount: number
  overdueDefectCount: number
}

/** Returns the figures of every project card in one query. */
export async function listProjectSummaries(
  executor: Executor,
  today: string,
): Promise<ProjectSummary[]> {
  const isOpenInvoice = and(eq(invoices.projectId, projects.id), IS_OPEN_INVOICE)
  const isProjectDefect = eq(defects.projectId, projects.id)
  const isOpenDefect = and(isProjectDefect, buildStatusCondition("unresolved", today))
  const isOverdueDefect = and(isProjectDefect, buildStatusCondition("overdue", today))
  const openCents: SQL<number> = sql`(
    select coalesce(sum(${invoices.openCents}), 0) from ${invoices} where ${isOpenInvoice}
  )`

  return executor
    .select({
      id: projects.id,
      name: projects.name,
      siteAddress: projects.siteAddress,
      status: projects.status,
      currency: projects.currency,
      openCents,
      openDefectCount: executor.$count(defects, isOpenDefect),
      overdueInvoiceCount: executor.$count(invoices, and(isOpenInvoice, isOverdueInvoice(today))),
      overdueDefectCount: executor.$count(defects, isOverdueDefect),
    })
    .from(projects)
    .orderBy(...PROJECT_ORDER)
}

const COUNTED_TABLES = [
  ["invoices", invoices],
  ["costItems", costItems],
  ["defects", defects],
  ["diaryEntries", diaryEntries],
  ["companies", companies],
  ["schedulePhases", schedulePhases],
  ["attachments", attachments],
] as const

export interface RecordCount {
  tableName: (typeof COUNTED_TABLES)[number][0]
  count: number
}

export async function countProjectRecords(
  executor: Executor,
  projectId: string,
): Promise<RecordCount[]> {
  const recordCounts: RecordCount[] = []
  for (const [tableName, table] of COUNTED_TABLES) {
    const count = await executor.$count(table, eq(table.projectId, projectId))
    recordCounts.push({ tableName, count })
  }
  return recordCounts
}
