import { Buffer } from "node:buffer"

import type { PdfRenderer } from "@/device/pdf-renderer"
import type { FakeFileStore } from "@test/fakes/fake-file-store"

/** Records each HTML document and writes a file that has only the PDF header and trailer. */
export class FakePdfRenderer implements PdfRenderer {
  readonly renderedHtml: string[] = []
  /** While set, `renderPdf` rejects with it. */
  error: Error | null = null
  /** Awaited during each print job. */
  interceptor: (() => void | Promise<void>) | null = null

  private readonly fileStore: FakeFileStore

  constructor(fileStore: FakeFileStore) {
    this.fileStore = fileStore
  }

  async renderPdf(html: string): Promise<string> {
    if (this.error) throw this.error
    const jobNumber = this.renderedHtml.push(html)
    await this.interceptor?.()
    const uri = `${this.fileStore.cacheDirectoryUri}Print/${jobNumber}.pdf`
    this.fileStore.createOutputFile(uri, Buffer.from(`%PDF-1.7\n% job ${jobNumber}\n%%EOF\n`))
    return uri
  }

  getLastHtml(): string {
    const html = this.renderedHtml.at(-1)
    if (html === undefined) throw new Error("renderedHtml is empty")
    return html
  }
}
