import type { PinPosition } from "@/domain/entities/drawing"

// Sizes and points are in screen points of the unzoomed drawing, with the origin at its top left.

export const MAX_DRAWING_SCALE = 12
export const ZOOM_FACTOR = 2

export interface Size {
  width: number
  height: number
}

export interface Point {
  x: number
  y: number
}

/** The part of a drawing that is on screen. */
export interface DrawingViewport {
  containerSize: Size
  drawingSize: Size
  scale: number
  /** The point at the centre of the container. */
  center: Point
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
