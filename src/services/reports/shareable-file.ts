import type { DeviceAdapters } from "@/device/device-adapters"
import { PDF_MIME_TYPE } from "@/domain/entities/attachment"
import { sanitizeFileStem } from "@/domain/file-names"
import { joinTexts } from "@/domain/join-texts"
import { CancellationError, type TaskOptions } from "@/services/files/progress-tracker"
import { createTemporaryUri } from "@/services/files/file-locations"

/** A file in the temporary directory, which is emptied at the next launch. */
export interface ShareableFile {
  uri: string
  mimeType: string
}

/** Returns a stem such as "Defect notice Elektro Huber 2027-03-15". */
export function buildFileStem(documentName: string, subject: string, period: string): string {
  return joinTexts([documentName, sanitizeFileStem(subject, ""), period], " ")
}

/** A print job cannot be stopped, so a cancellation takes effect when the job ends. */
export async function printShareablePdf(
  adapters: DeviceAdapters,
  html: string,
  fileStem: string,
  { signal }: TaskOptions = {},
): Promise<ShareableFile> {
  const printedUri = await adapters.pdfRenderer.renderPdf(html)
  if (signal?.aborted) {
    await adapters.fileStore.deleteFile(printedUri)
    throw new CancellationError()
  }
  const uri = createTemporaryUri(adapters, `${fileStem}.pdf`)
  await adapters.fileStore.moveFile(printedUri, uri)
  return { uri, mimeType: PDF_MIME_TYPE }
}
