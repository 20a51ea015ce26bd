export interface Point {
  x: number
  y: number
}

export interface Size {
  width: number
  height: number
}

export function clampToRange(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max)
}

export function calculateDistance(start: Point, end: Point): number {
  return Math.hypot(end.x - start.x, end.y - start.y)
}
