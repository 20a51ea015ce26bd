import { chooseFiles, createPhotoFile, openApp } from "./support/device-actions"
import { expect, test } from "./support/fixtures"
import { fillField, getControl, pressButton, selectTab } from "./support/user-actions"

/** An APP1 segment whose only EXIF tag is orientation 6: rotate 90° clockwise for display. */
const ORIENTATION_SEGMENT = Buffer.from(
  "ffe100224578696600004d4d002a00000008000101120003000000010006000000000000",
  "hex",
)
const START_OF_IMAGE_BYTES = 2

function insertOrientationSegment(jpeg: Buffer): Buffer {
  return Buffer.concat([
    jpeg.subarray(0, START_OF_IMAGE_BYTES),
    ORIENTATION_SEGMENT,
    jpeg.subarray(START_OF_IMAGE_BYTES),
  ])
}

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
