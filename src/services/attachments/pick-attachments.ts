import { deleteUnsavedPhoto } from "@/database/repositories/unsaved-photo-repository"
import type { UnsavedPhoto } from "@/domain/attachments/unsaved-photo"
import type { Attachment, AttachmentTarget } from "@/domain/entities/attachment"
import { addDocument, addPhoto } from "@/services/attachments/add-attachment"
import {
  classifyAttachmentError,
  type AttachmentFailure,
} from "@/services/attachments/attachment-error"
import { finishPick, runWithPendingTarget, startPick } from "@/services/attachments/pending-pick"
import { pickDocument, pickPhotos, type AttachmentSource } from "@/services/attachments/pickers"
import { ignoreFailure } from "@/services/ignore-failure"
import type { ServiceContext } from "@/services/service-context"

export interface PickFailure {
  reason: AttachmentFailure
  /** Set when the write can be retried. */
  unsavedPhoto?: UnsavedPhoto
}

/** Both lists are empty when the user cancelled. */
export interface PickResult {
  attachments: Attachment[]
  /** One entry per file that was not stored, or one for a picker that did not open. */
  failures: PickFailure[]
}

/** Stores each photo in its own transaction, so that one failure does not affect the others. */
export async function addPhotos(
  context: ServiceContext,
  unsavedPhotos: UnsavedPhoto[],
): Promise<PickResult> {
  const result: PickResult = { attachments: [], failures: [] }
  for (const unsavedPhoto of unsavedPhotos) {
    try {
      result.attachments.push(await addPhoto(context, unsavedPhoto.target, unsavedPhoto))
    } catch (error) {
      const reason = classifyAttachmentError(error)
      if (reason === "write_failed") {
        result.failures.push({ reason, unsavedPhoto })
      } else {
        result.failures.push({ reason })
        await ignoreFailure(
          context.database.runTransaction((transaction) =>
            deleteUnsavedPhoto(transaction, unsavedPhoto.uri),
          ),
        )
      }
    }
  }
  return result
}

function pickAndAddDocument(
  context: ServiceContext,
  target: AttachmentTarget,
): Promise<PickResult> {
  return runWithPendingTarget(context, target, async () => {
    const pickedDocument = await pickDocument(context.adapters)
    const attachments = pickedDocument ? [await addDocument(context, target, pickedDocument)] : []
    return { attachments, failures: [] }
  })
}

async function pickAndRecordPhotos(
  context: ServiceContext,
  target: AttachmentTarget,
  source: "camera" | "gallery",
): Promise<UnsavedPhoto[]> {
  await startPick(context, target)
  let unsavedPhotos: UnsavedPhoto[] = []
  try {
    const photos = await pickPhotos(context.adapters, source)
    unsavedPhotos = photos.map((photo) => ({ ...photo, target }))
  } finally {
    await ignoreFailure(finishPick(context, unsavedPhotos))
  }
  return unsavedPhotos
}

/** Opens a picker and stores its result. Never rejects. */
export async function pickAttachments(
  context: ServiceContext,
  target: AttachmentTarget,
  source: AttachmentSource,
): Promise<PickResult> {
  try {
    if (source === "files") return await pickAndAddDocument(context, target)
    return await addPhotos(context, await pickAndRecordPhotos(context, target, source))
  } catch (error) {
    return { attachments: [], failures: [{ reason: classifyAttachmentError(error) }] }
  }
}
