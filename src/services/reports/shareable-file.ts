import type { DeviceAdapters } from "@/device/device-adapters"
import { PDF_MIME_TYPE } from "@/domain/entities/attachment"
import { sanitizeFileStem } from "@/domain/file-names"
import { createTemporaryUri } from "@/services/files/file-locations"

/** A file in the temporary directory, which is emptied at the next launch. */
export interface ShareableFile {
  uri: string
  mimeType: string
}

/** Receives a fraction from 0 to 1. An error that it throws cancels the operation. */
export type ProgressListener = (fraction: number) => void

/** Returns a stem such as "Defect notice Elektro Huber 2027-03-15". */
export function buildFileStem(documentName: string, subject: string, period: string): string {
  return [documentName, sanitizeFileStem(subject, ""), period].filter(Boolean).join(" ")
}

export async function printShareablePdf(
  adapters: DeviceAdapters,
  html: string,
  fileStem: string,
): Promise<ShareableFile> {
  const uri = createTemporaryUri(adapters, `${fileStem}.pdf`)
  await adapters.fileStore.moveFile(await adapters.pdfRenderer.renderPdf(html), uri)
  return { uri, mimeType: PDF_MIME_TYPE }
}
