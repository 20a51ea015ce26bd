import type { Locator, Page } from "@playwright/test"

export interface Position {
  xFraction: number
  yFraction: number
}

export async function getBoundingBox(locator: Locator) {
  const box = await locator.filter({ visible: true }).boundingBox()
  if (box === null) throw new Error("The locator has no bounding box")
  return box
}

export async function getScreenPoint(area: Locator, { xFraction, yFraction }: Position) {
  const { x, y, width, height } = await getBoundingBox(area)
  return [x + xFraction * width, y + yFraction * height] as const
}

export async function dragMouse(
  page: Page,
  from: readonly [number, number],
  to: readonly [number, number],
) {
  await page.mouse.move(...from)
  await page.mouse.down()
  await page.mouse.move(...to, { steps: 12 })
  await page.mouse.up()
}

/** Draws a diagonal line across the middle of `area`. */
export async function drawStroke(page: Page, area: Locator) {
  await dragMouse(
    page,
    await getScreenPoint(area, { xFraction: 0.3, yFraction: 0.3 }),
    await getScreenPoint(area, { xFraction: 0.6, yFraction: 0.6 }),
  )
}
