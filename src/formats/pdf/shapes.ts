import { clampToRange, type Point, type Size } from "@/domain/geometry"
import type { VectorGraphic } from "@/domain/vector-graphic"
import { html, type Html } from "@/formats/pdf/html"
import { COLORS, type ColorName } from "@/formats/pdf/styles"

const BAR_RADIUS_PX = 2

export function renderRectangle(
  { x, y, width, height }: Point & Size,
  color: ColorName,
  radius = 0,
): Html {
  return html`<rect
    x="${x}"
    y="${y}"
    width="${width}"
    height="${height}"
    rx="${radius}"
    fill="${COLORS[color]}"
  />`
}

/** `fraction` is clamped to the range 0 to 1. */
export function renderProgressBar(track: Point & Size, fraction: number, color: ColorName): Html {
  const bar = { ...track, width: track.width * clampToRange(fraction, 0, 1) }
  const rectangles = [
    renderRectangle(track, "separator", BAR_RADIUS_PX),
    renderRectangle(bar, color, BAR_RADIUS_PX),
  ]
  return html`${rectangles}`
}

/** Stretches photo markup or a signature to `size`. */
export function renderVectorGraphic(graphic: VectorGraphic, { width, height }: Size): Html {
  const paths = graphic.paths.map(
    ({ pathData, color, strokeWidth }) =>
      html`<path d="${pathData}" stroke="${color}" stroke-width="${strokeWidth}" />`,
  )
  return html`<svg
    class="strokes"
    width="${width}"
    height="${height}"
    viewBox="0 0 ${graphic.width} ${graphic.height}"
    preserveAspectRatio="none"
  >
    ${paths}
  </svg>`
}
