import { act, screen, waitFor } from "@testing-library/react-native"

import { updateSettings } from "@/database/repositories/settings-repository"
import { createTestContext, type TestContext } from "@test/create-test-context"
import { createCompanyFixture } from "@test/fixtures/company-fixtures"
import { createDefectFixture } from "@test/fixtures/defect-fixture"
import { createDiaryEntryFixture } from "@test/fixtures/diary-fixture"
import { createCostItemFixture } from "@test/fixtures/finance-fixtures"
import { createProjectFixture } from "@test/fixtures/project-fixture"
import { renderApp } from "@test/render-app"
import { listLeftoverFiles } from "@test/data-state"
import { suspendPrintJob } from "@test/suspend-print-job"
import {
  fillField,
  openProjectTab,
  pickDate,
  pressButton,
  selectOption,
  selectTab,
} from "@test/user-actions"

let context: TestContext
let projectId: string

beforeEach(async () => {
  context = await createTestContext()
  projectId = await createProjectFixture(context)
})

function findSharedFile() {
  return waitFor(() => context.adapters.shareSheet.getLastSharedFile())
}

describe("defect notice", () => {
  async function openNoticeSheet() {
    const companyId = await createCompanyFixture(context, projectId)
    await createDefectFixture(context, projectId, { companyId })
    await createDefectFixture(context, projectId, { title: "Loose tile" })
    await renderApp(context.adapters)
    await openProjectTab("Defects")
    await pressButton("Defect notice")
  }

  test("the only company with defects to fix is preselected", async () => {
    await openNoticeSheet()

    await pressButton("Share PDF")

    expect(await findSharedFile()).toMatchObject({
      fileName: "Defect notice Elektro Huber 2027-03-15.pdf",
      mimeType: "application/pdf",
    })
  })

  test("the current filter includes a defect without a company", async () => {
    await openNoticeSheet()

    await selectTab("Current filter")
    await pressButton("Share PDF")
    await findSharedFile()

    expect(context.adapters.pdfRenderer.getLastHtml()).toContain("Loose tile")
  })

  test("the sheet returns after the missing sender details are entered", async () => {
    await openNoticeSheet()

    await pressButton("Enter sender details")
    await fillField("Name", "Anna Berger")
    await pressButton("Save")
    await pressButton("Share PDF")
    await findSharedFile()

    expect(context.adapters.pdfRenderer.getLastHtml()).toContain("Anna Berger")
  })

  test("closing the sheet cancels a notice that is still printing", async () => {
    const { adapters } = context
    const printJob = suspendPrintJob(adapters)
    await openNoticeSheet()
    await pressButton("Share PDF")
    await printJob.waitUntilStarted()

    await pressButton("Close")
    await printJob.finishPrinting()

    expect(listLeftoverFiles(adapters)).toEqual([])
    expect(adapters.shareSheet.sharedFiles).toEqual([])
  })

  test("a notice that finishes in the background is shared only after the unlock", async () => {
    const { adapters } = context
    const printJob = suspendPrintJob(adapters)
    await context.runWrite((transaction) => updateSettings(transaction, { lockEnabled: true }))
    await openNoticeSheet()
    await pressButton("Share PDF")
    await printJob.waitUntilStarted()
    adapters.authenticator.queueResult("cancelled")

    await act(() => adapters.appLifecycle.setState("background"))
    await printJob.finishPrinting()
    adapters.clock.advanceTime(60_000)
    await act(() => adapters.appLifecycle.setState("active"))

    expect(adapters.shareSheet.sharedFiles).toEqual([])
    await pressButton("Unlock")
    expect((await findSharedFile()).mimeType).toBe("application/pdf")
  })

  test("a failed print job shows an error", async () => {
    context.adapters.pdfRenderer.error = new Error("No space left on device")
    await openNoticeSheet()

    await pressButton("Share PDF")

    expect(await screen.findByText(/The file could not be created/)).toBeOnTheScreen()
  })

  test("with the lock on, only an authenticated attempt creates a file", async () => {
    const { authenticator, pdfRenderer } = context.adapters
    await context.runWrite((transaction) => updateSettings(transaction, { lockEnabled: true }))
    await openNoticeSheet()

    authenticator.queueResult("failed")
    await pressButton("Share PDF")
    await waitFor(() => expect(authenticator.prompts).toHaveLength(2))
    await screen.findByRole("button", { name: "Share PDF", busy: false })
    await pressButton("Share PDF")
    await findSharedFile()

    expect(authenticator.prompts).toHaveLength(3)
    expect(pdfRenderer.renderedHtml).toHaveLength(1)
  })
})

describe("diary PDF", () => {
  beforeEach(async () => {
    await createDiaryEntryFixture(context, projectId, { date: "2027-03-02" })
    await renderApp(context.adapters)
    await openProjectTab("Diary")
    await pressButton("Create diary PDF")
  })

  test("the day of the last entry is preselected", async () => {
    await pressButton("Share PDF")

    expect((await findSharedFile()).fileName).toBe(
      "Construction diary Haus Lindenweg 2027-03-02.pdf",
    )
  })

  test("a range is shared under its dates", async () => {
    await selectTab("Several days")
    await pickDate(context.adapters, "From", "2027-03-01")
    await screen.findByText("The PDF holds 1 entry.")
    await pressButton("Share PDF")

    expect((await findSharedFile()).fileName).toBe(
      "Construction diary Haus Lindenweg 2027-03-01 - 2027-03-02.pdf",
    )
  })

  test("a range that ends before it starts is refused", async () => {
    await selectTab("Several days")
    await pickDate(context.adapters, "To", "2027-02-01")

    expect(await screen.findByText(/Choose a last day on or after/)).toBeOnTheScreen()
    expect(screen.getByRole("button", { name: "Share PDF" })).toBeDisabled()
  })
})

test("the CSV is shared in the chosen format", async () => {
  await createCostItemFixture(context, projectId, { title: "Türen; innen", netCents: 123_450 })
  await renderApp(context.adapters)
  await openProjectTab("Finances")

  await pressButton("Export CSV")
  await selectOption("German")
  await pressButton("Share CSV")

  const { fileName, bytes } = await findSharedFile()
  expect(fileName).toBe("Finances Haus Lindenweg 2027-03-15.csv")
  expect(new TextDecoder().decode(bytes)).toContain('"Türen; innen";1234,50')
})
