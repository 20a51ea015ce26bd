import { openApp, pickDate } from "./support/device-actions"
import { expect, test } from "./support/fixtures"
import { fillField, getControl, pressButton, selectTab } from "./support/user-actions"

test.use({ viewport: { width: 320, height: 480 } })

test.beforeEach(async ({ page }) => {
  await openApp(page)
  await pressButton(page, "Create project")
  await fillField(page, "Project name", "Haus Lindenweg")
  await pressButton(page, "Save")
  await selectTab(page, "Schedule")
  await pressButton(page, "Add phase")
  await fillField(page, "Name", "Screed")
})

test("a failed save scrolls to an invalid date field", async ({ page }) => {
  await pressButton(page, "End")
  await pickDate(page, "2001-01-01")
  await getControl(page, "button", "Trade").scrollIntoViewIfNeeded()
  await expect(getControl(page, "button", "End")).not.toBeInViewport()

  await pressButton(page, "Save")

  await expect(page.getByText("Choose an end on or after the start.")).toBeInViewport()
  await expect(getControl(page, "button", "End")).toBeInViewport()
})

test("a press on the backdrop closes a picker sheet", async ({ page }) => {
  await pressButton(page, "Trade")
  await expect(page.getByRole("dialog", { name: "Trade" })).toBeVisible()

  await page.mouse.click(160, 8)

  await expect(page.getByRole("dialog", { name: "Trade" })).toBeHidden()
})
