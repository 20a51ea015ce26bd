import { Mutex } from "async-mutex"
import { type FilePrintOptions, printToFileAsync } from "expo-print"
import { Platform } from "react-native"

import {
  A4_HEIGHT_POINTS,
  A4_WIDTH_POINTS,
  PAGE_MARGIN_POINTS,
  type PdfRenderer,
} from "@/device/pdf-renderer"
import { raceWithTimeout } from "@/device/race-with-timeout"

/** expo-print never settles when its WebView process crashes. */
const PRINT_TIMEOUT_MS = 120_000

function buildPrintOptions(html: string): FilePrintOptions {
  const pageSize = { width: A4_WIDTH_POINTS, height: A4_HEIGHT_POINTS }
  const margin = PAGE_MARGIN_POINTS
  if (Platform.OS === "android") {
    // Android ignores `margins`, and scales text by the system font size unless `textZoom` is set.
    const pageStyle = `<style>@page{margin:${margin}pt}</style>`
    return { ...pageSize, html: html.replace("</head>", `${pageStyle}</head>`), textZoom: 100 }
  }
  return {
    ...pageSize,
    html,
    margins: { top: margin, right: margin, bottom: margin, left: margin },
  }
}

export function createExpoPdfRenderer(): PdfRenderer {
  // Concurrent print jobs can hang.
  const mutex = new Mutex()
  return {
    renderPdf: (html) =>
      mutex.runExclusive(async () => {
        const file = await raceWithTimeout(
          printToFileAsync(buildPrintOptions(html)),
          PRINT_TIMEOUT_MS,
          new Error(`printToFileAsync timed out after ${PRINT_TIMEOUT_MS} ms`),
        )
        return file.uri
      }),
  }
}
