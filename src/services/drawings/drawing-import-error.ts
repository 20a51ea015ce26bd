import { PdfRasterizerError, type PdfRasterizerFailure } from "@/device/pdf-rasterizer"
import {
  classifyAttachmentError,
  type AttachmentFailure,
} from "@/services/attachments/attachment-error"

export interface DrawingImportFailure {
  reason: AttachmentFailure | PdfRasterizerFailure | "too_many_pages"
  /** Set when one page of a PDF failed. */
  pageNumber?: number
}

export class DrawingImportError extends Error {
  readonly failure: DrawingImportFailure

  constructor(failure: DrawingImportFailure, cause?: unknown) {
    super(`Drawing import failed with ${JSON.stringify(failure)}`, { cause })
    this.failure = failure
  }
}

export function classifyDrawingImportError(error: unknown): DrawingImportFailure {
  if (error instanceof DrawingImportError) return error.failure
  return {
    reason: error instanceof PdfRasterizerError ? error.reason : classifyAttachmentError(error),
  }
}
