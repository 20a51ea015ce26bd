import type { Transaction } from "@/database/database"
import {
  insertAttachment,
  type AttachmentContent,
} from "@/database/repositories/attachment-repository"
import { insertDrawing } from "@/database/repositories/drawing-repository"
import type { JpegFile } from "@/device/image-processor"
import { listAttachmentFileUris } from "@/domain/attachment-files"
import type { Drawing } from "@/domain/entities/drawing"
import { buildStandaloneTarget } from "@/domain/standalone-target"
import type { LocalDocument } from "@/services/attachments/picked-document"
import { stageImage } from "@/services/attachments/stage-attachment"
import { stagePickedFile } from "@/services/attachments/stage-picked-file"
import { finalizeStagedFiles } from "@/services/files/staged-files"
import { runWriteTransaction } from "@/services/files/write-transaction"
import type { ServiceContext } from "@/services/service-context"

type PageFields = Pick<Drawing, "title" | "pageNumber">

export interface DrawingPage extends PageFields {
  createJpeg: () => Promise<JpegFile>
}

export interface DrawingBatchOptions {
  projectId: string
  onProgress?: (completedPageCount: number, totalPageCount: number) => void
  /** Aborting takes effect after the current page. */
  signal?: AbortSignal
}

interface DrawingBatch extends DrawingBatchOptions {
  pages: DrawingPage[]
  /** The file that the pages come from. It is kept as a standalone document. */
  sourceDocument?: LocalDocument
}

interface StagedPage extends PageFields {
  image: AttachmentContent
}

async function insertPages(
  transaction: Transaction,
  projectId: string,
  pages: StagedPage[],
  source: AttachmentContent | undefined,
): Promise<string[]> {
  const sourceAttachment =
    source &&
    (await insertAttachment(transaction, buildStandaloneTarget(projectId, "document"), source))
  const sourceAttachmentId = sourceAttachment?.id ?? null
  const drawingIds: string[] = []
  for (const { image, ...fields } of pages) {
    drawingIds.push(
      await insertDrawing(transaction, { ...fields, projectId, sourceAttachmentId }, image),
    )
  }
  return drawingIds
}

/** Stores every page as a drawing, or none. Returns the drawings' ids, or none when aborted. */
export async function storeDrawings(
  context: ServiceContext,
  { projectId, pages, sourceDocument, onProgress, signal }: DrawingBatch,
): Promise<string[]> {
  const stagedPages: StagedPage[] = []
  try {
    for (const { createJpeg, ...fields } of pages) {
      if (signal?.aborted) break
      onProgress?.(stagedPages.length, pages.length)
      stagedPages.push({
        ...fields,
        image: await stageImage(context.adapters, await createJpeg(), null),
      })
    }
    if (signal?.aborted || pages.length === 0) return []

    const source = sourceDocument && (await stagePickedFile(context.adapters, sourceDocument))
    const options = {
      changedProjectId: projectId,
      stagedFileUris: source && listAttachmentFileUris(source),
    }
    return await runWriteTransaction(context, options, (transaction) =>
      insertPages(transaction, projectId, stagedPages, source),
    )
  } finally {
    await finalizeStagedFiles(
      context,
      stagedPages.flatMap((page) => listAttachmentFileUris(page.image)),
    )
  }
}
