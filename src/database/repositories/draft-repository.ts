import { and, eq, type SQL } from "drizzle-orm"

import type { Executor, Transaction } from "@/database/database"
import {
  deleteAttachments,
  listDraftAttachments,
} from "@/database/repositories/attachment-repository"
import { attachments } from "@/database/schema/attachments"
import { drafts } from "@/database/schema/drafts"
import { isInList } from "@/database/sql-expressions"
import { buildDraftKey, hasChangedValues } from "@/domain/drafts"
import type { Attachment, AttachmentKind } from "@/domain/entities/attachment"
import { PHOTO_FORM_NAMES, type Draft, type PhotoFormName } from "@/domain/entities/draft"

type StoredDraft = typeof drafts.$inferSelect

const LINKED_PHOTO_KINDS: Record<PhotoFormName, AttachmentKind> = {
  defect: "photo",
  diary: "photo",
  invoice: "receipt",
  cost: "receipt",
}

export async function findDraft(executor: Executor, draftKey: string): Promise<StoredDraft | null> {
  const [draft] = await executor.select().from(drafts).where(eq(drafts.key, draftKey))
  return draft ?? null
}

/** Returns true when the draft holds an edit, an attachment or a linked photo. */
export async function hasDraftContent(executor: Executor, draftKey: string): Promise<boolean> {
  const draft = await findDraft(executor, draftKey)
  if (draft === null) return false
  const unsavedAttachments = await listUnsavedAttachments(executor, draftKey)
  return unsavedAttachments.length > 0 || hasChangedValues(draft.baseValues, draft.editedValues)
}

/** Returns the id of a photo of the record `ownerId` whose markup has unsaved changes. */
export async function findMarkupDraftPhotoId(
  executor: Executor,
  ownerId: string,
): Promise<string | null> {
  const rows = await executor
    .select({
      photoId: attachments.id,
      baseValues: drafts.baseValues,
      editedValues: drafts.editedValues,
    })
    .from(attachments)
    .innerJoin(drafts, and(eq(drafts.recordId, attachments.id), eq(drafts.formName, "markup")))
    .where(eq(attachments.ownerId, ownerId))
  return rows.find((row) => hasChangedValues(row.baseValues, row.editedValues))?.photoId ?? null
}

/** Keeps the linked photos of an existing draft. */
export async function saveDraft({ executor }: Transaction, draft: Draft): Promise<void> {
  await executor.insert(drafts).values(draft).onConflictDoUpdate({ target: drafts.key, set: draft })
}

/** Deletes the draft and the attachments that were added to it. Its linked photos remain. */
export async function deleteDraft({ executor }: Transaction, draftKey: string): Promise<void> {
  await executor.delete(drafts).where(eq(drafts.key, draftKey))
}

/**
 * Adds a standalone photo to the draft of a new record and keeps the draft's edits. The photo stays
 * standalone until the form is saved, so it is still exported and survives discarding the draft.
 */
export async function linkPhotoToDraft(
  transaction: Transaction,
  formName: PhotoFormName,
  { id: photoId, projectId }: Pick<Attachment, "id" | "projectId">,
): Promise<void> {
  const identity = { formName, projectId, recordId: null }
  const key = buildDraftKey(identity)
  const draft = await findDraft(transaction.executor, key)
  // An unedited draft is reset, because it holds the default dates of the day it was opened.
  if (draft === null || !hasChangedValues(draft.baseValues, draft.editedValues)) {
    const emptyContent = { baseValues: {}, editedValues: {}, removedAttachmentIds: [] }
    await saveDraft(transaction, { ...identity, ...emptyContent, key })
  }
  await transaction.executor
    .update(drafts)
    .set({ linkedPhotoIds: [...(draft?.linkedPhotoIds ?? []), photoId] })
    .where(eq(drafts.key, key))
}

function buildLinkedPhotoCondition({ linkedPhotoIds }: StoredDraft): SQL | undefined {
  return and(isInList(attachments.id, linkedPhotoIds), eq(attachments.ownerType, "project"))
}

export async function listLinkedPhotos(
  executor: Executor,
  draftKey: string,
): Promise<Attachment[]> {
  const draft = await findDraft(executor, draftKey)
  if (!draft?.linkedPhotoIds.length) return []
  return executor.select().from(attachments).where(buildLinkedPhotoCondition(draft))
}

/** Returns the linked photos and the added attachments, in the order of addition. */
export async function listUnsavedAttachments(
  executor: Executor,
  draftKey: string,
): Promise<Attachment[]> {
  const linkedPhotos = await listLinkedPhotos(executor, draftKey)
  const addedAttachments = await listDraftAttachments(executor, draftKey)
  return [...linkedPhotos, ...addedAttachments].sort(
    (first, second) => first.sortIndex - second.sortIndex,
  )
}

async function assignLinkedPhotos(
  { executor }: Transaction,
  draftKey: string,
  ownerId: string,
): Promise<void> {
  const draft = await findDraft(executor, draftKey)
  const ownerType = PHOTO_FORM_NAMES.find((formName) => formName === draft?.formName)
  if (!draft?.linkedPhotoIds.length || ownerType === undefined) return
  await executor
    .update(attachments)
    .set({ ownerType, ownerId, kind: LINKED_PHOTO_KINDS[ownerType] })
    .where(buildLinkedPhotoCondition(draft))
}

/** Applies the draft's attachment changes to the saved record `ownerId`, then deletes the draft. */
export async function commitDraft(
  transaction: Transaction,
  draft: Pick<Draft, "key" | "removedAttachmentIds">,
  ownerId: string,
): Promise<void> {
  await deleteAttachments(transaction, draft.removedAttachmentIds)
  await assignLinkedPhotos(transaction, draft.key, ownerId)
  await transaction.executor
    .update(attachments)
    .set({ ownerId, draftKey: null })
    .where(eq(attachments.draftKey, draft.key))
  await deleteDraft(transaction, draft.key)
}
