import { and, asc, desc, eq, getTableColumns, gt, type SQL } from "drizzle-orm"

import type { Executor } from "@/database/database"
import { listOwnerAttachments } from "@/database/repositories/attachment-repository"
import {
  buildDefectCondition,
  type DefectSelection,
} from "@/database/repositories/defect-conditions"
import type { RowRange, RowSource } from "@/database/row-source"
import { companies } from "@/database/schema/companies"
import { defects } from "@/database/schema/defects"
import { EMPTY_DEFECT_FILTER } from "@/domain/defects/defect-filter"
import type { Attachment } from "@/domain/entities/attachment"
import type { Defect } from "@/domain/entities/defect"

const OVERVIEW_ROW_COUNT = 3
const SUGGESTION_SOURCE_ROW_COUNT = 300

export interface DefectListItem extends Omit<Defect, "description"> {
  companyName: string | null
  firstPhoto: Attachment | null
}

export interface DefectOverview {
  unresolvedCount: number
  overdueCount: number
  /** The three with the earliest deadline. */
  overdueDefects: DefectListItem[]
}

export interface DefectSuggestions {
  titles: string[]
  locations: string[]
}

async function selectListItems(
  executor: Executor,
  condition: SQL | undefined,
  order: SQL,
  { offset, limit }: RowRange,
): Promise<DefectListItem[]> {
  const { description, searchText, reminderId, ...columns } = getTableColumns(defects)
  const rows = await executor
    .select({ ...columns, companyName: companies.name })
    .from(defects)
    .leftJoin(companies, eq(companies.id, defects.companyId))
    .where(condition)
    .orderBy(order)
    .limit(limit)
    .offset(offset)
  const photos = await listOwnerAttachments(
    executor,
    rows.map((row) => row.id),
  )
  return rows.map((row) => ({
    ...row,
    firstPhoto: photos.find((photo) => photo.ownerId === row.id) ?? null,
  }))
}

export async function countDefects(
  executor: Executor,
  selection: DefectSelection,
): Promise<number> {
  return executor.$count(defects, buildDefectCondition(selection))
}

/** The selected defects, newest first. */
export function createDefectRowSource(selection: DefectSelection): RowSource<DefectListItem> {
  const condition = buildDefectCondition(selection)
  return {
    countRows: (executor) => countDefects(executor, selection),
    listRows: (executor, range) =>
      selectListItems(executor, condition, desc(defects.number), range),
    async findRowIndex(executor, defectId) {
      const [target] = await executor
        .select({ number: defects.number })
        .from(defects)
        .where(and(eq(defects.id, defectId), condition))
      if (target === undefined) return null
      return executor.$count(defects, and(condition, gt(defects.number, target.number)))
    },
  }
}

export async function getDefectOverview(
  executor: Executor,
  projectId: string,
  today: string,
): Promise<DefectOverview> {
  const unresolved: DefectSelection = {
    projectId,
    today,
    filter: { ...EMPTY_DEFECT_FILTER, status: "unresolved" },
  }
  const overdue: DefectSelection = {
    projectId,
    today,
    filter: { ...EMPTY_DEFECT_FILTER, status: "overdue" },
  }
  return {
    unresolvedCount: await countDefects(executor, unresolved),
    overdueCount: await countDefects(executor, overdue),
    overdueDefects: await selectListItems(
      executor,
      buildDefectCondition(overdue),
      asc(defects.deadline),
      {
        offset: 0,
        limit: OVERVIEW_ROW_COUNT,
      },
    ),
  }
}

/** Returns the distinct titles and locations of the project's latest defects, newest first. */
export async function getDefectSuggestions(
  executor: Executor,
  projectId: string,
): Promise<DefectSuggestions> {
  const rows = await executor
    .select({ title: defects.title, location: defects.location })
    .from(defects)
    .where(eq(defects.projectId, projectId))
    .orderBy(desc(defects.number))
    .limit(SUGGESTION_SOURCE_ROW_COUNT)
  return {
    titles: [...new Set(rows.map((row) => row.title))],
    locations: [...new Set(rows.flatMap((row) => row.location ?? []))],
  }
}
