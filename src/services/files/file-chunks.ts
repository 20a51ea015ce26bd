import { buf as updateCrc32 } from "crc-32"

import type { FileStore } from "@/device/file-store"

export const CHUNK_SIZE_BYTES = 1024 * 1024

export interface FileChecksum {
  sizeBytes: number
  /** Unsigned. */
  crc32: number
}

/** Lets React Native render and handle touches, since file handles read and write synchronously. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0))
}

/** `onChunk` is awaited with the length of each chunk. */
export async function calculateFileChecksum(
  fileStore: FileStore,
  uri: string,
  onChunk?: (byteCount: number) => Promise<void>,
): Promise<FileChecksum> {
  const handle = await fileStore.openReadHandle(uri)
  try {
    let signedCrc32 = 0
    for (let offsetBytes = 0; offsetBytes < handle.sizeBytes; offsetBytes += CHUNK_SIZE_BYTES) {
      if (offsetBytes > 0) await yieldToEventLoop()
      const chunk = await handle.readBytes(offsetBytes, CHUNK_SIZE_BYTES)
      signedCrc32 = updateCrc32(chunk, signedCrc32)
      await onChunk?.(chunk.length)
    }
    return { sizeBytes: handle.sizeBytes, crc32: signedCrc32 >>> 0 }
  } finally {
    await handle.close()
  }
}
