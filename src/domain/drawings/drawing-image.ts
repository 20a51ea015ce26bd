import type { Attachment } from "@/domain/entities/attachment"
import type { Drawing } from "@/domain/entities/drawing"

export const DRAWING_LONG_EDGE_PIXELS = 4096

export interface PixelSize {
  widthPixels: number
  heightPixels: number
}

export interface DrawingWithImage extends Drawing {
  /** Null when an import had to skip the image file. */
  image: Attachment | null
}

const LANDSCAPE_PAGE_SIZE: PixelSize = { widthPixels: 4096, heightPixels: 2896 }

/** A drawing without an image gets the size of a landscape page, so that its pins remain usable. */
export function getDrawingSize({ image }: DrawingWithImage): PixelSize {
  if (!image?.widthPixels || !image.heightPixels) return LANDSCAPE_PAGE_SIZE
  return { widthPixels: image.widthPixels, heightPixels: image.heightPixels }
}
