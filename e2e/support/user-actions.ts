import type { Locator, Page } from "@playwright/test"

type Role = Parameters<Page["getByRole"]>[0]

/** Returns the last match, because a sheet or dialog follows the screen that it covers. */
export function getControl(page: Page, role: Role, name: string | RegExp): Locator {
  return page.getByRole(role, { name, exact: true }).last()
}

/** Ignores the screens below the current one, which stay mounted but hidden. */
export function getVisibleText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text).filter({ visible: true }).first()
}

export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await getControl(page, "button", name).click()
}

export async function selectTab(page: Page, name: string): Promise<void> {
  await getControl(page, "tab", name).click()
}

export async function fillField(page: Page, label: string | RegExp, text: string): Promise<void> {
  await getControl(page, "textbox", label).fill(text)
}
