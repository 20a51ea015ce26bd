import { readdirSync, readFileSync } from "node:fs"
import path from "node:path"
import { pathToFileURL } from "node:url"

import type { Page } from "@playwright/test"

import type { PdfjsCommand, PdfjsResponse } from "@/device/pdfjs/messages"

/** The output of `expo export --platform android`. */
const BUNDLE_DIRECTORY = path.resolve(process.env.EXPORT_DIRECTORY ?? "dist", "www.bundle")
const FIXTURE_DIRECTORY = path.join(__dirname, "../fixtures/plans")
const ACTION_NAMES = ["readDocumentChunk", "onResponse"]
/** Small enough that the fixtures take several chunks. */
const CHUNK_SIZE_BYTES = 512

type NativeAction =
  | { uid: string; actionId: "readDocumentChunk"; args: [chunkIndex: number] }
  | { uid: string; actionId: "onResponse"; args: [requestId: number, response: PdfjsResponse] }

type BridgeMessage = { type: "$$dom_ready" } | { type: "$$native_action"; data: NativeAction }

/** Loads the exported DOM component from `file://` and plays the native side of Expo's bridge. */
export class RasterizerPage {
  private readonly page: Page
  private documentBytes = Buffer.alloc(0)
  private requestCount = 0
  private resolveResponse: ((response: PdfjsResponse) => void) | null = null

  constructor(page: Page) {
    this.page = page
  }

  async loadPage(): Promise<void> {
    const htmlFileName = readdirSync(BUNDLE_DIRECTORY).find((name) => name.endsWith(".html"))
    if (!htmlFileName) throw new Error(`${BUNDLE_DIRECTORY} contains no HTML file`)

    let resolveReady: () => void
    const ready = new Promise<void>((resolve, reject) => {
      resolveReady = resolve
      this.page.on("pageerror", reject)
    })
    await this.page.exposeFunction("postNativeMessage", async (json: string) => {
      const message: BridgeMessage = JSON.parse(json)
      if (message.type === "$$dom_ready") resolveReady()
      else await this.executeAction(message.data)
    })
    const injectedObject = {
      EXPO_DOM_HOST_OS: "android",
      initialProps: { names: ACTION_NAMES, props: { request: null } },
    }
    await this.page.addInitScript(`window.ReactNativeWebView = {
      postMessage: (json) => void postNativeMessage(json),
      injectedObjectJson: () => JSON.stringify(${JSON.stringify(injectedObject)}),
    }`)
    const url = pathToFileURL(path.join(BUNDLE_DIRECTORY, htmlFileName)).href
    await Promise.all([this.page.goto(url), ready])
  }

  openDocument(fixtureName: string): Promise<PdfjsResponse> {
    this.documentBytes = readFileSync(path.resolve(FIXTURE_DIRECTORY, fixtureName))
    return this.sendCommand({ type: "open", sizeBytes: this.documentBytes.length })
  }

  rasterizePage(pageNumber: number, longEdgePixels = 800): Promise<PdfjsResponse> {
    return this.sendCommand({ type: "rasterize", pageNumber, longEdgePixels })
  }

  /** Returns the mean darkness of the first page, from 0 for white to 1 for black. */
  async measureInkCoverage(): Promise<number> {
    const response = await this.rasterizePage(1)
    if (response.type !== "rasterized") throw new Error(`Got response ${JSON.stringify(response)}`)

    return this.page.evaluate(async (jpegBase64) => {
      const image = new Image()
      image.src = `data:image/jpeg;base64,${jpegBase64}`
      await image.decode()
      const context = new OffscreenCanvas(image.width, image.height).getContext("2d")
      if (!context) throw new Error("The canvas has no 2D context")
      context.drawImage(image, 0, 0)
      const { data } = context.getImageData(0, 0, image.width, image.height)
      const redValues = data.filter((_value, index) => index % 4 === 0)
      return 1 - redValues.reduce((sum, value) => sum + value, 0) / (255 * redValues.length)
    }, response.page.jpegBase64)
  }

  private async sendCommand(command: PdfjsCommand): Promise<PdfjsResponse> {
    const response = new Promise<PdfjsResponse>((resolve) => (this.resolveResponse = resolve))
    this.requestCount += 1
    const request = { id: this.requestCount, command }
    await this.emitEvent("$$props", { names: ACTION_NAMES, props: { request } })
    return response
  }

  private async executeAction({ uid, actionId, args }: NativeAction): Promise<void> {
    if (actionId === "onResponse") {
      await this.emitEvent("$$native_action_result", { uid, actionId })
      this.resolveResponse?.(args[1])
      return
    }
    const offsetBytes = args[0] * CHUNK_SIZE_BYTES
    const result = this.documentBytes.toString(
      "base64",
      offsetBytes,
      offsetBytes + CHUNK_SIZE_BYTES,
    )
    await this.emitEvent("$$native_action_result", { uid, actionId, result })
  }

  private async emitEvent(type: string, data: object): Promise<void> {
    await this.page.evaluate(
      (detail) => window.dispatchEvent(new CustomEvent("$$dom_event", { detail })),
      { type, data },
    )
  }
}
