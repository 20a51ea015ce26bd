import { screen, waitFor } from "@testing-library/react-native"

import { createTestContext, type TestContext } from "@test/create-test-context"
import { createCompanyFixture } from "@test/fixtures/company-fixtures"
import { createProjectFixture } from "@test/fixtures/project-fixture"
import { renderApp, restartApp } from "@test/render-app"
import { fillField, pressButton, selectOption } from "@test/user-actions"

let context: TestContext
let projectId: string

beforeEach(async () => {
  context = await createTestContext()
  projectId = await createProjectFixture(context)
})

async function openOverviewCamera() {
  await renderApp(context.adapters)
  await pressButton("Haus Lindenweg")
  await pressButton("Open camera")
}

async function capturePhoto() {
  context.adapters.photoPicker.queuePhoto()
  await openOverviewCamera()
  await screen.findByText("Photo saved")
}

function listAttachmentOwners() {
  return context.adapters.sqlDriver.selectRows("select owner_type, kind from attachments")
}

test("discarding the defect keeps the captured photo in the project", async () => {
  await capturePhoto()
  await pressButton("New defect")
  await screen.findByRole("button", { name: "Photo 1" })

  await pressButton("Back")
  await pressButton("Discard draft")

  await screen.findByRole("button", { name: "Open camera" })
  expect(listAttachmentOwners()).toEqual([["project", "photo"]])
})

test.each([
  ["Add photo to the draft", "Loose handrail", 2],
  ["Discard and start anew", "", 1],
])(
  "%j opens the defect form with the title %j and %d photos",
  async (choice, expectedTitle, expectedPhotoCount) => {
    await capturePhoto()
    await pressButton("New defect")
    await fillField("Title", "Loose handrail")
    await pressButton("Back")
    await pressButton("Keep as draft")
    context.adapters.photoPicker.queuePhoto()
    await pressButton("Open camera")

    await pressButton("New defect")
    await pressButton(choice)

    expect(await screen.findByLabelText("Title")).toHaveDisplayValue(expectedTitle)
    expect(screen.getAllByRole("button", { name: /^Photo \d$/ })).toHaveLength(expectedPhotoCount)
  },
)

test("starting anew keeps the photo that was taken in the earlier draft", async () => {
  await capturePhoto()
  await pressButton("New defect")
  context.adapters.photoPicker.queuePhoto()
  await pressButton("Take photo")
  await screen.findByRole("button", { name: "Photo 2" })
  await pressButton("Back")
  await pressButton("Keep as draft")
  context.adapters.photoPicker.queuePhoto()
  await pressButton("Open camera")
  await pressButton("New defect")

  await pressButton("Discard and start anew")

  await screen.findByLabelText("Title")
  expect(listAttachmentOwners()).toEqual([
    ["project", "photo"],
    ["project", "photo"],
    ["project", "photo"],
  ])
})

test("a captured photo becomes the receipt of a new cost", async () => {
  await capturePhoto()

  await pressButton("Receipt for a cost")
  await fillField("Title", "Screws")
  await fillField("Net amount", "10")
  await pressButton("Save")

  await screen.findByRole("button", { name: "Open camera" })
  expect(listAttachmentOwners()).toEqual([["cost", "receipt"]])
})

test("Save and next reopens the camera for a defect with the same location and company", async () => {
  await createCompanyFixture(context, projectId)
  await capturePhoto()
  await pressButton("New defect")
  await fillField("Title", "Loose socket")
  await fillField("Location", "Kitchen")
  await pressButton("Company")
  await selectOption("Elektro Huber")

  context.adapters.photoPicker.queuePhoto()
  await pressButton("Save and next")

  await screen.findByText("#2 · Haus Lindenweg")
  expect(await screen.findByRole("button", { name: "Photo 1" })).toBeOnTheScreen()
  expect(context.adapters.photoPicker.openedSources).toEqual(["camera", "camera"])
  expect(screen.getByLabelText("Title")).toHaveDisplayValue("")
  expect(screen.getByLabelText("Location")).toHaveDisplayValue("Kitchen")
  expect(screen.getByRole("button", { name: "Company" })).toHaveTextContent("Elektro Huber")
})

test("after process death with the camera open, the app opens at the photo in Documents", async () => {
  const { photoPicker } = context.adapters
  photoPicker.queueInterruptedPhoto()
  await openOverviewCamera()
  await waitFor(() => expect(photoPicker.openedSources).toEqual(["camera"]))

  await restartApp(context.adapters)

  expect(await screen.findByRole("tab", { name: "Documents" })).toBeSelected()
  expect(listAttachmentOwners()).toEqual([["project", "photo"]])
})

async function restartWithUnsavedPhoto() {
  const { photoPicker, fileStore } = context.adapters
  photoPicker.queueInterruptedPhoto()
  await openOverviewCamera()
  await waitFor(() => expect(photoPicker.openedSources).toEqual(["camera"]))
  fileStore.setAvailableBytes(0)
  await restartApp(context.adapters)
  await screen.findByText("1 photo is not saved")
  fileStore.setAvailableBytes(1_000_000_000)
}

test("a photo that does not fit the storage at launch can be retried", async () => {
  await restartWithUnsavedPhoto()

  await pressButton("Try again")

  await waitFor(() => expect(listAttachmentOwners()).toEqual([["project", "photo"]]))
})

test("an unsaved photo is deleted once the user confirms discarding it", async () => {
  const { fileStore } = context.adapters
  await restartWithUnsavedPhoto()

  await pressButton("Discard photo")
  await pressButton("Discard")

  await waitFor(() => expect(fileStore.listFilePaths(fileStore.cacheDirectoryUri)).toEqual([]))
})
