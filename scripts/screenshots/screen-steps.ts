import path from "node:path"

import { expect, type Page } from "@playwright/test"
import type { ParseKeys, TFunction } from "i18next"

import type { ProjectTab } from "@/domain/project-tabs"

import {
  chooseFiles,
  confirmAuthentication,
  createPhotoFile,
  operateDeviceControls,
} from "../../e2e/support/device-actions"
import { fillField, getControl, pressButton, selectTab } from "../../e2e/support/user-actions"

const FIXTURE_DIRECTORY = path.join(__dirname, "../../test/fixtures")
/** Time for the queries of a screen to finish, which determines its height. */
const CONTENT_DELAY_MS = 1000
/** The web build of SQLite stores each database file behind a header of this size. */
const SQLITE_POOL_HEADER_BYTES = 4096

/** One user action, in the language of `translate`. */
export type Step = (page: Page, translate: TFunction) => Promise<void>

export function pressLabel(translationKey: ParseKeys): Step {
  return (page, translate) => pressButton(page, translate(translationKey))
}

/** `namePattern` matches the record's English and German name. */
export function pressRecord(namePattern: RegExp): Step {
  return (page) => page.getByRole("button", { name: namePattern }).first().click()
}

export function selectProjectTab(tab: ProjectTab): Step {
  return (page, translate) => selectTab(page, translate(`projects.tabs.${tab}`))
}

export function typeSearchQuery(query: string): Step {
  return (page) => page.locator("#root input:focus").fill(query)
}

/** Answers the file picker that the button opens. `fixturePath` is relative to `test/fixtures`. */
export function chooseFixture(translationKey: ParseKeys, fixturePath: string): Step {
  return (page, translate) =>
    chooseFiles(
      page,
      () => pressButton(page, translate(translationKey)),
      path.join(FIXTURE_DIRECTORY, fixturePath),
    )
}

export function waitForButton(translationKey: ParseKeys): Step {
  return (page, translate) => getControl(page, "button", translate(translationKey)).waitFor()
}

export const scrollToEnd: Step = async (page) => {
  await page.waitForTimeout(CONTENT_DELAY_MS)
  await page.locator("#root").hover()
  await page.mouse.wheel(0, 10_000)
}

export const selectDrawingView: Step = (page, translate) =>
  selectTab(page, translate("defects.views.drawings"))

export const createProject: Step = async (page, translate) => {
  await pressButton(page, translate("projects.create"))
  await fillField(page, translate("projects.fields.name"), "Birkenweg 12")
  await pressButton(page, translate("common.save"))
  await getControl(page, "tab", translate("projects.tabs.overview")).waitFor()
  await page.getByText(translate("common.saved"), { exact: true }).waitFor({ state: "hidden" })
}

export const capturePhoto: Step = async (page, translate) => {
  await chooseFiles(
    page,
    () => pressButton(page, translate("capture.openCamera")),
    await createPhotoFile(page),
  )
  await getControl(page, "dialog", translate("capture.title")).waitFor()
}

export const lockApp: Step = async (page, translate) => {
  await getControl(page, "switch", translate("lock.setting.label")).click()
  await confirmAuthentication(page)
  await page.getByRole("switch", { name: translate("lock.setting.label"), checked: true }).waitFor()
  await operateDeviceControls(page, async (controls) => {
    await controls.getByLabel("Authentication").selectOption("cancelled")
  })
  await page.reload()
  await getControl(page, "button", translate("lock.unlock")).waitFor()
}

/** Overwrites the database header while the app is closed, and restarts the app. */
export const corruptDatabase: Step = async (page) => {
  await page.goto("/favicon.png")
  // The files stay locked until the app's worker has terminated.
  await expect(() =>
    page.evaluate(async (position) => {
      const rootDirectory = await navigator.storage.getDirectory()
      const poolDirectory = await rootDirectory.getDirectoryHandle("expo-sqlite")
      for await (const fileName of poolDirectory.keys()) {
        const file = await poolDirectory.getFileHandle(fileName)
        const stream = await file.createWritable({ keepExistingData: true })
        await stream.write({ type: "write", position, data: "not a database" })
        await stream.close()
      }
    }, SQLITE_POOL_HEADER_BYTES),
  ).toPass()
  await page.goto("/")
}

/** Makes every screen that formats an amount throw while rendering. */
export const breakNumberFormatting: Step = (page) =>
  page.evaluate(() => {
    Object.defineProperty(Intl.NumberFormat.prototype, "format", { value: null })
  })
