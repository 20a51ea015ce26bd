import { getSettings } from "@/database/repositories/settings-repository"
import { listProjectStorage } from "@/database/repositories/storage-repository"
import { formatFileTimestamp } from "@/domain/archive/file-timestamp"
import { sumSizeBytes } from "@/domain/archive/stored-file"
import { buildProjectDirectory } from "@/formats/archive/archive-paths"
import { serializeManifest } from "@/formats/archive/manifest-json"
import {
  ARCHIVE_VERSION,
  BACKUP_FORMAT,
  BACKUP_MANIFEST_NAME,
} from "@/formats/archive/manifest-schemas"
import { addProjectEntries, readProjectContent } from "@/services/archive/project-entries"
import { addBytesEntry, createZipFile, type ExportResult } from "@/services/archive/zip-file"
import type { TaskOptions } from "@/services/files/progress-tracker"
import type { ServiceContext } from "@/services/service-context"

/** Lets a project without files show progress too. */
const ESTIMATED_MANIFEST_BYTES = 256 * 1024

/**
 * Exports every project and the portable settings. It prints no report, because a print job can time
 * out or exhaust the memory, and a restore needs none.
 */
export async function createBackup(
  context: ServiceContext,
  taskOptions: TaskOptions = {},
): Promise<ExportResult> {
  const { database, adapters } = context
  const time = adapters.clock.getCurrentTime()
  const exportedAt = time.toISOString()
  const { currency, language, sender } = await database.runRead(getSettings)
  const projects = (await database.runRead(listProjectStorage)).map((project, index) => ({
    ...project,
    directory: buildProjectDirectory(project.name, index),
  }))
  const manifestBytes = serializeManifest({
    format: BACKUP_FORMAT,
    version: ARCHIVE_VERSION,
    exportedAt,
    settings: { currency, language, sender },
    projectDirectories: projects.map(({ directory }) => directory),
  })
  const zipOptions = {
    ...taskOptions,
    fileName: `Baufolio-Backup-${formatFileTimestamp(time)}.zip`,
    exportedAt,
    estimatedBytes: sumSizeBytes(projects) + projects.length * ESTIMATED_MANIFEST_BYTES,
  }

  return createZipFile(adapters, zipOptions, async (output) => {
    await addBytesEntry(output, BACKUP_MANIFEST_NAME, manifestBytes)
    for (const { id, directory } of projects) {
      await addProjectEntries(output, await readProjectContent(context, id, directory, exportedAt))
      await output.advanceProgress(ESTIMATED_MANIFEST_BYTES)
    }
  })
}
