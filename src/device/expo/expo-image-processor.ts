import { Image, type ImageLoadOptions, type ImageRef } from "expo-image"
import { ImageManipulator, type ImageManipulatorContext, SaveFormat } from "expo-image-manipulator"

import type { CropRegion, ImageProcessor, JpegFile } from "@/device/image-processor"

/** expo-image downsamples while decoding; the manipulator would decode every source pixel. */
async function withDecodedImage<Result>(
  uri: string,
  options: ImageLoadOptions,
  processImage: (image: ImageRef) => Promise<Result>,
): Promise<Result> {
  const image = await Image.loadAsync({ uri }, options)
  try {
    return await processImage(image)
  } finally {
    image.release()
    // `loadAsync` always writes the image to the disk cache, where it would outlive its record.
    await Image.clearDiskCache()
  }
}

async function saveJpeg(context: ImageManipulatorContext, quality: number): Promise<JpegFile> {
  const image = await context.renderAsync().finally(() => context.release())
  try {
    const file = await image.saveAsync({ format: SaveFormat.JPEG, compress: quality })
    return { uri: file.uri, widthPixels: file.width, heightPixels: file.height }
  } finally {
    image.release()
  }
}

function cropImage(
  image: ImageRef,
  region: CropRegion,
  maxEdgePixels: number,
): ImageManipulatorContext {
  const {
    leftPixels: originX,
    topPixels: originY,
    widthPixels: width,
    heightPixels: height,
  } = region
  const context = ImageManipulator.manipulate(image).crop({ originX, originY, width, height })
  if (Math.max(width, height) <= maxEdgePixels) return context
  return context.resize(width >= height ? { width: maxEdgePixels } : { height: maxEdgePixels })
}

export const expoImageProcessor: ImageProcessor = {
  createJpeg(sourceUri, { maxEdgePixels, quality }) {
    const loadOptions = { maxWidth: maxEdgePixels, maxHeight: maxEdgePixels }
    return withDecodedImage(sourceUri, loadOptions, (image) =>
      saveJpeg(ImageManipulator.manipulate(image), quality),
    )
  },

  createCroppedJpegs(sourceUri, regions, { maxEdgePixels, quality }) {
    return withDecodedImage(sourceUri, {}, async (image) => {
      const files: JpegFile[] = []
      for (const region of regions) {
        files.push(await saveJpeg(cropImage(image, region, maxEdgePixels), quality))
      }
      return files
    })
  },
}
