import type { TaskOptions } from "@/services/files/progress-tracker"
import { findCompany } from "@/database/repositories/company-repository"
import { listDefectDetails } from "@/database/repositories/defect-details-repository"
import { recordDefectNotice } from "@/database/repositories/defect-event-repository"
import type { DefectFilter } from "@/domain/defects/defect-filter"
import type { Company } from "@/domain/entities/company"
import type { Defect } from "@/domain/entities/defect"
import { renderDefectNotice } from "@/formats/reports/defect-notice"
import { runWriteTransaction } from "@/services/files/write-transaction"
import { loadDocumentContext } from "@/services/reports/load-document-context"
import { loadDocumentImages } from "@/services/reports/load-document-images"
import {
  buildFileStem,
  printShareablePdf,
  type ShareableFile,
} from "@/services/reports/shareable-file"
import type { ServiceContext } from "@/services/service-context"

/** Returns null unless one company is responsible for all of `defects`. */
async function findRecipient(
  { database }: ServiceContext,
  defects: Defect[],
): Promise<Company | null> {
  const companyId = defects[0]?.companyId
  if (!companyId || defects.some((defect) => defect.companyId !== companyId)) return null
  return database.runRead((executor) => findCompany(executor, companyId))
}

/** Prints a notice of the defects that match `filter`, and adds it to each one's history. */
export async function createDefectNotice(
  context: ServiceContext,
  projectId: string,
  filter: DefectFilter,
  taskOptions: TaskOptions = {},
): Promise<ShareableFile> {
  const { database, adapters } = context
  const documentContext = await loadDocumentContext(context, projectId)
  const { t, project, today } = documentContext
  const defects = await database.runRead((executor) =>
    listDefectDetails(executor, { projectId, filter, today }),
  )
  const recipient = await findRecipient(context, defects)

  const imageRequest = {
    attachmentsPerRecord: defects.map((defect) => defect.photos),
    pins: defects.flatMap((defect) => defect.pin ?? []),
  }
  const images = await loadDocumentImages(adapters, imageRequest, taskOptions)
  const html = renderDefectNotice(
    { ...documentContext, images, omittedImageLocation: "app" },
    recipient,
    defects,
  )
  const fileStem = buildFileStem(t("reports.notice.title"), (recipient ?? project).name, today)
  const file = await printShareablePdf(adapters, html, fileStem, taskOptions)

  const defectIds = defects.map((defect) => defect.id)
  await runWriteTransaction(context, { changedProjectId: projectId }, (transaction) =>
    recordDefectNotice(transaction, defectIds, recipient?.name ?? null),
  )
  return file
}
