import type { Language } from "@/domain/entities/settings"

import { createCanvasContext } from "../browser/canvas-context"
import { fillCanvas, fillPath, strokePath } from "./canvas-drawing"

// Plan coordinates are centimetres on a sheet of 1600 by 1200.
const PIXELS_PER_CENTIMETRE = 1.5

const ROOMS = [
  {
    name: { en: "Living and dining", de: "Wohnen und Essen" },
    left: 236,
    top: 206,
    width: 700,
    height: 420,
  },
  { name: { en: "Kitchen", de: "Küche" }, left: 950, top: 206, width: 414, height: 420 },
  { name: { en: "Study", de: "Arbeiten" }, left: 236, top: 640, width: 350, height: 344 },
  { name: { en: "Hall", de: "Diele" }, left: 600, top: 640, width: 336, height: 344 },
  { name: { en: "Shower", de: "Duschbad" }, left: 950, top: 640, width: 170, height: 344 },
  { name: { en: "Utility room", de: "Technik" }, left: 1134, top: 640, width: 230, height: 344 },
]

const WINDOWS_PATH =
  "M330 188h220M640 188h220M1060 188h190M218 330v170M1382 330v170M320 1002h170M995 1002h80M1382 760v100"
const DOORWAYS_PATH = "M943 300v220M720 633h90M593 660v80M943 890v76M1200 633h80M730 1002h100"
const DOOR_SWINGS_PATH =
  "M720 626v-90a90 90 0 0 1 90 90M586 660h-80a80 80 0 0 0 80 80M950 966h76a76 76 0 0 0 -76 -76M1200 640v80a80 80 0 0 0 80 -80M830 984v-100a100 100 0 0 0 -100 100"
const FURNITURE_PATH =
  "M260 520h240v86h-240zM260 430h86v90h-86zM730 270h100v190h-100zM1304 206v420M950 266h354M960 650h150v90h-150zM960 650l150 90M260 890h170v74h-170zM1290 890h64v80h-64z"
const DIMENSIONS_PATH =
  "M200 110H1400M200 95v30M943 95v30M1400 95v30M130 170V1020M115 170h30M115 633h30M115 1020h30"

/** Returns a JPEG of the sample house's ground floor. */
export function renderFloorPlan(language: Language, caption: string): Promise<Blob> {
  const context = createCanvasContext(1600 * PIXELS_PER_CENTIMETRE, 1200 * PIXELS_PER_CENTIMETRE)
  const numberFormat = new Intl.NumberFormat(language, {
    minimumFractionDigits: 2,
    maximumFractionDigits: 2,
  })

  function drawLabel(text: string, font: string, x: number, y: number): void {
    Object.assign(context, {
      font: `${font} sans-serif`,
      fillStyle: "#222222",
      textAlign: "center",
    })
    context.fillText(text, x, y)
  }

  fillCanvas(context, "white")
  context.scale(PIXELS_PER_CENTIMETRE, PIXELS_PER_CENTIMETRE)
  fillPath(context, "#3d3d3d", "M200 170H1400V1020H200Z")
  for (const { name, left, top, width, height } of ROOMS) {
    fillPath(context, "white", `M${left} ${top}h${width}v${height}H${left}Z`)
    drawLabel(name[language], "bold 24px", left + width / 2, top + height / 2)
    drawLabel(
      `${numberFormat.format((width * height) / 10_000)} m²`,
      "20px",
      left + width / 2,
      top + height / 2 + 30,
    )
  }
  strokePath(context, "white", 38, DOORWAYS_PATH)
  strokePath(context, "white", 32, WINDOWS_PATH)
  strokePath(context, "#3d3d3d", 5, WINDOWS_PATH)
  strokePath(context, "#999999", 1.5, FURNITURE_PATH)
  for (let stairY = 760; stairY < 980; stairY += 25) {
    strokePath(context, "#555555", 1.5, `M600 ${stairY}h90v25`)
  }
  strokePath(
    context,
    "#333333",
    1.5,
    `${DOOR_SWINGS_PATH}${DIMENSIONS_PATH}M30 30H1570V1170H30ZM30 1090H1570`,
  )
  drawLabel(numberFormat.format(7.43), "20px", 570, 98)
  drawLabel(numberFormat.format(4.57), "20px", 1170, 98)
  drawLabel(numberFormat.format(4.63), "20px", 95, 408)
  drawLabel(numberFormat.format(3.87), "20px", 95, 833)
  drawLabel(caption, "bold 26px", 800, 1140)
  return context.canvas.convertToBlob({ type: "image/jpeg", quality: 0.92 })
}
