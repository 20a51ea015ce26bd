import { readFile } from "node:fs/promises"

import type { Page } from "@playwright/test"

import { chooseFiles, createPhotoFile, openApp, receiveSharedFile } from "./support/device-actions"
import { expect, test } from "./support/fixtures"
import {
  dragMouse,
  drawStroke,
  getBoundingBox,
  getScreenPoint,
  type Position,
} from "./support/mouse-actions"
import { readPdfContent } from "./support/pdf-content"
import {
  fillField,
  getControl,
  getVisibleText,
  pressButton,
  selectTab,
} from "./support/user-actions"

const PIN_TOLERANCE = 0.005

async function openNewProject(page: Page) {
  await openApp(page)
  await pressButton(page, "Create project")
  await fillField(page, "Project name", "Haus Lindenweg")
  await pressButton(page, "Save")
}

async function startDefectFromCamera(page: Page, title: string) {
  await chooseFiles(page, () => pressButton(page, "Open camera"), await createPhotoFile(page))
  await pressButton(page, "New defect")
  await fillField(page, "Title", title)
}

async function createCompanyInPicker(page: Page, name: string) {
  await pressButton(page, "Company")
  await page.getByRole("searchbox", { name: "Search or create" }).fill(name)
  await pressButton(page, `Create “${name}”`)
  await expect(getControl(page, "button", "Company")).toHaveText(name)
}

async function saveAndTakeNextPhoto(page: Page) {
  await chooseFiles(
    page,
    () => pressButton(page, "Save and next"),
    await createPhotoFile(page, "teal"),
  )
  await getControl(page, "button", "Photo 1").waitFor()
}

async function addPlanFromPdf(page: Page) {
  await selectTab(page, "Defects")
  await selectTab(page, "Plan")
  await pressButton(page, "Add plan")
  await chooseFiles(
    page,
    () => pressButton(page, "PDF or image file"),
    "test/fixtures/plans/vector.pdf",
  )
  await getControl(page, "checkbox", "Page 1").click()
  await pressButton(page, "Add 1 page")
  await getControl(page, "button", "Zoom in").click({ trial: true })
}

async function measurePageWidth(page: Page) {
  return (await getBoundingBox(page.getByTestId("drawing-page"))).width
}

async function pinNewDefect(page: Page, position: Position, pressDurationMs = 0) {
  const screenPoint = await getScreenPoint(page.getByTestId("drawing-page"), position)
  await page.mouse.click(...screenPoint, { delay: pressDurationMs })
  await fillField(page, "Title", "Loose socket")
  await pressButton(page, "Save")
  await getControl(page, "button", "Pin #1").waitFor()
}

/** Returns the distance from the pin's tip to `position`, as a fraction of the page. */
async function measurePinError(page: Page, position: Position) {
  const pageBox = await getBoundingBox(page.getByTestId("drawing-page"))
  const [tipX, tipY] = await getScreenPoint(getControl(page, "button", "Pin #1"), {
    xFraction: 0.5,
    yFraction: 1,
  })
  return Math.hypot(
    (tipX - pageBox.x) / pageBox.width - position.xFraction,
    (tipY - pageBox.y) / pageBox.height - position.yFraction,
  )
}

