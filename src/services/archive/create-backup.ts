import { getSettings } from "@/database/repositories/settings-repository"
import { listProjectStorage } from "@/database/repositories/storage-repository"
import { formatFileTimestamp } from "@/domain/archive/file-timestamp"
import { sumSizeBytes } from "@/domain/archive/stored-file"
import { hasArchiveFailure } from "@/formats/archive/archive-error"
import { buildProjectDirectory } from "@/formats/archive/archive-paths"
import { serializeManifest } from "@/formats/archive/manifest-json"
import {
  ARCHIVE_VERSION,
  BACKUP_FORMAT,
  BACKUP_MANIFEST_NAME,
  REPORT_NAME,
} from "@/formats/archive/manifest-schemas"
import { addProjectEntries, addReportEntry } from "@/services/archive/project-entries"
import { addBytesEntry, createZipFile, type ExportResult } from "@/services/archive/zip-file"
import type { TaskOptions } from "@/services/files/progress-tracker"
import type { ServiceContext } from "@/services/service-context"

/** An estimate for project.json and report.pdf, so that a project without files shows progress too. */
const GENERATED_BYTES_PER_PROJECT = 256 * 1024

/** Exports every project and the portable settings. A report that fails to print is skipped. */
export async function createBackup(
  context: ServiceContext,
  taskOptions: TaskOptions = {},
): Promise<ExportResult> {
  const { database, adapters } = context
  const { currency, language, sender } = await database.runRead(getSettings)
  const projects = await database.runRead(listProjectStorage)
  const locations = projects.map((project, index) => ({
    projectId: project.id,
    directory: buildProjectDirectory(project.name, index),
  }))
  const zipOptions = {
    ...taskOptions,
    fileName: `Baufolio-Backup-${formatFileTimestamp(adapters.clock.getCurrentTime())}.zip`,
    estimatedBytes: sumSizeBytes(projects) + projects.length * GENERATED_BYTES_PER_PROJECT,
  }

  return createZipFile(adapters, zipOptions, async (output) => {
    const manifestBytes = serializeManifest({
      format: BACKUP_FORMAT,
      version: ARCHIVE_VERSION,
      exportedAt: output.exportedAt,
      settings: { currency, language, sender },
      projectDirectories: locations.map(({ directory }) => directory),
    })
    await addBytesEntry(output, BACKUP_MANIFEST_NAME, manifestBytes)

    for (const location of locations) {
      try {
        await addReportEntry(context, output, location)
      } catch (error) {
        if (!hasArchiveFailure(error, "report_failed")) throw error
        output.skippedPaths.push(location.directory + REPORT_NAME)
      }
      await addProjectEntries(context, output, location)
      await output.advanceProgress(GENERATED_BYTES_PER_PROJECT)
    }
  })
}
