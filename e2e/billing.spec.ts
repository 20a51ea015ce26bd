import type { Page } from "@playwright/test"

import { chooseFiles, openApp } from "./support/device-actions"
import { expect, test } from "./support/fixtures"
import {
  fillField,
  getControl,
  getVisibleText,
  pressButton,
  selectTab,
} from "./support/user-actions"

const E_INVOICE_PATH = "test/fixtures/e-invoices/cii-invoice.xml"

/** Types the invoice R-1 with a gross of 1,190.00, and leaves its form open. */
async function typeInvoice(page: Page) {
  await pressButton(page, "Add invoice")
  await fillField(page, "Invoice number", "R-1")
  await fillField(page, "Net amount", "1000")
}

test.beforeEach(async ({ page }) => {
  await openApp(page)
  await pressButton(page, "Create project")
  await fillField(page, "Project name", "Haus Lindenweg")
  await pressButton(page, "Save")
  await selectTab(page, "Finances")
})

test("an imported invoice is saved with its new company and the file's total", async ({ page }) => {
  await pressButton(page, "Add invoice or cost")
  await chooseFiles(page, () => pressButton(page, "Electronic invoice"), E_INVOICE_PATH)
  await pressButton(page, "Add company")
  await expect(getControl(page, "button", "Company")).toHaveText("Müller & Söhne GmbH")

  await pressButton(page, "Save")

  await expect(getControl(page, "button", "Müller & Söhne GmbH, 00417")).toContainText("€1,297.00")
})

test("an invoice is paid in two parts", async ({ page }) => {
  await typeInvoice(page)
  await pressButton(page, "Save")

  await pressButton(page, "Record payment: R-1")
  await expect(getVisibleText(page, "Open afterwards")).toBeVisible()
  await fillField(page, "Paid amount", "500")
  await pressButton(page, "Save")
  await expect(getVisibleText(page, "€690.00 open")).toBeVisible()
  await pressButton(page, "Record payment: R-1")
  await expect(getControl(page, "textbox", "Paid amount")).toHaveValue("690.00")
  await pressButton(page, "Save")

  await selectTab(page, "Overview")
  await expect(getControl(page, "button", "Paid")).toContainText("€1,190.00")
  await expect(getControl(page, "button", "Open items")).toContainText("€0.00")
})

test("a retention of 5% is held outside the open amount until it is paid out", async ({ page }) => {
  await typeInvoice(page)
  await pressButton(page, "Add retention")
  await fillField(page, "Percent of gross", "5")
  await pressButton(page, "Save")
  await pressButton(page, "Record payment: R-1")
  await pressButton(page, "Save")

  await pressButton(page, "R-1")
  await expect(getControl(page, "group", "Retention 5%")).toContainText("-€59.50")
  await expect(getControl(page, "group", "Open amount")).toContainText("€0.00")

  await pressButton(page, "Pay out retention")
  await pressButton(page, "Pay out")
  await expect(getControl(page, "group", "Paid")).toContainText("€1,190.00")
  await expect(getControl(page, "group", "Retention 5%")).toBeHidden()
})
