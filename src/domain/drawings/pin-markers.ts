import { convertPositionToPoint, type DrawingViewport } from "@/domain/drawings/drawing-viewport"
import type { DefectPin } from "@/domain/entities/drawing"
import type { Point } from "@/domain/geometry"
import { groupByKey } from "@/domain/group-by-key"

/** Up to this count, two pins of one grid cell stay separate, because both remain legible. */
const MAX_PIN_COUNT_WITH_PAIRS = 60
const MIN_SCALE_WITHOUT_CLUSTERS = 8

// These lengths are on screen, so they do not change with the scale.
const CLUSTER_CELL_LENGTH = 64
const MIN_PIN_DISTANCE = 6
const OFFSCREEN_MARGIN = 120
const TOUCH_RADIUS = 28
const PIN_HEAD_OFFSET = 23

export interface PinMarker<Pin> {
  kind: "pin"
  /** The pin's tip. */
  point: Point
  pin: Pin
}

export interface ClusterMarker {
  kind: "cluster"
  point: Point
  cellKey: string
  pinCount: number
}

export type Marker<Pin> = PinMarker<Pin> | ClusterMarker

function calculateCentroid(points: Point[]): Point {
  return {
    x: points.reduce((sum, point) => sum + point.x, 0) / points.length,
    y: points.reduce((sum, point) => sum + point.y, 0) / points.length,
  }
}

function hasCoveredPin<Pin>([first, second]: PinMarker<Pin>[], scale: number): boolean {
  if (!first || !second) return false
  const distance = Math.hypot(first.point.x - second.point.x, first.point.y - second.point.y)
  return distance * scale < MIN_PIN_DISTANCE
}

function clusterMarkers<Pin>(markers: PinMarker<Pin>[], scale: number): Marker<Pin>[] {
  if (scale >= MIN_SCALE_WITHOUT_CLUSTERS) return markers
  const minClusterSize = markers.length > MAX_PIN_COUNT_WITH_PAIRS ? 2 : 3
  const cellLength = CLUSTER_CELL_LENGTH / scale
  const markersByCell = groupByKey(
    markers,
    ({ point }) => `${Math.floor(point.x / cellLength)}:${Math.floor(point.y / cellLength)}`,
  )
  return [...markersByCell].flatMap(([cellKey, cellMarkers]): Marker<Pin>[] => {
    if (cellMarkers.length < minClusterSize && !hasCoveredPin(cellMarkers, scale))
      return cellMarkers
    const point = calculateCentroid(cellMarkers.map((marker) => marker.point))
    return [{ kind: "cluster", point, cellKey, pinCount: cellMarkers.length }]
  })
}

function isNearViewport(point: Point, { containerSize, center, scale }: DrawingViewport): boolean {
  return (
    Math.abs(point.x - center.x) * scale <= containerSize.width / 2 + OFFSCREEN_MARGIN &&
    Math.abs(point.y - center.y) * scale <= containerSize.height / 2 + OFFSCREEN_MARGIN
  )
}

/**
 * Returns the markers to render. Their count depends on the screen's area, not on the pin count:
 * pins far outside the viewport are omitted, and the pins of a crowded grid cell are merged.
 * The pin of `focusedDefectId` is never merged, and comes last so that it is drawn on top.
 */
export function listVisibleMarkers<Pin extends DefectPin>(
  pins: readonly Pin[],
  viewport: DrawingViewport,
  focusedDefectId?: string,
): Marker<Pin>[] {
  const pinMarkers = pins.map((pin): PinMarker<Pin> => ({
    kind: "pin",
    point: convertPositionToPoint(pin, viewport.drawingSize),
    pin,
  }))
  const focusedMarkers = pinMarkers.filter(({ pin }) => pin.defectId === focusedDefectId)
  const otherMarkers = pinMarkers.filter(({ pin }) => pin.defectId !== focusedDefectId)
  const markers = [...clusterMarkers(otherMarkers, viewport.scale), ...focusedMarkers]
  return markers.filter((marker) => isNearViewport(marker.point, viewport))
}

/** Returns the markers within a fingertip of `touchPoint`, nearest and then topmost first. */
export function listTouchedMarkers<Pin>(
  markers: readonly Marker<Pin>[],
  touchPoint: Point,
  scale: number,
): Marker<Pin>[] {
  function calculateTouchDistance({ kind, point }: Marker<Pin>): number {
    const headOffset = kind === "pin" ? PIN_HEAD_OFFSET : 0
    return Math.hypot(
      (point.x - touchPoint.x) * scale,
      (point.y - touchPoint.y) * scale - headOffset,
    )
  }

  return markers
    .filter((marker) => calculateTouchDistance(marker) <= TOUCH_RADIUS)
    .reverse()
    .sort((first, second) => calculateTouchDistance(first) - calculateTouchDistance(second))
}
