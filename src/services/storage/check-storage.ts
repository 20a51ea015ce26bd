import {
  isDatabaseIntact,
  listAttachmentDescriptions,
  listAttachmentFiles,
  type AttachmentDescription,
  type AttachmentFiles,
} from "@/database/repositories/storage-repository"
import { isCorruptionError } from "@/database/sqlite-errors"
import type { FileStore } from "@/device/file-store"
import {
  getThumbnailFile,
  listStoredFiles,
  sumSizeBytes,
  type StoredFile,
} from "@/domain/archive/stored-file"
import { calculateFileChecksum } from "@/services/files/file-chunks"
import { resolveStoredUri } from "@/services/files/file-locations"
import {
  CancellationError,
  createProgressTracker,
  type AdvanceProgress,
  type TaskOptions,
} from "@/services/files/progress-tracker"
import type { ServiceContext } from "@/services/service-context"

export type FileFault = "missing" | "damaged" | "thumbnail"

export interface FaultyAttachment extends AttachmentDescription {
  fault: FileFault
}

export interface StorageCheckResult {
  isDatabaseIntact: boolean
  attachmentCount: number
  faultyAttachments: FaultyAttachment[]
}

async function findFileFault(
  fileStore: FileStore,
  file: StoredFile,
  advanceProgress: AdvanceProgress,
): Promise<FileFault | null> {
  const uri = resolveStoredUri(fileStore, file.fileUri)
  if ((await fileStore.getFileSizeBytes(uri)) === null) return "missing"
  try {
    const { sizeBytes, crc32 } = await calculateFileChecksum(fileStore, uri, advanceProgress)
    return sizeBytes === file.sizeBytes && crc32 === file.crc32 ? null : "damaged"
  } catch (error) {
    if (error instanceof CancellationError) throw error
    return "damaged"
  }
}

async function findAttachmentFault(
  fileStore: FileStore,
  attachment: AttachmentFiles,
  advanceProgress: AdvanceProgress,
): Promise<FileFault | null> {
  const fault = await findFileFault(fileStore, attachment, advanceProgress)
  const thumbnail = getThumbnailFile(attachment)
  if (fault !== null || thumbnail === null) return fault
  return (await findFileFault(fileStore, thumbnail, advanceProgress)) === null ? null : "thumbnail"
}

async function checkFilesAndDatabase(
  { database, adapters }: ServiceContext,
  options: TaskOptions,
): Promise<StorageCheckResult> {
  const attachments = await database.runRead(listAttachmentFiles)
  const totalBytes = sumSizeBytes(attachments.flatMap(listStoredFiles))
  const advanceProgress = createProgressTracker(adapters.clock, totalBytes, options)

  const faultsById = new Map<string, FileFault>()
  for (const attachment of attachments) {
    const fault = await findAttachmentFault(adapters.fileStore, attachment, advanceProgress)
    if (fault !== null) faultsById.set(attachment.id, fault)
  }

  const descriptions = await database.runRead((executor) =>
    listAttachmentDescriptions(executor, [...faultsById.keys()]),
  )
  return {
    isDatabaseIntact: await database.runRead(isDatabaseIntact),
    attachmentCount: attachments.length,
    faultyAttachments: descriptions.flatMap((description) => {
      const fault = faultsById.get(description.id)
      return fault ? [{ ...description, fault }] : []
    }),
  }
}

/** Verifies the size and CRC-32 of every stored file, and the database. It changes nothing. */
export async function checkStorage(
  context: ServiceContext,
  options: TaskOptions = {},
): Promise<StorageCheckResult> {
  try {
    return await checkFilesAndDatabase(context, options)
  } catch (error) {
    if (!isCorruptionError(error)) throw error
    return { isDatabaseIntact: false, attachmentCount: 0, faultyAttachments: [] }
  }
}
