import { expect, type Page } from "@playwright/test"

import { defineScreenTests, waitForStableScreen } from "../../scripts/screenshots/screen-tests"

const MIN_TARGET_SIZE = 48
const CONTROL_SELECTOR = [
  "button",
  "input",
  "textarea",
  ...["button", "checkbox", "link", "radio", "switch", "tab"].map((role) => `[role=${role}]`),
].join()

/** The offset size ignores transforms, such as the scale of a pressed button. */
function measureControls(page: Page) {
  return page
    .locator("#root")
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll((elements: HTMLElement[]) =>
      elements.map((element) => ({
        name: element.ariaLabel ?? element.textContent,
        width: element.offsetWidth,
        height: element.offsetHeight,
      })),
    )
}

defineScreenTests(async (page) => {
  await waitForStableScreen(page)
  const controls = await measureControls(page)

  expect(controls).not.toEqual([])
  expect(controls.filter(({ width, height }) => Math.min(width, height) < MIN_TARGET_SIZE)).toEqual(
    [],
  )
})
