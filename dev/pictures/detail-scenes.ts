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

const drawPlasteredWall: Scene = (context, { getInteger, pickItem }) => {
  fillCanvas(context, createVerticalGradient(context, [0, 960], ["#dcd8cf", "#bfbaae"]))
  for (let spotIndex = 0; spotIndex < 50; spotIndex++) {
    const color = pickItem(["#ffffff22", "#6b645414"])
    fillSoftSpot(context, color, getInteger(0, 1280), getInteger(0, 960), getInteger(50, 170))
  }
}

const drawRoomCorner: Scene = (context, random) => {
  drawPlasteredWall(context, random)
  fillPath(context, "#2b241826", "M0 0H330V700L0 880Z")
  fillPath(
    context,
    createVerticalGradient(context, [700, 960], ["#77756f", "#999791"]),
    "M0 880L330 700L1280 790V960H0Z",
  )
  strokePath(context, "#7fa6c4", 12, "M0 880L330 700L1280 790")
}

function buildCrackPath(
  { getInteger }: SeededRandom,
  x: number,
  y: number,
  segmentCount: number,
): string {
  const segments = Array.from(
    { length: segmentCount },
    () => `l${getInteger(-4, 17)} ${getInteger(0, 15)}`,
  )
  return `M${x} ${y}${segments.join("")}`
}

export const drawPlasterCrack: Scene = (context, random) => {
  drawRoomCorner(context, random)
  const crackPath = buildCrackPath(random, 520, 170, 56)
  strokePath(context, "#f3f0e8", 11, crackPath)
  strokePath(context, "#3a332b", 5, crackPath)
  strokePath(context, "#5c5347", 1.5, buildCrackPath(random, 520, 170, 30))
  fillPath(context, "#00000030", "M486 570h520v44h-520Z")
  fillPath(context, "#e9c63b", "M480 560h520v44h-520Z")
  for (let tickIndex = 1; tickIndex < 52; tickIndex++) {
    strokePath(
      context,
      "#27221a",
      2,
      `M${480 + tickIndex * 10} 560v${tickIndex % 5 === 0 ? 24 : 12}`,
    )
  }
}

export const drawDampStain: Scene = (context, random) => {
  drawRoomCorner(context, random)
  for (let spotIndex = 0; spotIndex < 260; spotIndex++) {
    const x = random.getInteger(340, 880)
    const y = 700 - random.getInteger(0, 360 - Math.abs(x - 580))
    fillSoftSpot(context, "#5f503222", x, y, random.getInteger(25, 85))
    fillSoftSpot(context, "#23281ca0", x, (y + 1400) / 3, random.getInteger(2, 8))
  }
}

export const drawWindowGap: Scene = (context, random) => {
  drawPlasteredWall(context, random)
  fillPath(context, "#a65f3d", "M290 110H1000V800H290Z")
  fillPath(context, "#17130f", "M320 135H970V775H320Z")
  for (let offset = 0; offset < 640; offset += 5) {
    const foamCenters: [number, number][] = [
      [332, 140 + offset],
      [325 + offset, 146],
      [325 + offset, 764],
    ]
    if (offset < 190 || offset > 450) foamCenters.push([956, 140 + offset])
    for (const [x, y] of foamCenters) {
      fillPath(
        context,
        `hsl(47 62% ${random.getInteger(64, 78)}%)`,
        buildCirclePath(x, y, random.getInteger(10, 20)),
      )
    }
  }
  fillPath(context, "#eeefed", "M345 160H940V750H345Z")
  const panes = "M395 210H615V700H395ZM670 210H890V700H670Z"
  fillPath(context, createVerticalGradient(context, [380, 700], ["#b5d2ea", "#5f7651"]), panes)
  strokePath(context, "#33373a", 5, panes)
  fillPath(context, "#ffffff30", "M395 480L560 210H615L395 580ZM670 620L890 270V340L670 690Z")
  strokePath(context, "#9a9ea1", 16, "M642 420v100")
}

export const drawOpenSockets: Scene = (context, random) => {
  drawPlasteredWall(context, random)
  strokePath(context, "#a9a497", 90, "M620 0L632 440")
  for (const x of [440, 630, 820]) {
    fillSoftSpot(context, "#f5f3ecff", x, 500, 150)
  }
  for (const x of [440, 630, 820]) {
    fillPath(context, "#d9691f", buildCirclePath(x, 500, 86))
    fillPath(
      context,
      createVerticalGradient(context, [430, 580], ["#24100a", "#93430f"]),
      buildCirclePath(x, 500, 74),
    )
  }
  strokePath(context, "#00000028", 16, "M640 520Q760 620 725 790M630 520Q560 660 610 800")
  strokePath(context, "#2a5fae", 11, "M625 470Q730 590 700 770")
  strokePath(context, "#5a3620", 11, "M620 470Q530 630 585 780")
  strokePath(context, "#b3bd2f", 11, "M630 470Q620 640 650 745")
}

export const drawBrokenRoofTile: Scene = (context, random) => {
  fillCanvas(context, "#17181b")
  for (let y = 900; y > -200; y -= 170) {
    for (let x = -40; x < 1280; x += 170) {
      const color = `hsl(218 7% ${random.getInteger(37, 45)}%)`
      fillPath(context, "#0d0e10", `M${x} ${y}h166v176q-83 44 -166 0Z`)
      fillPath(
        context,
        createVerticalGradient(context, [y, y + 150], ["#26282d", color]),
        `M${x} ${y}h166v164q-83 44 -166 0Z`,
      )
      strokePath(context, "#ffffff18", 22, `M${x + 24} ${y}v168`)
    }
  }
  const holePath = "M640 470L690 452L722 490L770 478L806 520V562Q723 604 640 562Z"
  strokePath(context, "#b4643c", 12, holePath)
  fillPath(context, "#121110", holePath)
  fillPath(context, "#b99763", "M644 522H802V548H644Z")
}

export const drawFloorHeating: Scene = (context, random) => {
  drawPlasteredWall(context, random)
  const floorPath = "M0 330L420 170L1280 290V960H0Z"
  fillPath(context, "#2b241826", "M0 0H420V170L0 330Z")
  strokePath(context, "#7fa6c4", 36, "M0 330L420 170L1280 290")
  fillPath(context, createVerticalGradient(context, [170, 960], ["#8d9296", "#c8ccce"]), floorPath)
  context.clip(new Path2D(floorPath))
  context.setTransform(1, 0.14, -1, 0.38, 420, 170)
  for (let offset = 0; offset < 2400; offset += 50) {
    strokePath(context, "#4d5a6650", 2, `M${offset} 0V2400M0 ${offset}H2400`)
  }
  for (let x = 90; x < 2400; x += 300) {
    const loopPath = `M${x} 2400V160a75 75 0 0 1 150 0V2400`
    strokePath(context, "#00000030", 38, loopPath)
    strokePath(context, "#b5362c", 24, loopPath)
    strokePath(context, "#e2786c", 6, loopPath)
  }
}
