import type { ExportedRecords } from "@/domain/archive/project-records"
import type { StoredFile } from "@/domain/archive/stored-file"
import { ArchiveError, BackupProjectError } from "@/formats/archive/archive-error"
import { assertSafePath } from "@/formats/archive/archive-paths"
import {
  assertManifestSize,
  parseBackupManifest,
  parseProjectManifest,
} from "@/formats/archive/manifest-json"
import {
  BACKUP_MANIFEST_NAME,
  PROJECT_MANIFEST_NAME,
  type BackupSettings,
} from "@/formats/archive/manifest-schemas"
import { listZipEntries, type ZipEntry, type ZipSource } from "@/formats/zip/zip-directory"
import { streamZipEntry } from "@/formats/zip/zip-entry-reader"
import { ZipError } from "@/formats/zip/zip-error"

export interface ArchivedProject {
  /** The directory of project.json within the archive: empty, or ending with a slash. */
  directory: string
  /** Their `fileUri` and `thumbnailUri` are relative to `directory`. */
  records: ExportedRecords
}

export interface Archive {
  source: ZipSource
  entriesByPath: Map<string, ZipEntry>
  exportedAt: string
  /** Null for the export of a single project. */
  backupSettings: BackupSettings | null
  projects: ArchivedProject[]
}

/** Returns the directory of the manifest that encloses all others, or "" when there is none. */
function findEnclosingDirectory(paths: string[]): string {
  const directories = paths.flatMap((path) => {
    const nameIndex = path.lastIndexOf("/") + 1
    const isManifest = [PROJECT_MANIFEST_NAME, BACKUP_MANIFEST_NAME].includes(path.slice(nameIndex))
    return isManifest ? path.slice(0, nameIndex) : []
  })
  return directories.find((outer) => directories.every((inner) => inner.startsWith(outer))) ?? ""
}

function mapEntriesByPath(entries: ZipEntry[]): Map<string, ZipEntry> {
  const paths = entries.map((entry) => entry.path)
  paths.forEach(assertSafePath)
  const enclosingDirectory = findEnclosingDirectory(paths)
  return new Map(
    entries
      .filter((entry) => entry.path.startsWith(enclosingDirectory))
      .map((entry) => [entry.path.slice(enclosingDirectory.length), entry]),
  )
}

/**
 * Reads and validates the manifests of a project export or a backup, but no attachment. Rejects
 * with a `ZipError`, `ArchiveError` or `BackupProjectError`. `onChunk` is awaited between chunks.
 */
export async function readArchive(
  source: ZipSource,
  onChunk: () => Promise<void>,
): Promise<Archive> {
  const entriesByPath = mapEntriesByPath(await listZipEntries(source))

  async function readManifestBytes(path: string): Promise<Uint8Array> {
    const entry = entriesByPath.get(path)
    if (!entry) throw new ArchiveError("damaged_json", `The archive has no entry "${path}"`)
    assertManifestSize(entry.sizeBytes)
    const bytes = new Uint8Array(entry.sizeBytes)
    let offsetBytes = 0
    await streamZipEntry(source, entry, (chunk) => {
      bytes.set(chunk, offsetBytes)
      offsetBytes += chunk.length
      return onChunk()
    })
    return bytes
  }

  async function readBackupProject(directory: string): Promise<ExportedRecords> {
    try {
      const manifestBytes = await readManifestBytes(directory + PROJECT_MANIFEST_NAME)
      return parseProjectManifest(manifestBytes).records
    } catch (error) {
      const isRefusal = error instanceof ZipError || error instanceof ArchiveError
      throw isRefusal ? new BackupProjectError(directory, error) : error
    }
  }

  if (entriesByPath.has(PROJECT_MANIFEST_NAME)) {
    const manifestBytes = await readManifestBytes(PROJECT_MANIFEST_NAME)
    const { exportedAt, records } = parseProjectManifest(manifestBytes)
    const projects = [{ directory: "", records }]
    return { source, entriesByPath, exportedAt, backupSettings: null, projects }
  }
  if (!entriesByPath.has(BACKUP_MANIFEST_NAME)) {
    const message = `The zip has neither ${PROJECT_MANIFEST_NAME} nor ${BACKUP_MANIFEST_NAME}`
    throw new ArchiveError("not_archive", message)
  }

  const backup = parseBackupManifest(await readManifestBytes(BACKUP_MANIFEST_NAME))
  const projects: ArchivedProject[] = []
  for (const directory of backup.projectDirectories) {
    const records = await readBackupProject(directory)
    if (projects.some((project) => project.records.project.id === records.project.id)) {
      throw new ArchiveError("invalid_rows", `Project id ${records.project.id} is repeated`)
    }
    projects.push({ directory, records })
  }
  const { exportedAt, settings: backupSettings } = backup
  return { source, entriesByPath, exportedAt, backupSettings, projects }
}

/** Returns null when the entry is missing, or has another size or CRC-32 than project.json records. */
export function findFileEntry(
  archive: Archive,
  project: ArchivedProject,
  file: StoredFile,
): ZipEntry | null {
  const entry = archive.entriesByPath.get(project.directory + file.fileUri)
  return entry?.sizeBytes === file.sizeBytes && entry.crc32 === file.crc32 ? entry : null
}
