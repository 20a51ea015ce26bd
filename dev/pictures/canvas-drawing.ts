import { type CanvasContext, createCanvasContext } from "../browser/canvas-context"
import { createSeededRandom, type SeededRandom } from "../seeded-random"

const PHOTO_WIDTH_PIXELS = 1280
const PHOTO_HEIGHT_PIXELS = 960
const GRAIN_TILE_PIXELS = 128

export type Scene = (context: CanvasContext, random: SeededRandom) => void

type Paint = string | CanvasGradient

/** `pathData` is in SVG path syntax. */
export function fillPath(context: CanvasContext, paint: Paint, pathData: string): void {
  context.fillStyle = paint
  context.fill(new Path2D(pathData))
}

export function strokePath(
  context: CanvasContext,
  paint: Paint,
  lineWidth: number,
  pathData: string,
): void {
  Object.assign(context, { strokeStyle: paint, lineWidth, lineJoin: "round" })
  context.stroke(new Path2D(pathData))
}

export function fillCanvas(context: CanvasContext, paint: Paint): void {
  fillPath(context, paint, `M0 0H${context.canvas.width}V${context.canvas.height}H0Z`)
}

export function buildCirclePath(x: number, y: number, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`
  return `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0Z`
}

export function createVerticalGradient(
  context: CanvasContext,
  [top, bottom]: [number, number],
  [topColor, bottomColor]: [string, string],
): CanvasGradient {
  const gradient = context.createLinearGradient(0, top, 0, bottom)
  gradient.addColorStop(0, topColor)
  gradient.addColorStop(1, bottomColor)
  return gradient
}

/** Paints a disc that fades from `color`, written `#rrggbbaa`, to transparent. */
export function fillSoftSpot(
  context: CanvasContext,
  color: string,
  x: number,
  y: number,
  radius: number,
): void {
  const gradient = context.createRadialGradient(x, y, 0, x, y, radius)
  gradient.addColorStop(0, color)
  gradient.addColorStop(1, `${color.slice(0, 7)}00`)
  fillPath(context, gradient, buildCirclePath(x, y, radius))
}

function addGrain(context: CanvasContext, random: SeededRandom): void {
  const noise = new ImageData(GRAIN_TILE_PIXELS, GRAIN_TILE_PIXELS)
  for (let offset = 0; offset < noise.data.length; offset += 4) {
    const grey = random.pickItem([0, 255])
    noise.data.set([grey, grey, grey, random.getInteger(0, 14)], offset)
  }
  const tileContext = createCanvasContext(GRAIN_TILE_PIXELS, GRAIN_TILE_PIXELS)
  tileContext.putImageData(noise, 0, 0)

  for (let y = 0; y < context.canvas.height; y += GRAIN_TILE_PIXELS) {
    for (let x = 0; x < context.canvas.width; x += GRAIN_TILE_PIXELS) {
      context.drawImage(tileContext.canvas, x, y)
    }
  }
}

function addVignette(context: CanvasContext): void {
  const { width, height } = context.canvas
  const gradient = context.createRadialGradient(
    width * 0.4,
    height * 0.35,
    250,
    width / 2,
    height / 2,
    900,
  )
  gradient.addColorStop(0, "#1a120800")
  gradient.addColorStop(1, "#1a120858")
  fillCanvas(context, gradient)
}

/** Draws `scene` and adds the grain and uneven light of a camera. Returns a JPEG. */
export function renderPhoto(
  scene: Scene,
  orientation: "landscape" | "portrait" = "landscape",
): Promise<Blob> {
  const context =
    orientation === "landscape"
      ? createCanvasContext(PHOTO_WIDTH_PIXELS, PHOTO_HEIGHT_PIXELS)
      : createCanvasContext(PHOTO_HEIGHT_PIXELS, PHOTO_WIDTH_PIXELS)
  const random = createSeededRandom(7)
  context.save()
  scene(context, random)
  context.restore()
  addGrain(context, random)
  addVignette(context)
  return context.canvas.convertToBlob({ type: "image/jpeg", quality: 0.9 })
}
