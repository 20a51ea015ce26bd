import type { PixelSize } from "@/domain/drawings/drawing-image"
import type { PinPosition } from "@/domain/entities/drawing"
import { clampToRange } from "@/domain/geometry"

const EXCERPT_ASPECT_RATIO = 4 / 3

/** An excerpt's width as a fraction of the drawing's long edge. */
const EXCERPT_WIDTH_FRACTION = 0.3

export interface DrawingExcerpt {
  /** Whole pixels, entirely inside the drawing's image. */
  region: PixelSize & { leftPixels: number; topPixels: number }
  /** The pin as fractions of `region`. It is off-centre near an edge of the drawing. */
  pin: PinPosition
}

function calculateOffset(centerPixels: number, lengthPixels: number, totalPixels: number): number {
  return clampToRange(Math.round(centerPixels - lengthPixels / 2), 0, totalPixels - lengthPixels)
}

/** Returns the region around `pin`. `aspectRatio` is the region's width divided by its height. */
export function calculateDrawingExcerpt(
  imageSize: PixelSize,
  pin: PinPosition,
  aspectRatio = EXCERPT_ASPECT_RATIO,
): DrawingExcerpt {
  const longEdgePixels = Math.max(imageSize.widthPixels, imageSize.heightPixels)
  const exactWidthPixels = Math.min(
    longEdgePixels * EXCERPT_WIDTH_FRACTION,
    imageSize.widthPixels,
    imageSize.heightPixels * aspectRatio,
  )
  const widthPixels = Math.max(Math.round(exactWidthPixels), 1)
  const heightPixels = Math.max(Math.round(exactWidthPixels / aspectRatio), 1)

  const pinXPixels = pin.xFraction * imageSize.widthPixels
  const pinYPixels = pin.yFraction * imageSize.heightPixels
  const leftPixels = calculateOffset(pinXPixels, widthPixels, imageSize.widthPixels)
  const topPixels = calculateOffset(pinYPixels, heightPixels, imageSize.heightPixels)
  return {
    region: { leftPixels, topPixels, widthPixels, heightPixels },
    pin: {
      xFraction: (pinXPixels - leftPixels) / widthPixels,
      yFraction: (pinYPixels - topPixels) / heightPixels,
    },
  }
}
