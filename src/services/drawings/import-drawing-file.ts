import {
  insertAttachment,
  type AttachmentContent,
} from "@/database/repositories/attachment-repository"
import { insertDrawing } from "@/database/repositories/drawing-repository"
import type { DeviceAdapters } from "@/device/device-adapters"
import type { PickedDocument } from "@/device/document-picker"
import { listAttachmentFileUris } from "@/domain/attachment-files"
import { DRAWING_LONG_EDGE_PIXELS } from "@/domain/drawings/drawing-image"
import {
  buildPageTitle,
  MAX_DRAWING_FILE_BYTES,
  MAX_DRAWING_PAGE_COUNT,
} from "@/domain/drawings/drawing-import"
import { PDF_MIME_TYPE } from "@/domain/entities/attachment"
import type { Drawing } from "@/domain/entities/drawing"
import { buildTitleFromFileName, getFileExtension } from "@/domain/file-names"
import { buildStandaloneTarget } from "@/domain/standalone-target"
import { runWithLocalCopy, type LocalDocument } from "@/services/attachments/picked-document"
import { stageDocument, stageImage } from "@/services/attachments/stage-attachment"
import { stageDrawingImage } from "@/services/drawings/add-drawing-from-photo"
import { classifyImportError, DrawingImportError } from "@/services/drawings/drawing-import-error"
import { finalizeStagedFiles } from "@/services/files/staged-files"
import { runWriteTransaction } from "@/services/files/write-transaction"
import type { ServiceContext } from "@/services/service-context"

export interface DrawingImportOptions {
  projectId: string
  /** Used when the file name yields no title. */
  defaultTitle: string
  /** Called for a PDF with several pages. Resolves with page numbers, or with none to cancel. */
  selectPages: (pageCount: number) => Promise<number[]>
  onProgress: (completedPageCount: number, selectedPageCount: number) => void
  /** Aborting takes effect after the current page. */
  signal: AbortSignal
}

interface StagedPage extends Pick<Drawing, "title" | "pageNumber"> {
  image: AttachmentContent
}

function isPdf({ fileName, mimeType }: PickedDocument): boolean {
  return mimeType === PDF_MIME_TYPE || getFileExtension(fileName) === ".pdf"
}

function listPageFileUris(pages: StagedPage[]): string[] {
  return pages.flatMap((page) => listAttachmentFileUris(page.image))
}

async function stagePdfPage(
  adapters: DeviceAdapters,
  pageNumber: number,
): Promise<AttachmentContent> {
  try {
    const jpeg = await adapters.pdfRasterizer.rasterizePage(pageNumber, DRAWING_LONG_EDGE_PIXELS)
    return await stageImage(adapters, jpeg, null)
  } catch (error) {
    throw new DrawingImportError({ ...classifyImportError(error), pageNumber }, error)
  }
}

/** Leaves no staged file when it rejects. */
async function stagePdfPages(
  context: ServiceContext,
  fileUri: string,
  fileTitle: string,
  { selectPages, onProgress, signal }: DrawingImportOptions,
): Promise<StagedPage[]> {
  const { pageCount } = await context.adapters.pdfRasterizer.openDocument(fileUri)
  if (pageCount > MAX_DRAWING_PAGE_COUNT) {
    throw new DrawingImportError({ reason: "too_many_pages" })
  }
  if (signal.aborted) return []
  const pageNumbers = pageCount === 1 ? [1] : await selectPages(pageCount)

  const pages: StagedPage[] = []
  try {
    for (const pageNumber of pageNumbers) {
      if (signal.aborted) break
      onProgress(pages.length, pageNumbers.length)
      const image = await stagePdfPage(context.adapters, pageNumber)
      pages.push({ title: buildPageTitle(fileTitle, pageNumber, pageCount), pageNumber, image })
    }
    return pages
  } catch (error) {
    await finalizeStagedFiles(context, listPageFileUris(pages))
    throw error
  }
}

async function commitPages(
  context: ServiceContext,
  projectId: string,
  sourceDocument: LocalDocument,
  pages: StagedPage[],
): Promise<string[]> {
  const source = await stageDocument(context.adapters, sourceDocument).catch(
    async (error: unknown) => {
      await finalizeStagedFiles(context, listPageFileUris(pages))
      throw error
    },
  )
  const stagedFileUris = [source.fileUri, ...listPageFileUris(pages)]
  return runWriteTransaction(
    context,
    { changedProjectId: projectId, stagedFileUris },
    async (transaction) => {
      const { id: sourceAttachmentId } = await insertAttachment(
        transaction,
        buildStandaloneTarget(projectId, "document"),
        source,
      )
      const drawingIds: string[] = []
      for (const { image, ...page } of pages) {
        drawingIds.push(
          await insertDrawing(transaction, { ...page, projectId, sourceAttachmentId }, image),
        )
      }
      return drawingIds
    },
  )
}

/**
 * Stores an image file, or the selected pages of a PDF, as drawings, and the file itself as a
 * document. It stores all of them or none. Returns the drawings' ids, or none when cancelled.
 */
export function importDrawingFile(
  context: ServiceContext,
  pickedDocument: PickedDocument,
  options: DrawingImportOptions,
): Promise<string[]> {
  const { adapters } = context
  const title = buildTitleFromFileName(pickedDocument.fileName) ?? options.defaultTitle

  async function stagePages({ uri }: LocalDocument): Promise<StagedPage[]> {
    if (options.signal.aborted) return []
    if (isPdf(pickedDocument)) return stagePdfPages(context, uri, title, options)
    const image = await stageDrawingImage(adapters, { uri, takenAt: null })
    return [{ title, pageNumber: null, image }]
  }

  return runWithLocalCopy(
    adapters,
    pickedDocument,
    MAX_DRAWING_FILE_BYTES,
    async (localDocument) => {
      const pages = await stagePages(localDocument)
      if (pages.length > 0 && !options.signal.aborted) {
        return commitPages(context, options.projectId, localDocument, pages)
      }
      await finalizeStagedFiles(context, listPageFileUris(pages))
      return []
    },
  )
}
