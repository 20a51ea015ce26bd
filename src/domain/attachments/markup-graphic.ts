import type { Attachment } from "@/domain/entities/attachment"
import type { MarkupColor, MarkupShape, MarkupTool } from "@/domain/entities/markup"
import { calculateDistance, type Point } from "@/domain/geometry"
import {
  buildCurvePathData,
  formatPoint,
  roundCoordinate,
  scalePoints,
  type VectorGraphic,
} from "@/domain/vector-graphic"

/** These colours are drawn on photos, so they do not follow the theme. */
export const MARKUP_COLOR_VALUES: Record<MarkupColor, string> = {
  red: "#ff2d20",
  yellow: "#ffd60a",
  blue: "#0a84ff",
  white: "#ffffff",
}

/** A dark outline keeps each colour visible on a surface of the same colour. */
const OUTLINE_COLOR = "#1a1a1a"
const OUTLINE_WIDTH_RATIO = 1.4

/** A fraction of the photo's long edge. */
const STROKE_WIDTH_FRACTION = 0.01
const ARROWHEAD_LENGTH_RATIO = 6
const ARROWHEAD_ANGLE_RADIANS = Math.PI / 6
const MIN_SHAPE_EXTENT_FRACTION = 0.015

function buildArrowPathData(start: Point, tip: Point, strokeWidth: number): string {
  const shaftAngle = Math.atan2(start.y - tip.y, start.x - tip.x)
  const headLength = Math.min(
    strokeWidth * ARROWHEAD_LENGTH_RATIO,
    calculateDistance(start, tip) / 2,
  )
  const [firstBarb, secondBarb] = [-ARROWHEAD_ANGLE_RADIANS, ARROWHEAD_ANGLE_RADIANS].map((angle) =>
    formatPoint({
      x: tip.x + headLength * Math.cos(shaftAngle + angle),
      y: tip.y + headLength * Math.sin(shaftAngle + angle),
    }),
  )
  return `M${formatPoint(start)} L${formatPoint(tip)} M${firstBarb} L${formatPoint(tip)} L${secondBarb}`
}

/** The line from `start` to `end` is the diameter. */
function buildCirclePathData(start: Point, end: Point): string {
  // SVG enlarges a radius that is too small, whereas one that is too large moves the centre.
  const radius = Math.floor(calculateDistance(start, end) / 2)
  const arc = `A${radius} ${radius} 0 0 1`
  return `M${formatPoint(start)} ${arc} ${formatPoint(end)} ${arc} ${formatPoint(start)} Z`
}

function buildShapePathData(tool: MarkupTool, points: Point[], strokeWidth: number): string {
  const [start, end] = points
  if (tool === "freehand" || !start || !end) return buildCurvePathData(points)
  if (tool === "arrow") return buildArrowPathData(start, end, strokeWidth)
  return buildCirclePathData(start, end)
}

/** Returns the markup in the photo's pixel coordinates, or null when there is none. */
export function buildMarkupGraphic({
  markup,
  widthPixels: width,
  heightPixels: height,
}: Pick<Attachment, "markup" | "widthPixels" | "heightPixels">): VectorGraphic | null {
  if (markup.length === 0 || width === null || height === null) return null

  const strokeWidth = roundCoordinate(Math.max(width, height) * STROKE_WIDTH_FRACTION)
  const outlineWidth = roundCoordinate(strokeWidth * OUTLINE_WIDTH_RATIO)
  const paths = markup.flatMap(({ tool, color, points }) => {
    const pathData = buildShapePathData(tool, scalePoints(points, width, height), strokeWidth)
    return [
      { pathData, color: OUTLINE_COLOR, strokeWidth: outlineWidth },
      { pathData, color: MARKUP_COLOR_VALUES[color], strokeWidth },
    ]
  })
  return { width, height, paths }
}

/** Converts the points of a drag to a shape. Returns null for a tap, which would be invisible. */
export function createMarkupShape(
  tool: MarkupTool,
  color: MarkupColor,
  dragPoints: Point[],
): MarkupShape | null {
  const start = dragPoints[0]
  const end = dragPoints.at(-1)
  if (!start || !end) return null

  const points = tool === "freehand" ? dragPoints : [start, end]
  const isVisible = points.some(
    (point) => calculateDistance(start, point) >= MIN_SHAPE_EXTENT_FRACTION,
  )
  return isVisible ? { tool, color, points } : null
}
