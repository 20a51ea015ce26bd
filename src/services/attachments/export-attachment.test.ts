import type { Attachment } from "@/domain/entities/attachment"
import { exportAttachment, type ExportDestination } from "@/services/attachments/export-attachment"
import { resolveStoredUri } from "@/services/files/file-locations"
import { createTestContext } from "@test/create-test-context"
import type { FakeAdapters } from "@test/fakes/create-fake-adapters"
import { createDocumentFixture } from "@test/fixtures/attachment-fixture"
import { createProjectFixture } from "@test/fixtures/project-fixture"

const FILE_BYTES = Uint8Array.of(1, 2, 3)

let adapters: FakeAdapters
let attachment: Attachment

beforeEach(async () => {
  const context = await createTestContext()
  adapters = context.adapters
  attachment = await createDocumentFixture(context, await createProjectFixture(context), {
    bytes: FILE_BYTES,
  })
})

function exportPermit(destination: ExportDestination, waitUntilUnlocked = async () => {}) {
  return exportAttachment(adapters, {
    attachment,
    fileStem: "Genehmigung Süd",
    destination,
    waitUntilUnlocked,
  })
}

test("the share sheet receives the bytes under the given name", async () => {
  await exportPermit("share_sheet")

  expect(adapters.shareSheet.sharedFiles).toMatchObject([
    { fileName: "Genehmigung Süd.pdf", bytes: FILE_BYTES },
  ])
})

test("an external viewer receives a PDF with the PDF MIME type", async () => {
  await exportPermit("external_viewer")

  expect(adapters.fileViewer.openedFiles).toMatchObject([{ mimeType: "application/pdf" }])
  expect(adapters.shareSheet.sharedFiles).toEqual([])
})

test("the share sheet opens when no viewer is installed", async () => {
  adapters.fileViewer.isViewerInstalled = false

  await exportPermit("external_viewer")

  expect(adapters.shareSheet.sharedFiles).toHaveLength(1)
})

test("the share sheet opens only after the app is unlocked", async () => {
  let sharedCountWhileLocked: number | undefined

  await exportPermit("share_sheet", async () => {
    sharedCountWhileLocked = adapters.shareSheet.sharedFiles.length
  })

  expect(sharedCountWhileLocked).toBe(0)
})

test("a missing file is reported", async () => {
  await adapters.fileStore.deleteFile(resolveStoredUri(adapters.fileStore, attachment.fileUri))

  expect(await exportPermit("share_sheet")).toBe("missing_file")
})
