import { buildMarkupGraphic } from "@/domain/attachments/markup-graphic"
import type { Photo } from "@/domain/attachments/photo"
import type { PixelSize } from "@/domain/drawings/drawing-image"
import { convertPositionToPoint } from "@/domain/drawings/drawing-viewport"
import type { PinPosition } from "@/domain/entities/drawing"
import {
  createColumns,
  createGrid,
  createStack,
  EMPTY_BLOCK,
  keepTogether,
  type Block,
} from "@/formats/pdf/blocks"
import { html, type Html } from "@/formats/pdf/html"
import { calculateDistance, type Size } from "@/domain/geometry"
import { renderVectorGraphic } from "@/formats/pdf/shapes"
import { COLORS, PAGE_WIDTH_PX, type ColorName } from "@/formats/pdf/styles"
import { CAPTION_STYLE, createText } from "@/formats/pdf/text-blocks"

/** A portrait photo of this height fills a third of the page width. */
export const MAX_TILE_HEIGHT_PX = 293
const PLACEHOLDER_SIZE: Size = { width: 220, height: 165 }
const TILE_GAP_PX = 10
const MIN_PIN_RADIUS_PX = 10
const MIN_PIN_DISTANCE_PX = 16
const PIN_RADIUS_PER_DIGIT_PX = 4

export interface Figure {
  /** Null prints `missingText` in place of the image. */
  jpegBase64: string | null
  missingText: string
  caption: string | null
}

export interface PinMarker extends PinPosition {
  number: number
  color: ColorName
}

function fitImage({ widthPixels, heightPixels }: PixelSize, frame: Size): Size {
  const scale = Math.min(frame.width / widthPixels, frame.height / heightPixels)
  return { width: Math.round(widthPixels * scale), height: Math.round(heightPixels * scale) }
}

/** Fits the image into the block's width and `maxHeightPx`, under an overlay of its size. */
function createFigure(
  { jpegBase64, missingText, caption }: Figure,
  imageSize: PixelSize,
  maxHeightPx: number,
  renderOverlay: (size: Size) => Html | null,
): Block {
  const frame: Block = (widthPx) => {
    const size = fitImage(imageSize, { width: widthPx, height: maxHeightPx })
    const content =
      jpegBase64 === null
        ? html`<p class="caption muted placeholder">${missingText}</p>`
        : html`<img src="data:image/jpeg;base64,${jpegBase64}" />${renderOverlay(size)}`
    const { width, height } = jpegBase64 === null ? PLACEHOLDER_SIZE : size
    const style = `width:${width}px;height:${height}px`
    return [
      { markup: html`<div class="frame" style="${style}">${content}</div>`, heightPx: height },
    ]
  }
  return keepTogether(createStack([frame, createText(caption, CAPTION_STYLE)], 3))
}

export function createPhotoFigure(
  figure: Figure,
  photo: Photo,
  maxHeightPx = MAX_TILE_HEIGHT_PX,
): Block {
  const graphic = buildMarkupGraphic(photo)
  return createFigure(
    figure,
    photo,
    maxHeightPx,
    (size) => graphic && renderVectorGraphic(graphic, size),
  )
}

/** The centre of the circle is the pin's position. */
function renderPin({ xFraction, yFraction, number, color }: PinMarker, size: Size): Html {
  const x = (xFraction * size.width).toFixed(2)
  const y = (yFraction * size.height).toFixed(2)
  const radius = Math.max(MIN_PIN_RADIUS_PX, String(number).length * PIN_RADIUS_PER_DIGIT_PX)
  const circle = html`<circle cx="${x}" cy="${y}" r="${radius}" fill="${COLORS[color]}" />`
  return html`<g class="pin">${circle}<text x="${x}" y="${y}" dy="0.35em">${number}</text></g>`
}

/** Returns the pins whose number a later pin covers in a figure of the page's width. */
export function listCoveredPins(
  imageSize: PixelSize,
  maxHeightPx: number,
  pins: PinMarker[],
): PinMarker[] {
  const size = fitImage(imageSize, { width: PAGE_WIDTH_PX, height: maxHeightPx })
  const centers = pins.map((pin) => convertPositionToPoint(pin, size))
  return pins.filter((pin, index) => {
    const center = convertPositionToPoint(pin, size)
    return centers
      .slice(index + 1)
      .some((laterCenter) => calculateDistance(center, laterCenter) < MIN_PIN_DISTANCE_PX)
  })
}

export function createDrawingFigure(
  figure: Figure,
  imageSize: PixelSize,
  maxHeightPx: number,
  pins: PinMarker[],
): Block {
  return createFigure(figure, imageSize, maxHeightPx, (size) => {
    const pinMarkup = pins.map((pin) => renderPin(pin, size))
    return html`<svg width="${size.width}" height="${size.height}">${pinMarkup}</svg>`
  })
}

/** Places `aside` beside the last row of tiles, or below it when that row is full. */
export function createGallery(
  tiles: Block[],
  columnCount: number,
  aside: Block = EMPTY_BLOCK,
): Block {
  const widthPx = Math.floor((PAGE_WIDTH_PX - TILE_GAP_PX * (columnCount - 1)) / columnCount)
  const fullRowTileCount = tiles.length - (tiles.length % columnCount)
  const fullRows = createGrid(tiles.slice(0, fullRowTileCount), columnCount, TILE_GAP_PX)
  const lastTiles = tiles.slice(fullRowTileCount).map((block) => ({ block, widthPx }))
  const lastRow =
    lastTiles.length === 0 ? aside : createColumns([...lastTiles, { block: aside }], TILE_GAP_PX)
  return createStack([fullRows, lastRow], TILE_GAP_PX)
}
