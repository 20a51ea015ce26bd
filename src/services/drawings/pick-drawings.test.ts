import { findAttachment } from "@/database/repositories/attachment-repository"
import { listDrawings } from "@/database/repositories/drawing-repository"
import { readImageMetadata } from "@/formats/image/read-image-metadata"
import type { AttachmentSource } from "@/services/attachments/pickers"
import { classifyDrawingImportError } from "@/services/drawings/drawing-import-error"
import { pickDrawings, type DrawingPickOptions } from "@/services/drawings/pick-drawings"
import { createTestContext, type TestContext } from "@test/create-test-context"
import type { FakeDocument } from "@test/fakes/fake-document-picker"
import { createJpegBytes } from "@test/fakes/jpeg-bytes"
import { readImageFixture } from "@test/fixtures/images/read-image-fixture"
import { createProjectFixture } from "@test/fixtures/project-fixture"

const PDF_BYTES = new TextEncoder().encode("%PDF-1.7 plans")

let context: TestContext
let projectId: string

beforeEach(async () => {
  context = await createTestContext()
  projectId = await createProjectFixture(context)
  context.adapters.pdfRasterizer.pageCount = 3
})

function pickFromSource(source: AttachmentSource, overrides: Partial<DrawingPickOptions> = {}) {
  return pickDrawings(context, source, {
    projectId,
    defaultTitle: "Plan 1",
    selectPages: async () => [1, 3],
    onPagePreview: () => {},
    onPicked: () => {},
    onProgress: () => {},
    signal: new AbortController().signal,
    ...overrides,
  })
}

function pickFile(file: Partial<FakeDocument> = {}, overrides: Partial<DrawingPickOptions> = {}) {
  context.adapters.documentPicker.queueDocument({
    fileName: "Floors.pdf",
    bytes: PDF_BYTES,
    ...file,
  })
  return pickFromSource("files", overrides)
}

function readDrawings() {
  return context.database.runRead((executor) => listDrawings(executor, projectId))
}

async function readSourceBytes() {
  const { fileStore } = context.adapters
  const [drawing] = await readDrawings()
  const source = await context.database.runRead((executor) =>
    findAttachment(executor, drawing?.sourceAttachmentId ?? ""),
  )
  return fileStore.getFileBytes(fileStore.dataDirectoryUri + source?.fileUri)
}

function listStoredFiles() {
  const { fileStore } = context.adapters
  return ["attachments/", "staging/"].flatMap((directory) =>
    fileStore.listFilePaths(fileStore.dataDirectoryUri + directory),
  )
}

describe("from a PDF", () => {
  test("each selected page becomes a drawing of 4096 pixels", async () => {
    await pickFile()

    expect(await readDrawings()).toMatchObject([
      { title: "(1/3) Floors", pageNumber: 1, image: { widthPixels: 4096 } },
      { title: "(3/3) Floors", pageNumber: 3, image: { widthPixels: 4096 } },
    ])
  })

  test("the original file is kept byte for byte", async () => {
    await pickFile()

    expect(await readSourceBytes()).toEqual(PDF_BYTES)
  })

  test("a single page needs no selection", async () => {
    context.adapters.pdfRasterizer.pageCount = 1

    await pickFile({}, { selectPages: async () => [] })

    expect(await readDrawings()).toMatchObject([{ title: "Floors" }])
  })

  test("selecting no page stores nothing", async () => {
    expect(await pickFile({}, { selectPages: async () => [] })).toEqual([])
    expect(listStoredFiles()).toEqual([])
  })

  test("cancelling during the first page stores nothing", async () => {
    const controller = new AbortController()
    const onProgress = jest.fn(() => controller.abort())

    await pickFile({}, { signal: controller.signal, onProgress })

    expect(onProgress).toHaveBeenCalledTimes(1)
    expect(listStoredFiles()).toEqual([])
  })

  test("a blank last page is named, and the earlier page is not stored", async () => {
    function failAfterFirstPage(completedPageCount: number) {
      if (completedPageCount === 1) context.adapters.pdfRasterizer.failure = "blank"
    }

    const failure = await pickFile({}, { onProgress: failAfterFirstPage }).catch(
      classifyDrawingImportError,
    )

    expect(failure).toEqual({ reason: "blank", pageNumber: 3 })
    expect(listStoredFiles()).toEqual([])
  })

  test("a failure to stage the original stores no page", async () => {
    context.adapters.fileStore.interceptor = (operation, uri) => {
      if (operation === "move" && uri.endsWith(".pdf")) throw new Error("ENOSPC")
    }

    expect(await pickFile().catch(classifyDrawingImportError)).toEqual({ reason: "write_failed" })
    expect(listStoredFiles()).toEqual([])
  })

  test("a failed insert leaves no file", async () => {
    context.adapters.sqlDriver.failNextStatement(/insert into "drawings"/)

    expect(await pickFile().catch(classifyDrawingImportError)).toEqual({ reason: "write_failed" })
    expect(listStoredFiles()).toEqual([])
  })

  test.each(["encrypted", "damaged", "timeout"] as const)(
    "the rasterizer failure %s is reported",
    async (reason) => {
      context.adapters.pdfRasterizer.failure = reason

      expect(await pickFile().catch(classifyDrawingImportError)).toEqual({ reason })
    },
  )

  test("50 pages are accepted", async () => {
    context.adapters.pdfRasterizer.pageCount = 50

    expect(await pickFile()).toHaveLength(2)
  })

  test("51 pages are refused", async () => {
    context.adapters.pdfRasterizer.pageCount = 51

    expect(await pickFile().catch(classifyDrawingImportError)).toEqual({ reason: "too_many_pages" })
  })

  test("a file over 50 MB is refused", async () => {
    expect(await pickFile({ sizeBytes: 52_428_801 }).catch(classifyDrawingImportError)).toEqual({
      reason: "too_large",
    })
  })
})

describe("from an image", () => {
  test("a large image file is reduced to 4096 pixels and named after the file", async () => {
    await pickFile({
      fileName: "Attic.jpg",
      bytes: createJpegBytes({ widthPixels: 8192, heightPixels: 4096 }),
    })

    expect(await readDrawings()).toMatchObject([
      { title: "Attic", pageNumber: null, image: { widthPixels: 4096, heightPixels: 2048 } },
    ])
  })

  test("the kept copy of a photographed plan has no location", async () => {
    await pickFile({ fileName: "Attic.jpg", bytes: readImageFixture("geotagged.jpg") })

    expect(await readImageMetadata(await readSourceBytes())).toMatchObject({ hasLocation: false })
  })

  test("a file that is neither a PDF nor an image is refused", async () => {
    expect(await pickFile({ fileName: "Attic.dwg" }).catch(classifyDrawingImportError)).toEqual({
      reason: "unreadable_image",
    })
  })

  test("a camera photo gets the default title", async () => {
    context.adapters.photoPicker.queuePhoto()

    await pickFromSource("camera")

    expect(await readDrawings()).toMatchObject([{ title: "Plan 1", sourceAttachmentId: null }])
  })

  test("one unreadable gallery image stores none of them", async () => {
    context.adapters.photoPicker.queuePhotos([{}, { bytes: PDF_BYTES }])

    expect(await pickFromSource("gallery").catch(classifyDrawingImportError)).toEqual({
      reason: "unreadable_image",
    })
    expect(listStoredFiles()).toEqual([])
  })

  test("denied camera access is reported", async () => {
    context.adapters.photoPicker.queueDenial()

    expect(await pickFromSource("camera").catch(classifyDrawingImportError)).toEqual({
      reason: "camera_denied",
    })
  })
})
