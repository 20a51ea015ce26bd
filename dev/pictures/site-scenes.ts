import type { CanvasContext } from "../browser/canvas-context"
import type { SeededRandom } from "../seeded-random"
import {
  buildCirclePath,
  createVerticalGradient,
  fillCanvas,
  fillPath,
  fillSoftSpot,
  type Scene,
  strokePath,
} from "./canvas-drawing"

// Each matrix maps a surface of the house, with y pointing up, onto the photo.
const FRONT_WALL = [1, 0.08, 0, -1, 190, 710]
const GABLE_WALL = [0.75, -0.2, 0, -1, 790, 758]
const FAR_GABLE_WALL = [0.75, -0.2, 0, -1, 190, 710]
const ROOF_SLOPE = [1, 0.08, 0.6, -0.86, 160, 428]

const GABLE_OUTLINE = "M0 0H400V300L200 450L0 300Z"

function drawOnSurface(context: CanvasContext, matrix: number[], draw: () => void): void {
  context.save()
  context.setTransform(new DOMMatrix(matrix))
  draw()
  context.restore()
}

const drawLandscape: Scene = (context, { getInteger }) => {
  fillCanvas(context, createVerticalGradient(context, [0, 560], ["#6f9fd0", "#dfe8ee"]))
  for (let cloudIndex = 0; cloudIndex < 45; cloudIndex++) {
    fillSoftSpot(
      context,
      "#ffffff55",
      getInteger(0, 1280),
      getInteger(90, 260),
      getInteger(40, 120),
    )
  }
  for (let leafIndex = 0; leafIndex < 3500; leafIndex++) {
    const x = getInteger(0, 1280)
    const treeHeight = 130 + 45 * Math.sin(x / 47) + 35 * Math.sin(x / 130)
    const color = `hsl(${getInteger(70, 110)} 26% ${getInteger(19, 36)}%)`
    fillPath(context, color, buildCirclePath(x, 600 - getInteger(0, treeHeight), getInteger(3, 11)))
  }
  fillPath(
    context,
    createVerticalGradient(context, [590, 960], ["#a08b6d", "#6d5a44"]),
    "M0 590H1280V960H0Z",
  )
  for (let stoneIndex = 0; stoneIndex < 2000; stoneIndex++) {
    const y = getInteger(595, 960)
    const radius = (getInteger(1, 5) * (y - 540)) / 400
    fillPath(
      context,
      `hsl(35 16% ${getInteger(24, 62)}%)`,
      buildCirclePath(getInteger(0, 1280), y, radius),
    )
  }
  strokePath(context, "#33261840", 34, "M0 830Q500 860 760 970M0 900Q300 910 470 980")
  fillPath(context, "#8b8a85", "M175 708V734L790 785L1105 700V675Z")
  fillPath(context, "#b9b7b0", "M175 708L790 760L1105 675L490 628Z")
}

function drawBrickwork(
  context: CanvasContext,
  random: SeededRandom,
  outline: string,
  lightness: number,
): void {
  context.clip(new Path2D(outline))
  fillPath(context, `hsl(25 15% ${lightness + 8}%)`, outline)
  for (let rowIndex = 0; rowIndex < 23; rowIndex++) {
    for (let x = (rowIndex % 2) * -17; x < 600; x += 34) {
      const color = `hsl(${random.getInteger(16, 22)} 56% ${lightness + random.getInteger(-3, 3)}%)`
      fillPath(context, color, `M${x} ${rowIndex * 20}h33v18.5h-33Z`)
    }
  }
}

function drawOpening(context: CanvasContext, x: number, bottom: number, width: number): void {
  fillPath(context, "#8a4a2e", `M${x} ${bottom}h${width}V220H${x}Z`)
  fillPath(context, "#221c1a", `M${x + 12} ${bottom + 4}h${width - 12}V220H${x + 12}Z`)
  fillPath(context, "#a3a19b", `M${x - 14} 220h${width + 28}v19H${x - 14}Z`)
}

export const drawFloorSlab: Scene = (context, random) => {
  drawLandscape(context, random)
  drawOnSurface(context, [1, 0.08, 0.75, -0.2, 190, 706], () => {
    for (let x = 0; x <= 600; x += 20) strokePath(context, "#5c3a28", 4, `M${x} 0v400`)
    for (let y = 0; y <= 400; y += 25) strokePath(context, "#5c3a28", 4, `M0 ${y}h600`)
  })
  strokePath(context, "#d2a63c", 30, "M170 724L790 775L1110 689")
  for (let x = 200; x < 800; x += 95) {
    strokePath(context, "#6e5434", 9, `M${x} ${680 + x * 0.08}v70m0 -50l-30 66`)
  }
}

export const drawMasonry: Scene = (context, random) => {
  drawLandscape(context, random)
  fillPath(context, "#00000038", "M790 785L1110 695L1280 730V790L960 830Z")
  drawOnSurface(context, FAR_GABLE_WALL, () => drawBrickwork(context, random, GABLE_OUTLINE, 34))
  drawOnSurface(context, GABLE_WALL, () => {
    drawBrickwork(context, random, GABLE_OUTLINE, 38)
    drawOpening(context, 70, 90, 90)
    drawOpening(context, 240, 90, 90)
  })
  drawOnSurface(context, FRONT_WALL, () => {
    drawBrickwork(context, random, "M0 0H600V300H0Z", 53)
    drawOpening(context, 60, 90, 120)
    drawOpening(context, 250, 0, 90)
    drawOpening(context, 410, 90, 130)
  })
}

function drawScaffold(context: CanvasContext): void {
  drawOnSurface(context, [1, 0.08, 0, -1, 140, 752], () => {
    for (const y of [150, 300]) {
      strokePath(context, "#00000030", 16, `M52 ${y - 18}H650`)
      strokePath(context, "#b8975f", 10, `M-10 ${y}H650`)
      strokePath(context, "#c4c8cb", 3, `M0 ${y + 32}H640M0 ${y + 62}H640`)
    }
    for (let x = 0; x <= 640; x += 160) strokePath(context, "#b4b9bd", 6, `M${x} 0V380`)
    strokePath(context, "#b4b9bd", 4, "M0 0L160 150L0 300M640 0L480 150L640 300")
  })
}

export const drawRoofFrame: Scene = (context, random) => {
  drawMasonry(context, random)
  drawOnSurface(context, ROOF_SLOPE, () => {
    strokePath(context, "#9c7845", 18, "M0 20H640M0 130H640M0 238H640")
    for (let x = 10; x <= 640; x += 48) {
      strokePath(context, "#8d6a3a", 14, `M${x + 6} 0V250`)
      strokePath(context, "#e2c088", 10, `M${x} 0V250`)
    }
  })
  drawScaffold(context)
}

export const drawTiledRoof: Scene = (context, random) => {
  drawMasonry(context, random)
  strokePath(context, "#34363a", 16, "M945 268L1108 392")
  drawOnSurface(context, ROOF_SLOPE, () => {
    fillPath(context, "#25272b", "M0 0H640V252H0Z")
    for (let y = 0; y < 250; y += 18) {
      for (let x = 0; x < 640; x += 16) {
        fillPath(context, `hsl(220 6% ${random.getInteger(28, 35)}%)`, `M${x} ${y}h14.5v15h-14.5Z`)
      }
    }
  })
  drawScaffold(context)
}
