import { screen, waitFor } from "@testing-library/react-native"

import { resolveStoredUri } from "@/services/files/file-locations"
import { listZipPaths } from "@test/archive-actions"
import { createTestContext } from "@test/create-test-context"
import { createPhotoFixture } from "@test/fixtures/attachment-fixture"
import { corruptPage, corruptTablePage } from "@test/fixtures/damaged-database-fixture"
import { createDefectFixture } from "@test/fixtures/defect-fixture"
import { createProjectFixture } from "@test/fixtures/project-fixture"
import { renderApp } from "@test/render-app"
import { fillField, pressButton } from "@test/user-actions"

async function createDeviceWithPhoto() {
  const context = await createTestContext()
  const projectId = await createProjectFixture(context)
  const ownerId = await createDefectFixture(context, projectId)
  const photo = await createPhotoFixture(context, projectId, { ownerType: "defect", ownerId })
  return { context, photo }
}

async function renderDamagedApp() {
  const { context } = await createDeviceWithPhoto()
  await corruptPage(context, 1)
  return renderApp(context.adapters)
}

async function openStorageScreen() {
  await pressButton("Settings")
  await pressButton("Storage")
}

async function startOver() {
  await pressButton("Start over")
  await pressButton("Set aside and start over")
}

describe("a database that does not open", () => {
  test("its files can be shared after authentication", async () => {
    const { authenticator, shareSheet } = await renderDamagedApp()

    await pressButton("Save a copy of the files")
    await pressButton("Share")

    const { bytes } = await waitFor(() => shareSheet.getLastSharedFile())
    expect(await listZipPaths(bytes)).toHaveLength(3)
    expect(authenticator.prompts).toHaveLength(1)
  })

  test("starting over opens an empty app and keeps database, photo and thumbnail", async () => {
    const { fileStore } = await renderDamagedApp()

    await startOver()

    expect(await screen.findByRole("button", { name: "Import or restore" })).toBeOnTheScreen()
    expect(fileStore.listFilePaths(`${fileStore.dataDirectoryUri}quarantine/`)).toHaveLength(3)
  })

  test("a failed authentication does not start over", async () => {
    const { authenticator } = await renderDamagedApp()
    authenticator.queueResult("failed")

    await startOver()
    await pressButton("Try again")

    expect(await screen.findByText("Your data could not be read")).toBeOnTheScreen()
  })

  test("a newer database asks for an update and does not offer to start over", async () => {
    const { adapters } = await createTestContext()
    adapters.sqlDriver.selectRows("PRAGMA user_version = 99")

    await renderApp(adapters)

    expect(screen.getByText("Update Baufolio")).toBeOnTheScreen()
    expect(screen.queryByRole("button", { name: "Start over" })).toBeNull()
  })
})

describe("Storage screen", () => {
  test("the check names the record of a missing file", async () => {
    const { context, photo } = await createDeviceWithPhoto()
    const { fileStore } = await renderApp(context.adapters)
    await fileStore.deleteFile(resolveStoredUri(fileStore, photo.fileUri))
    await openStorageScreen()

    await pressButton("Check stored files")

    expect(await screen.findByText("Defect #1 Cracked screed")).toBeOnTheScreen()
    expect(screen.getByText("File missing · Haus Lindenweg")).toBeOnTheScreen()
  })

  test("damage that the check finds offers to start over", async () => {
    const { context } = await createDeviceWithPhoto()
    await corruptTablePage(context, "attachments")
    await renderApp(context.adapters)
    await openStorageScreen()

    await pressButton("Check stored files")
    await startOver()

    expect(await screen.findByText("No projects yet")).toBeOnTheScreen()
  })

  test("files that were set aside are deleted after a typed confirmation", async () => {
    const { fileStore } = await renderApp()
    fileStore.setFileBytes(`${fileStore.dataDirectoryUri}quarantine/a.jpg`, new Uint8Array(1))
    await openStorageScreen()

    await pressButton("Delete these files")
    await fillField("Confirmation", "Delete")
    await pressButton("Delete")

    await waitFor(() => expect(fileStore.listFilePaths(fileStore.dataDirectoryUri)).toEqual([]))
  })
})

test("a screen that throws is replaced, and the backup stays reachable", async () => {
  const consoleError = jest.spyOn(console, "error").mockImplementation()
  const { context } = await createDeviceWithPhoto()
  // Intl.NumberFormat throws for this currency code while the project card renders.
  context.adapters.sqlDriver.selectRows("UPDATE projects SET currency = '???'")
  await renderApp(context.adapters)

  await screen.findByText("This screen could not be shown")
  await pressButton("Go to Settings")

  expect(await screen.findByRole("button", { name: "Back up everything" })).toBeOnTheScreen()
  consoleError.mockRestore()
})
