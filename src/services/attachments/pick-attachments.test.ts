import { getSettings } from "@/database/repositories/settings-repository"
import type { AttachmentTarget } from "@/domain/entities/attachment"
import { buildStandaloneTarget } from "@/domain/standalone-target"
import { pickAttachments } from "@/services/attachments/pick-attachments"
import { resolveStoredUri } from "@/services/files/file-locations"
import { createTestContext, type TestContext } from "@test/create-test-context"
import type { FakeDocument } from "@test/fakes/fake-document-picker"
import { createJpegBytes, describeJpeg } from "@test/fakes/jpeg-bytes"
import { readImageFixture } from "@test/fixtures/images/read-image-fixture"
import { createProjectFixture } from "@test/fixtures/project-fixture"

const FILE_BYTES = Uint8Array.of(0x50, 0x4b, 3, 4, 0, 255)

let context: TestContext
let target: AttachmentTarget

beforeEach(async () => {
  context = await createTestContext()
  target = buildStandaloneTarget(await createProjectFixture(context), "photo")
})

function readStoredBytes(fileUri: string | null | undefined) {
  const { fileStore } = context.adapters
  return fileStore.getFileBytes(resolveStoredUri(fileStore, fileUri ?? ""))
}

function pickFile(fakeDocument: FakeDocument) {
  context.adapters.documentPicker.queueDocument(fakeDocument)
  return pickAttachments(context, target, "files")
}

describe("photos", () => {
  test("a large photo is stored with a long edge of 2,560 pixels", async () => {
    context.adapters.photoPicker.queuePhoto({
      bytes: createJpegBytes({ widthPixels: 3000, heightPixels: 4000 }),
    })

    const { attachments } = await pickAttachments(context, target, "camera")

    expect(describeJpeg(readStoredBytes(attachments[0]?.fileUri))).toMatchObject({
      widthPixels: 1920,
      heightPixels: 2560,
    })
  })

  test("a thumbnail has a long edge of 640 pixels", async () => {
    context.adapters.photoPicker.queuePhoto()

    const { attachments } = await pickAttachments(context, target, "camera")

    expect(describeJpeg(readStoredBytes(attachments[0]?.thumbnailUri))).toMatchObject({
      widthPixels: 640,
      heightPixels: 480,
    })
  })

  test("gallery photos keep their capture time, or have none", async () => {
    context.adapters.photoPicker.queuePhotos([{ takenAt: "2026-11-02T08:15:00.000Z" }, {}])

    const { attachments } = await pickAttachments(context, target, "gallery")

    expect(attachments.map(({ takenAt }) => takenAt)).toEqual(["2026-11-02T08:15:00.000Z", null])
  })

  test("a camera photo without a capture time gets the current time", async () => {
    context.adapters.clock.setCurrentTime(new Date("2027-03-15T09:30:00Z"))
    context.adapters.photoPicker.queuePhoto()

    const { attachments } = await pickAttachments(context, target, "camera")

    expect(attachments[0]?.takenAt).toBe("2027-03-15T09:30:00.000Z")
  })

  test("an unreadable photo does not affect the others", async () => {
    context.adapters.photoPicker.queuePhotos([{}, { bytes: FILE_BYTES }, {}])

    const result = await pickAttachments(context, target, "gallery")

    expect(result.attachments).toHaveLength(2)
    expect(result.failures).toMatchObject([{ reason: "unreadable_image" }])
  })

  test("full storage is not reported as an unreadable photo", async () => {
    context.adapters.photoPicker.queuePhoto()
    context.adapters.fileStore.setAvailableBytes(0)

    const { failures } = await pickAttachments(context, target, "camera")

    expect(failures).toMatchObject([{ reason: "write_failed" }])
  })

  test("a photo whose write failed stays in the cache directory", async () => {
    const { photoPicker, sqlDriver, fileStore } = context.adapters
    photoPicker.queuePhoto()
    sqlDriver.failNextStatement(/insert into "attachments"/)

    const { failures } = await pickAttachments(context, target, "camera")

    expect(fileStore.hasFile(failures[0]?.unsavedPhoto?.uri ?? "")).toBe(true)
  })
})

