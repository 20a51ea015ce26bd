import { expect, type Page, test } from "@playwright/test"

import { selectDefaultLanguage } from "@/domain/locale"
import { createI18n } from "@/i18n/create-i18n"

import { openApp } from "../../e2e/support/device-actions"
import { FRESH_INSTALL_SCREENS, SAMPLE_PROJECT_SCREENS } from "./screen-catalog"
import type { Step } from "./screen-steps"

const STABLE_INTERVAL_MS = 250

/** Resolves once two consecutive frames are identical. */
export async function waitForStableScreen(page: Page): Promise<void> {
  let previousFrame: Buffer = Buffer.alloc(0)
  async function isFrameUnchanged(): Promise<boolean> {
    const frame = await page.screenshot({ type: "jpeg", scale: "css" })
    const isUnchanged = frame.equals(previousFrame)
    previousFrame = frame
    return isUnchanged
  }
  await expect.poll(isFrameUnchanged, { intervals: [STABLE_INTERVAL_MS] }).toBe(true)
}

async function openScreen(page: Page, steps: Step[]): Promise<void> {
  await openApp(page)
  const locale = await page.evaluate(() => navigator.language)
  const i18n = createI18n(selectDefaultLanguage(locale.split("-")))
  for (const step of steps) await step(page, i18n.t)
}

/** Declares one test per screen of the catalog, which opens it and calls `inspectScreen`. */
export function defineScreenTests(
  inspectScreen: (page: Page, screenName: string) => Promise<void>,
): void {
  test.describe("empty", () => {
    for (const [screenName, steps] of Object.entries(FRESH_INSTALL_SCREENS)) {
      test(screenName, async ({ page }) => {
        await openScreen(page, steps)
        await inspectScreen(page, `${screenName}-empty`)
      })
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
      test(screenName, async () => {
        await openScreen(samplePage, steps)
        await inspectScreen(samplePage, `${screenName}-full`)
      })
    }
  })
}
