import type { DeviceAdapters } from "@/device/device-adapters"
import {
  buildThumbnailFields,
  getThumbnailFile,
  type StoredFile,
} from "@/domain/archive/stored-file"
import type { Attachment } from "@/domain/entities/attachment"
import { getFileExtension } from "@/domain/file-names"
import { findFileEntry, type Archive, type ArchivedProject } from "@/formats/archive/read-archive"
import { streamZipEntry } from "@/formats/zip/zip-entry-reader"
import { ZipError } from "@/formats/zip/zip-error"
import { stageThumbnail } from "@/services/attachments/stage-attachment"
import { createFileUri, resolveStagedUri } from "@/services/files/file-locations"
import type { AdvanceProgress } from "@/services/files/progress-tracker"
import { writeFileStream } from "@/services/files/write-file-stream"

export interface StagingTask {
  adapters: DeviceAdapters
  archive: Archive
  advanceProgress: AdvanceProgress
  /** Collects every file that may have been staged, so that the caller can commit or discard it. */
  stagedFileUris: string[]
}

export interface StagedAttachments {
  /** With new file names. The row of a skipped file is kept, and its record shows a placeholder. */
  attachments: Attachment[]
  skippedPaths: string[]
}

interface StagedFile {
  file: StoredFile
  isIntact: boolean
}

async function stageFile(
  { adapters, archive, advanceProgress, stagedFileUris }: StagingTask,
  project: ArchivedProject,
  archivedFile: StoredFile,
): Promise<StagedFile> {
  const { fileStore } = adapters
  const fileUri = createFileUri(adapters, getFileExtension(archivedFile.fileUri))
  const file = { fileUri, sizeBytes: archivedFile.sizeBytes, crc32: archivedFile.crc32 }
  const entry = findFileEntry(archive, project, archivedFile)
  if (entry === null) return { file, isIntact: false }

  stagedFileUris.push(fileUri)
  try {
    await writeFileStream(fileStore, resolveStagedUri(fileStore, fileUri), (writeBytes) =>
      streamZipEntry(archive.source, entry, async (chunk) => {
        if (chunk.length > 0) await writeBytes(chunk)
        await advanceProgress(chunk.length)
      }),
    )
    return { file, isIntact: true }
  } catch (error) {
    if (error instanceof ZipError && error.reason !== "size_exceeded") {
      return { file, isIntact: false }
    }
    throw error
  }
}

/** Returns the archived thumbnail, or a new one when only the image is intact. */
async function restoreThumbnail(
  task: StagingTask,
  project: ArchivedProject,
  archivedThumbnail: StoredFile,
  image: StagedFile,
): Promise<StagedFile> {
  const thumbnail = await stageFile(task, project, archivedThumbnail)
  if (thumbnail.isIntact || !image.isIntact) return thumbnail

  const imageUri = resolveStagedUri(task.adapters.fileStore, image.file.fileUri)
  const file = await stageThumbnail(task.adapters, imageUri).catch(() => null)
  if (file === null) return thumbnail
  task.stagedFileUris.push(file.fileUri)
  return { file, isIntact: true }
}

/** Extracts and verifies a project's files into the staging directory. */
export async function stageArchivedFiles(
  task: StagingTask,
  project: ArchivedProject,
): Promise<StagedAttachments> {
  const attachments: Attachment[] = []
  const skippedPaths: string[] = []
  for (const attachment of project.records.attachments) {
    const original = await stageFile(task, project, attachment)
    const archivedThumbnail = getThumbnailFile(attachment)
    const thumbnail =
      archivedThumbnail && (await restoreThumbnail(task, project, archivedThumbnail, original))

    if (!original.isIntact) skippedPaths.push(project.directory + attachment.fileUri)
    else if (thumbnail?.isIntact === false)
      skippedPaths.push(project.directory + attachment.thumbnailUri)

    const thumbnailFields = buildThumbnailFields(thumbnail?.file ?? null)
    attachments.push({ ...attachment, ...original.file, ...thumbnailFields })
  }
  return { attachments, skippedPaths }
}
