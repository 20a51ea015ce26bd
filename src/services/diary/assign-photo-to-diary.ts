import type { Transaction } from "@/database/database"
import { reassignAttachment } from "@/database/repositories/attachment-repository"
import { listDiaryEntries } from "@/database/repositories/diary-list-repository"
import { findDraft, saveDraft } from "@/database/repositories/draft-repository"
import { buildDraftKey, hasChangedValues } from "@/domain/drafts"
import type { Attachment } from "@/domain/entities/attachment"
import type { DraftIdentity } from "@/domain/entities/draft"

/** Returns the key of the project's draft of a new entry, and creates that draft if necessary. */
async function prepareNewEntryDraft(transaction: Transaction, projectId: string): Promise<string> {
  const identity: DraftIdentity = { formName: "diary", projectId, recordId: null }
  const key = buildDraftKey(identity)
  const draft = await findDraft(transaction.executor, key)
  // An unedited draft is overwritten, because it holds the default date of the day it was opened.
  if (draft === null || !hasChangedValues(draft.baseValues, draft.editedValues)) {
    const emptyContent = { baseValues: {}, editedValues: {}, removedAttachmentIds: [] }
    await saveDraft(transaction, { ...identity, ...emptyContent, key })
  }
  return key
}

/**
 * Moves a stored photo to the newest unsigned entry of `date` and returns that entry's id. Without
 * such an entry it moves the photo to the draft of a new entry and returns null.
 */
export async function assignPhotoToDiary(
  transaction: Transaction,
  { id: attachmentId, projectId }: Pick<Attachment, "id" | "projectId">,
  date: string,
): Promise<string | null> {
  const dateRange = { startDate: date, endDate: date }
  const entries = await listDiaryEntries(transaction.executor, projectId, dateRange)
  const ownerId = entries.findLast(({ signedAt }) => signedAt === null)?.id ?? null
  const draftKey = ownerId === null ? await prepareNewEntryDraft(transaction, projectId) : null
  await reassignAttachment(transaction, attachmentId, {
    projectId,
    ownerType: "diary",
    ownerId,
    kind: "photo",
    draftKey,
  })
  return ownerId
}
