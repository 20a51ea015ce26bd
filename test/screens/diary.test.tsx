import { fireEvent, screen } from "@testing-library/react-native"
import { Mutex } from "async-mutex"

import { createTestContext, type TestContext } from "@test/create-test-context"
import { drawStroke } from "@test/draw-stroke"
import { createPhotoFixture } from "@test/fixtures/attachment-fixture"
import { createCompanyFixture } from "@test/fixtures/company-fixtures"
import { createDiaryEntryFixture, signDiaryEntryFixture } from "@test/fixtures/diary-fixture"
import { createProjectFixture } from "@test/fixtures/project-fixture"
import { renderApp } from "@test/render-app"
import { fillField, openProjectTab, pressButton, selectOption } from "@test/user-actions"

const WORK_DONE = "Poured the floor slab"

let context: TestContext
let projectId: string

beforeEach(async () => {
  context = await createTestContext()
  projectId = await createProjectFixture(context)
})

async function openOverview() {
  await renderApp(context.adapters)
  await pressButton("Haus Lindenweg")
}

async function openNewEntryForm() {
  await openOverview()
  await pressButton("Write today’s entry")
}

async function openTodaysEntry() {
  await openOverview()
  await pressButton(WORK_DONE)
}

function findEntryRow() {
  return screen.findByRole("button", { name: WORK_DONE })
}

describe("a new entry", () => {
  test("shows its weather, temperature and workers on one line", async () => {
    await createCompanyFixture(context, projectId)
    await openNewEntryForm()

    await fireEvent.press(await screen.findByRole("checkbox", { name: "Frost" }))
    await fillField("Temperature", "4,5")
    await pressButton("Switch between plus and minus")
    await pressButton("Add company")
    await selectOption("Elektro Huber")
    await pressButton("One more from Elektro Huber")
    await fillField("Work done", WORK_DONE)
    await pressButton("Save")

    expect(await findEntryRow()).toHaveTextContent(/^Frost · -4.5 °C · 2 workers/)
  })

  test("copies workers and work done from the last entry", async () => {
    const companyId = await createCompanyFixture(context, projectId)
    const attendances = [{ companyId, companyName: "Elektro Huber", workerCount: 3 }]
    await createDiaryEntryFixture(context, projectId, {
      date: "2027-03-12",
      workers: 3,
      attendances,
    })
    await openNewEntryForm()

    await pressButton("Copy from last entry")

    expect(await screen.findByLabelText("Workers of Elektro Huber")).toHaveDisplayValue("3")
    expect(screen.getByLabelText("Work done")).toHaveDisplayValue(WORK_DONE)
  })

  test("cannot create a second company with the name of one that it lists", async () => {
    await createCompanyFixture(context, projectId)
    await openNewEntryForm()
    await pressButton("Add company")
    await selectOption("Elektro Huber")

    await pressButton("Add company")
    await fillField("Search or create", "elektro huber")

    expect(await screen.findByText("This company is already in the entry.")).toBeOnTheScreen()
  })

  test("links to the system settings when camera access is denied", async () => {
    context.adapters.photoPicker.queueDenial()
    await openNewEntryForm()

    await pressButton("Take photo")
    await pressButton("Open settings")

    expect(context.adapters.linkOpener.systemSettingsOpenCount).toBe(1)
  })

  test("keeps a photo that is still being stored when Save is pressed", async () => {
    const { photoPicker, fileStore } = context.adapters
    photoPicker.queuePhoto()
    await openNewEntryForm()
    await fillField("Work done", WORK_DONE)
    const fileMutex = new Mutex()
    await fileMutex.acquire()
    fileStore.interceptor = () => fileMutex.waitForUnlock()

    await pressButton("Take photo")
    await pressButton("Save")
    await screen.findByRole("button", { name: "Save", busy: true })
    fileMutex.release()
    await findEntryRow()

    expect(screen.getByRole("button", { name: "Photo 1" })).toBeOnTheScreen()
  })

  test("is not saved at once while a photo awaits its retry", async () => {
    context.adapters.photoPicker.queuePhoto()
    await openNewEntryForm()
    await fillField("Work done", WORK_DONE)
    context.adapters.fileStore.failNextOperation("move")
    await pressButton("Take photo")
    await screen.findByText("Not added")

    await pressButton("Save")

    expect(await screen.findByText(/^Not saved yet/)).toBeOnTheScreen()
  })

  test("stores a photo on retry, even when another was taken after its write failed", async () => {
    const { photoPicker, fileStore } = context.adapters
    photoPicker.queuePhoto()
    photoPicker.queuePhoto()
    await openNewEntryForm()
    fileStore.failNextOperation("move")
    await pressButton("Take photo")
    await screen.findByText("Not added")
    await pressButton("Take photo")
    await screen.findByRole("button", { name: "Photo 1" })

    await pressButton("Try again")

    expect(await screen.findByRole("button", { name: "Photo 2" })).toBeOnTheScreen()
  })
})

