import type { Transaction } from "@/database/database"
import {
  listDraftAttachments,
  reassignAttachment,
} from "@/database/repositories/attachment-repository"
import { listDiaryEntries } from "@/database/repositories/diary-list-repository"
import {
  deleteDraft,
  hasDraftContent,
  linkPhotoToDraft,
} from "@/database/repositories/draft-repository"
import { buildDraftKey } from "@/domain/drafts"
import type { Attachment } from "@/domain/entities/attachment"
import type { PhotoFormName } from "@/domain/entities/draft"
import { buildStandaloneTarget } from "@/domain/standalone-target"

export interface PhotoAssignment {
  formName: PhotoFormName
  /** What becomes of an earlier draft of that form. */
  draftResolution?: "continue" | "discard"
}

export type AssignmentResult = "added_to_diary_entry" | "linked_to_draft" | "needs_draft_resolution"

/** Moves the photo to the newest unsigned entry of `date`. Returns false when there is none. */
async function addPhotoToDiaryEntry(
  transaction: Transaction,
  { id, projectId }: Attachment,
  date: string,
): Promise<boolean> {
  const dateRange = { startDate: date, endDate: date }
  const entries = await listDiaryEntries(transaction.executor, projectId, dateRange)
  const entry = entries.findLast(({ signedAt }) => signedAt === null)
  if (entry === undefined) return false

  await reassignAttachment(transaction, id, {
    projectId,
    ownerType: "diary",
    ownerId: entry.id,
    kind: "photo",
    draftKey: null,
  })
  return true
}

/** The user does not see the draft while discarding it, so its attachments become standalone. */
async function discardDraftValues(transaction: Transaction, draftKey: string): Promise<void> {
  const attachments = await listDraftAttachments(transaction.executor, draftKey)
  for (const { id, projectId, kind } of attachments) {
    const target = buildStandaloneTarget(projectId, kind === "photo" ? "photo" : "document")
    await reassignAttachment(transaction, id, target)
  }
  await deleteDraft(transaction, draftKey)
}

/** Gives a standalone photo to today's diary entry or to the draft of a new record. */
export async function assignCapturedPhoto(
  transaction: Transaction,
  photo: Attachment,
  { formName, draftResolution }: PhotoAssignment,
  today: string,
): Promise<AssignmentResult> {
  if (formName === "diary" && (await addPhotoToDiaryEntry(transaction, photo, today))) {
    return "added_to_diary_entry"
  }

  const draftKey = buildDraftKey({ formName, projectId: photo.projectId, recordId: null })
  if (draftResolution === undefined && (await hasDraftContent(transaction.executor, draftKey))) {
    return "needs_draft_resolution"
  }
  if (draftResolution === "discard") await discardDraftValues(transaction, draftKey)
  await linkPhotoToDraft(transaction, formName, photo)
  return "linked_to_draft"
}
