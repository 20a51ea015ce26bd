import type { DeviceAdapters } from "@/device/device-adapters"
import type { PickedDocument } from "@/device/document-picker"
import type { PickedPhoto } from "@/device/photo-picker"
import { AttachmentError } from "@/services/attachments/attachment-error"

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
