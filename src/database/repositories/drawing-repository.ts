import { and, eq, type SQL } from "drizzle-orm"

import type { Executor, Transaction } from "@/database/database"
import {
  insertAttachment,
  type AttachmentContent,
} from "@/database/repositories/attachment-repository"
import { attachments } from "@/database/schema/attachments"
import { drawings } from "@/database/schema/defects"
import { isInList } from "@/database/sql-expressions"
import type { DrawingWithImage } from "@/domain/drawings/drawing-image"
import type { Drawing } from "@/domain/entities/drawing"
import { buildRecordSearchText } from "@/domain/search/searchable-fields"

export type DrawingInput = Omit<Drawing, "id" | "createdAt">

async function selectDrawings(executor: Executor, condition: SQL): Promise<DrawingWithImage[]> {
  const rows = await executor
    .select({ drawing: drawings, image: attachments })
    .from(drawings)
    .leftJoin(
      attachments,
      and(eq(attachments.ownerId, drawings.id), eq(attachments.ownerType, "drawing")),
    )
    .where(condition)
    .orderBy(attachments.sortIndex)
  return rows.map(({ drawing, image }) => ({ ...drawing, image }))
}

/** Returns the project's drawings in the order of addition. */
export function listDrawings(executor: Executor, projectId: string): Promise<DrawingWithImage[]> {
  return selectDrawings(executor, eq(drawings.projectId, projectId))
}

export function listDrawingsByIds(
  executor: Executor,
  drawingIds: string[],
): Promise<DrawingWithImage[]> {
  return selectDrawings(executor, isInList(drawings.id, drawingIds))
}

export async function findDrawing(
  executor: Executor,
  drawingId: string,
): Promise<DrawingWithImage | null> {
  const [drawing] = await selectDrawings(executor, eq(drawings.id, drawingId))
  return drawing ?? null
}

/** Inserts the drawing and the attachment row of its staged image. Returns the drawing's id. */
export async function insertDrawing(
  transaction: Transaction,
  input: DrawingInput,
  image: AttachmentContent,
): Promise<string> {
  const id = transaction.createUuid()
  await transaction.executor.insert(drawings).values({
    ...input,
    id,
    createdAt: transaction.startedAt,
    searchText: buildRecordSearchText("drawing", input),
  })
  await insertAttachment(
    transaction,
    {
      projectId: input.projectId,
      ownerType: "drawing",
      ownerId: id,
      kind: "document",
      draftKey: null,
    },
    image,
  )
  return id
}

export async function renameDrawing(
  { executor }: Transaction,
  drawingId: string,
  title: string,
): Promise<void> {
  await executor
    .update(drawings)
    .set({ title, searchText: buildRecordSearchText("drawing", { title }) })
    .where(eq(drawings.id, drawingId))
}

/** Deletes the drawing's image and pins too. Its defects and its original file remain. */
export async function deleteDrawing({ executor }: Transaction, drawingId: string): Promise<void> {
  await executor.delete(drawings).where(eq(drawings.id, drawingId))
}
