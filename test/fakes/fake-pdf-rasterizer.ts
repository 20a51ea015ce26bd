import type { JpegFile } from "@/device/image-processor"
import {
  type PdfRasterizer,
  PdfRasterizerError,
  type PdfRasterizerFailure,
} from "@/device/pdf-rasterizer"
import type { FakeFileStore } from "@test/fakes/fake-file-store"
import { createJpegBytes } from "@test/fakes/jpeg-bytes"

/** Treats every existing file as a document of `pageCount` landscape pages. */
export class FakePdfRasterizer implements PdfRasterizer {
  readonly HostView = (): null => null
  readonly rasterizedPageNumbers: number[] = []
  pageCount = 1
  /** While set, both methods reject with this reason. */
  failure: PdfRasterizerFailure | null = null

  private readonly fileStore: FakeFileStore

  constructor(fileStore: FakeFileStore) {
    this.fileStore = fileStore
  }

  async openDocument(fileUri: string): Promise<{ pageCount: number }> {
    if (this.failure) throw new PdfRasterizerError(this.failure)
    if (!this.fileStore.hasFile(fileUri)) throw new PdfRasterizerError("damaged")
    return { pageCount: this.pageCount }
  }

  async rasterizePage(pageNumber: number, longEdgePixels: number): Promise<JpegFile> {
    if (this.failure) throw new PdfRasterizerError(this.failure)
    if (pageNumber < 1 || pageNumber > this.pageCount) throw new PdfRasterizerError("damaged")
    const outputNumber = this.rasterizedPageNumbers.push(pageNumber)
    const uri = `${this.fileStore.cacheDirectoryUri}PdfRasterizer/${outputNumber}.jpg`
    const size = {
      widthPixels: longEdgePixels,
      heightPixels: Math.round(longEdgePixels / Math.SQRT2),
    }
    this.fileStore.createOutputFile(
      uri,
      createJpegBytes({ ...size, comment: `page-${pageNumber}` }),
    )
    return { uri, ...size }
  }
}
