import {
  deleteUnsavedPhoto,
  insertUnsavedPhotos,
} from "@/database/repositories/unsaved-photo-repository"
import type { UnsavedPhoto } from "@/domain/attachments/unsaved-photo"
import type { Attachment, AttachmentTarget } from "@/domain/entities/attachment"
import { addDocument, addPhoto } from "@/services/attachments/add-attachment"
import {
  classifyAttachmentError,
  type AttachmentFailure,
} from "@/services/attachments/attachment-error"
import {
  pickDocument,
  pickPhotos,
  runWithPendingTarget,
  type AttachmentSource,
} from "@/services/attachments/pickers"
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

/**
 * Stores each photo in its own transaction, so that one failure does not affect the others. It
 * records them all first, so that the next launch finds those that this process does not store.
 */
export async function addPhotos(
  context: ServiceContext,
  unsavedPhotos: UnsavedPhoto[],
): Promise<PickResult> {
  const result: PickResult = { attachments: [], failures: [] }
  if (unsavedPhotos.length === 0) return result

  const { database } = context
  await ignoreFailure(
    database.runTransaction((transaction) => insertUnsavedPhotos(transaction, unsavedPhotos)),
  )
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
          database.runTransaction((transaction) =>
            deleteUnsavedPhoto(transaction, unsavedPhoto.uri),
          ),
        )
      }
    }
  }
  return result
}

/** Opens a picker and stores its result. Never rejects. */
export async function pickAttachments(
  context: ServiceContext,
  target: AttachmentTarget,
  source: AttachmentSource,
): Promise<PickResult> {
  async function pickAndStore(): Promise<PickResult> {
    if (source === "files") {
      const pickedDocument = await pickDocument(context.adapters)
      const attachments = pickedDocument ? [await addDocument(context, target, pickedDocument)] : []
      return { attachments, failures: [] }
    }
    const photos = await pickPhotos(context.adapters, source)
    const unsavedPhotos = photos.map((photo) => ({ ...photo, target }))
    return addPhotos(context, unsavedPhotos)
  }

  try {
    return await runWithPendingTarget(context, target, pickAndStore)
  } catch (error) {
    return { attachments: [], failures: [{ reason: classifyAttachmentError(error) }] }
  }
}
