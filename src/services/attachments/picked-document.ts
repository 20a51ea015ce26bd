import type { DeviceAdapters } from "@/device/device-adapters"
import type { PickedDocument } from "@/device/document-picker"
import { getFileExtension } from "@/domain/file-names"
import { AttachmentError } from "@/services/attachments/attachment-error"
import { createTemporaryUri } from "@/services/files/file-locations"
import { ignoreFailure } from "@/services/ignore-failure"

/** A picked document's complete copy in the cache directory. */
export interface LocalDocument extends PickedDocument {
  sizeBytes: number
}

function assertWithinLimit(sizeBytes: number, maxBytes: number): void {
  if (sizeBytes > maxBytes) {
    const message = `sizeBytes must be at most ${maxBytes}, got ${sizeBytes}`
    throw new AttachmentError("too_large", message)
  }
}

/**
 * Copies a picked document into the cache directory, verifies its size and passes it to `callback`.
 * The copy is deleted afterwards unless `callback` moved it.
 */
export async function runWithLocalCopy<Result>(
  adapters: DeviceAdapters,
  pickedDocument: PickedDocument,
  maxBytes: number,
  callback: (localDocument: LocalDocument) => Promise<Result>,
): Promise<Result> {
  const declaredBytes = pickedDocument.sizeBytes ?? 0
  assertWithinLimit(declaredBytes, maxBytes)

  const uri = createTemporaryUri(adapters, `picked${getFileExtension(pickedDocument.fileName)}`)
  try {
    await adapters.fileStore.copyFile(pickedDocument.uri, uri)
    // An Android content provider can deliver a short or empty file without an error.
    const sizeBytes = (await adapters.fileStore.getFileSizeBytes(uri)) ?? 0
    if (sizeBytes < declaredBytes) {
      const message = `Copied ${sizeBytes} of ${declaredBytes} bytes`
      throw new AttachmentError("incomplete_copy", message)
    }
    if (sizeBytes === 0) throw new AttachmentError("empty_file", "The picked file has 0 bytes")
    assertWithinLimit(sizeBytes, maxBytes)
    return await callback({ ...pickedDocument, uri, sizeBytes })
  } finally {
    await ignoreFailure(adapters.fileStore.deleteFile(uri))
  }
}
