import type { FileStore } from "@/device/file-store"
import { ArchiveError } from "@/formats/archive/archive-error"

/** Passes when the free storage is unknown; a full disk then fails the write itself. */
export async function assertFreeStorage(
  fileStore: FileStore,
  requiredBytes: number,
): Promise<void> {
  const availableBytes = await fileStore.getAvailableBytes()
  if (availableBytes !== null && availableBytes < requiredBytes) {
    const message = `requiredBytes ${requiredBytes} exceeds availableBytes ${availableBytes}`
    throw new ArchiveError("insufficient_storage", message)
  }
}
