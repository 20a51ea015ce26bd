import { insertOrientationSegment } from "./support/exif-orientation"
import { chooseFiles, createPhotoFile, openApp } from "./support/device-actions"
import { expect, test } from "./support/fixtures"
import { fillField, getControl, pressButton, selectTab } from "./support/user-actions"

test("a photo with EXIF orientation 6 is upright in the grid and in the viewer", async ({
  page,
}) => {
  await openApp(page)
  await pressButton(page, /^Create/)
  await fillField(page, /name/i, "Haus Lindenweg")
  await pressButton(page, "Save")
  await selectTab(page, "Documents")
  const photo = await createPhotoFile(page)

  await pressButton(page, "Add document")
  await chooseFiles(page, () => pressButton(page, "Choose photos"), {
    ...photo,
    buffer: insertOrientationSegment(photo.buffer),
  })

  await expect(getControl(page, "button", "Photo").locator("img")).toHaveJSProperty(
    "naturalHeight",
    640,
  )
  await pressButton(page, "Photo")
  await expect(getControl(page, "img", "Photo").locator("img")).toHaveJSProperty(
    "naturalHeight",
    1600,
  )
})
