import type { FileStore } from "@/device/file-store"
import { ignoreFailure } from "@/services/ignore-failure"

/**
 * Creates a file from the chunks that `writeContent` writes, and returns its size in bytes. When any
 * step rejects, the partial file is deleted.
 */
export async function writeFileStream(
  fileStore: FileStore,
  uri: string,
  writeContent: (writeBytes: (bytes: Uint8Array) => Promise<void>) => Promise<void>,
): Promise<number> {
  let sizeBytes = 0
  try {
    const handle = await fileStore.openWriteHandle(uri)
    try {
      await writeContent((bytes) => {
        sizeBytes += bytes.length
        return handle.writeBytes(bytes)
      })
    } finally {
      await handle.close()
    }
    return sizeBytes
  } catch (error) {
    await ignoreFailure(fileStore.deleteFile(uri))
    throw error
  }
}
