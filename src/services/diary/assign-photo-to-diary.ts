import type { Transaction } from "@/database/database"
import { reassignAttachment } from "@/database/repositories/attachment-repository"
import { listDiaryEntries } from "@/database/repositories/diary-list-repository"
import { linkPhotoToDraft } from "@/database/repositories/draft-repository"
import type { Attachment } from "@/domain/entities/attachment"

/**
 * Moves a standalone photo to the newest unsigned entry of `date` and returns that entry's id.
 * Without such an entry it links the photo to the draft of a new entry and returns null.
 */
export async function assignPhotoToDiary(
  transaction: Transaction,
  photo: Pick<Attachment, "id" | "projectId">,
  date: string,
): Promise<string | null> {
  const { projectId } = photo
  const dateRange = { startDate: date, endDate: date }
  const entries = await listDiaryEntries(transaction.executor, projectId, dateRange)
  const entry = entries.findLast(({ signedAt }) => signedAt === null)
  if (entry === undefined) {
    await linkPhotoToDraft(transaction, "diary", photo)
    return null
  }

  await reassignAttachment(transaction, photo.id, {
    projectId,
    ownerType: "diary",
    ownerId: entry.id,
    kind: "photo",
    draftKey: null,
  })
  return entry.id
}
