import type { PinPosition } from "@/domain/entities/drawing"
import type { Point, Size } from "@/domain/geometry"

// Sizes and points are in screen points of the unzoomed drawing, with the origin at its top left.

export const MAX_DRAWING_SCALE = 12

/** The part of a drawing that is on screen. */
export interface DrawingViewport {
  containerSize: Size
  drawingSize: Size
  scale: number
  /** The point at the centre of the container. */
  center: Point
}

/** Returns the drawing's point under `{ x, y }`, which is relative to the container's top left. */
export function convertContainerPoint(
  { x, y }: Point,
  { containerSize, scale, center }: DrawingViewport,
): Point {
  return {
    x: center.x + (x - containerSize.width / 2) / scale,
    y: center.y + (y - containerSize.height / 2) / scale,
  }
}

export function convertPositionToPoint(
  { xFraction, yFraction }: PinPosition,
  drawingSize: Size,
): Point {
  return { x: xFraction * drawingSize.width, y: yFraction * drawingSize.height }
}

/** Returns null for a point outside the drawing. */
export function convertPointToPosition({ x, y }: Point, drawingSize: Size): PinPosition | null {
  const isInside = x >= 0 && x <= drawingSize.width && y >= 0 && y <= drawingSize.height
  return isInside ? { xFraction: x / drawingSize.width, yFraction: y / drawingSize.height } : null
}
