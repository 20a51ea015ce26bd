import UPNG from "@pdf-lib/upng"
import { randomUUID } from "expo-crypto"
import { File, Paths } from "expo-file-system"
import type { ImageRef } from "expo-image"
import { ImageManipulator, type ImageManipulatorContext, SaveFormat } from "expo-image-manipulator"

import { saveImage } from "@/device/expo/save-image"
import { encodeOpaqueBmp, hasTransparency, type RgbaImage } from "@/device/rgba-image"

/** Screenshots have an unused alpha channel, and a small sample shows that without decoding them. */
const SAMPLE_SIZE = { width: 64, height: 64 }

/** An encoded file is the manipulator's only way to expose pixels. */
async function readPixels(context: ImageManipulatorContext): Promise<RgbaImage> {
  const { uri, width, height } = await saveImage(context, { format: SaveFormat.PNG })
  const pngFile = new File(uri)
  const [pixelBuffer] = UPNG.toRGBA8(UPNG.decode(await pngFile.arrayBuffer()))
  pngFile.delete()
  if (pixelBuffer === undefined) throw new Error(`${uri} contains no frame`)
  return { widthPixels: width, heightPixels: height, pixels: new Uint8Array(pixelBuffer) }
}

/** Returns a cache file with `image` drawn on white, or null when `image` is opaque. */
export async function createOpaqueCopy(image: ImageRef): Promise<File | null> {
  const sample = await readPixels(ImageManipulator.manipulate(image).resize(SAMPLE_SIZE))
  if (!hasTransparency(sample)) return null

  const bmpBytes = encodeOpaqueBmp(await readPixels(ImageManipulator.manipulate(image)))
  const bmpFile = new File(Paths.cache, "ImageManipulator", `${randomUUID()}.bmp`)
  bmpFile.write(bmpBytes)
  return bmpFile
}
