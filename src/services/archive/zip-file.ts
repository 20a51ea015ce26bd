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

/**
 * Copying a photo evicts the CPU's caches, so opening files and encoding their headers is faster in
 * batches. iOS allows 256 open files per process.
 */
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
  writeBytes: (bytes: Uint8Array) => Promise<void>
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
    const writer = new ZipWriter()
    await addEntries({ fileStore, writer, writeBytes, advanceProgress, exportedAt, skippedPaths })
    await writeBytes(writer.finishZip())
    assertNotCancelled(signal)
  })
  return { uri, fileName, sizeBytes, exportedAt, skippedPaths }
}

export async function addBytesEntry(
  { writer, writeBytes, advanceProgress, exportedAt }: ZipOutput,
  path: string,
  bytes: Uint8Array,
): Promise<void> {
  const crc32 = calculateCrc32(bytes) >>> 0
  const entry = { path, sizeBytes: bytes.length, crc32, modifiedAt: exportedAt }
  await writeBytes(writer.addEntry(entry))
  await writeBytes(bytes)
  await advanceProgress(0)
}

/** Returns false when a read fails. */
async function copyContent(
  { writeBytes, advanceProgress }: ZipOutput,
  handle: FileReadHandle,
): Promise<boolean> {
  let isComplete = true
  for (let offsetBytes = 0; offsetBytes < handle.sizeBytes; offsetBytes += CHUNK_SIZE_BYTES) {
    const lengthBytes = Math.min(CHUNK_SIZE_BYTES, handle.sizeBytes - offsetBytes)
    const chunk = await handle.readBytes(offsetBytes, lengthBytes).catch(() => null)
    const isRead = chunk?.length === lengthBytes
    isComplete &&= isRead
    // The header is already written. Zeros keep the other entries valid and fail this one's CRC.
    await writeBytes(isRead ? chunk : new Uint8Array(lengthBytes))
    await advanceProgress(lengthBytes)
  }
  return isComplete
}

async function addFileBatch(output: ZipOutput, entries: FileEntry[]): Promise<void> {
  const { fileStore, writer, writeBytes, skippedPaths } = output
  const handles = await Promise.all(
    entries.map(({ sourceUri }) => fileStore.openReadHandle(sourceUri).catch(() => null)),
  )
  try {
    const sources = entries.map((entry, index) => {
      const handle = handles[index]
      return handle?.sizeBytes === entry.sizeBytes
        ? { handle, header: writer.addEntry(entry) }
        : null
    })
    for (const [index, { path, isOptional }] of entries.entries()) {
      const source = sources[index]
      if (source) await writeBytes(source.header)
      const isAdded = source && (await copyContent(output, source.handle))
      if (!isAdded && !isOptional) skippedPaths.push(path)
    }
  } finally {
    await Promise.allSettled(handles.flatMap((handle) => handle?.close() ?? []))
  }
}

/** Skips each file that is missing, unreadable or not of the stated size. */
export async function addFileEntries(output: ZipOutput, entries: FileEntry[]): Promise<void> {
  for (let startIndex = 0; startIndex < entries.length; startIndex += FILES_PER_BATCH) {
    await addFileBatch(output, entries.slice(startIndex, startIndex + FILES_PER_BATCH))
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
