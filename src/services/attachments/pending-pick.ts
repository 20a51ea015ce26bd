import type { Executor } from "@/database/database"
import { findDraft } from "@/database/repositories/draft-repository"
import { getSettings, updateSettings } from "@/database/repositories/settings-repository"
import {
  insertUnsavedPhotos,
  listUnsavedPhotos,
} from "@/database/repositories/unsaved-photo-repository"
import { PICKER_DIRECTORY } from "@/device/photo-picker"
import type { UnsavedPhoto } from "@/domain/attachments/unsaved-photo"
import type { AttachmentTarget } from "@/domain/entities/attachment"
import { buildStandaloneTarget } from "@/domain/standalone-target"
import { ignoreFailure } from "@/services/ignore-failure"
import type { ServiceContext } from "@/services/service-context"

// Until a picked photo is stored, it has a row in `unsaved_photos` or its target is still pending.
// Either lets the next launch find it.

/** Returns the target of an unfinished pick. It is standalone when its draft is gone. */
export async function findPendingTarget(executor: Executor): Promise<AttachmentTarget | null> {
  const { pendingPhotoTarget: target } = await getSettings(executor)
  if (target === null) return null
  const hasDraft = target.draftKey !== null && (await findDraft(executor, target.draftKey)) !== null
  return hasDraft ? target : buildStandaloneTarget(target.projectId, "photo")
}

/** Returns the picker's files without a row, which process death or a full database left behind. */
export async function listUnrecordedPhotos(
  { database, adapters: { fileStore } }: ServiceContext,
  target: AttachmentTarget,
): Promise<UnsavedPhoto[]> {
  const directoryUri = fileStore.cacheDirectoryUri + PICKER_DIRECTORY
  const recordedPhotos = await database.runRead((executor) =>
    listUnsavedPhotos(executor, directoryUri),
  )
  const photos: UnsavedPhoto[] = []
  for (const fileName of await fileStore.listFileNames(directoryUri)) {
    const uri = directoryUri + fileName
    const isRecorded = recordedPhotos.some((photo) => photo.uri === uri)
    // Android creates an empty file before it opens the camera.
    const isEmpty = (await fileStore.getFileSizeBytes(uri)) === 0
    if (!isRecorded && !isEmpty) photos.push({ uri, takenAt: null, target })
  }
  return photos
}

/** Records `photos` and clears the pending target, in one transaction. */
export function finishPick({ database }: ServiceContext, photos: UnsavedPhoto[]): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await insertUnsavedPhotos(transaction, photos)
    await updateSettings(transaction, { pendingPhotoTarget: null })
  })
}

/** Makes `target` the pending target, after recording the photos of an unfinished earlier pick. */
export async function startPick(context: ServiceContext, target: AttachmentTarget): Promise<void> {
  const earlierTarget = await context.database.runRead(findPendingTarget)
  if (earlierTarget !== null) {
    await finishPick(context, await listUnrecordedPhotos(context, earlierTarget))
  }
  await context.database.runTransaction((transaction) =>
    updateSettings(transaction, { pendingPhotoTarget: target }),
  )
}

/** Keeps `target` pending while `callback` runs. */
export async function runWithPendingTarget<Result>(
  context: ServiceContext,
  target: AttachmentTarget,
  callback: () => Promise<Result>,
): Promise<Result> {
  await startPick(context, target)
  try {
    return await callback()
  } finally {
    await ignoreFailure(finishPick(context, []))
  }
}
