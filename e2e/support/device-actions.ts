import type { Download, FileChooser, Locator, Page } from "@playwright/test"

type ChosenFiles = Parameters<FileChooser["setFiles"]>[0]

/** Opens or restarts the preview and waits for the app's first screen. */
export async function openApp(page: Page, dataAction?: "sample" | "large"): Promise<void> {
  await page.goto(dataAction ? `/?data=${dataAction}` : "/")
  await page.locator("#root").getByRole("button").first().waitFor({ timeout: 90_000 })
}

/** Answers the camera, gallery or document picker that `openPicker` opens. */
export async function chooseFiles(
  page: Page,
  openPicker: () => Promise<void>,
  files: ChosenFiles,
): Promise<void> {
  const [fileChooser] = await Promise.all([page.waitForEvent("filechooser"), openPicker()])
  await fileChooser.setFiles(files)
}

/** Returns a 1600 by 1200 JPEG of one CSS colour, for `chooseFiles`. */
export async function createPhotoFile(page: Page, color = "tan") {
  const dataUrl = await page.evaluate((fillStyle) => {
    const canvas = Object.assign(document.createElement("canvas"), { width: 1600, height: 1200 })
    const context = canvas.getContext("2d")
    if (context === null) throw new Error("The canvas has no 2D context")
    context.fillStyle = fillStyle
    context.fillRect(0, 0, canvas.width, canvas.height)
    return canvas.toDataURL("image/jpeg")
  }, color)
  const buffer = Buffer.from(dataUrl.slice(dataUrl.indexOf(",") + 1), "base64")
  return { name: "photo.jpg", mimeType: "image/jpeg", buffer }
}

/** Answers the open date picker. `date` is `YYYY-MM-DD`. */
export async function pickDate(page: Page, date: string): Promise<void> {
  const dialog = page.getByRole("dialog", { name: "Date picker" })
  await dialog.getByLabel("Date").fill(date)
  await dialog.getByRole("button", { name: "OK" }).click()
}

export async function confirmAuthentication(page: Page): Promise<void> {
  const dialog = page.getByRole("dialog", { name: "Simulated biometric prompt" })
  await dialog.getByRole("button", { name: "Authenticate" }).click()
}

/** Returns the file that `share` hands to the share sheet. */
export async function receiveSharedFile(page: Page, share: () => Promise<void>): Promise<Download> {
  const [download] = await Promise.all([
    page.waitForEvent("download", { timeout: 90_000 }),
    share(),
  ])
  return download
}

export async function operateDeviceControls(
  page: Page,
  operate: (controls: Locator) => Promise<void>,
): Promise<void> {
  await page.evaluate(() => location.replace("#device-controls"))
  const controls = page.getByRole("complementary", { name: "Device controls" })
  await operate(controls)
  await controls.getByRole("button", { name: "Return to the app" }).click()
}
