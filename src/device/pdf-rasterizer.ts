import type { ComponentType } from "react"

import type { JpegFile } from "@/device/image-processor"

/** A `blank` page is either empty or has content that cannot be decoded. */
export type PdfRasterizerFailure = "encrypted" | "damaged" | "blank" | "timeout" | "unavailable"

export class PdfRasterizerError extends Error {
  readonly reason: PdfRasterizerFailure

  constructor(reason: PdfRasterizerFailure) {
    super(`PDF rasterization failed with reason "${reason}"`)
    this.reason = reason
  }
}

/** Holds one document and runs one call at a time. Both methods reject with `PdfRasterizerError`. */
export interface PdfRasterizer {
  /** An invisible view that must be mounted during every call. Unmounting closes the document. */
  HostView: ComponentType
  openDocument(fileUri: string): Promise<{ pageCount: number }>
  /** `pageNumber` starts at 1. */
  rasterizePage(pageNumber: number, longEdgePixels: number): Promise<JpegFile>
}
