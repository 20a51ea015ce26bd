import type { PhotoDetails } from "@/domain/documents/attachment-details"
import { renderPhotoDocument } from "@/formats/reports/photo-document"
import { buildSharedFileStem } from "@/i18n/describe-document"
import { resolveStoredUri } from "@/services/files/file-locations"
import { loadDocumentContext } from "@/services/reports/load-document-context"
import { printShareablePdf, type ShareableFile } from "@/services/reports/shareable-file"
import type { ServiceContext } from "@/services/service-context"

/** Markup is not part of the stored JPEG, so a marked photo is shared as a PDF. */
export async function createPhotoPdf(
  context: ServiceContext,
  photo: PhotoDetails,
): Promise<ShareableFile> {
  const { fileStore } = context.adapters
  const documentContext = await loadDocumentContext(context, photo.projectId)
  const jpegBase64 = await fileStore.readBase64(resolveStoredUri(fileStore, photo.fileUri))
  const html = renderPhotoDocument(documentContext, photo, jpegBase64)
  const fileStem = buildSharedFileStem(photo, documentContext.t, documentContext.formatters)
  return printShareablePdf(context.adapters, html, fileStem)
}
