import path from "node:path"

import { expect, type Page, test } from "@playwright/test"

import { selectDefaultLanguage } from "@/domain/locale"
import { createI18n } from "@/i18n/create-i18n"

import { openApp } from "../../e2e/support/device-actions"
import { FRESH_INSTALL_SCREENS, SAMPLE_PROJECT_SCREENS } from "./screen-catalog"
import type { Step } from "./screen-steps"

const OUTPUT_DIRECTORY = path.join(__dirname, "../../screenshots")
const STABLE_INTERVAL_MS = 250

/** Resolves once two consecutive frames are identical. */
async function waitForStableScreen(page: Page): Promise<void> {
  let previousFrame: Buffer = Buffer.alloc(0)
  async function isFrameUnchanged(): Promise<boolean> {
    const frame = await page.screenshot({ type: "jpeg", scale: "css" })
    const isUnchanged = frame.equals(previousFrame)
    previousFrame = frame
    return isUnchanged
  }
  await expect.poll(isFrameUnchanged, { intervals: [STABLE_INTERVAL_MS] }).toBe(true)
}

async function captureScreen(page: Page, screenName: string, steps: Step[]): Promise<void> {
  const variantName = test.info().project.name
  const i18n = createI18n(selectDefaultLanguage(variantName.split("-")))
  await openApp(page)
  for (const step of steps) await step(page, i18n.t)

  for (const colorScheme of ["dark", "light"] as const) {
    await page.emulateMedia({ colorScheme })
    await waitForStableScreen(page)
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, `${variantName}-${colorScheme}`, `${screenName}.png`),
    })
  }
}

test.describe("empty", () => {
  for (const [screenName, steps] of Object.entries(FRESH_INSTALL_SCREENS)) {
    test(screenName, ({ page }) => captureScreen(page, `${screenName}-empty`, steps))
  }
})

test.describe("full", () => {
  let samplePage: Page

  test.beforeAll(async ({ browser }) => {
    samplePage = await browser.newPage()
    await openApp(samplePage, "sample")
  })

  test.afterAll(() => samplePage.close())

  for (const [screenName, steps] of Object.entries(SAMPLE_PROJECT_SCREENS)) {
    test(screenName, () => captureScreen(samplePage, `${screenName}-full`, steps))
  }
})
