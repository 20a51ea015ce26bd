import {
  and,
  asc,
  desc,
  eq,
  getTableColumns,
  gte,
  inArray,
  isNotNull,
  isNull,
  ne,
  sql,
  type SQL,
} from "drizzle-orm"

import type { Executor } from "@/database/database"
import type { RowRange, RowSource } from "@/database/row-source"
import { attachments } from "@/database/schema/attachments"
import { defects } from "@/database/schema/defects"
import { diaryEntries } from "@/database/schema/diary"
import { costItems, invoices } from "@/database/schema/finances"
import { isInList } from "@/database/sql-expressions"
import { isPhoto, type DocumentFilter, type PhotoSelection } from "@/domain/attachments/photo"
import { addCalendarDays, parseCalendarDate } from "@/domain/calendar-date"
import {
  getAttachmentDate,
  type AttachmentDetails,
  type PhotoDetails,
} from "@/domain/documents/attachment-details"
import {
  buildGridLines,
  calculateBlockPadding,
  type GridBlock,
} from "@/domain/documents/document-grid"
import type { Attachment } from "@/domain/entities/attachment"
import { groupByKey } from "@/domain/group-by-key"

type Condition = SQL | undefined

/** The viewer pages through this many of a project's photos on each side of the opened one. */
const ADJACENT_PHOTO_COUNT = 100

/** Matches the expression in the index `documents_by_time`. */
const DOCUMENT_TIME = sql`coalesce(${attachments.takenAt}, ${attachments.createdAt})`
const NEWEST_FIRST = [desc(DOCUMENT_TIME), desc(attachments.sortIndex)]

function buildFilterCondition({ projectId, kind }: DocumentFilter): Condition {
  return and(
    eq(attachments.projectId, projectId),
    isNull(attachments.draftKey),
    // The literal lets SQLite choose the partial index.
    ne(attachments.ownerType, sql`'drawing'`),
    kind === "all" ? undefined : eq(attachments.kind, kind),
  )
}

async function listDetails(
  executor: Executor,
  condition: Condition,
  order: SQL[],
): Promise<AttachmentDetails[]> {
  return executor
    .select({
      ...getTableColumns(attachments),
      invoiceNumber: invoices.number,
      costTitle: costItems.title,
      defectNumber: defects.number,
      defectTitle: defects.title,
      diaryDate: diaryEntries.date,
      diarySignedAt: diaryEntries.signedAt,
    })
    .from(attachments)
    .leftJoin(invoices, eq(invoices.id, attachments.ownerId))
    .leftJoin(costItems, eq(costItems.id, attachments.ownerId))
    .leftJoin(defects, eq(defects.id, attachments.ownerId))
    .leftJoin(diaryEntries, eq(diaryEntries.id, attachments.ownerId))
    .where(condition)
    .orderBy(...order)
}

function listNewest(
  executor: Executor,
  condition: Condition,
  { offset, limit }: RowRange,
): Promise<AttachmentDetails[]> {
  // Paging in a subquery spares the skipped rows their joins.
  const pageIds = executor
    .select({ id: attachments.id })
    .from(attachments)
    .where(condition)
    .orderBy(...NEWEST_FIRST)
    .limit(limit)
    .offset(offset)
  return listDetails(executor, inArray(attachments.id, pageIds), NEWEST_FIRST)
}

/** Returns the attachment with its index among those that match `condition`, newest first. */
async function findPosition(
  executor: Executor,
  condition: Condition,
  attachmentId: string,
): Promise<{ attachment: Attachment; index: number } | null> {
  const [attachment] = await executor
    .select()
    .from(attachments)
    .where(and(condition, eq(attachments.id, attachmentId)))
  if (attachment === undefined) return null

  const sortKey = [attachment.takenAt ?? attachment.createdAt, attachment.sortIndex]
  const isNewer = sql`(${DOCUMENT_TIME}, ${attachments.sortIndex}) > ${sortKey}`
  return { attachment, index: await executor.$count(attachments, and(condition, isNewer)) }
}

