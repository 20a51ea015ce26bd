import { calculateDistance, clampToRange, type Point } from "@/domain/geometry"

const MIN_POINT_DISTANCE_FRACTION = 0.003

function normalizeFraction(value: number): number {
  return Math.round(clampToRange(value, 0, 1) * 10_000) / 10_000
}

/** Collects the points of one stroke at a time, as fractions of the drawing surface. */
export class StrokeRecorder {
  private points: Point[] = []

  /** Clamps the point to the surface and skips it if it has hardly moved. Returns all points. */
  addPoint({ x, y }: Point): Point[] {
    const point = { x: normalizeFraction(x), y: normalizeFraction(y) }
    const lastPoint = this.points.at(-1)
    if (!lastPoint || calculateDistance(lastPoint, point) >= MIN_POINT_DISTANCE_FRACTION) {
      this.points = [...this.points, point]
    }
    return this.points
  }

  /** Returns the stroke's points and starts an empty stroke. */
  finishStroke(): Point[] {
    const { points } = this
    this.points = []
    return points
  }
}
