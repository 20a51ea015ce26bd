import type { Page } from "@playwright/test"

import { chooseFiles, createPhotoFile, openApp } from "./support/device-actions"
import { expect, test } from "./support/fixtures"
import {
  fillField,
  getControl,
  getVisibleText,
  pressButton,
  selectTab,
} from "./support/user-actions"

async function addPhotos(page: Page, source: "Take photo" | "Choose photos", photoCount: number) {
  const photo = await createPhotoFile(page)
  await chooseFiles(page, () => pressButton(page, source), Array(photoCount).fill(photo))
  await expectLoadedThumbnails(page, photoCount)
}

/** Counts the visible images whose stored file has been decoded. */
async function expectLoadedThumbnails(page: Page, expectedCount: number) {
  const thumbnails = page.locator('img[src*="/attachments/"]').filter({ visible: true })
  await expect(thumbnails).toHaveCount(expectedCount)
  for (const thumbnail of await thumbnails.all()) {
    await expect(thumbnail).toHaveJSProperty("naturalWidth", 640)
  }
}

async function expectOverviewTotals(page: Page) {
  await selectTab(page, "Overview")
  await expect(getControl(page, "button", /^Gross total/)).toContainText(
    /€1,190\.00.*€1,000\.00.*€190\.00/,
  )
  await expect(getControl(page, "button", /^Open items/)).toContainText("€1,190.00")
}

test("the records of a first day on site survive a restart", async ({ page }) => {
  await test.step("create a project", async () => {
    await openApp(page)
    await pressButton(page, "Create project")
    await fillField(page, "Project name", "Haus Lindenweg")
    await pressButton(page, "Save")
  })

  await test.step("record an invoice with its receipt", async () => {
    await selectTab(page, "Finances")
    await pressButton(page, "Add invoice or cost")
    await pressButton(page, /^Invoice/)
    await fillField(page, "Invoice number", "R-2291")
    await fillField(page, "Net amount", "1000")
    await addPhotos(page, "Take photo", 1)
    await pressButton(page, "Save")
  })

  await test.step("record a defect with two photos", async () => {
    await selectTab(page, "Defects")
    await pressButton(page, "Add defect")
    await fillField(page, "Title", "Crack above the door")
    await addPhotos(page, "Choose photos", 2)
    await pressButton(page, "Save")
  })

  await test.step("write the diary entry", async () => {
    await selectTab(page, "Diary")
    await pressButton(page, "New diary entry")
    await fillField(page, "Work done", "Ceiling poured.")
    await pressButton(page, "Save")
  })

  await test.step("read the totals", () => expectOverviewTotals(page))

  await test.step("restart and find every record", async () => {
    await page.reload()
    await pressButton(page, /Haus Lindenweg/)
    await expectOverviewTotals(page)

    await selectTab(page, "Diary")
    await expect(getVisibleText(page, "Ceiling poured.")).toBeVisible()

    await selectTab(page, "Finances")
    await pressButton(page, /^R-2291/)
    await expectLoadedThumbnails(page, 1)
    await pressButton(page, "Back")

    await selectTab(page, "Defects")
    await pressButton(page, /Crack above the door/)
    await expectLoadedThumbnails(page, 2)
  })
})
