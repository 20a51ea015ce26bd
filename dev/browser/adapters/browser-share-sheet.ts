import type { ShareSheet } from "@/device/share-sheet"

import { readBlob } from "./browser-file-store"

/** Downloads the file. */
export const browserShareSheet: ShareSheet = {
  async shareFile(fileUri, mimeType) {
    const link = document.createElement("a")
    link.href = URL.createObjectURL(new Blob([await readBlob(fileUri)], { type: mimeType }))
    link.download = decodeURIComponent(fileUri.slice(fileUri.lastIndexOf("/") + 1))
    link.click()
    URL.revokeObjectURL(link.href)
  },
}
