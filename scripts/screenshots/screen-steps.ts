import type { Page } from "@playwright/test"
import type { ParseKeys, TFunction } from "i18next"

import type { ProjectTab } from "@/domain/project-tabs"

import {
  chooseFiles,
  confirmAuthentication,
  createPhotoFile,
  operateDeviceControls,
} from "../../e2e/support/device-actions"
import { fillField, getControl, pressButton, selectTab } from "../../e2e/support/user-actions"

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
