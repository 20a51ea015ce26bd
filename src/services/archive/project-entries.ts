import { getExportedRecords } from "@/database/repositories/export-repository"
import { getThumbnailFile, type StoredFile } from "@/domain/archive/stored-file"
import { ArchiveError } from "@/formats/archive/archive-error"
import { nameAttachments, THUMBNAIL_DIRECTORY } from "@/formats/archive/archive-paths"
import { serializeManifest } from "@/formats/archive/manifest-json"
import {
  ARCHIVE_VERSION,
  PROJECT_FORMAT,
  PROJECT_MANIFEST_NAME,
  REPORT_NAME,
} from "@/formats/archive/manifest-schemas"
import { addBytesEntry, addFileEntry, type ZipOutput } from "@/services/archive/zip-file"
import { calculateFileChecksum } from "@/services/files/file-chunks"
import { resolveStoredUri } from "@/services/files/file-locations"
import { assertNotCancelled } from "@/services/files/progress-tracker"
import { ignoreFailure } from "@/services/ignore-failure"
import type { ServiceContext } from "@/services/service-context"

export interface ProjectLocation {
  projectId: string
  /** Within the zip: empty, or ending with a slash. */
  directory: string
}

/** Adds project.json and the attachments. A missing or damaged file is skipped; its row is kept. */
export async function addProjectEntries(
  { database }: ServiceContext,
  output: ZipOutput,
  { projectId, directory }: ProjectLocation,
): Promise<void> {
  const records = await database.runRead((executor) => getExportedRecords(executor, projectId))
  const namedAttachments = nameAttachments(records)
  const manifestBytes = serializeManifest({
    format: PROJECT_FORMAT,
    version: ARCHIVE_VERSION,
    exportedAt: output.exportedAt,
    ...records,
    attachments: namedAttachments.map(({ attachment, path }) => ({
      ...attachment,
      fileUri: path,
      thumbnailUri: attachment.thumbnailUri === null ? null : THUMBNAIL_DIRECTORY + path,
    })),
  })
  await addBytesEntry(output, directory + PROJECT_MANIFEST_NAME, manifestBytes)

  function addStoredFile(file: StoredFile, path: string, modifiedAt: string): Promise<boolean> {
    const entry = {
      path: directory + path,
      sizeBytes: file.sizeBytes,
      crc32: file.crc32,
      modifiedAt,
    }
    return addFileEntry(output, entry, resolveStoredUri(output.fileStore, file.fileUri))
  }

  for (const { attachment, path } of namedAttachments) {
    const modifiedAt = attachment.takenAt ?? attachment.createdAt
    const isAdded = await addStoredFile(attachment, path, modifiedAt)
    if (!isAdded) output.skippedPaths.push(directory + path)

    // A skipped thumbnail is not reported, because an import creates it again.
    const thumbnail = getThumbnailFile(attachment)
    if (thumbnail) await addStoredFile(thumbnail, THUMBNAIL_DIRECTORY + path, modifiedAt)
  }
}

async function printReport(
  context: ServiceContext,
  { signal }: ZipOutput,
  projectId: string,
): Promise<string> {
  try {
    const { createProjectReport } = await import("@/services/reports/create-project-report")
    return await createProjectReport(context, projectId, () => assertNotCancelled(signal))
  } catch (error) {
    assertNotCancelled(signal)
    throw new ArchiveError(
      "report_failed",
      `Cannot print the report of project ${projectId}`,
      error,
    )
  }
}

/** Rejects with the reason "report_failed", and leaves the zip unchanged, when printing fails. */
export async function addReportEntry(
  context: ServiceContext,
  output: ZipOutput,
  { projectId, directory }: ProjectLocation,
): Promise<void> {
  const { fileStore, exportedAt, advanceProgress } = output
  const pdfUri = await printReport(context, output, projectId)
  try {
    const checksum = await calculateFileChecksum(fileStore, pdfUri, () => advanceProgress(0))
    const entry = { ...checksum, path: directory + REPORT_NAME, modifiedAt: exportedAt }
    if (!(await addFileEntry(output, entry, pdfUri))) output.skippedPaths.push(entry.path)
  } finally {
    await ignoreFailure(fileStore.deleteFile(pdfUri))
  }
}
