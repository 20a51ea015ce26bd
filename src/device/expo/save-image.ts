import type { ImageManipulatorContext, ImageResult, SaveOptions } from "expo-image-manipulator"

/** Writes the result of `context` to the cache directory and releases the native objects. */
export async function saveImage(
  context: ImageManipulatorContext,
  options: SaveOptions,
): Promise<ImageResult> {
  const image = await context.renderAsync().finally(() => context.release())
  try {
    return await image.saveAsync(options)
  } finally {
    image.release()
  }
}
