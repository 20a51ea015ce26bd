import { fireEvent, screen, waitFor } from "@testing-library/react-native"

import { createTestContext, type TestContext } from "@test/create-test-context"
import { createPhotoFixture } from "@test/fixtures/attachment-fixture"
import { createCompanyFixture, createContactFixture } from "@test/fixtures/company-fixtures"
import { createDefectFixture } from "@test/fixtures/defect-fixture"
import { createProjectFixture } from "@test/fixtures/project-fixture"
import { renderApp, restartApp } from "@test/render-app"
import { fillField, openProjectTab, pressButton, selectOption } from "@test/user-actions"

let context: TestContext
let projectId: string
let defectId: string

beforeEach(async () => {
  context = await createTestContext()
  projectId = await createProjectFixture(context)
  defectId = await createDefectFixture(context, projectId)
})

async function openDefectsTab() {
  await renderApp(context.adapters)
  await openProjectTab("Defects")
}

async function openDefect() {
  await openDefectsTab()
  await pressButton("#1 Cracked screed")
}

async function restartWhileCameraIsOpen() {
  const { photoPicker } = context.adapters
  photoPicker.queueInterruptedPhoto()
  await pressButton("Take photo")
  await waitFor(() => expect(photoPicker.openedSources).toEqual(["camera"]))
  await restartApp(context.adapters)
}

test("after process death with the camera open, the form returns with its title and the photo", async () => {
  await openDefectsTab()
  await pressButton("New defect")
  await fillField("Title", "Loose handrail")

  await restartWhileCameraIsOpen()

  expect(await screen.findByLabelText("Title")).toHaveDisplayValue("Loose handrail")
  expect(screen.getByRole("button", { name: "Photo 1" })).toBeOnTheScreen()
})

test("discarding an edit keeps the old photo and deletes the new one", async () => {
  const oldPhoto = await createPhotoFixture(context, projectId, {
    ownerType: "defect",
    ownerId: defectId,
  })
  await openDefect()
  await pressButton("Edit defect")
  context.adapters.photoPicker.queuePhoto()
  await pressButton("Take photo")
  await screen.findByRole("button", { name: "Photo 2" })
  await pressButton("Remove Photo 1")
  await pressButton("Remove")

  await pressButton("Back")
  await pressButton("Discard draft")

  await screen.findByRole("heading", { name: "Defect #1" })
  expect(context.adapters.sqlDriver.selectRows("select id from attachments")).toEqual([
    [oldPhoto.id],
  ])
})

test("choosing a contact assigns the defect to the contact's company", async () => {
  await createContactFixture(context, await createCompanyFixture(context, projectId), {
    phone: "089 123",
  })
  await openDefect()
  await pressButton("Edit defect")

  await pressButton("Contact")
  await selectOption("Eva Huber")
  await pressButton("Save")

  expect(await screen.findByText("Assigned to Elektro Huber")).toBeOnTheScreen()
  expect(screen.getByRole("button", { name: "Call Eva Huber" })).toBeOnTheScreen()
})

test("a double tap on Save writes one comment", async () => {
  await openDefect()
  await pressButton("Add comment or photo")
  await fillField("Comment", "Called the foreman")
  const saveButton = screen.getByRole("button", { name: "Save" })

  await fireEvent.press(saveButton)
  await fireEvent.press(saveButton)

  expect(await screen.findAllByText("Called the foreman")).toHaveLength(1)
})

test("a comment without text or photo is refused", async () => {
  await openDefect()
  await pressButton("Add comment or photo")

  await pressButton("Save")

  expect(await screen.findByText("Enter a comment or add a photo.")).toBeOnTheScreen()
})

test("the comment and repair photo of a status action survive process death", async () => {
  await openDefect()
  await pressButton("Mark fixed")
  await fillField("Comment", "Resin injected")
  await restartWhileCameraIsOpen()
  await screen.findByRole("button", { name: "Unsaved comment or photo" })

  await pressButton("Mark fixed")
  await screen.findByDisplayValue("Resin injected")
  await pressButton("Mark fixed")

  await screen.findByText("Marked as fixed")
  const lastRow = screen.getAllByTestId("defect-history-row").at(-1)
  expect(lastRow).toHaveTextContent(/Resin injected/)
  expect(lastRow).toContainElement(screen.getByRole("button", { name: "Photo 1" }))
})

test("a filter without matches offers to show all defects", async () => {
  await openDefectsTab()

  await selectOption("Fixed")
  await pressButton("Show all defects")

  expect(await screen.findByRole("button", { name: "#1 Cracked screed" })).toBeOnTheScreen()
})

test("a defect that is added under the Fixed filter is listed", async () => {
  await openDefectsTab()
  await selectOption("Fixed")

  await pressButton("New defect")
  await fillField("Title", "Loose handrail")
  await pressButton("Save")

  expect(await screen.findByRole("button", { name: "#2 Loose handrail" })).toBeOnTheScreen()
})

test("a deleted defect leaves the list", async () => {
  await openDefect()

  await pressButton("Delete defect")
  await pressButton("Delete")

  expect(await screen.findByText("No defects yet")).toBeOnTheScreen()
})

test("an interrupted status action returns as that action", async () => {
  await createDefectFixture(context, projectId)
  await openDefect()
  await pressButton("Mark fixed")
  await restartWhileCameraIsOpen()

  await pressButton("Unsaved comment or photo")

  expect(await screen.findByRole("heading", { name: "Mark fixed" })).toBeOnTheScreen()
})
