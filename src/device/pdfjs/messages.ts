import type { PdfRasterizerFailure } from "@/device/pdf-rasterizer"

/** The messages between the app and the WebView. They are serialized as JSON. */
export type PdfjsCommand =
  | { type: "open"; sizeBytes: number }
  | { type: "rasterize"; pageNumber: number; longEdgePixels: number }

export interface PdfjsRequest {
  id: number
  command: PdfjsCommand
}

export interface EncodedPage {
  jpegBase64: string
  widthPixels: number
  heightPixels: number
}

export type PdfjsResponse =
  | { type: "opened"; pageCount: number }
  | { type: "rasterized"; page: EncodedPage }
  | { type: "failed"; reason: PdfRasterizerFailure }
