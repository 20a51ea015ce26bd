import { listProjectStorage } from "@/database/repositories/storage-repository"
import { getCalendarDate } from "@/domain/calendar-date"
import { sanitizeFileStem } from "@/domain/file-names"
import { addProjectEntries, addReportEntry } from "@/services/archive/project-entries"
import { createZipFile, type ExportResult } from "@/services/archive/zip-file"
import type { TaskOptions } from "@/services/files/progress-tracker"
import type { ServiceContext } from "@/services/service-context"

export interface ProjectExportOptions extends TaskOptions {
  includesReport?: boolean
}

export async function exportProject(
  context: ServiceContext,
  projectId: string,
  { includesReport = true, ...taskOptions }: ProjectExportOptions = {},
): Promise<ExportResult> {
  const { database, adapters } = context
  const [project] = await database.runRead((executor) => listProjectStorage(executor, projectId))
  if (!project) throw new Error(`No project has projectId ${projectId}`)

  const today = getCalendarDate(adapters.clock.getCurrentTime())
  const fileName = `${sanitizeFileStem(project.name, "Baufolio")} ${today}.zip`
  const zipOptions = { ...taskOptions, fileName, estimatedBytes: project.sizeBytes }
  return createZipFile(adapters, zipOptions, async (output) => {
    const location = { projectId, directory: "" }
    if (includesReport) await addReportEntry(context, output, location)
    await addProjectEntries(context, output, location)
  })
}
