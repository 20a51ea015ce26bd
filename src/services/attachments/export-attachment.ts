import type { DeviceAdapters } from "@/device/device-adapters"
import type { Attachment } from "@/domain/entities/attachment"
import { getFileExtension } from "@/domain/file-names"
import { createTemporaryUri, resolveStoredUri } from "@/services/files/file-locations"

export type ExportDestination = "share_sheet" | "external_viewer"

export interface AttachmentExport {
  attachment: Attachment
  fileStem: string
  destination: ExportDestination
  /** Awaited after the copy, during which the app can lock. */
  waitUntilUnlocked: () => Promise<void>
}

/**
 * Passes a copy named `fileStem` to another app, through the share sheet when no viewer accepts it.
 * The copy stays until the next launch, because the other app may read it after this call.
 */
export async function exportAttachment(
  adapters: DeviceAdapters,
  { attachment: { fileUri, mimeType }, fileStem, destination, waitUntilUnlocked }: AttachmentExport,
): Promise<"exported" | "missing_file"> {
  const { fileStore, fileViewer, shareSheet } = adapters
  const storedUri = resolveStoredUri(fileStore, fileUri)
  if ((await fileStore.getFileSizeBytes(storedUri)) === null) return "missing_file"

  const copyUri = createTemporaryUri(adapters, fileStem + getFileExtension(fileUri))
  await fileStore.copyFile(storedUri, copyUri)
  await waitUntilUnlocked()
  const isOpened =
    destination === "external_viewer" &&
    fileViewer.presentation === "external" &&
    (await fileViewer.openFile(copyUri, mimeType)) === "opened"
  if (!isOpened) await shareSheet.shareFile(copyUri, mimeType)
  return "exported"
}
