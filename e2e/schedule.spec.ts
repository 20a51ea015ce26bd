import type { Page } from "@playwright/test"

import { openApp, pickDate } from "./support/device-actions"
import { expect, test } from "./support/fixtures"
import { fillField, getControl, pressButton, selectTab } from "./support/user-actions"

async function pressChartRow(page: Page, phaseName: string): Promise<void> {
  await page
    .getByRole("img", { name: /^Bar chart/ })
    .getByText(phaseName)
    .click()
}

// Opens a schedule with a milestone in 2020 and a phase today.
test.beforeEach(async ({ page }) => {
  await openApp(page)
  await pressButton(page, "Create project")
  await fillField(page, "Project name", "Haus Lindenweg")
  await pressButton(page, "Save")
  await selectTab(page, "Schedule")
  await pressButton(page, "Add phase")
  await fillField(page, "Name", "Permit")
  await getControl(page, "switch", "Milestone").click()
  await pressButton(page, "Date")
  await pickDate(page, "2020-06-01")
  await pressButton(page, "Save")
  await pressButton(page, "New phase")
  await fillField(page, "Name", "Screed")
  await pressButton(page, "Save")
  await expect(getControl(page, "button", "Screed")).toBeVisible()

  await openApp(page)
  await pressButton(page, "Haus Lindenweg")
  await selectTab(page, "Schedule")
})

test("the chart opens at today, scrolls to a pressed row's bar, and returns", async ({ page }) => {
  await expect(page.getByTestId("phase-bar")).toBeInViewport()

  await pressChartRow(page, "Permit")
  await expect(page.getByTestId("milestone-diamond")).toBeInViewport()

  await pressButton(page, "Today")
  await expect(page.getByTestId("phase-bar")).toBeInViewport()
})

test("the chart scrolls to a new phase that lies beyond its previous range", async ({ page }) => {
  await pressButton(page, "New phase")
  await fillField(page, "Name", "Garden")
  await pressButton(page, "Start")
  await pickDate(page, "2045-06-01")
  await pressButton(page, "Save")

  await expect(page.getByText("May 2045", { exact: true })).toBeInViewport()
})
