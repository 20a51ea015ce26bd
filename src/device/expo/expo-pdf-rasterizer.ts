import { requireOptionalNativeModule } from "expo"

import type { FileStore } from "@/device/file-store"
import { type PdfRasterizer, PdfRasterizerError } from "@/device/pdf-rasterizer"
import { createPdfjsRasterizer } from "@/device/pdfjs/create-pdfjs-rasterizer"

async function rejectAsUnavailable(): Promise<never> {
  throw new PdfRasterizerError("unavailable")
}

export function createExpoPdfRasterizer(fileStore: FileStore): PdfRasterizer {
  // Some Expo Go builds lack this native view and crash when it is rendered.
  if (requireOptionalNativeModule("ExpoDomWebViewModule")) return createPdfjsRasterizer(fileStore)
  return {
    HostView: () => null,
    openDocument: rejectAsUnavailable,
    rasterizePage: rejectAsUnavailable,
  }
}