/** Returns the index of the newest attachment that shares the local day of `attachment`. */
async function getDayStartIndex(
  executor: Executor,
  condition: Condition,
  attachment: Attachment,
): Promise<number> {
  const nextDayAt = parseCalendarDate(addCalendarDays(getAttachmentDate(attachment), 1))
  return executor.$count(attachments, and(condition, gte(DOCUMENT_TIME, nextDayAt.toISOString())))
}

/**
 * The project's attachments, newest first, without those of drafts and the images of plans. The line
 * of `targetAttachmentId` is the first of its row, so that scrolling to the row shows it.
 */
export function createDocumentRowSource(
  filter: DocumentFilter,
  columnCount: number,
  targetAttachmentId?: string,
): RowSource<GridBlock<AttachmentDetails>> {
  const condition = buildFilterCondition(filter)

  async function findLineStartIndex(
    executor: Executor,
    attachmentId: string,
  ): Promise<number | null> {
    const position = await findPosition(executor, condition, attachmentId)
    if (position === null) return null
    const dayStartIndex = await getDayStartIndex(executor, condition, position.attachment)
    return position.index - ((position.index - dayStartIndex) % columnCount)
  }

  async function getPadding(executor: Executor): Promise<number> {
    if (targetAttachmentId === undefined) return 0
    const lineStartIndex = await findLineStartIndex(executor, targetAttachmentId)
    return calculateBlockPadding(lineStartIndex ?? 0, columnCount)
  }

  function calculateRowIndex(lineStartIndex: number, padding: number): number {
    return Math.floor((padding + lineStartIndex) / columnCount)
  }

  return {
    async countRows(executor) {
      const padding = await getPadding(executor)
      const itemCount = await executor.$count(attachments, condition)
      return Math.ceil((padding + itemCount) / columnCount)
    },

    async listRows(executor, { offset, limit }) {
      const padding = await getPadding(executor)
      const index = Math.max(offset * columnCount - padding, 0)
      // The last block's line can end in the block after it.
      const itemRange = { offset: index, limit: (limit + 1) * columnCount }
      const items = await listNewest(executor, condition, itemRange)
      if (items[0] === undefined) return []

      const indexInDay = index - (await getDayStartIndex(executor, condition, items[0]))
      const lines = buildGridLines(items, { index, indexInDay }, columnCount)
      const blocks = groupByKey(lines, ({ startIndex }) => calculateRowIndex(startIndex, padding))
      return Array.from(
        { length: limit },
        (_, pageRowIndex) => blocks.get(offset + pageRowIndex) ?? [],
      )
    },

    async findRowIndex(executor, attachmentId) {
      const lineStartIndex = await findLineStartIndex(executor, attachmentId)
      if (lineStartIndex === null) return null
      return calculateRowIndex(lineStartIndex, await getPadding(executor))
    },
  }
}

function listDetailsById(
  executor: Executor,
  attachmentIds: string[],
): Promise<AttachmentDetails[]> {
  return listDetails(executor, isInList(attachments.id, attachmentIds), [
    asc(attachments.sortIndex),
  ])
}

export async function findAttachmentDetails(
  executor: Executor,
  attachmentId: string,
): Promise<AttachmentDetails | null> {
  const [attachment] = await listDetailsById(executor, [attachmentId])
  return attachment ?? null
}

export async function listSelectedPhotos(
  executor: Executor,
  selection: PhotoSelection,
): Promise<PhotoDetails[]> {
  if ("attachmentIds" in selection) {
    return (await listDetailsById(executor, selection.attachmentIds)).filter(isPhoto)
  }

  const condition = and(
    buildFilterCondition(selection.documentFilter),
    isNotNull(attachments.thumbnailUri),
  )
  const position = await findPosition(executor, condition, selection.initialAttachmentId)
  if (position === null) return []
  const offset = Math.max(position.index - ADJACENT_PHOTO_COUNT, 0)
  const limit = position.index - offset + 1 + ADJACENT_PHOTO_COUNT
  return (await listNewest(executor, condition, { offset, limit })).filter(isPhoto)
}
