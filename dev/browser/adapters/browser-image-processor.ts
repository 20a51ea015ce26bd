import type { CropRegion, ImageProcessor, JpegFile, JpegOptions } from "@/device/image-processor"

import { createCanvasContext } from "../canvas-context"
import { readBlob, writeTemporaryBlob } from "./browser-file-store"

async function runWithUprightBitmap<Result>(
  uri: string,
  callback: (bitmap: ImageBitmap) => Promise<Result>,
): Promise<Result> {
  const bitmap = await createImageBitmap(await readBlob(uri), { imageOrientation: "from-image" })
  return callback(bitmap).finally(() => bitmap.close())
}

async function encodeRegion(
  bitmap: ImageBitmap,
  region: CropRegion,
  { maxEdgePixels, quality }: JpegOptions,
): Promise<JpegFile> {
  const scale = Math.min(1, maxEdgePixels / Math.max(region.widthPixels, region.heightPixels))
  const widthPixels = Math.max(1, Math.round(region.widthPixels * scale))
  const heightPixels = Math.max(1, Math.round(region.heightPixels * scale))

  const context = createCanvasContext(widthPixels, heightPixels)
  // JPEG has no alpha channel, and transparent pixels would be encoded as black.
  context.fillStyle = "white"
  context.fillRect(0, 0, widthPixels, heightPixels)
  context.imageSmoothingQuality = "medium"
  context.scale(widthPixels / region.widthPixels, heightPixels / region.heightPixels)
  context.drawImage(bitmap, -region.leftPixels, -region.topPixels)

  const blob = await context.canvas.convertToBlob({ type: "image/jpeg", quality })
  return { uri: await writeTemporaryBlob(blob, ".jpg"), widthPixels, heightPixels }
}

export const browserImageProcessor: ImageProcessor = {
  createJpeg: (sourceUri, options) =>
    runWithUprightBitmap(sourceUri, (bitmap) => {
      const size = { widthPixels: bitmap.width, heightPixels: bitmap.height }
      return encodeRegion(bitmap, { leftPixels: 0, topPixels: 0, ...size }, options)
    }),

  createCroppedJpegs: (sourceUri, regions, options) =>
    runWithUprightBitmap(sourceUri, (bitmap) =>
      Promise.all(regions.map((region) => encodeRegion(bitmap, region, options))),
    ),
}
