import { lazy, type ReactElement, Suspense, useEffect, useSyncExternalStore } from "react"
import { View, type ViewStyle } from "react-native"

import type { FileStore } from "@/device/file-store"
import { type PdfRasterizer, PdfRasterizerError } from "@/device/pdf-rasterizer"
import { decodeBase64 } from "@/device/pdfjs/decode-base64"
import type { PdfjsResponse } from "@/device/pdfjs/messages"
import { createRequestChannel } from "@/device/pdfjs/request-channel"

const PdfjsView = lazy(() => import("@/device/pdfjs/dom/pdfjs-view"))

/** Bounds the size of one bridge message. A multiple of 4, so that each chunk decodes alone. */
const BASE64_CHUNK_LENGTH = 2 * 1024 * 1024

/** A WebView without a size may be suspended, so the host is transparent instead. */
const HOST_STYLE: ViewStyle = {
  position: "absolute",
  width: 1,
  height: 1,
  opacity: 0,
  pointerEvents: "none",
}

function createResponseError(response: PdfjsResponse): PdfRasterizerError {
  return new PdfRasterizerError(response.type === "failed" ? response.reason : "unavailable")
}

/** Runs pdf.js in a DOM component, because Hermes has neither a canvas nor WebAssembly. */
export function createPdfjsRasterizer(fileStore: FileStore): PdfRasterizer {
  const channel = createRequestChannel()
  let documentBase64 = ""
  let outputCount = 0

  async function readDocumentChunk(chunkIndex: number): Promise<string> {
    const startIndex = chunkIndex * BASE64_CHUNK_LENGTH
    return documentBase64.slice(startIndex, startIndex + BASE64_CHUNK_LENGTH)
  }

  function HostView(): ReactElement {
    const request = useSyncExternalStore(channel.subscribeToRequest, channel.getRequest)
    useEffect(
      () => () => {
        channel.abortRequest()
        documentBase64 = ""
      },
      [],
    )
    return (
      <View style={HOST_STYLE} aria-hidden>
        <Suspense>
          <PdfjsView
            request={request}
            readDocumentChunk={readDocumentChunk}
            onResponse={channel.receiveResponse}
          />
        </Suspense>
      </View>
    )
  }

  return {
    HostView,

    async openDocument(fileUri) {
      const sizeBytes = await fileStore.getFileSizeBytes(fileUri)
      if (!sizeBytes) throw new PdfRasterizerError("damaged")
      documentBase64 = await fileStore.readBase64(fileUri)
      const response = await channel.sendCommand({ type: "open", sizeBytes })
      if (response.type !== "opened") throw createResponseError(response)
      documentBase64 = ""
      return { pageCount: response.pageCount }
    },

    async rasterizePage(pageNumber, longEdgePixels) {
      const response = await channel.sendCommand({ type: "rasterize", pageNumber, longEdgePixels })
      if (response.type !== "rasterized") throw createResponseError(response)

      const { jpegBase64, widthPixels, heightPixels } = response.page
      outputCount += 1
      const uri = `${fileStore.cacheDirectoryUri}PdfRasterizer/${outputCount}.jpg`
      const handle = await fileStore.openWriteHandle(uri)
      try {
        await handle.writeBytes(decodeBase64(jpegBase64))
      } finally {
        await handle.close()
      }
      return { uri, widthPixels, heightPixels }
    },
  }
}
