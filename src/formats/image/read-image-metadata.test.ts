import { readImageMetadata } from "@/formats/image/read-image-metadata"
import { readImageFixture } from "@test/fixtures/images/read-image-fixture"

test.each(["geotagged.jpg", "geotagged.png", "geotagged.webp"])(
  "%s has a capture time and a location",
  async (fileName) => {
    expect(await readImageMetadata(readImageFixture(fileName))).toEqual({
      takenAt: "2026-11-02T08:15:00.000Z",
      hasLocation: true,
    })
  },
)

test.each([
  ["a PNG without EXIF data", readImageFixture("transparent.png")],
  ["a JPEG that ends within its EXIF data", readImageFixture("geotagged.jpg").subarray(0, 40)],
  ["a PDF", new TextEncoder().encode("%PDF-1.7")],
])("%s has no metadata", async (_description, bytes) => {
  expect(await readImageMetadata(bytes)).toEqual({ takenAt: null, hasLocation: false })
})
