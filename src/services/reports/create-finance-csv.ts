import { getFinanceRecords } from "@/database/repositories/report-repository"
import type { CsvDialectName } from "@/domain/reports/csv-dialect"
import { formatFinanceCsv } from "@/formats/csv/finance-csv"
import { createTemporaryUri } from "@/services/files/file-locations"
import { writeFileStream } from "@/services/files/write-file-stream"
import { loadDocumentContext } from "@/services/reports/load-document-context"
import { buildFileStem, type ShareableFile } from "@/services/reports/shareable-file"
import type { ServiceContext } from "@/services/service-context"

const CSV_MIME_TYPE = "text/csv"

export async function createFinanceCsv(
  context: ServiceContext,
  projectId: string,
  dialectName: CsvDialectName,
): Promise<ShareableFile> {
  const { database, adapters } = context
  const documentContext = await loadDocumentContext(context, projectId)
  const records = await database.runRead((executor) => getFinanceRecords(executor, projectId))
  const csv = formatFinanceCsv(documentContext, records, dialectName)

  const { t, project, today } = documentContext
  const fileStem = buildFileStem(t("projects.tabs.finances"), project.name, today)
  const uri = createTemporaryUri(adapters, `${fileStem}.csv`)
  await writeFileStream(adapters.fileStore, uri, (writeBytes) =>
    writeBytes(new TextEncoder().encode(csv)),
  )
  return { uri, mimeType: CSV_MIME_TYPE }
}
