import {
  deleteAllUnsavedPhotos,
  listUnsavedPhotos,
} from "@/database/repositories/unsaved-photo-repository"
import { PICKER_DIRECTORY } from "@/device/photo-picker"
import type { UnsavedPhoto } from "@/domain/attachments/unsaved-photo"
import {
  findPendingTarget,
  finishPick,
  listUnrecordedPhotos,
} from "@/services/attachments/pending-pick"
import { addPhotos, type PickFailure } from "@/services/attachments/pick-attachments"
import { ignoreFailure } from "@/services/ignore-failure"
import type { ServiceContext } from "@/services/service-context"

function buildRetryableFailure(unsavedPhoto: UnsavedPhoto): PickFailure {
  return { reason: "write_failed", unsavedPhoto }
}

async function deletePickerFiles(
  { adapters: { fileStore } }: ServiceContext,
  keptUris: string[],
): Promise<void> {
  const directoryUri = fileStore.cacheDirectoryUri + PICKER_DIRECTORY
  for (const fileName of await fileStore.listFileNames(directoryUri)) {
    const uri = directoryUri + fileName
    if (!keptUris.includes(uri)) await ignoreFailure(fileStore.deleteFile(uri))
  }
}

async function recoverInterruptedPick(context: ServiceContext): Promise<PickFailure[]> {
  const target = await context.database.runRead(findPendingTarget)
  if (target === null) return []

  // Android's pending result is a new copy of the camera's file, and rejects when the storage is
  // full. The files that exist before that call are therefore needed only when it has no result.
  const unrecordedPhotos = await listUnrecordedPhotos(context, target)
  const pendingPhotos = await context.adapters.photoPicker.getPendingPhotos().catch(() => [])
  if (pendingPhotos.length === 0) {
    await ignoreFailure(finishPick(context, unrecordedPhotos))
    return unrecordedPhotos.map(buildRetryableFailure)
  }

  const unsavedPhotos = pendingPhotos.map((photo) => ({ ...photo, target }))
  await ignoreFailure(finishPick(context, unsavedPhotos))
  const { failures } = await addPhotos(context, unsavedPhotos)
  return failures
}

/**
 * Stores the result of a picker that was open when the last process died, and returns every photo
 * that is still not stored. Earlier ones are left for the user to retry, because converting one may
 * have killed the process.
 */
export async function recoverPendingPhotos(context: ServiceContext): Promise<PickFailure[]> {
  const directoryUri = context.adapters.fileStore.cacheDirectoryUri + PICKER_DIRECTORY
  const recordedPhotos = await context.database.runRead((executor) =>
    listUnsavedPhotos(executor, directoryUri),
  )
  const failures = [
    ...recordedPhotos.map(buildRetryableFailure),
    ...(await recoverInterruptedPick(context)),
  ]
  const unsavedUris = failures.flatMap(({ unsavedPhoto }) => unsavedPhoto?.uri ?? [])
  await ignoreFailure(deletePickerFiles(context, unsavedUris))
  return failures
}

export async function discardUnsavedPhotos(context: ServiceContext): Promise<void> {
  await context.database.runTransaction(deleteAllUnsavedPhotos)
  await deletePickerFiles(context, [])
}
