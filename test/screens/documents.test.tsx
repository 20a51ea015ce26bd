import { fireEvent, screen, waitFor } from "@testing-library/react-native"

import { updateSettings } from "@/database/repositories/settings-repository"
import { createTestContext, type TestContext } from "@test/create-test-context"
import { drawStroke } from "@test/draw-stroke"
import {
  createDocumentFixture,
  createPhotoFixture,
  RED_ARROW,
} from "@test/fixtures/attachment-fixture"
import { createDiaryEntryFixture, signDiaryEntryFixture } from "@test/fixtures/diary-fixture"
import { createProjectFixture } from "@test/fixtures/project-fixture"
import { renderApp, restartApp } from "@test/render-app"
import { fillField, openProjectTab, pressButton } from "@test/user-actions"

let context: TestContext
let projectId: string

beforeEach(async () => {
  context = await createTestContext()
  projectId = await createProjectFixture(context)
})

async function openDocumentsTab() {
  await renderApp(context.adapters)
  await openProjectTab("Documents")
}

async function addFile(sizeBytes: number) {
  context.adapters.documentPicker.queueDocument({
    fileName: "Contract.docx",
    bytes: new Uint8Array(8),
    sizeBytes,
  })
  await pressButton("Add document")
  await pressButton("Choose file")
}

describe("adding", () => {
  test("highlights the new file under its name", async () => {
    await openDocumentsTab()

    await addFile(8)

    expect(
      await screen.findByRole("button", { name: "Contract", selected: true }),
    ).toBeOnTheScreen()
  })

  test("names the limit for a file that is too large", async () => {
    await openDocumentsTab()

    await addFile(300_000_000)

    expect(
      await screen.findByText("The file is larger than 200 MB. Choose a smaller one."),
    ).toBeOnTheScreen()
  })
})

describe("a file", () => {
  beforeEach(() => createDocumentFixture(context, projectId))

  test("is shared under its new title", async () => {
    await openDocumentsTab()
    await pressButton("Building permit")

    await pressButton("Edit title")
    await fillField("Title", "Permit 3/4")
    await pressButton("Save")
    await screen.findAllByRole("heading", { name: "Permit 3/4" })
    await pressButton("Share")

    await waitFor(() =>
      expect(context.adapters.shareSheet.getLastSharedFile().fileName).toBe("Permit 3 4.pdf"),
    )
  })

  test("reaches no other app when authentication fails", async () => {
    const { authenticator, fileViewer } = context.adapters
    await context.runWrite((transaction) => updateSettings(transaction, { lockEnabled: true }))
    authenticator.queueResult("success")
    authenticator.queueResult("failed")
    await openDocumentsTab()
    await pressButton("Building permit")

    await pressButton("Open in another app")
    await waitFor(() => expect(authenticator.prompts).toHaveLength(2))

    expect(fileViewer.openedFiles).toEqual([])
  })

  test("leaves the grid when it is deleted", async () => {
    await openDocumentsTab()
    await pressButton("Building permit")

    await pressButton("Delete file")
    await pressButton("Delete")

    expect(await screen.findByText("No documents yet")).toBeOnTheScreen()
  })
})

describe("a photo", () => {
  test("opens after the data directory has moved", async () => {
    const { fileStore } = context.adapters
    await createPhotoFixture(context, projectId)
    fileStore.moveDataDirectory()
    await openDocumentsTab()

    await pressButton("Photo")
    await screen.findByRole("img", { name: "Photo" })

    expect(fileStore.hasFile(screen.getByTestId("stored-image").props.source[0].uri)).toBe(true)
  })

  test("shows a placeholder when it cannot be loaded", async () => {
    await createPhotoFixture(context, projectId)
    await openDocumentsTab()

    await fireEvent(await screen.findByTestId("stored-image"), "error", {
      nativeEvent: { error: "ENOENT" },
    })

    expect(screen.getByLabelText("File missing or damaged")).toBeOnTheScreen()
  })

  test("shows its saved markup in the viewer", async () => {
    await createPhotoFixture(context, projectId)
    await openDocumentsTab()
    await pressButton("Photo")

    await pressButton("Mark up")
    await drawStroke("Drawing area")
    await pressButton("Save")
    await screen.findByRole("img", { name: "Photo" })

    expect(await screen.findByTestId("photo-markup")).toBeOnTheScreen()
  })

  test("loses its last shape on Undo", async () => {
    await createPhotoFixture(context, projectId, { markup: [RED_ARROW] })
    await openDocumentsTab()
    await pressButton("Photo")
    await pressButton("Mark up")

    await pressButton("Undo")

    expect(screen.queryByTestId("photo-markup")).toBeNull()
  })

  test("is shared with its markup as a PDF", async () => {
    await createPhotoFixture(context, projectId, { markup: [RED_ARROW] })
    await openDocumentsTab()
    await pressButton("Photo")

    await pressButton("Share")
    await pressButton("With markup (PDF)")
    await waitFor(() => expect(context.adapters.shareSheet.sharedFiles).toHaveLength(1))

    expect(context.adapters.pdfRenderer.getLastHtml()).toContain('d="M200 300 L600 300')
  })

  test("gets its unsaved markup back after process death", async () => {
    await createPhotoFixture(context, projectId)
    await openDocumentsTab()
    await pressButton("Photo")
    await pressButton("Mark up")
    await drawStroke("Drawing area")
    await waitFor(() =>
      expect(context.adapters.sqlDriver.selectRows("SELECT key FROM drafts")).toHaveLength(1),
    )

    await restartApp(context.adapters)
    await openProjectTab("Documents")
    await pressButton("Photo")
    await pressButton("Mark up")

    expect(await screen.findByTestId("photo-markup")).toBeOnTheScreen()
  })
})

describe("a photo of a signed diary entry", () => {
  beforeEach(async () => {
    const entryId = await createDiaryEntryFixture(context, projectId)
    await createPhotoFixture(context, projectId, { ownerType: "diary", ownerId: entryId })
    await signDiaryEntryFixture(context, entryId)
    await openDocumentsTab()
  })

  test("has a caption that opens the entry", async () => {
    await pressButton(/^Diary, /)

    expect(await screen.findByText("Poured the floor slab")).toBeOnTheScreen()
  })

  test("has a link that replaces the viewer with the entry", async () => {
    await pressButton(/^Photo, Diary/)
    await screen.findByRole("img", { name: "Photo" })

    await pressButton(/^Diary, /)
    await screen.findByText("Poured the floor slab")
    await pressButton("Back")

    expect(await screen.findByRole("tab", { name: "Documents" })).toBeOnTheScreen()
  })

  test("offers no action that would change it", async () => {
    await pressButton(/^Photo, Diary/)
    await screen.findByRole("button", { name: "Share" })

    expect(screen.queryByRole("button", { name: /Mark up|Edit title|Delete/ })).toBeNull()
  })
})
