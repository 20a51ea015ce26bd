import {
  deleteAllUnsavedPhotos,
  listUnsavedPhotos,
} from "@/database/repositories/unsaved-photo-repository"
import { PICKER_DIRECTORY } from "@/device/photo-picker"
import type { AttachmentTarget } from "@/domain/entities/attachment"
import {
  addPhotos,
  type PickFailure,
  type PickResult,
} from "@/services/attachments/pick-attachments"
import { setPendingPhotoTarget } from "@/services/attachments/pickers"
import { ignoreFailure } from "@/services/ignore-failure"
import type { ServiceContext } from "@/services/service-context"

async function deletePickerFiles({ adapters: { fileStore } }: ServiceContext): Promise<void> {
  await ignoreFailure(fileStore.deleteDirectory(fileStore.cacheDirectoryUri + PICKER_DIRECTORY))
}

async function addPendingPhotos(
  context: ServiceContext,
  target: AttachmentTarget,
): Promise<PickResult> {
  const photos = await context.adapters.photoPicker.getPendingPhotos()
  await ignoreFailure(setPendingPhotoTarget(context, null))
  return addPhotos(
    context,
    photos.map((photo) => ({ ...photo, target })),
  )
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
  const earlierPhotos = await context.database.runRead(listUnsavedPhotos)
  const failures = earlierPhotos.map((unsavedPhoto): PickFailure => ({
    reason: "write_failed",
    unsavedPhoto,
  }))
  if (pendingTarget !== null) {
    const pendingResult = await addPendingPhotos(context, pendingTarget)
    failures.push(...pendingResult.failures)
  }
  if (failures.length === 0) await deletePickerFiles(context)
  return failures
}

export async function discardUnsavedPhotos(context: ServiceContext): Promise<void> {
  await context.database.runTransaction(deleteAllUnsavedPhotos)
  await deletePickerFiles(context)
}
