import { getDocumentAsync } from "expo-document-picker"

import type { DocumentPicker } from "@/device/document-picker"

export const expoDocumentPicker: DocumentPicker = {
  async pickDocument() {
    // The library's own copy runs on Android's UI thread.
    const result = await getDocumentAsync({ type: "*/*", copyToCacheDirectory: false })
    const asset = result.assets?.[0]
    if (!asset) return null
    return {
      uri: asset.uri,
      fileName: asset.name,
      mimeType: asset.mimeType ?? null,
      sizeBytes: asset.size ?? null,
    }
  },
}
