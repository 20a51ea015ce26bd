import { updateSettings } from "@/database/repositories/settings-repository"
import type { PickedPhoto } from "@/device/photo-picker"
import type { Attachment, AttachmentTarget } from "@/domain/entities/attachment"
import { addPhoto, addPickedFile } from "@/services/attachments/add-attachment"
import { AttachmentError, type AttachmentFailure } from "@/services/attachments/attachment-error"
import { ignoreFailure } from "@/services/ignore-failure"
import type { ServiceContext } from "@/services/service-context"

export const ATTACHMENT_SOURCES = ["camera", "gallery", "files"] as const
export type AttachmentSource = (typeof ATTACHMENT_SOURCES)[number]

export type PickFailure =
  | AttachmentFailure
  | "camera_denied"
  | "gallery_denied"
  | "picker_failed"
  | "write_failed"

/** Every list is empty when the user cancelled. */
export interface PickResult {
  attachments: Attachment[]
  /** One entry per file that was not stored, or one for a picker that did not open. */
  failures: PickFailure[]
  /** Photos whose write failed. They stay in the cache directory until the next launch. */
  unsavedPhotos: PickedPhoto[]
}

export const EMPTY_PICK_RESULT: PickResult = { attachments: [], failures: [], unsavedPhotos: [] }

export function getPickFailure(error: unknown): PickFailure {
  return error instanceof AttachmentError ? error.reason : "write_failed"
}

/** Stores each photo in its own transaction, so that one failure does not affect the others. */
export async function addPhotos(
  context: ServiceContext,
  target: AttachmentTarget,
  photos: PickedPhoto[],
): Promise<PickResult> {
  const result: PickResult = { attachments: [], failures: [], unsavedPhotos: [] }
  for (const photo of photos) {
    try {
      result.attachments.push(await addPhoto(context, target, photo))
    } catch (error) {
      const failure = getPickFailure(error)
      result.failures.push(failure)
      if (failure === "write_failed") result.unsavedPhotos.push(photo)
    }
  }
  return result
}

async function pickPhotos(
  context: ServiceContext,
  target: AttachmentTarget,
  source: "camera" | "gallery",
): Promise<PickResult> {
  const { photoPicker, clock } = context.adapters
  const pendingPick = source === "camera" ? photoPicker.takePhoto() : photoPicker.pickPhotos()
  const pick = await pendingPick.catch(() => "failed" as const)
  if (pick === "failed") return { ...EMPTY_PICK_RESULT, failures: ["picker_failed"] }
  if (pick.status === "denied") return { ...EMPTY_PICK_RESULT, failures: [`${source}_denied`] }
  if (pick.status === "cancelled") return EMPTY_PICK_RESULT

  // Some camera apps write no EXIF capture time.
  const defaultTakenAt = source === "camera" ? clock.getCurrentTime().toISOString() : null
  const photos = pick.photos.map(({ uri, takenAt }) => ({
    uri,
    takenAt: takenAt ?? defaultTakenAt,
  }))
  return addPhotos(context, target, photos)
}

async function pickFile(context: ServiceContext, target: AttachmentTarget): Promise<PickResult> {
  const pick = await context.adapters.documentPicker.pickDocument().catch(() => "failed" as const)
  if (pick === "failed") return { ...EMPTY_PICK_RESULT, failures: ["picker_failed"] }
  if (pick === null) return EMPTY_PICK_RESULT
  try {
    return { ...EMPTY_PICK_RESULT, attachments: [await addPickedFile(context, target, pick)] }
  } catch (error) {
    return { ...EMPTY_PICK_RESULT, failures: [getPickFailure(error)] }
  }
}

export function setPendingPhotoTarget(
  { database }: ServiceContext,
  pendingPhotoTarget: AttachmentTarget | null,
): Promise<void> {
  return database.runTransaction((transaction) =>
    updateSettings(transaction, { pendingPhotoTarget }),
  )
}

/**
 * Opens a picker and stores its result. `target` is recorded first, so that `recoverPendingPhotos`
 * can store the result after process death. Rejects only when that write fails.
 */
export async function pickAttachments(
  context: ServiceContext,
  target: AttachmentTarget,
  source: AttachmentSource,
): Promise<PickResult> {
  await setPendingPhotoTarget(context, target)
  const result =
    source === "files" ? await pickFile(context, target) : await pickPhotos(context, target, source)
  await ignoreFailure(setPendingPhotoTarget(context, null))
  return result
}
