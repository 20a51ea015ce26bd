import type { TaskOptions } from "@/services/files/progress-tracker"
import { listDiaryEntries } from "@/database/repositories/diary-list-repository"
import type { DiaryPeriod } from "@/domain/reports/diary-period"
import { renderDiaryDocument } from "@/formats/reports/diary-document"
import { loadDocumentContext } from "@/services/reports/load-document-context"
import { loadDocumentImages } from "@/services/reports/load-document-images"
import {
  buildFileStem,
  printShareablePdf,
  type ShareableFile,
} from "@/services/reports/shareable-file"
import type { ServiceContext } from "@/services/service-context"

export async function createDiaryPdf(
  context: ServiceContext,
  projectId: string,
  period: DiaryPeriod,
  taskOptions: TaskOptions = {},
): Promise<ShareableFile> {
  const { database, adapters } = context
  const documentContext = await loadDocumentContext(context, projectId)
  const entries = await database.runRead((executor) =>
    listDiaryEntries(executor, projectId, period),
  )

  const imageRequest = { attachmentsPerRecord: entries.map((entry) => entry.attachments), pins: [] }
  const images = await loadDocumentImages(adapters, imageRequest, taskOptions)
  const html = renderDiaryDocument(
    { ...documentContext, images, omittedImageLocation: "app" },
    period,
    entries,
  )
  const { t, project } = documentContext
  const { startDate, endDate } = period
  const dates = startDate === endDate ? startDate : `${startDate} - ${endDate}`
  const fileStem = buildFileStem(t("reports.diary.title"), project.name, dates)
  return printShareablePdf(adapters, html, fileStem, taskOptions)
}
