import type { FileStore } from "@/device/file-store"
import type { ServiceContext } from "@/services/service-context"
import { getExportedRecords } from "@/database/repositories/export-repository"
import { listStoredFiles } from "@/domain/archive/stored-file"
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
import {
  addBytesEntry,
  addFileEntries,
  type FileEntry,
  type ZipOutput,
} from "@/services/archive/zip-file"
import { resolveStoredUri } from "@/services/files/file-locations"

export interface ProjectContent {
  projectName: string
  manifestPath: string
  manifestBytes: Uint8Array
  fileEntries: FileEntry[]
}

function listFileEntries(
  fileStore: FileStore,
  { attachment, path }: NamedAttachment,
  directory: string,
): FileEntry[] {
  return listStoredFiles(attachment).map(({ fileUri, sizeBytes, crc32 }) => {
    const isThumbnail = fileUri === attachment.thumbnailUri
    return {
      path: directory + (isThumbnail ? THUMBNAIL_DIRECTORY + path : path),
      sizeBytes,
      crc32,
      modifiedAt: attachment.takenAt ?? attachment.createdAt,
      sourceUri: resolveStoredUri(fileStore, fileUri),
      // An import creates a missing thumbnail again.
      isOptional: isThumbnail,
    }
  })
}

/**
 * `directory` is the project's path within the zip: empty, or ending with a slash. Rejects with the
 * reason "json_too_large" for a project that an import would refuse for its size.
 */
export async function readProjectContent(
  { database, adapters }: ServiceContext,
  projectId: string,
  directory: string,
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
  return {
    projectName: records.project.name,
    manifestPath: directory + PROJECT_MANIFEST_NAME,
    manifestBytes,
    fileEntries: namedAttachments.flatMap((namedAttachment) =>
      listFileEntries(adapters.fileStore, namedAttachment, directory),
    ),
  }
}

/** Adds project.json and the attachments. The row of a skipped file is kept. */
export async function addProjectEntries(output: ZipOutput, content: ProjectContent): Promise<void> {
  await addBytesEntry(output, content.manifestPath, content.manifestBytes)
  await addFileEntries(output, content.fileEntries)
}
