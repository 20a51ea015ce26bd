import { buf as calculateCrc32 } from "crc-32"

import type { DeviceAdapters } from "@/device/device-adapters"
import type { FileStore } from "@/device/file-store"
import { ZipWriter, type StoredEntry } from "@/formats/zip/zip-writer"
import { assertFreeStorage } from "@/services/archive/free-storage"
import { calculateFileChecksum, CHUNK_SIZE_BYTES } from "@/services/files/file-chunks"
import { createTemporaryUri } from "@/services/files/file-locations"
import {
  assertNotCancelled,
  createProgressTracker,
  type AdvanceProgress,
  type TaskOptions,
} from "@/services/files/progress-tracker"
import { writeFileStream } from "@/services/files/write-file-stream"
import { ignoreFailure } from "@/services/ignore-failure"

/** A finished zip in the cache directory. */
export interface ExportResult {
  uri: string
  fileName: string
  sizeBytes: number
  exportedAt: string
  /** The paths, within the zip, of files that are missing or damaged. */
  skippedPaths: string[]
}

/** A zip that is being written. */
export interface ZipOutput extends Pick<ExportResult, "exportedAt" | "skippedPaths"> {
  fileStore: FileStore
  writer: ZipWriter
  advanceProgress: AdvanceProgress
}

export interface ZipFileOptions extends TaskOptions, Pick<ExportResult, "fileName" | "exportedAt"> {
  estimatedBytes: number
}

/** Creates a zip with the entries that `addEntries` adds. A failure or cancellation leaves no file. */
export async function createZipFile(
  adapters: DeviceAdapters,
  { fileName, exportedAt, estimatedBytes, signal, onProgress }: ZipFileOptions,
  addEntries: (output: ZipOutput) => Promise<void>,
): Promise<ExportResult> {
  const { fileStore, clock } = adapters
  await assertFreeStorage(fileStore, estimatedBytes)

  const uri = createTemporaryUri(adapters, fileName)
  const skippedPaths: string[] = []
  const advanceProgress = createProgressTracker(clock, estimatedBytes, { signal, onProgress })
  const sizeBytes = await writeFileStream(fileStore, uri, async (writeBytes) => {
    const writer = new ZipWriter(writeBytes)
    await addEntries({ fileStore, writer, advanceProgress, exportedAt, skippedPaths })
    await writer.writeCentralDirectory()
    assertNotCancelled(signal)
  })
  return { uri, fileName, sizeBytes, exportedAt, skippedPaths }
}

export async function addBytesEntry(
  { writer, advanceProgress, exportedAt }: ZipOutput,
  path: string,
  bytes: Uint8Array,
): Promise<void> {
  const crc32 = calculateCrc32(bytes) >>> 0
  const entry = { path, sizeBytes: bytes.length, crc32, modifiedAt: exportedAt }
  await writer.addEntry(entry, async () => bytes)
  await advanceProgress(0)
}

/** Returns false when the file is missing, unreadable or not of the size that `entry` states. */
export async function addFileEntry(
  { fileStore, writer, advanceProgress }: ZipOutput,
  entry: StoredEntry,
  sourceUri: string,
): Promise<boolean> {
  const handle = await fileStore.openReadHandle(sourceUri).catch(() => null)
  if (handle === null) return false
  try {
    if (handle.sizeBytes !== entry.sizeBytes) return false

    let isComplete = true
    await writer.addEntry(entry, async (offsetBytes) => {
      const lengthBytes = Math.min(CHUNK_SIZE_BYTES, entry.sizeBytes - offsetBytes)
      await advanceProgress(lengthBytes)
      try {
        return await handle.readBytes(offsetBytes, lengthBytes)
      } catch {
        // The header is already written. Zeros keep the other entries valid and fail this one's CRC.
        isComplete = false
        return new Uint8Array(lengthBytes)
      }
    })
    return isComplete
  } finally {
    await ignoreFailure(handle.close())
  }
}

/** Adds a file whose CRC-32 no row records. An unreadable one is added to `skippedPaths` instead. */
export async function addUnrecordedFileEntry(
  output: ZipOutput,
  path: string,
  sourceUri: string,
): Promise<void> {
  const checksum = await calculateFileChecksum(output.fileStore, sourceUri).catch(() => null)
  const entry = checksum && { ...checksum, path, modifiedAt: output.exportedAt }
  const isAdded = entry !== null && (await addFileEntry(output, entry, sourceUri))
  if (!isAdded) output.skippedPaths.push(path)
}
