import type { DeviceAdapters } from "@/device/device-adapters"
import { formatFileTimestamp } from "@/domain/archive/file-timestamp"
import { sumSizeBytes } from "@/domain/archive/stored-file"
import { addFileEntry, createZipFile, type ExportResult } from "@/services/archive/zip-file"
import { calculateFileChecksum } from "@/services/files/file-chunks"
import type { TaskOptions } from "@/services/files/progress-tracker"
import { listDataFiles } from "@/services/recovery/data-files"

/**
 * Zips the files of `directories` as they are, for a database that the app cannot open. The result
 * is not an archive that the app can import. `directories` must not contain an open database.
 */
export async function exportDataFiles(
  adapters: DeviceAdapters,
  directories: string[],
  taskOptions: TaskOptions = {},
): Promise<ExportResult> {
  const { fileStore, clock } = adapters
  const files = await listDataFiles(fileStore, directories)
  const zipOptions = {
    ...taskOptions,
    fileName: `Baufolio-Recovery-${formatFileTimestamp(clock.getCurrentTime())}.zip`,
    estimatedBytes: sumSizeBytes(files),
  }
  return createZipFile(adapters, zipOptions, async (output) => {
    for (const { path, uri } of files) {
      const checksum = await calculateFileChecksum(fileStore, uri).catch(() => null)
      const entry = checksum && { ...checksum, path, modifiedAt: output.exportedAt }
      if (!entry || !(await addFileEntry(output, entry, uri))) output.skippedPaths.push(path)
    }
  })
}
