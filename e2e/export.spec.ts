import { readFile } from "node:fs/promises"

import type { Page } from "@playwright/test"
import JSZip from "jszip"

import { chooseFiles, createPhotoFile, openApp, receiveSharedFile } from "./support/device-actions"
import { insertOrientationSegment } from "./support/exif-orientation"
import { expect, test } from "./support/fixtures"
import { readPdfContent } from "./support/pdf-content"
import {
  fillField,
  getControl,
  getVisibleText,
  pressButton,
  selectTab,
} from "./support/user-actions"

const PROJECT_NAME = "Birkenweg family house"
const GROSS_TOTAL = "€261,496.58"

async function readEntry(zip: JSZip, path: string) {
  const file = zip.file(path)
  if (file === null) throw new Error(`The zip has no entry "${path}"`)
  return file.async("nodebuffer")
}

/** Returns the SHA-256 digest of each photo and thumbnail in the preview's file store. */
function hashStoredPhotos(page: Page): Promise<string[]> {
  return page.evaluate(async () => {
    const directory = await caches.open(`${location.origin}/device-files/data/attachments/`)
    const digests: string[] = []
    for (const request of await directory.keys()) {
      const response = await directory.match(request)
      if (!response || !request.url.endsWith(".jpg")) continue
      const digest = await crypto.subtle.digest("SHA-256", await response.arrayBuffer())
      digests.push(new Uint8Array(digest).join())
    }
    return digests.sort()
  })
}

async function hashArchivedPhotos(zip: JSZip): Promise<string[]> {
  const digests: string[] = []
  for (const file of zip.file(/\.jpg$/)) {
    const digest = await crypto.subtle.digest("SHA-256", await file.async("arraybuffer"))
    digests.push(new Uint8Array(digest).join())
  }
  return digests.sort()
}

/** Starts on the project list, and returns the path of the shared archive. */
async function exportProject(page: Page, projectName: string): Promise<string> {
  await pressButton(page, "Settings")
  await pressButton(page, "Export project")
  const download = await receiveSharedFile(page, () =>
    getControl(page, "radio", projectName).click(),
  )
  return download.path()
}

test("a report embeds both photos, and the one with EXIF orientation 6 is upright", async ({
  page,
}) => {
  await openApp(page)
  await pressButton(page, /^Create/)
  await fillField(page, /name/i, "Haus Lindenweg")
  await pressButton(page, "Save")
  await selectTab(page, "Documents")
  const photo = await createPhotoFile(page)
  const rotatedPhoto = { ...photo, buffer: insertOrientationSegment(photo.buffer) }
  await pressButton(page, "Add document")
  await chooseFiles(page, () => pressButton(page, "Choose photos"), [photo, rotatedPhoto])
  await expect(page.getByRole("button", { name: "Photo", exact: true })).toHaveCount(2)
  await openApp(page)

  const zip = await JSZip.loadAsync(await readFile(await exportProject(page, "Haus Lindenweg")))

  const { imageSizes } = await readPdfContent(await readEntry(zip, "report.pdf"))
  expect(imageSizes).toEqual([
    { width: 640, height: 480 },
    { width: 480, height: 640 },
  ])
})

test("the sample project is exported and imported again", async ({ page }) => {
  await openApp(page, "sample")
  const archivePath = await exportProject(page, PROJECT_NAME)
  const zip = await JSZip.loadAsync(await readFile(archivePath), { checkCRC32: true })

  await test.step("project.json is valid", async () => {
    expect(JSON.parse(String(await readEntry(zip, "project.json")))).toMatchObject({
      format: "baufolio-project",
      version: 1,
      project: { name: PROJECT_NAME },
    })
  })

  await test.step("the photos have the stored bytes", async () => {
    const storedDigests = await hashStoredPhotos(page)
    expect(storedDigests).not.toEqual([])
    expect(await hashArchivedPhotos(zip)).toEqual(storedDigests)
  })

  await test.step("the report states the gross total", async () => {
    const { text } = await readPdfContent(await readEntry(zip, "report.pdf"))
    expect(text).toContain(GROSS_TOTAL)
  })

  await test.step("an imported copy has the same total", async () => {
    await pressButton(page, "Close")
    await chooseFiles(page, () => pressButton(page, "Import or restore"), archivePath)
    await pressButton(page, "Keep both")
    await expect(getVisibleText(page, "1 project imported")).toBeVisible()
    await pressButton(page, "Back")
    await pressButton(page, `${PROJECT_NAME} (2)`)
    await expect(getVisibleText(page, GROSS_TOTAL)).toBeVisible()
  })
})
