import { screen, waitFor } from "@testing-library/react-native"

import { createTestContext } from "@test/create-test-context"
import type { FakeAdapters } from "@test/fakes/create-fake-adapters"
import type { FakePhoto } from "@test/fakes/fake-photo-picker"
import { createPhotoFixture } from "@test/fixtures/attachment-fixture"
import { createDefectFixture } from "@test/fixtures/defect-fixture"
import { createProjectFixture } from "@test/fixtures/project-fixture"
import { renderApp, restartApp } from "@test/render-app"
import { fillField, openProjectTab, pressButton } from "@test/user-actions"

describe("typed values", () => {
  async function startNewProject(name: string) {
    const adapters = await renderApp()
    await pressButton("Create project")
    await fillField("Project name", name)
    return adapters
  }

  test("typed text is offered again after process death", async () => {
    const adapters = await startNewProject("Kita Nord")
    await waitFor(() =>
      expect(adapters.sqlDriver.selectRows("SELECT 1 FROM drafts")).toHaveLength(1),
    )

    await restartApp(adapters)
    await pressButton("Create project")

    expect(await screen.findByLabelText("Project name")).toHaveDisplayValue("Kita Nord")
  })

  test("a failed save says so and keeps the draft", async () => {
    const adapters = await startNewProject("Kita Nord")
    adapters.sqlDriver.failNextStatement(/insert into "projects"/)

    await pressButton("Save")
    await screen.findByText(/^Could not save/)
    await restartApp(adapters)
    await pressButton("Create project")

    expect(await screen.findByLabelText("Project name")).toHaveDisplayValue("Kita Nord")
  })

  test("a form keeps its text while every database statement fails", async () => {
    const context = await createTestContext()
    await createProjectFixture(context)
    const adapters = await renderApp(context.adapters)
    await openProjectTab("Finances")
    await pressButton("Add invoice or cost")
    await pressButton("Cost")
    await fillField("Title", "Skip hire")
    await fillField("Net amount", "300")
    adapters.sqlDriver.interceptor = () => Promise.reject(new Error("disk I/O error"))

    await pressButton("Save")
    await screen.findByText(/^This screen could not be updated/)

    expect(screen.getByLabelText("Title")).toHaveDisplayValue("Skip hire")
  })

  test("a saved form leaves no draft", async () => {
    await startNewProject("Kita Nord")
    await pressButton("Save")
    await screen.findByRole("tab", { name: "Overview" })

    await pressButton("Back")
    await pressButton("New project")

    expect(await screen.findByLabelText("Project name")).toHaveDisplayValue("")
  })

  test.each([
    ["Keep as draft", "Kita Nord"],
    ["Discard draft", ""],
  ])("after leaving with %j the form reopens with %j", async (choice, expectedName) => {
    await startNewProject("Kita Nord")

    await pressButton("Back")
    await pressButton(choice)
    await pressButton("Create project")

    expect(await screen.findByLabelText("Project name")).toHaveDisplayValue(expectedName)
  })

  test("discarding a restored draft asks first, then empties the form", async () => {
    await startNewProject("Kita Nord")
    await pressButton("Back")
    await pressButton("Keep as draft")
    await pressButton("Create project")

    await pressButton("Discard draft")
    await pressButton("Discard")

    await waitFor(() => expect(screen.getByLabelText("Project name")).toHaveDisplayValue(""))
  })

  test("the draft of an edit is not offered for a new project", async () => {
    const context = await createTestContext()
    await createProjectFixture(context)
    await renderApp(context.adapters)
    await pressButton("Haus Lindenweg")
    await pressButton("Project actions")
    await pressButton("Edit project")
    await fillField("Client", "Familie Berg")
    await pressButton("Back")
    await pressButton("Keep as draft")
    await screen.findByRole("tab", { name: "Overview" })

    await pressButton("Back")
    await pressButton("New project")

    expect(await screen.findByLabelText("Client")).toHaveDisplayValue("")
  })
})

test("a discarded removal of a photo does not return with the next edit", async () => {
  const context = await createTestContext()
  const projectId = await createProjectFixture(context)
  const ownerId = await createDefectFixture(context, projectId)
  await createPhotoFixture(context, projectId, { ownerType: "defect", ownerId })
  await renderApp(context.adapters)
  await openProjectTab("Defects")
  await pressButton("#1 Cracked screed")
  await pressButton("Edit defect")
  await pressButton("Remove Photo 1")
  await pressButton("Remove")

  await pressButton("Back")
  await pressButton("Discard draft")
  await pressButton("Edit defect")

  expect(await screen.findByRole("button", { name: "Remove Photo 1" })).toBeOnTheScreen()
  expect(context.adapters.sqlDriver.selectRows("SELECT key FROM drafts")).toEqual([])
})

describe("while a photo is being stored", () => {
  let adapters: FakeAdapters
  let finishPick: () => void

  async function startEntryWithPendingPhoto(photo?: FakePhoto) {
    const context = await createTestContext()
    await createProjectFixture(context)
    adapters = await renderApp(context.adapters)
    adapters.photoPicker.queuePhoto(photo)
    const pickResult = await adapters.photoPicker.takePhoto()
    jest.spyOn(adapters.photoPicker, "takePhoto").mockReturnValue(
      new Promise((resolve) => {
        finishPick = () => resolve(pickResult)
      }),
    )
    await openProjectTab("Diary")
    await pressButton("New diary entry")
    await pressButton("Take photo")
  }

  async function listSavedEntries() {
    await screen.findByText("Saved")
    return adapters.sqlDriver.selectRows(`
      SELECT work_done, (SELECT count(*) FROM attachments WHERE owner_id = diary_entries.id)
      FROM diary_entries`)
  }

  test("Save waits for the photo and includes what is typed meanwhile", async () => {
    await startEntryWithPendingPhoto()
    await fillField("Work done", "Screed")

    await pressButton("Save")
    await fillField("Work done", "Screed and plaster")
    finishPick()

    expect(await listSavedEntries()).toEqual([["Screed and plaster", 1]])
  })

  test("Save in the reopened form waits for the photo", async () => {
    await startEntryWithPendingPhoto()
    await pressButton("Back")
    await pressButton("Keep as draft")
    await pressButton("New diary entry")
    await fillField("Work done", "Screed")

    await pressButton("Save")
    finishPick()

    expect(await listSavedEntries()).toEqual([["Screed", 1]])
  })

  test("a photo that fails cancels the waiting save", async () => {
    await startEntryWithPendingPhoto({ bytes: new Uint8Array([1, 2, 3]) })
    await fillField("Work done", "Screed")

    await pressButton("Save")
    finishPick()

    expect(await screen.findByText(/^Not saved yet/)).toBeOnTheScreen()
    expect(adapters.sqlDriver.selectRows("SELECT id FROM diary_entries")).toEqual([])
  })
})
