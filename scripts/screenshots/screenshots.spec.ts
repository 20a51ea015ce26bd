import path from "node:path"

import { test } from "@playwright/test"

import { defineScreenTests, waitForStableScreen } from "./screen-tests"

const OUTPUT_DIRECTORY = path.join(__dirname, "../../screenshots")

defineScreenTests(async (page, screenName) => {
  const variantName = test.info().project.name
  for (const colorScheme of ["dark", "light"] as const) {
    await page.emulateMedia({ colorScheme })
    await waitForStableScreen(page)
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, `${variantName}-${colorScheme}`, `${screenName}.png`),
    })
  }
})
