import type { PDFPageProxy } from "pdfjs-dist/legacy/build/pdf.mjs"

import { PdfRasterizerError } from "@/device/pdf-rasterizer"
import type { EncodedPage } from "@/device/pdfjs/messages"

const JPEG_QUALITY = 0.85
const JPEG_DATA_URL_PREFIX = "data:image/jpeg;base64,"
const SCAN_ROW_COUNT = 256

/** Reads the canvas in strips, so that no second full-size bitmap is allocated. */
function isCanvasWhite(context: CanvasRenderingContext2D): boolean {
  const { width, height } = context.canvas
  for (let top = 0; top < height; top += SCAN_ROW_COUNT) {
    const strip = context.getImageData(0, top, width, Math.min(SCAN_ROW_COUNT, height - top))
    if (strip.data.some((channelValue) => channelValue !== 255)) return false
  }
  return true
}

export async function renderPage(page: PDFPageProxy, longEdgePixels: number): Promise<EncodedPage> {
  const { width, height } = page.getViewport({ scale: 1 })
  const viewport = page.getViewport({ scale: longEdgePixels / Math.max(width, height) })
  const canvas = document.createElement("canvas")
  canvas.width = Math.max(1, Math.round(viewport.width))
  canvas.height = Math.max(1, Math.round(viewport.height))
  try {
    const context = canvas.getContext("2d", { alpha: false, willReadFrequently: true })
    if (!context) throw new PdfRasterizerError("unavailable")

    // The display intent waits for animation frames, which an invisible WebView may not get.
    await page.render({ canvas, viewport, intent: "print" }).promise
    // pdf.js skips an image or content stream that it cannot decode, without an error.
    if (isCanvasWhite(context)) throw new PdfRasterizerError("blank")

    return {
      jpegBase64: canvas.toDataURL("image/jpeg", JPEG_QUALITY).slice(JPEG_DATA_URL_PREFIX.length),
      widthPixels: canvas.width,
      heightPixels: canvas.height,
    }
  } finally {
    // WebKit counts a canvas against its memory limit until it is resized or collected.
    canvas.width = 0
    canvas.height = 0
  }
}
