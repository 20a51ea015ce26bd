// Registers the worker code on `globalThis`, which makes pdf.js run it without a worker file.
import "pdfjs-dist/legacy/build/pdf.worker.mjs"
import {
  getDocument,
  type PDFDocumentLoadingTask,
  VerbosityLevel,
} from "pdfjs-dist/legacy/build/pdf.mjs"

import { PdfRasterizerError, type PdfRasterizerFailure } from "@/device/pdf-rasterizer"
import { decodeBase64 } from "@/device/pdfjs/decode-base64"
import { EmbeddedBinaryDataFactory } from "@/device/pdfjs/dom/embedded-binary-data-factory"
import { renderPage } from "@/device/pdfjs/dom/render-page"
import type { PdfjsCommand, PdfjsResponse } from "@/device/pdfjs/messages"

/** WebKit's canvas limit. Without it, pdf.js probes the limit by allocating huge canvases. */
const MAX_CANVAS_AREA_BYTES = 4096 * 4096 * 4

/** Returns one chunk of the document as base64, or an empty string after the last chunk. */
export type DocumentChunkReader = (chunkIndex: number) => Promise<string>

async function readDocument(
  sizeBytes: number,
  readChunk: DocumentChunkReader,
): Promise<Uint8Array> {
  const bytes = new Uint8Array(sizeBytes)
  let offsetBytes = 0
  for (let chunkIndex = 0; offsetBytes < sizeBytes; chunkIndex += 1) {
    const chunk = decodeBase64(await readChunk(chunkIndex))
    if (chunk.length === 0) throw new PdfRasterizerError("unavailable")
    bytes.set(chunk, offsetBytes)
    offsetBytes += chunk.length
  }
  return bytes
}

function getFailureReason(error: unknown): PdfRasterizerFailure {
  if (error instanceof PdfRasterizerError) return error.reason
  return error instanceof Error && error.name === "PasswordException" ? "encrypted" : "damaged"
}

/** Holds the open document inside the WebView. */
export class PdfjsSession {
  private loadingTask: PDFDocumentLoadingTask | null = null

  async executeCommand(
    command: PdfjsCommand,
    readChunk: DocumentChunkReader,
  ): Promise<PdfjsResponse> {
    try {
      return command.type === "open"
        ? await this.openDocument(await readDocument(command.sizeBytes, readChunk))
        : await this.rasterizePage(command.pageNumber, command.longEdgePixels)
    } catch (error) {
      return { type: "failed", reason: getFailureReason(error) }
    }
  }

  async closeDocument(): Promise<void> {
    const loadingTask = this.loadingTask
    this.loadingTask = null
    await loadingTask?.destroy()
  }

  private async openDocument(data: Uint8Array): Promise<PdfjsResponse> {
    await this.closeDocument()
    this.loadingTask = getDocument({
      data,
      BinaryDataFactory: EmbeddedBinaryDataFactory,
      canvasMaxAreaInBytes: MAX_CANVAS_AREA_BYTES,
      useWorkerFetch: false,
      useSystemFonts: false,
      isEvalSupported: false,
      verbosity: VerbosityLevel.ERRORS,
    })
    const { numPages } = await this.loadingTask.promise
    return { type: "opened", pageCount: numPages }
  }

  private async rasterizePage(pageNumber: number, longEdgePixels: number): Promise<PdfjsResponse> {
    // The WebView reloads without a document after its process has crashed.
    if (!this.loadingTask) throw new PdfRasterizerError("unavailable")
    const pdfDocument = await this.loadingTask.promise
    const page = await renderPage(await pdfDocument.getPage(pageNumber), longEdgePixels)
    return { type: "rasterized", page }
  }
}
