import { eq } from "drizzle-orm"

import type { Executor, Transaction } from "@/database/database"
import { deleteAttachments } from "@/database/repositories/attachment-repository"
import { attachments } from "@/database/schema/attachments"
import { drafts } from "@/database/schema/drafts"
import type { Draft } from "@/domain/entities/draft"

export async function findDraft(executor: Executor, draftKey: string): Promise<Draft | null> {
  const [draft] = await executor.select().from(drafts).where(eq(drafts.key, draftKey))
  return draft ?? null
}

export async function saveDraft({ executor }: Transaction, draft: Draft): Promise<void> {
  await executor.insert(drafts).values(draft).onConflictDoUpdate({ target: drafts.key, set: draft })
}

/** Deletes the draft and the attachments that were added to it. */
export async function deleteDraft({ executor }: Transaction, draftKey: string): Promise<void> {
  await executor.delete(drafts).where(eq(drafts.key, draftKey))
}

/** Applies the draft's attachment changes to the saved record `ownerId`, then deletes the draft. */
export async function commitDraft(
  transaction: Transaction,
  draft: Pick<Draft, "key" | "removedAttachmentIds">,
  ownerId: string,
): Promise<void> {
  await deleteAttachments(transaction, draft.removedAttachmentIds)
  await transaction.executor
    .update(attachments)
    .set({ ownerId, draftKey: null })
    .where(eq(attachments.draftKey, draft.key))
  await deleteDraft(transaction, draft.key)
}
