import { act, screen, waitFor } from "@testing-library/react-native"

import { markProjectUpdated } from "@/database/repositories/project-repository"
import { updateSettings } from "@/database/repositories/settings-repository"
import {
  corruptEntry,
  createBackupBytes,
  createExportedProject,
  createSecondDevice,
  DEFECT_PHOTO_PATH,
  listZipPaths,
} from "@test/archive-actions"
import { createTestContext, type TestContext } from "@test/create-test-context"
import { listLeftoverFiles } from "@test/data-state"
import { createProjectFixture } from "@test/fixtures/project-fixture"
import { renderApp } from "@test/render-app"
import { suspendPrintJob } from "@test/suspend-print-job"
import { pressButton, selectOption, toggleSwitch } from "@test/user-actions"

const BACKUP_PROMPT = "Your changes have gone two weeks without a backup."

async function createDeviceWithProject() {
  const context = await createTestContext()
  await createProjectFixture(context)
  return context
}

async function startExport() {
  await pressButton("Export project")
  await selectOption("Haus Lindenweg")
}

async function openSettings({ adapters }: TestContext) {
  await renderApp(adapters)
  await pressButton("Settings")
  return adapters
}

async function pickArchive({ adapters }: TestContext, bytes: Uint8Array) {
  adapters.documentPicker.queueDocument({
    fileName: "Haus",
    bytes,
    mimeType: "application/octet-stream",
  })
  await pressButton("Import or restore")
}

describe("export", () => {
  test("full storage shows the export error and leaves no file", async () => {
    const adapters = await openSettings(await createDeviceWithProject())
    adapters.fileStore.setAvailableBytes(100)

    await startExport()

    expect(await screen.findByText("Export failed – free up space and retry")).toBeOnTheScreen()
    expect(listLeftoverFiles(adapters)).toEqual([])
  })

  test("a project whose report fails to print can be exported without it", async () => {
    const { pdfRenderer, shareSheet } = await openSettings(await createDeviceWithProject())
    pdfRenderer.error = new Error("Print timeout")

    await startExport()
    await pressButton("Export without the PDF report")

    const { bytes } = await waitFor(() => shareSheet.getLastSharedFile())
    expect(await listZipPaths(bytes)).toEqual(["project.json"])
  })

  test("Cancel stops a running export and leaves no file", async () => {
    const adapters = await openSettings(await createDeviceWithProject())
    const printJob = suspendPrintJob(adapters)
    await startExport()
    await printJob.waitUntilStarted()

    await pressButton("Cancel")
    await printJob.finishPrinting()

    await waitFor(() => expect(listLeftoverFiles(adapters)).toEqual([]))
    expect(adapters.shareSheet.sharedFiles).toEqual([])
  })

  test("an export that finishes behind the lock is shared only after the unlock", async () => {
    const context = await createDeviceWithProject()
    await context.runWrite((transaction) => updateSettings(transaction, { lockEnabled: true }))
    const adapters = await openSettings(context)
    const printJob = suspendPrintJob(adapters)
    await startExport()
    await printJob.waitUntilStarted()
    adapters.authenticator.queueResult("cancelled")

    await act(() => adapters.appLifecycle.setState("background"))
    adapters.clock.advanceTime(60_000)
    await act(() => adapters.appLifecycle.setState("active"))
    await printJob.finishPrinting()
    await waitFor(() => expect(adapters.fileStore.openHandleCount).toBe(0))

    expect(adapters.shareSheet.sharedFiles).toEqual([])
    await pressButton("Unlock")
    await waitFor(() => expect(adapters.shareSheet.sharedFiles).toHaveLength(1))
  })

  test("a cancelled prompt creates nothing, and the next attempt prompts again", async () => {
    const context = await createDeviceWithProject()
    await context.runWrite((transaction) => updateSettings(transaction, { lockEnabled: true }))
    const { authenticator, pdfRenderer } = await openSettings(context)
    authenticator.defaultResult = "cancelled"

    await startExport()
    await startExport()

    await waitFor(() => expect(authenticator.prompts).toHaveLength(3))
    expect(pdfRenderer.renderedHtml).toEqual([])
  })
})

