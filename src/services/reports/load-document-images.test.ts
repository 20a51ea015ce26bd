import { loadDocumentImages } from "@/services/reports/load-document-images"
import { createTestContext } from "@test/create-test-context"
import { createJpegBytes, describeJpeg } from "@test/fakes/jpeg-bytes"
import { createPhotoFixture } from "@test/fixtures/attachment-fixture"
import { createProjectFixture } from "@test/fixtures/project-fixture"

test.each([
  [10, 640],
  [80, 440],
])("%d thumbnails of 60 KB are embedded %d pixels wide", async (photoCount, expectedPixels) => {
  const context = await createTestContext()
  const bytes = createJpegBytes({ comment: "x".repeat(60_000) })
  const photo = await createPhotoFixture(context, await createProjectFixture(context), { bytes })
  const photos = Array.from({ length: photoCount }, (_, index) => ({ ...photo, id: `${index}` }))

  const request = { attachmentsPerRecord: [photos], pins: [] }
  const images = await loadDocumentImages(context.adapters, request)

  const jpegBytes = Buffer.from(images.photosByAttachmentId.get("0") ?? "", "base64")
  expect(describeJpeg(jpegBytes).widthPixels).toBe(expectedPixels)
})
