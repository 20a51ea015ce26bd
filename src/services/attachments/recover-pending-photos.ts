import { findDraft } from "@/database/repositories/draft-repository"
import { updateSettings } from "@/database/repositories/settings-repository"
import {
  deleteAllUnsavedPhotos,
  insertUnsavedPhotos,
  listUnsavedPhotos,
} from "@/database/repositories/unsaved-photo-repository"
import type { FileStore } from "@/device/file-store"
import { PICKER_DIRECTORY, type PickedPhoto } from "@/device/photo-picker"
import type { UnsavedPhoto } from "@/domain/attachments/unsaved-photo"
import type { AttachmentTarget } from "@/domain/entities/attachment"
import { buildStandaloneTarget } from "@/domain/standalone-target"
import { addPhotos, type PickFailure } from "@/services/attachments/pick-attachments"
import { ignoreFailure } from "@/services/ignore-failure"
import type { ServiceContext } from "@/services/service-context"

function buildRetryableFailure(unsavedPhoto: UnsavedPhoto): PickFailure {
  return { reason: "write_failed", unsavedPhoto }
}

async function deletePickerFiles(fileStore: FileStore): Promise<void> {
  await ignoreFailure(fileStore.deleteDirectory(fileStore.cacheDirectoryUri + PICKER_DIRECTORY))
}

/** Returns the picker's other files. A photo has no row when the database was full too. */
async function listUnrecordedPhotos(
  fileStore: FileStore,
  knownPhotos: PickedPhoto[],
): Promise<PickedPhoto[]> {
  const directoryUri = fileStore.cacheDirectoryUri + PICKER_DIRECTORY
  const fileNames = await fileStore.listFileNames(directoryUri)
  return fileNames
    .filter((fileName) => !knownPhotos.some(({ uri }) => uri.endsWith(`/${fileName}`)))
    .map((fileName) => ({ uri: directoryUri + fileName, takenAt: null }))
}

async function resolveTarget(
  { database }: ServiceContext,
  target: AttachmentTarget,
): Promise<AttachmentTarget> {
  const { draftKey, projectId } = target
  const draft = draftKey && (await database.runRead((executor) => findDraft(executor, draftKey)))
  return draft ? target : buildStandaloneTarget(projectId, "photo")
}

async function recoverInterruptedPick(
  context: ServiceContext,
  pendingTarget: AttachmentTarget,
  recordedPhotos: UnsavedPhoto[],
): Promise<PickFailure[]> {
  const { photoPicker, fileStore } = context.adapters
  const target = await resolveTarget(context, pendingTarget)
  const addTarget = (photo: PickedPhoto): UnsavedPhoto => ({ ...photo, target })
  const pendingPhotos = (await photoPicker.getPendingPhotos()).map(addTarget)
  const knownPhotos = [...recordedPhotos, ...pendingPhotos]
  const unrecordedPhotos = (await listUnrecordedPhotos(fileStore, knownPhotos)).map(addTarget)

  // When this fails, the target stays pending, and the next launch finds the same files.
  await ignoreFailure(
    context.database.runTransaction(async (transaction) => {
      await insertUnsavedPhotos(transaction, [...unrecordedPhotos, ...pendingPhotos])
      await updateSettings(transaction, { pendingPhotoTarget: null })
    }),
  )
  const { failures } = await addPhotos(context, pendingPhotos)
  return [...unrecordedPhotos.map(buildRetryableFailure), ...failures]
}

/**
 * Stores the result of a picker that was open for `pendingTarget` when the process died, and returns
 * a failure for each photo that is still unsaved. It leaves the retry of earlier photos to the user,
 * because a conversion that kills the process would otherwise repeat at every launch.
 */
export async function recoverPendingPhotos(
  context: ServiceContext,
  pendingTarget: AttachmentTarget | null,
): Promise<PickFailure[]> {
  const recordedPhotos = await context.database.runRead(listUnsavedPhotos)
  const failures = recordedPhotos.map(buildRetryableFailure)
  if (pendingTarget !== null) {
    failures.push(...(await recoverInterruptedPick(context, pendingTarget, recordedPhotos)))
  }
  if (failures.length === 0) await deletePickerFiles(context.adapters.fileStore)
  return failures
}

export async function discardUnsavedPhotos({ database, adapters }: ServiceContext): Promise<void> {
  await database.runTransaction(deleteAllUnsavedPhotos)
  await deletePickerFiles(adapters.fileStore)
}
