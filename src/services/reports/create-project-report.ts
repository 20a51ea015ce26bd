import type { TaskOptions } from "@/services/files/progress-tracker"
import { getProjectReportData } from "@/database/repositories/report-repository"
import { OPEN_DEFECT_STATUSES } from "@/domain/entities/defect"
import {
  listAllDefectPhotos,
  selectListedRecords,
  type ProjectReportData,
} from "@/domain/reports/project-report-data"
import { renderProjectReport } from "@/formats/reports/project-report/project-report"
import { loadDocumentContext } from "@/services/reports/load-document-context"
import { loadDocumentImages, type ImageRequest } from "@/services/reports/load-document-images"
import type { ServiceContext } from "@/services/service-context"

/** Open defects come first, then the other defects and the diary, each newest first. */
function buildImageRequest(data: ProjectReportData): ImageRequest {
  const newestDefects = selectListedRecords(data.defects).toReversed()
  const defects = [
    ...newestDefects.filter(({ status }) => OPEN_DEFECT_STATUSES.includes(status)),
    ...newestDefects.filter(({ status }) => !OPEN_DEFECT_STATUSES.includes(status)),
  ]
  const newestEntries = selectListedRecords(data.diaryEntries).toReversed()
  return {
    attachmentsPerRecord: [
      ...defects.map(listAllDefectPhotos),
      ...newestEntries.map((entry) => entry.attachments),
      data.standalonePhotos,
    ],
    pins: defects.flatMap((defect) => defect.pin ?? []),
  }
}

/** Prints the report for a project's archive. The caller deletes the file at the returned URI. */
export async function createProjectReport(
  context: ServiceContext,
  projectId: string,
  taskOptions: TaskOptions = {},
): Promise<string> {
  const documentContext = await loadDocumentContext(context, projectId)
  const data = await context.database.runRead((executor) =>
    getProjectReportData(executor, projectId, documentContext.today),
  )
  const images = await loadDocumentImages(context.adapters, buildImageRequest(data), taskOptions)
  const html = renderProjectReport(
    { ...documentContext, images, omittedImageLocation: "archive" },
    data,
  )
  return context.adapters.pdfRenderer.renderPdf(html)
}
