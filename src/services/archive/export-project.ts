import { sumSizeBytes } from "@/domain/archive/stored-file"
import { formatFileTimestamp } from "@/domain/archive/file-timestamp"
import { sanitizeFileStem } from "@/domain/file-names"
import { ArchiveError } from "@/formats/archive/archive-error"
import { REPORT_NAME } from "@/formats/archive/manifest-schemas"
import { addProjectEntries, readProjectContent } from "@/services/archive/project-entries"
import {
  addUnrecordedFileEntry,
  createZipFile,
  type ExportResult,
  type ZipOutput,
} from "@/services/archive/zip-file"
import { assertNotCancelled, type TaskOptions } from "@/services/files/progress-tracker"
import { ignoreFailure } from "@/services/ignore-failure"
import type { ServiceContext } from "@/services/service-context"

export interface ProjectExportOptions extends TaskOptions {
  includesReport?: boolean
}

async function printReport(
  context: ServiceContext,
  projectId: string,
  signal: AbortSignal | undefined,
): Promise<string> {
  try {
    const { createProjectReport } = await import("@/services/reports/create-project-report")
    return await createProjectReport(context, projectId, { signal })
  } catch (error) {
    assertNotCancelled(signal)
    const message = `Cannot print the report of projectId ${projectId}`
    throw new ArchiveError("report_failed", message, error)
  }
}

async function moveReportIntoZip(output: ZipOutput, pdfUri: string): Promise<void> {
  try {
    await addUnrecordedFileEntry(output, REPORT_NAME, pdfUri)
  } finally {
    await ignoreFailure(output.fileStore.deleteFile(pdfUri))
  }
}

export async function exportProject(
  context: ServiceContext,
  projectId: string,
  { includesReport = true, ...taskOptions }: ProjectExportOptions = {},
): Promise<ExportResult> {
  const { adapters } = context
  const time = adapters.clock.getCurrentTime()
  const exportedAt = time.toISOString()
  const content = await readProjectContent(context, projectId, "", exportedAt)
  const zipOptions = {
    ...taskOptions,
    // Android refuses to save a second file of the same name to a directory.
    fileName: `${sanitizeFileStem(content.projectName, "Baufolio")} ${formatFileTimestamp(time)}.zip`,
    exportedAt,
    estimatedBytes: sumSizeBytes(content.fileEntries),
  }

  return createZipFile(adapters, zipOptions, async (output) => {
    // The report comes first, so that a print failure does not follow a long copy.
    if (includesReport) {
      await moveReportIntoZip(output, await printReport(context, projectId, taskOptions.signal))
    }
    await addProjectEntries(output, content)
  })
}
