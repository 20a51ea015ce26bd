import { eq, max, or } from "drizzle-orm"

import type { Executor, Transaction } from "@/database/database"
import { attachments } from "@/database/schema/attachments"
import { isInList } from "@/database/sql-expressions"
import { listAttachmentFileUris } from "@/domain/attachment-files"
import type { Attachment, AttachmentTarget } from "@/domain/entities/attachment"
import type { MarkupShape } from "@/domain/entities/markup"
import { buildRecordSearchText } from "@/domain/search/searchable-fields"

/** The columns that describe an attachment's file and thumbnail. */
export type AttachmentContent = Omit<
  Attachment,
  keyof AttachmentTarget | "id" | "defectEventId" | "sortIndex" | "markup" | "createdAt"
>

export async function insertAttachment(
  { executor, startedAt, createUuid }: Transaction,
  target: AttachmentTarget,
  content: AttachmentContent,
): Promise<Attachment> {
  const [lastRow] = await executor
    .select({ sortIndex: max(attachments.sortIndex) })
    .from(attachments)
    .where(eq(attachments.projectId, target.projectId))
  const row = {
    ...target,
    ...content,
    id: createUuid(),
    defectEventId: null,
    sortIndex: (lastRow?.sortIndex ?? -1) + 1,
    markup: [],
    createdAt: startedAt,
    searchText: buildRecordSearchText("attachment", content),
  }
  await executor.insert(attachments).values(row)
  return row
}

export async function findAttachment(
  executor: Executor,
  attachmentId: string,
): Promise<Attachment | null> {
  const [row] = await executor.select().from(attachments).where(eq(attachments.id, attachmentId))
  return row ?? null
}

/** Returns the saved attachments of the given records in the order of addition. */
export async function listOwnerAttachments(
  executor: Executor,
  ownerIds: string[],
): Promise<Attachment[]> {
  return executor
    .select()
    .from(attachments)
    .where(isInList(attachments.ownerId, ownerIds))
    .orderBy(attachments.sortIndex)
}

export async function listDraftAttachments(
  executor: Executor,
  draftKey: string,
): Promise<Attachment[]> {
  return executor
    .select()
    .from(attachments)
    .where(eq(attachments.draftKey, draftKey))
    .orderBy(attachments.sortIndex)
}

/** Returns those of `fileUris` that a row names as its file or thumbnail. */
export async function filterReferencedFileUris(
  executor: Executor,
  fileUris: string[],
): Promise<string[]> {
  const rows = await executor
    .select({ fileUri: attachments.fileUri, thumbnailUri: attachments.thumbnailUri })
    .from(attachments)
    .where(
      or(isInList(attachments.fileUri, fileUris), isInList(attachments.thumbnailUri, fileUris)),
    )
  const referencedUris = new Set(rows.flatMap(listAttachmentFileUris))
  return fileUris.filter((fileUri) => referencedUris.has(fileUri))
}

export async function reassignAttachment(
  { executor }: Transaction,
  attachmentId: string,
  target: AttachmentTarget,
): Promise<void> {
  await executor.update(attachments).set(target).where(eq(attachments.id, attachmentId))
}

export async function setAttachmentTitle(
  { executor }: Transaction,
  { id, originalFileName }: Pick<Attachment, "id" | "originalFileName">,
  title: string | null,
): Promise<void> {
  const searchText = buildRecordSearchText("attachment", { title, originalFileName })
  await executor.update(attachments).set({ title, searchText }).where(eq(attachments.id, id))
}

export async function setAttachmentMarkup(
  { executor }: Transaction,
  attachmentId: string,
  markup: MarkupShape[],
): Promise<void> {
  await executor.update(attachments).set({ markup }).where(eq(attachments.id, attachmentId))
}

export async function deleteAttachments(
  { executor }: Transaction,
  attachmentIds: string[],
): Promise<void> {
  await executor.delete(attachments).where(isInList(attachments.id, attachmentIds))
}
