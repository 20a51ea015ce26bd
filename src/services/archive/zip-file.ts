import { buf as calculateCrc32 } from "crc-32"

import type { DeviceAdapters } from "@/device/device-adapters"
import type { FileReadHandle, FileStore } from "@/device/file-store"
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

/** Opening files together is faster than between copies. iOS allows 256 open files per process. */
const FILES_PER_BATCH = 32

export interface FileEntry extends StoredEntry {
  sourceUri: string
  /** Keeps the entry out of `skippedPaths`. */
  isOptional?: boolean
}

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

/** Returns false when a read fails. */
async function copyIntoZip(
  { writer, advanceProgress }: ZipOutput,
  entry: StoredEntry,
  handle: FileReadHandle,
): Promise<boolean> {
  let isComplete = true
  await writer.addEntry(entry, async (offsetBytes) => {
    const lengthBytes = Math.min(CHUNK_SIZE_BYTES, entry.sizeBytes - offsetBytes)
    await advanceProgress(lengthBytes)
    try {
      return await handle.readBytes(offsetBytes, lengthBytes)
    } catch {
      // A started entry cannot be removed. Zeros keep the others valid and fail this one's CRC.
      isComplete = false
      return new Uint8Array(lengthBytes)
    }
  })
  return isComplete
}

/** Skips each file that is missing, unreadable or not of the stated size. */
export async function addFileEntries(output: ZipOutput, entries: FileEntry[]): Promise<void> {
  for (let startIndex = 0; startIndex < entries.length; startIndex += FILES_PER_BATCH) {
    const batch = entries.slice(startIndex, startIndex + FILES_PER_BATCH)
    const handles = await Promise.all(
      batch.map(({ sourceUri }) => output.fileStore.openReadHandle(sourceUri).catch(() => null)),
    )
    try {
      for (const [index, entry] of batch.entries()) {
        const handle = handles[index]
        const isAdded =
          handle?.sizeBytes === entry.sizeBytes && (await copyIntoZip(output, entry, handle))
        if (!isAdded && !entry.isOptional) output.skippedPaths.push(entry.path)
      }
    } finally {
      await Promise.allSettled(handles.flatMap((handle) => handle?.close() ?? []))
    }
  }
}

/** Adds a file whose size and CRC-32 no row records. */
export async function addUnrecordedFileEntry(
  output: ZipOutput,
  path: string,
  sourceUri: string,
): Promise<void> {
  const { fileStore, exportedAt: modifiedAt, skippedPaths } = output
  const checksum = await calculateFileChecksum(fileStore, sourceUri).catch(() => null)
  if (checksum === null) skippedPaths.push(path)
  else await addFileEntries(output, [{ ...checksum, path, modifiedAt, sourceUri }])
}
