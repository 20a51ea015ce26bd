import { and, between, desc, eq, lte, sql, type SQL } from "drizzle-orm"

import type { Executor } from "@/database/database"
import { listOwnerAttachments } from "@/database/repositories/attachment-repository"
import type { RowRange, RowSource } from "@/database/row-source"
import { companies } from "@/database/schema/companies"
import { diaryAdditions, diaryAttendances, diaryEntries } from "@/database/schema/diary"
import { isInList } from "@/database/sql-expressions"
import type {
  DiaryAttendanceInput,
  DiaryEntry,
  DiaryEntryDetails,
} from "@/domain/entities/diary-entry"
import { groupByKey } from "@/domain/group-by-key"

const CHRONOLOGICAL_ORDER = [diaryEntries.date, diaryEntries.createdAt, diaryEntries.id]

/** Loads the child rows of all `entries` with three queries. */
async function loadDetails(
  executor: Executor,
  entries: DiaryEntry[],
): Promise<DiaryEntryDetails[]> {
  if (entries.length === 0) return []
  const entryIds = entries.map(({ id }) => id)
  const attendances = await executor
    .select()
    .from(diaryAttendances)
    .where(isInList(diaryAttendances.diaryEntryId, entryIds))
    .orderBy(diaryAttendances.sortIndex)
  const additions = await executor
    .select()
    .from(diaryAdditions)
    .where(isInList(diaryAdditions.diaryEntryId, entryIds))
    .orderBy(diaryAdditions.sortIndex)
  const attachments = await listOwnerAttachments(executor, entryIds)

  const attendancesByEntryId = groupByKey(attendances, (row) => row.diaryEntryId)
  const additionsByEntryId = groupByKey(additions, (row) => row.diaryEntryId)
  const attachmentsByEntryId = groupByKey(attachments, (row) => row.ownerId)
  return entries.map((entry) => ({
    ...entry,
    attendances: attendancesByEntryId.get(entry.id) ?? [],
    additions: additionsByEntryId.get(entry.id) ?? [],
    attachments: attachmentsByEntryId.get(entry.id) ?? [],
  }))
}

async function listNewestEntries(
  executor: Executor,
  condition: SQL | undefined,
  { offset, limit }: RowRange,
): Promise<DiaryEntryDetails[]> {
  const entries = await executor
    .select()
    .from(diaryEntries)
    .where(condition)
    .orderBy(...CHRONOLOGICAL_ORDER.map(desc))
    .limit(limit)
    .offset(offset)
  return loadDetails(executor, entries)
}

export async function findDiaryEntry(
  executor: Executor,
  diaryEntryId: string,
): Promise<DiaryEntryDetails | null> {
  const rows = await executor.select().from(diaryEntries).where(eq(diaryEntries.id, diaryEntryId))
  const [entry] = await loadDetails(executor, rows)
  return entry ?? null
}

/** Returns the newest entry that is dated `date` or earlier. */
export async function findLastDiaryEntry(
  executor: Executor,
  projectId: string,
  date: string,
): Promise<DiaryEntryDetails | null> {
  const condition = and(eq(diaryEntries.projectId, projectId), lte(diaryEntries.date, date))
  const [entry] = await listNewestEntries(executor, condition, { offset: 0, limit: 1 })
  return entry ?? null
}

/** Returns the entry's attendances under today's company names, without deleted companies. */
export async function listCurrentAttendances(
  executor: Executor,
  diaryEntryId: string,
): Promise<DiaryAttendanceInput[]> {
  return executor
    .select({
      companyId: companies.id,
      companyName: companies.name,
      workerCount: diaryAttendances.workerCount,
    })
    .from(diaryAttendances)
    .innerJoin(companies, eq(companies.id, diaryAttendances.companyId))
    .where(eq(diaryAttendances.diaryEntryId, diaryEntryId))
    .orderBy(diaryAttendances.sortIndex)
}

/** Returns the project's entries, oldest first. `dateRange` includes both of its days. */
export async function listDiaryEntries(
  executor: Executor,
  projectId: string,
  dateRange?: { startDate: string; endDate: string },
): Promise<DiaryEntryDetails[]> {
  const isInRange = dateRange && between(diaryEntries.date, dateRange.startDate, dateRange.endDate)
  const entries = await executor
    .select()
    .from(diaryEntries)
    .where(and(eq(diaryEntries.projectId, projectId), isInRange))
    .orderBy(...CHRONOLOGICAL_ORDER)
  return loadDetails(executor, entries)
}

/** The project's entries, newest first. */
export function createDiaryRowSource(projectId: string): RowSource<DiaryEntryDetails> {
  const isInProject = eq(diaryEntries.projectId, projectId)
  return {
    countRows: async (executor) => executor.$count(diaryEntries, isInProject),
    listRows: (executor, range) => listNewestEntries(executor, isInProject, range),
    async findRowIndex(executor, diaryEntryId) {
      const [entry] = await executor
        .select()
        .from(diaryEntries)
        .where(and(isInProject, eq(diaryEntries.id, diaryEntryId)))
      if (entry === undefined) return null
      const isNewer = sql`${CHRONOLOGICAL_ORDER} > ${[entry.date, entry.createdAt, entry.id]}`
      return executor.$count(diaryEntries, and(isInProject, isNewer))
    },
  }
}
