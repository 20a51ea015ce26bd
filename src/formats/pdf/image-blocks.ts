import { buildMarkupGraphic } from "@/domain/attachments/markup-graphic"
import type { Photo } from "@/domain/attachments/photo"
import type { PixelSize } from "@/domain/drawings/drawing-image"
import type { PinPosition } from "@/domain/entities/drawing"
import { createGrid, createStack, keepTogether, type Block } from "@/formats/pdf/blocks"
import { TILE_SIZE } from "@/formats/pdf/document-images"
import { html, type Html } from "@/formats/pdf/html"
import { renderVectorGraphic, type Size } from "@/formats/pdf/shapes"
import { COLORS, type ColorName } from "@/formats/pdf/styles"
import { CAPTION_STYLE, createText } from "@/formats/pdf/text-blocks"

const TILES_PER_ROW = 3
const TILE_GAP_PX = 10
const MIN_PIN_RADIUS_PX = 10
const PIN_RADIUS_PER_DIGIT_PX = 4

export interface Figure {
  /** Null prints `missingText` in place of the image. */
  jpegBase64: string | null
  missingText: string
  caption: string
}

export interface PinMarker extends PinPosition {
  number: number
  color: ColorName
}

function fitImage({ widthPixels, heightPixels }: PixelSize, frame: Size): Size {
  const scale = Math.min(frame.width / widthPixels, frame.height / heightPixels)
  return { width: Math.round(widthPixels * scale), height: Math.round(heightPixels * scale) }
}

/** Centres the whole image in a frame, with an overlay of the same size above it. */
function createFigure(
  { jpegBase64, missingText, caption }: Figure,
  imageSize: PixelSize,
  heightPx: number,
  renderOverlay: (size: Size) => Html | null,
): Block {
  const frame: Block = (widthPx) => {
    const size = fitImage(imageSize, { width: widthPx, height: heightPx })
    const content =
      jpegBase64 === null
        ? html`<p class="caption muted placeholder">${missingText}</p>`
        : html`<img
              width="${size.width}"
              height="${size.height}"
              src="data:image/jpeg;base64,${jpegBase64}"
            />${renderOverlay(size)}`
    const markup = html`<div class="frame" style="height:${heightPx}px">${content}</div>`
    return [{ markup, heightPx }]
  }
  return keepTogether(createStack([frame, createText(caption, CAPTION_STYLE)], 3))
}

export function createPhotoFigure(figure: Figure, photo: Photo): Block {
  const graphic = buildMarkupGraphic(photo)
  return createFigure(
    figure,
    photo,
    TILE_SIZE.height,
    (size) => graphic && renderVectorGraphic(graphic, size),
  )
}

/** The centre of the circle is the pin's position. */
function renderPin({ xFraction, yFraction, number, color }: PinMarker, size: Size): Html {
  const x = (xFraction * size.width).toFixed(2)
  const y = (yFraction * size.height).toFixed(2)
  const radius = Math.max(MIN_PIN_RADIUS_PX, String(number).length * PIN_RADIUS_PER_DIGIT_PX)
  return html`<circle
      cx="${x}"
      cy="${y}"
      r="${radius}"
      fill="${COLORS[color]}"
      stroke="${COLORS.paper}"
      stroke-width="1.5"
    /><text class="pin" x="${x}" y="${y}" dy="0.35em">${number}</text>`
}

export function createDrawingFigure(
  figure: Figure,
  imageSize: PixelSize,
  heightPx: number,
  pins: PinMarker[],
): Block {
  return createFigure(figure, imageSize, heightPx, (size) => {
    const pinMarkup = pins.map((pin) => renderPin(pin, size))
    return html`<svg width="${size.width}" height="${size.height}">${pinMarkup}</svg>`
  })
}

export function createGallery(tiles: Block[]): Block {
  return createGrid(tiles, TILES_PER_ROW, TILE_GAP_PX)
}
