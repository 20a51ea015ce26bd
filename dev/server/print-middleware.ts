import type { IncomingMessage, ServerResponse } from "node:http"
import { text as readText } from "node:stream/consumers"

import { chromium } from "@playwright/test"

import { PAGE_MARGIN_POINTS } from "../../src/device/pdf-renderer"
import { PRINT_CONTENT_TYPE, PRINT_ENDPOINT_PATH } from "../print-endpoint"
import { getChromiumPath } from "./chromium-path"

const LOOPBACK_ADDRESSES = ["127.0.0.1", "::1", "::ffff:127.0.0.1"]
const POINTS_PER_INCH = 72

async function printHtml(html: string): Promise<Buffer> {
  const margin = `${PAGE_MARGIN_POINTS / POINTS_PER_INCH}in`
  const browser = await chromium.launch({ executablePath: getChromiumPath() })
  try {
    const page = await browser.newPage({ javaScriptEnabled: false, offline: true })
    await page.setContent(html)
    return await page.pdf({
      format: "A4",
      margin: { top: margin, right: margin, bottom: margin, left: margin },
      printBackground: true,
    })
  } finally {
    await browser.close()
  }
}

/**
 * The dev server also listens on the local network, so the address is checked. A browser sends
 * `PRINT_CONTENT_TYPE` to another origin only after a CORS preflight, which is refused here.
 */
function isRequestAllowed(request: IncomingMessage): boolean {
  return (
    request.method === "POST" &&
    request.headers["content-type"] === PRINT_CONTENT_TYPE &&
    LOOPBACK_ADDRESSES.includes(request.socket.remoteAddress ?? "")
  )
}

/** Connect-style middleware that replaces expo-print for the browser preview. */
export async function handlePrintRequest(
  request: IncomingMessage,
  response: ServerResponse,
  next: () => void,
): Promise<void> {
  if (request.url !== PRINT_ENDPOINT_PATH) return next()
  if (!isRequestAllowed(request)) {
    response.writeHead(403).end(`Expected a POST of ${PRINT_CONTENT_TYPE} from a loopback address`)
    return
  }
  try {
    const pdfBytes = await printHtml(await readText(request))
    response.writeHead(200, { "Content-Type": "application/pdf" }).end(pdfBytes)
  } catch (error) {
    console.error(error)
    response.writeHead(500).end(String(error))
  }
}
