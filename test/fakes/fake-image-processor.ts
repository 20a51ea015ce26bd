import type { CropRegion, ImageProcessor, JpegFile, JpegOptions } from "@/device/image-processor"
import type { FakeFileStore } from "@test/fakes/fake-file-store"
import { createJpegBytes, describeJpeg, type JpegDescription } from "@test/fakes/jpeg-bytes"

/** Decodes JPEG headers only. Each output has the scaled dimensions and the source's comment. */
export class FakeImageProcessor implements ImageProcessor {
  readonly croppedRegions: CropRegion[] = []

  private readonly fileStore: FakeFileStore
  private outputCount = 0

  constructor(fileStore: FakeFileStore) {
    this.fileStore = fileStore
  }

  async createJpeg(sourceUri: string, options: JpegOptions): Promise<JpegFile> {
    return this.writeJpeg(describeJpeg(this.fileStore.getFileBytes(sourceUri)), options)
  }

  async createCroppedJpegs(
    sourceUri: string,
    regions: CropRegion[],
    options: JpegOptions,
  ): Promise<JpegFile[]> {
    const source = describeJpeg(this.fileStore.getFileBytes(sourceUri))
    return regions.map((region) => {
      const isInside =
        Math.min(region.leftPixels, region.topPixels) >= 0 &&
        region.leftPixels + region.widthPixels <= source.widthPixels &&
        region.topPixels + region.heightPixels <= source.heightPixels
      if (!isInside) throw new Error(`region ${JSON.stringify(region)} exceeds the image bounds`)
      this.croppedRegions.push(region)
      return this.writeJpeg({ ...region, comment: source.comment }, options)
    })
  }

  private writeJpeg(source: JpegDescription, { maxEdgePixels }: JpegOptions): JpegFile {
    const scale = Math.min(1, maxEdgePixels / Math.max(source.widthPixels, source.heightPixels))
    const size = {
      widthPixels: Math.round(source.widthPixels * scale),
      heightPixels: Math.round(source.heightPixels * scale),
    }
    this.outputCount += 1
    const uri = `${this.fileStore.cacheDirectoryUri}ImageManipulator/${this.outputCount}.jpg`
    this.fileStore.createOutputFile(uri, createJpegBytes({ ...size, comment: source.comment }))
    return { uri, ...size }
  }
}
