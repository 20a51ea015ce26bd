import type { DeviceAdapters } from "@/device/device-adapters"
import type { PickedDocument } from "@/device/document-picker"
import type { JpegFile } from "@/device/image-processor"
import { DRAWING_LONG_EDGE_PIXELS } from "@/domain/drawings/drawing-image"
import {
  buildPageTitle,
  MAX_DRAWING_FILE_BYTES,
  MAX_DRAWING_PAGE_COUNT,
} from "@/domain/drawings/drawing-import"
import { PDF_MIME_TYPE } from "@/domain/entities/attachment"
import { buildTitleFromFileName, getFileExtension } from "@/domain/file-names"
import { runWithLocalCopy } from "@/services/attachments/picked-document"
import { buildImagePage } from "@/services/drawings/add-drawings-from-photos"
import {
  classifyDrawingImportError,
  DrawingImportError,
} from "@/services/drawings/drawing-import-error"
import { selectPdfPages, type PageSelector } from "@/services/drawings/select-pdf-pages"
import {
  storeDrawings,
  type DrawingBatchOptions,
  type DrawingPage,
} from "@/services/drawings/store-drawings"
import type { ServiceContext } from "@/services/service-context"

export interface DrawingImportOptions extends DrawingBatchOptions, PageSelector {
  /** Used when the file name yields no title. */
  defaultTitle: string
}

function isPdf({ fileName, mimeType }: PickedDocument): boolean {
  return mimeType === PDF_MIME_TYPE || getFileExtension(fileName) === ".pdf"
}

async function rasterizePage(
  { pdfRasterizer }: DeviceAdapters,
  pageNumber: number,
): Promise<JpegFile> {
  try {
    return await pdfRasterizer.rasterizePage(pageNumber, DRAWING_LONG_EDGE_PIXELS)
  } catch (error) {
    throw new DrawingImportError({ ...classifyDrawingImportError(error), pageNumber }, error)
  }
}

async function buildPdfPages(
  adapters: DeviceAdapters,
  fileUri: string,
  fileTitle: string,
  options: DrawingImportOptions,
): Promise<DrawingPage[]> {
  const { pageCount } = await adapters.pdfRasterizer.openDocument(fileUri)
  if (pageCount > MAX_DRAWING_PAGE_COUNT) throw new DrawingImportError({ reason: "too_many_pages" })
  if (options.signal?.aborted) return []

  const pageNumbers = pageCount > 1 ? await selectPdfPages(adapters, pageCount, options) : [1]
  return pageNumbers.map((pageNumber) => ({
    title: buildPageTitle(fileTitle, pageNumber, pageCount),
    pageNumber,
    createJpeg: () => rasterizePage(adapters, pageNumber),
  }))
}

/**
 * Stores an image file, or the selected pages of a PDF, as drawings, and the file itself as a
 * document. Returns the drawings' ids, or none when cancelled.
 */
export function importDrawingFile(
  context: ServiceContext,
  pickedDocument: PickedDocument,
  options: DrawingImportOptions,
): Promise<string[]> {
  const { adapters } = context
  const title = buildTitleFromFileName(pickedDocument.fileName) ?? options.defaultTitle
  return runWithLocalCopy(
    adapters,
    pickedDocument,
    MAX_DRAWING_FILE_BYTES,
    async (sourceDocument) => {
      const pages = isPdf(sourceDocument)
        ? await buildPdfPages(adapters, sourceDocument.uri, title, options)
        : [buildImagePage(adapters, sourceDocument.uri, title)]
      return storeDrawings(context, { ...options, pages, sourceDocument })
    },
  )
}
