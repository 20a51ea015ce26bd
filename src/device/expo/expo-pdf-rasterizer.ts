import { isDomWebViewAvailable } from "@/device/expo/dom-web-view"
import type { FileStore } from "@/device/file-store"
import { type PdfRasterizer, PdfRasterizerError } from "@/device/pdf-rasterizer"
import { createPdfjsRasterizer } from "@/device/pdfjs/create-pdfjs-rasterizer"

async function rejectAsUnavailable(): Promise<never> {
  throw new PdfRasterizerError("unavailable")
}

export function createExpoPdfRasterizer(fileStore: FileStore): PdfRasterizer {
  if (isDomWebViewAvailable()) return createPdfjsRasterizer(fileStore)
  return {
    HostView: () => null,
    openDocument: rejectAsUnavailable,
    rasterizePage: rejectAsUnavailable,
  }
}