describe("a saved entry", () => {
  let entryId: string

  beforeEach(async () => {
    entryId = await createDiaryEntryFixture(context, projectId, { author: "Anna Berger" })
    await createPhotoFixture(context, projectId, { ownerType: "diary", ownerId: entryId })
  })

  test("is deleted after a question that names its photo", async () => {
    await openTodaysEntry()

    await pressButton("Delete entry")
    await screen.findByText("Its photo is deleted too. This cannot be undone.")
    await pressButton("Delete")

    expect(await screen.findByRole("button", { name: "Write today’s entry" })).toBeOnTheScreen()
  })

  test("cannot be edited once it is signed", async () => {
    await openTodaysEntry()

    await pressButton("Sign")
    await drawStroke("Signature")
    await pressButton("Sign and close")

    expect(await screen.findByText(/This entry is closed/)).toBeOnTheScreen()
    expect(screen.queryByRole("button", { name: "Edit diary entry" })).toBeNull()
  })

  test("is deleted after signing only with a typed confirmation", async () => {
    await signDiaryEntryFixture(context, entryId)
    await openTodaysEntry()

    await pressButton("Delete entry")
    await screen.findByRole("button", { name: "Delete", disabled: true })
    await fillField("Confirmation", "delete")
    await pressButton("Delete")

    expect(await screen.findByRole("button", { name: "Write today’s entry" })).toBeOnTheScreen()
  })

  test("cannot be signed while it has a draft", async () => {
    await openTodaysEntry()
    await pressButton("Edit diary entry")
    await fillField("Incidents", "Crane broke down")
    await pressButton("Back")
    await pressButton("Keep as draft")

    await pressButton("Sign")

    expect(await screen.findByText("This entry has unsaved changes")).toBeOnTheScreen()
  })

  test("cannot be signed while a photo has unsaved markup", async () => {
    await openTodaysEntry()
    await pressButton("Photo 1")
    await pressButton("Mark up")
    await drawStroke("Drawing area")
    await pressButton("Back")
    await pressButton("Keep as draft")
    await screen.findByRole("button", { name: "Mark up" })
    await pressButton("Back")

    await pressButton("Sign")

    expect(await screen.findByText("A photo has unsaved markup")).toBeOnTheScreen()
  })

  test("cannot be signed before its date", async () => {
    context.adapters.clock.setCurrentDate("2027-03-14")
    await renderApp(context.adapters)
    await openProjectTab("Diary")
    await pressButton(WORK_DONE)

    await pressButton("Sign")

    expect(await screen.findByText("This entry is dated in the future")).toBeOnTheScreen()
  })

  test("takes a dated addition after it is signed", async () => {
    await signDiaryEntryFixture(context, entryId)
    await openTodaysEntry()

    await pressButton("Write an addition")
    await fillField("Addition", "The pump was late")
    await pressButton("Save")

    expect(await screen.findByText("The pump was late")).toBeOnTheScreen()
    expect(screen.getByText(/2027.* · Anna Berger/)).toBeOnTheScreen()
  })
})
