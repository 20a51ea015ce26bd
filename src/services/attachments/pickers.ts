import { updateSettings } from "@/database/repositories/settings-repository"
import type { DeviceAdapters } from "@/device/device-adapters"
import type { PickedDocument } from "@/device/document-picker"
import type { PickedPhoto } from "@/device/photo-picker"
import type { AttachmentTarget } from "@/domain/entities/attachment"
import { AttachmentError } from "@/services/attachments/attachment-error"
import { ignoreFailure } from "@/services/ignore-failure"
import type { ServiceContext } from "@/services/service-context"

export const ATTACHMENT_SOURCES = ["camera", "gallery", "files"] as const
export type AttachmentSource = (typeof ATTACHMENT_SOURCES)[number]

function throwPickerError(cause: unknown): never {
  throw new AttachmentError("picker_failed", "The system picker rejected", cause)
}

/** Returns no photo when the user cancels. Rejects with an `AttachmentError`. */
export async function pickPhotos(
  { photoPicker, clock }: DeviceAdapters,
  source: "camera" | "gallery",
): Promise<PickedPhoto[]> {
  const pendingPick = source === "camera" ? photoPicker.takePhoto() : photoPicker.pickPhotos()
  const pick = await pendingPick.catch(throwPickerError)
  if (pick.status === "cancelled") return []
  if (pick.status === "denied") {
    throw new AttachmentError(`${source}_denied`, `Permission denied for source "${source}"`)
  }

  // Some camera apps write no EXIF capture time.
  const defaultTakenAt = source === "camera" ? clock.getCurrentTime().toISOString() : null
  return pick.photos.map(({ uri, takenAt }) => ({ uri, takenAt: takenAt ?? defaultTakenAt }))
}

/** Returns null when the user cancels. Rejects with an `AttachmentError`. */
export function pickDocument({ documentPicker }: DeviceAdapters): Promise<PickedDocument | null> {
  return documentPicker.pickDocument().catch(throwPickerError)
}

export function setPendingPhotoTarget(
  { database }: ServiceContext,
  pendingPhotoTarget: AttachmentTarget | null,
): Promise<void> {
  return database.runTransaction((transaction) =>
    updateSettings(transaction, { pendingPhotoTarget }),
  )
}

/** Records `target` while `callback` runs, for `recoverPendingPhotos` to read after process death. */
export async function runWithPendingTarget<Result>(
  context: ServiceContext,
  target: AttachmentTarget,
  callback: () => Promise<Result>,
): Promise<Result> {
  await setPendingPhotoTarget(context, target)
  try {
    return await callback()
  } finally {
    await ignoreFailure(setPendingPhotoTarget(context, null))
  }
}
