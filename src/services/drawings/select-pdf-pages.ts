import type { DeviceAdapters } from "@/device/device-adapters"
import { ignoreFailure } from "@/services/ignore-failure"

const PREVIEW_LONG_EDGE_PIXELS = 640

export interface PageSelector {
  /** Resolves with ascending page numbers, or with none to cancel. */
  selectPages: (pageCount: number) => Promise<number[]>
  /** Called per page, in order, while `selectPages` is pending. Null means blank or unreadable. */
  onPagePreview: (previewUri: string | null) => void
}

/** Asks for pages of the rasterizer's open document, and rasterizes their previews meanwhile. */
export async function selectPdfPages(
  { pdfRasterizer, fileStore }: DeviceAdapters,
  pageCount: number,
  { selectPages, onPagePreview }: PageSelector,
): Promise<number[]> {
  const previewUris: string[] = []

  async function rasterizePreviews(signal: AbortSignal): Promise<void> {
    for (let pageNumber = 1; pageNumber <= pageCount && !signal.aborted; pageNumber += 1) {
      const preview = await pdfRasterizer
        .rasterizePage(pageNumber, PREVIEW_LONG_EDGE_PIXELS)
        .catch(() => null)
      if (preview !== null) previewUris.push(preview.uri)
      if (!signal.aborted) onPagePreview(preview?.uri ?? null)
    }
  }

  const selection = selectPages(pageCount)
  const previewController = new AbortController()
  const previewTask = rasterizePreviews(previewController.signal)
  const pageNumbers = await selection

  previewController.abort()
  // The rasterizer runs one call at a time.
  await previewTask
  for (const uri of previewUris) await ignoreFailure(fileStore.deleteFile(uri))
  return pageNumbers
}