describe("the picker", () => {
  test.each([
    ["camera", "camera_denied"],
    ["gallery", "gallery_denied"],
  ] as const)("reports denied access to the %s", async (source, expectedFailure) => {
    context.adapters.photoPicker.queueDenial()

    const { failures } = await pickAttachments(context, target, source)

    expect(failures).toMatchObject([{ reason: expectedFailure }])
  })

  test("reports a camera that does not open", async () => {
    jest.spyOn(context.adapters.photoPicker, "takePhoto").mockRejectedValue(new Error("No camera"))

    const { failures } = await pickAttachments(context, target, "camera")

    expect(failures).toMatchObject([{ reason: "picker_failed" }])
  })

  test.each(["camera", "files"] as const)(
    "reports nothing when %s is cancelled",
    async (source) => {
      expect(await pickAttachments(context, target, source)).toEqual({
        attachments: [],
        failures: [],
      })
    },
  )

  test("opens after pendingPhotoTarget is written", async () => {
    let targetAtOpening: AttachmentTarget | null = null
    jest.spyOn(context.adapters.photoPicker, "takePhoto").mockImplementation(async () => {
      targetAtOpening = (await context.database.runRead(getSettings)).pendingPhotoTarget
      return { status: "cancelled" }
    })

    await pickAttachments(context, target, "camera")

    expect(targetAtOpening).toEqual(target)
  })

  test("clears pendingPhotoTarget when it closes", async () => {
    await pickAttachments(context, target, "camera")

    expect((await context.database.runRead(getSettings)).pendingPhotoTarget).toBeNull()
  })
})

describe("files", () => {
  test("a file is stored byte for byte", async () => {
    const { attachments } = await pickFile({ fileName: "Contract.docx", bytes: FILE_BYTES })

    expect(readStoredBytes(attachments[0]?.fileUri)).toEqual(FILE_BYTES)
  })

  test("a JPEG becomes a photo with the file's name as its title", async () => {
    const { attachments } = await pickFile({
      fileName: "Delivery note.JPG",
      bytes: createJpegBytes(),
    })

    expect(attachments).toMatchObject([{ title: "Delivery note", widthPixels: 800 }])
  })

  test.each(["IMG_0042.jpg", "IMG_0042"])(
    "the photo %s keeps its capture time",
    async (fileName) => {
      const { attachments } = await pickFile({ fileName, bytes: readImageFixture("geotagged.jpg") })

      expect(attachments).toMatchObject([{ takenAt: "2026-11-02T08:15:00.000Z" }])
    },
  )

  test.each(["geotagged.png", "geotagged.webp"])("%s is re-encoded as a JPEG", async (fileName) => {
    const { imageProcessor, fileStore } = context.adapters
    // The fake image processor decodes JPEG only.
    const uri = `${fileStore.cacheDirectoryUri}converted.jpg`
    fileStore.setFileBytes(uri, createJpegBytes())
    jest
      .spyOn(imageProcessor, "createJpeg")
      .mockResolvedValueOnce({ uri, widthPixels: 800, heightPixels: 600 })

    const { attachments } = await pickFile({ fileName, bytes: readImageFixture(fileName) })

    expect(readStoredBytes(attachments[0]?.fileUri)).toEqual(createJpegBytes())
  })

  test("a PNG graphic is stored byte for byte", async () => {
    const bytes = readImageFixture("transparent.png")

    const { attachments } = await pickFile({ fileName: "Detail.png", bytes })

    expect(readStoredBytes(attachments[0]?.fileUri)).toEqual(bytes)
  })

  test.each([
    ["too_large", { bytes: FILE_BYTES, sizeBytes: 200 * 1024 * 1024 + 1 }],
    ["incomplete_copy", { bytes: FILE_BYTES, sizeBytes: 7 }],
    ["empty_file", { bytes: new Uint8Array(0) }],
  ])("the failure %s is reported and stores no file", async (expectedFailure, content) => {
    const { fileStore } = context.adapters

    const { failures } = await pickFile({ fileName: "Plan.pdf", ...content })

    expect(failures).toMatchObject([{ reason: expectedFailure }])
    expect(fileStore.listFilePaths(fileStore.dataDirectoryUri)).toEqual([])
  })
})