test("each further defect of a walk takes at most three taps", async ({ page }) => {
  await openNewProject(page)
  await startDefectFromCamera(page, "Loose socket")
  await fillField(page, "Location", "Kitchen")
  await createCompanyInPicker(page, "Elektro Huber")
  const tapCounter = await page.evaluateHandle(() => {
    const counter = { tapCount: 0 }
    addEventListener("pointerdown", () => (counter.tapCount += 1), { capture: true })
    return counter
  })

  await saveAndTakeNextPhoto(page)
  await pressButton(page, "Loose socket")
  await saveAndTakeNextPhoto(page)
  await getControl(page, "textbox", "Title").click()
  await page.keyboard.type("Cover missing")
  await pressButton(page, "Save")

  // Two taps for each of the two further defects, and one that ends the walk.
  expect(await tapCounter.jsonValue()).toEqual({ tapCount: 5 })
  await selectTab(page, "Defects")
  const rows = page.getByRole("button", { name: /^#\d/ })
  await expect(rows).toHaveText([
    /#3 Cover missing.*Kitchen · Elektro Huber/,
    /#2 Loose socket.*Kitchen · Elektro Huber/,
    /#1 Loose socket.*Kitchen · Elektro Huber/,
  ])
  await expect(rows.locator("img")).toHaveCount(3)
})

test("an arrow drawn on a photo appears on the defect's thumbnail", async ({ page }) => {
  await openNewProject(page)
  await startDefectFromCamera(page, "Loose socket")

  await pressButton(page, "Photo 1")
  await pressButton(page, "Mark up")
  await getControl(page, "radio", "Arrow").click()
  await drawStroke(page, page.getByLabel("Drawing area"))
  await pressButton(page, "Save")
  await getControl(page, "button", "Mark up").waitFor()
  await pressButton(page, "Back")
  await pressButton(page, "Save")

  await selectTab(page, "Defects")
  await expect(
    getControl(page, "button", "#1 Loose socket").getByTestId("photo-markup"),
  ).toBeVisible()
})

test("a tap on a PDF plan pins a defect that survives a restart", async ({ page }) => {
  await openNewProject(page)
  await addPlanFromPdf(page)

  await pinNewDefect(page, { xFraction: 0.3, yFraction: 0.6 })

  await openApp(page)
  await pressButton(page, "Haus Lindenweg")
  await selectTab(page, "Defects")
  await selectTab(page, "Plan")
  await pressButton(page, "Pin #1")
  await pressButton(page, "Open defect")
  await expect(getControl(page, "heading", "Loose socket")).toBeVisible()
  await expect(getControl(page, "button", "Show on plan")).toHaveText("1")
  await expect(getVisibleText(page, "(1/3) vector")).toBeVisible()
})

test("a pin keeps its size and stays within 0.5% of its position at any zoom", async ({ page }) => {
  const position = { xFraction: 0.48, yFraction: 0.54 }
  await openNewProject(page)
  await addPlanFromPdf(page)
  await pinNewDefect(page, position)
  const unzoomedWidth = await measurePageWidth(page)

  for (const expectedScale of [1, 2, 4, 8, 12]) {
    await expect.poll(() => measurePageWidth(page)).toBeCloseTo(unzoomedWidth * expectedScale, 0)
    expect(await measurePinError(page, position)).toBeLessThan(PIN_TOLERANCE)
    expect((await getBoundingBox(getControl(page, "button", "Pin #1"))).height).toBeCloseTo(48, 0)
    await pressButton(page, "Zoom in")
  }
})

test("a slow tap after a double-tap zoom pins the defect under the finger", async ({ page }) => {
  const position = { xFraction: 0.3, yFraction: 0.4 }
  await openNewProject(page)
  await addPlanFromPdf(page)
  const unzoomedWidth = await measurePageWidth(page)
  const zoomCenter = { xFraction: 0.4, yFraction: 0.5 }
  await page.mouse.dblclick(...(await getScreenPoint(page.getByTestId("drawing-page"), zoomCenter)))
  await expect.poll(() => measurePageWidth(page)).toBeCloseTo(unzoomedWidth * 2, 0)

  await pinNewDefect(page, position, 330)

  await expect.poll(() => measurePinError(page, position)).toBeLessThan(PIN_TOLERANCE)
})

test("a pin dragged on a zoomed plan stays where it was dropped", async ({ page }) => {
  const dropPosition = { xFraction: 0.6, yFraction: 0.4 }
  await openNewProject(page)
  await addPlanFromPdf(page)
  await pinNewDefect(page, { xFraction: 0.5, yFraction: 0.5 })
  await pressButton(page, "Pin #1")
  await pressButton(page, "Move pin")
  const drawingPage = page.getByTestId("drawing-page")
  await expect.poll(() => measurePageWidth(page)).toBeGreaterThan(1000)

  await dragMouse(
    page,
    await getScreenPoint(drawingPage, { xFraction: 0.5, yFraction: 0.5 }),
    await getScreenPoint(drawingPage, dropPosition),
  )
  await pressButton(page, "Save position")

  await getControl(page, "button", "Pin #1").waitFor()
  await expect.poll(() => measurePinError(page, dropPosition)).toBeLessThan(PIN_TOLERANCE)
})

test("a company's notice holds its own defect and not another company's", async ({ page }) => {
  await openNewProject(page)
  await startDefectFromCamera(page, "Loose socket")
  await fillField(page, "Location", "Kitchen")
  await fillField(page, "Description", "The frame moves when a plug is pulled.")
  await createCompanyInPicker(page, "Elektro Huber")
  await saveAndTakeNextPhoto(page)
  await fillField(page, "Title", "Cracked plaster")
  await createCompanyInPicker(page, "Marino Putz")
  await pressButton(page, "Save")
  await selectTab(page, "Defects")

  await pressButton(page, "Defect notice")
  await page.getByRole("dialog").getByRole("button", { name: "Company" }).click()
  await getControl(page, "radio", "Elektro Huber").click()
  const download = await receiveSharedFile(page, () => pressButton(page, "Share PDF"))

  const { text, imageSizes } = await readPdfContent(await readFile(await download.path()))
  expect(text).toContain("Elektro Huber")
  expect(text).toMatch(/Loose socket.*Kitchen.*The frame moves when a plug is pulled\./s)
  expect(text).not.toMatch(/Marino Putz|Cracked plaster/)
  expect(imageSizes).toHaveLength(1)
})
