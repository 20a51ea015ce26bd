import type { DeviceAdapters } from "@/device/device-adapters"
import { formatFileTimestamp } from "@/domain/archive/file-timestamp"
import { sumSizeBytes } from "@/domain/archive/stored-file"
import {
  addUnrecordedFileEntry,
  createZipFile,
  type ExportResult,
} from "@/services/archive/zip-file"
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
  const time = adapters.clock.getCurrentTime()
  const files = await listDataFiles(adapters.fileStore, directories)
  const zipOptions = {
    ...taskOptions,
    fileName: `Baufolio-Recovery-${formatFileTimestamp(time)}.zip`,
    exportedAt: time.toISOString(),
    estimatedBytes: sumSizeBytes(files),
  }
  return createZipFile(adapters, zipOptions, async (output) => {
    for (const { path, uri } of files) await addUnrecordedFileEntry(output, path, uri)
  })
}
