import type { Database } from "@/database/database"
import { getExportedRecords } from "@/database/repositories/export-repository"
import { getThumbnailFile, type StoredFile } from "@/domain/archive/stored-file"
import {
  nameAttachments,
  THUMBNAIL_DIRECTORY,
  type NamedAttachment,
} from "@/formats/archive/archive-paths"
import { serializeManifest } from "@/formats/archive/manifest-json"
import {
  ARCHIVE_VERSION,
  PROJECT_FORMAT,
  PROJECT_MANIFEST_NAME,
} from "@/formats/archive/manifest-schemas"
import { addBytesEntry, addFileEntry, type ZipOutput } from "@/services/archive/zip-file"
import { resolveStoredUri } from "@/services/files/file-locations"

export interface ProjectContent {
  projectName: string
  manifestBytes: Uint8Array
  namedAttachments: NamedAttachment[]
}

/** Rejects with the reason "json_too_large" for a project that an import would refuse for its size. */
export async function readProjectContent(
  database: Database,
  projectId: string,
  exportedAt: string,
): Promise<ProjectContent> {
  const records = await database.runRead((executor) => getExportedRecords(executor, projectId))
  const namedAttachments = nameAttachments(records)
  const manifestBytes = serializeManifest({
    format: PROJECT_FORMAT,
    version: ARCHIVE_VERSION,
    exportedAt,
    ...records,
    attachments: namedAttachments.map(({ attachment, path }) => ({
      ...attachment,
      fileUri: path,
      thumbnailUri: attachment.thumbnailUri === null ? null : THUMBNAIL_DIRECTORY + path,
    })),
  })
  return { projectName: records.project.name, manifestBytes, namedAttachments }
}

/**
 * Adds project.json and the attachments under `directory`, which is empty or ends with a slash. A
 * missing or damaged file is skipped, and its row is kept.
 */
export async function addProjectEntries(
  output: ZipOutput,
  { manifestBytes, namedAttachments }: ProjectContent,
  directory: string,
): Promise<void> {
  function addStoredFile(file: StoredFile, path: string, modifiedAt: string): Promise<boolean> {
    const { fileUri, sizeBytes, crc32 } = file
    const entry = { path: directory + path, sizeBytes, crc32, modifiedAt }
    return addFileEntry(output, entry, resolveStoredUri(output.fileStore, fileUri))
  }

  await addBytesEntry(output, directory + PROJECT_MANIFEST_NAME, manifestBytes)
  for (const { attachment, path } of namedAttachments) {
    const modifiedAt = attachment.takenAt ?? attachment.createdAt
    const isAdded = await addStoredFile(attachment, path, modifiedAt)
    if (!isAdded) output.skippedPaths.push(directory + path)

    // A skipped thumbnail is not reported, because an import creates it again.
    const thumbnail = getThumbnailFile(attachment)
    if (thumbnail) await addStoredFile(thumbnail, THUMBNAIL_DIRECTORY + path, modifiedAt)
  }
}
