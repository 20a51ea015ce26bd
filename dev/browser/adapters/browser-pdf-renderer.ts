import type { PdfRenderer } from "@/device/pdf-renderer"

import { PRINT_CONTENT_TYPE, PRINT_ENDPOINT_PATH } from "../../print-endpoint"
import { writeTemporaryBlob } from "./browser-file-store"

export const browserPdfRenderer: PdfRenderer = {
  async renderPdf(html) {
    const response = await fetch(PRINT_ENDPOINT_PATH, {
      method: "POST",
      headers: { "Content-Type": PRINT_CONTENT_TYPE },
      body: html,
    })
    if (!response.ok) {
      throw new Error(
        `${PRINT_ENDPOINT_PATH} returned ${response.status}: ${await response.text()}`,
      )
    }
    return writeTemporaryBlob(await response.blob(), ".pdf")
  },
}