describe("backup", () => {
  test("saving to a directory shows when the backup was created", async () => {
    const { directoryExporter } = await openSettings(await createDeviceWithProject())

    await pressButton("Back up everything")
    await pressButton("Save to a folder")
    await pressButton("Close")

    expect(await screen.findByText(/^Last created Mar 15, 2027/)).toBeOnTheScreen()
    expect(directoryExporter.copiedFiles).toMatchObject([
      { fileName: "Baufolio-Backup-2027-03-15-120000.zip" },
    ])
  })

  test("a backup that never left the app does not count and is deleted", async () => {
    const adapters = await openSettings(await createDeviceWithProject())
    adapters.directoryExporter.outcome = "cancelled"

    await pressButton("Back up everything")
    await pressButton("Save to a folder")
    await pressButton("Close")

    expect(await screen.findByText("No backup created yet")).toBeOnTheScreen()
    expect(listLeftoverFiles(adapters)).toEqual([])
  })

  test.each([[["Dismiss"]], [["Back up now", "Share", "Close"]]])(
    "the prompt appears after 14 days and goes away with %j",
    async (buttonNames) => {
      const { adapters } = await createDeviceWithProject()
      adapters.clock.setCurrentDate("2027-03-29")
      await renderApp(adapters)
      await screen.findByText(BACKUP_PROMPT)

      for (const buttonName of buttonNames) await pressButton(buttonName)

      await waitFor(() => expect(screen.queryByText(BACKUP_PROMPT)).toBeNull())
    },
  )
})

describe("import", () => {
  test("the empty project list restores the selected projects of a backup", async () => {
    const source = await createDeviceWithProject()
    await createProjectFixture(source, { name: "Garage" })
    const target = await createSecondDevice()
    await renderApp(target.adapters)

    await pickArchive(target, await createBackupBytes(source))
    await toggleSwitch("Garage")
    await pressButton("Import")

    expect(await screen.findByRole("button", { name: "Haus Lindenweg" })).toBeOnTheScreen()
    expect(screen.getByText("1 project imported")).toBeOnTheScreen()
  })

  test("imported deadlines get their reminders", async () => {
    const { bytes } = await createExportedProject()
    const target = await createSecondDevice()
    const { notificationScheduler } = await openSettings(target)
    await toggleSwitch("Deadline reminders")

    await pickArchive(target, bytes)
    await pressButton("Import")

    await waitFor(() => expect(notificationScheduler.getPendingNotifications()).toHaveLength(3))
  })

  async function pickArchiveWithLocalChange(changeDate: string) {
    const { source, projectId, bytes } = await createExportedProject()
    source.adapters.clock.setCurrentDate(changeDate)
    await source.runWrite((transaction) => markProjectUpdated(transaction, projectId))
    await openSettings(source)
    await pickArchive(source, bytes)
  }

  test("says when the phone's copy is newer", async () => {
    await pickArchiveWithLocalChange("2027-03-16")

    expect(await screen.findByText(/The copy on this phone is newer/)).toBeOnTheScreen()
  })

  test.each([
    ["a newer", "2027-03-16"],
    ["an equal", "2027-03-15"],
    ["an older", "2027-03-14"],
  ])("Replace asks before it deletes %s copy", async (_description, changeDate) => {
    await pickArchiveWithLocalChange(changeDate)

    await pressButton("Replace")
    await screen.findByText("Delete this phone’s version?")
    await pressButton("Replace anyway")

    expect(await screen.findByText("1 project imported")).toBeOnTheScreen()
  })

  test("Replace names a damaged file and waits for confirmation", async () => {
    const { source, bytes } = await createExportedProject()
    await openSettings(source)

    await pickArchive(source, await corruptEntry(bytes, DEFECT_PHOTO_PATH))
    await pressButton("Replace")
    await pressButton("Replace anyway")
    await screen.findByText(/defects\/001-cracked-screed-1\.jpg/)
    await pressButton("Replace anyway")

    expect(await screen.findByText("1 project imported")).toBeOnTheScreen()
  })

  test("closing the preview deletes the local copy of the archive", async () => {
    const { source, bytes } = await createExportedProject()
    await openSettings(source)
    await pickArchive(source, bytes)
    await screen.findByRole("button", { name: "Keep both" })

    await pressButton("Close")

    await waitFor(() => expect(listLeftoverFiles(source.adapters)).toEqual([]))
  })

  test("a file that is not a zip is refused with its cause", async () => {
    const context = await createTestContext()
    await renderApp(context.adapters)

    await pickArchive(context, new Uint8Array(100))

    expect(await screen.findByText(/^This is not a zip file/)).toBeOnTheScreen()
  })
})
