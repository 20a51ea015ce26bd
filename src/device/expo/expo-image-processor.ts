import { Image, type ImageLoadOptions, type ImageRef } from "expo-image"
import { ImageManipulator, type ImageManipulatorContext, SaveFormat } from "expo-image-manipulator"
import { Platform } from "react-native"

import { saveImage } from "@/device/expo/save-image"
import type { CropRegion, ImageProcessor, JpegFile } from "@/device/image-processor"

const OPAQUE_FORMAT_PATTERN = /\.(jpe?g|hei[cf])$/i

/** expo-image downsamples while decoding; the manipulator would decode every source pixel. */
async function runWithDecodedImage<Result>(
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
  const file = await saveImage(context, { format: SaveFormat.JPEG, compress: quality })
  return { uri: file.uri, widthPixels: file.width, heightPixels: file.height }
}

async function saveJpegOnWhite(image: ImageRef, quality: number): Promise<JpegFile> {
  const { createOpaqueCopy } = await import("@/device/expo/opaque-copy")
  const opaqueFile = await createOpaqueCopy(image)
  try {
    return await saveJpeg(ImageManipulator.manipulate(opaqueFile?.uri ?? image), quality)
  } finally {
    opaqueFile?.delete()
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
    // iOS encodes transparent pixels as white. Android makes them black, like the lines of a plan.
    const needsBackground = Platform.OS === "android" && !OPAQUE_FORMAT_PATTERN.test(sourceUri)
    return runWithDecodedImage(sourceUri, loadOptions, (image) =>
      needsBackground
        ? saveJpegOnWhite(image, quality)
        : saveJpeg(ImageManipulator.manipulate(image), quality),
    )
  },

  createCroppedJpegs(sourceUri, regions, { maxEdgePixels, quality }) {
    return runWithDecodedImage(sourceUri, {}, async (image) => {
      const files: JpegFile[] = []
      for (const region of regions) {
        files.push(await saveJpeg(cropImage(image, region, maxEdgePixels), quality))
      }
      return files
    })
  },
}
