import type { Point } from "@/domain/geometry"

/** An SVG path that is drawn without a fill, and with round caps and joins. */
export interface StrokePath {
  pathData: string
  /** A hexadecimal colour. */
  color: string
  strokeWidth: number
}

/** Paths in drawing order, in the SVG view box `0 0 width height`. */
export interface VectorGraphic {
  width: number
  height: number
  paths: StrokePath[]
}

export function roundCoordinate(value: number): number {
  return Math.round(value * 10) / 10
}

export function formatPoint({ x, y }: Point): string {
  return `${roundCoordinate(x)} ${roundCoordinate(y)}`
}

/** Converts fractions of a surface to its coordinates. */
export function scalePoints(points: Point[], width: number, height: number): Point[] {
  return points.map(({ x, y }) => ({ x: x * width, y: y * height }))
}

/**
 * Smooths a polyline: each inner point is the control point of a quadratic curve that ends halfway
 * to the next point. A single point yields a zero-length line, whose round cap is a dot.
 */
export function buildCurvePathData(points: Point[]): string {
  return points
    .flatMap((point, index) => {
      const nextPoint = points[index + 1]
      const commands = index === 0 ? [`M${formatPoint(point)}`] : []
      if (nextPoint === undefined) return [...commands, `L${formatPoint(point)}`]
      if (index === 0) return commands
      const midpoint = { x: (point.x + nextPoint.x) / 2, y: (point.y + nextPoint.y) / 2 }
      return [`Q${formatPoint(point)} ${formatPoint(midpoint)}`]
    })
    .join(" ")
}
