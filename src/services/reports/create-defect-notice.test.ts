import { CancellationError } from "@/services/files/progress-tracker"
import { listLeftoverFiles } from "@test/data-state"
import { createJpegBytes } from "@test/fakes/jpeg-bytes"
import { createPhotoFixture } from "@test/fixtures/attachment-fixture"
import { appendDefectEvent } from "@/database/repositories/defect-event-repository"
import { updateSettings } from "@/database/repositories/settings-repository"
import { EMPTY_DEFECT_FILTER } from "@/domain/defects/defect-filter"
import { buildCompanyNoticeFilter } from "@/domain/reports/notice-filter"
import { createDefectNotice } from "@/services/reports/create-defect-notice"
import { createTestContext, type TestContext } from "@test/create-test-context"
import { createCompanyFixture } from "@test/fixtures/company-fixtures"
import { createDefectFixture, getDefectDetails } from "@test/fixtures/defect-fixture"
import { createDrawingFixture, createPinFixture } from "@test/fixtures/drawing-fixture"
import { createInvoiceFixture } from "@test/fixtures/finance-fixtures"
import { createProjectFixture } from "@test/fixtures/project-fixture"
import { extractText, listPrintedPins } from "@test/printed-html"

let context: TestContext
let projectId: string
let companyId: string
let defectId: string
let otherDefectId: string

beforeEach(async () => {
  context = await createTestContext()
  projectId = await createProjectFixture(context)
  companyId = await createCompanyFixture(context, projectId, {
    name: "Huber / Sohn",
    address: "Werkstraße 4",
  })
  defectId = await createDefectFixture(context, projectId, {
    companyId,
    location: "Kitchen",
    description: "Two metres long",
    deadline: "2027-03-29",
  })
  otherDefectId = await createDefectFixture(context, projectId, {
    title: "Loose tile",
    companyId: await createCompanyFixture(context, projectId, { name: "Dach Lang" }),
  })
})

async function printHtml(filter = buildCompanyNoticeFilter(companyId)) {
  await createDefectNotice(context, projectId, filter)
  return context.adapters.pdfRenderer.getLastHtml()
}

async function listNoticeRecipients(id: string) {
  const { history } = await getDefectDetails(context, id)
  return history.filter((event) => event.kind === "notice").map((event) => event.toValue)
}

test("the notice names its recipient and sender", async () => {
  const sender = {
    name: "Anna Berger",
    companyName: "Berger Bauleitung",
    address: "Ring 2",
    phone: "0561 1234",
    email: null,
  }
  await context.runWrite((transaction) => updateSettings(transaction, { sender }))

  expect(extractText(await printHtml())).toContain(
    "To Huber / Sohn Werkstraße 4 From Berger Bauleitung Anna Berger Ring 2 Reply to 0561 1234",
  )
})

test("a defect has its number, location, deadline, description and confirmation box", async () => {
  expect(extractText(await printHtml())).toContain(
    "#1 Cracked screed Open Location Kitchen Responsible Huber / Sohn Deadline Mar 29, 2027 " +
      "Two metres long Repaired on Name and signature",
  )
})

test("a company's notice holds nothing of another company", async () => {
  expect(await printHtml()).not.toMatch(/Loose tile|Dach Lang/)
})

test("a company's notice leaves out the defects that it has fixed", async () => {
  await createDefectFixture(context, projectId, { title: "Dent", companyId, status: "fixed" })

  expect(await printHtml()).not.toContain("Dent")
})

test("the notice holds no price, not even from a comment", async () => {
  await createInvoiceFixture(context, projectId, { companyId })
  await context.runWrite((transaction) =>
    appendDefectEvent(transaction, defectId, { kind: "comment", comment: "Withhold €500" }),
  )

  expect(await printHtml()).not.toContain("€")
})

test("the file is named after the recipient and the day", async () => {
  const { uri } = await createDefectNotice(context, projectId, buildCompanyNoticeFilter(companyId))

  expect(decodeURIComponent(uri)).toMatch(/\/Defect notice Huber Sohn 2027-03-15\.pdf$/)
})

describe("history", () => {
  test("only the listed defects get a row, which names the recipient", async () => {
    await printHtml()

    expect(await listNoticeRecipients(defectId)).toEqual(["Huber / Sohn"])
    expect(await listNoticeRecipients(otherDefectId)).toEqual([])
  })

  test("a notice of several companies' defects has no recipient", async () => {
    await printHtml(EMPTY_DEFECT_FILTER)

    expect(await listNoticeRecipients(otherDefectId)).toEqual([null])
  })

  test("a failed print job writes no row", async () => {
    context.adapters.pdfRenderer.error = new Error("Print job timed out")

    await expect(printHtml()).rejects.toThrow("Print job timed out")
    expect(await listNoticeRecipients(defectId)).toEqual([])
  })

  test("a notice that is cancelled while it prints writes no row and leaves no file", async () => {
    const controller = new AbortController()
    context.adapters.pdfRenderer.interceptor = () => controller.abort()

    const creation = createDefectNotice(context, projectId, EMPTY_DEFECT_FILTER, {
      signal: controller.signal,
    })

    await expect(creation).rejects.toThrow(CancellationError)
    expect(await listNoticeRecipients(defectId)).toEqual([])
    expect(listLeftoverFiles(context.adapters)).toEqual([])
  })
})

describe("a notice of the current filter", () => {
  beforeEach(async () => {
    await createDefectFixture(context, projectId, { title: "Dent", status: "accepted" })
  })

  test("asks for no repair of an accepted defect", async () => {
    const html = await printHtml(EMPTY_DEFECT_FILTER)

    expect(html).toContain("2 of the defects below still need repair.")
    expect(html.match(/Repaired on/g)).toHaveLength(2)
  })

  test("lists each defect's company and status in its summary", async () => {
    expect(extractText(await printHtml(EMPTY_DEFECT_FILTER))).toContain(
      "2 Loose tile Dach Lang Open 3 Dent Accepted",
    )
  })
})

test.each([
  { widthPixels: 800, heightPixels: 600, expectedStyle: "width:335px;height:251px" },
  { widthPixels: 600, heightPixels: 800, expectedStyle: "width:220px;height:293px" },
])(
  "a single photo of $widthPixels by $heightPixels pixels has $expectedStyle",
  async ({ expectedStyle, ...size }) => {
    const bytes = createJpegBytes(size)
    await createPhotoFixture(context, projectId, { ownerType: "defect", ownerId: defectId, bytes })

    expect(await printHtml()).toContain(expectedStyle)
  },
)

describe("pins", () => {
  let drawingId: string

  beforeEach(async () => {
    drawingId = await createDrawingFixture(context, projectId)
  })

  test("a neighbouring pin of another company is not drawn", async () => {
    await createPinFixture(context, { defectId, drawingId })
    await createPinFixture(context, { defectId: otherDefectId, drawingId, xFraction: 0.51 })

    expect(listPrintedPins(await printHtml()).map((pin) => pin.number)).toEqual([1, 1])
  })

  test.each([
    [0.37, 0.62],
    [0.01, 0.99],
    [1, 0],
  ])("a pin at %d, %d is within 0.05% in excerpt and plan", async (xFraction, yFraction) => {
    await createPinFixture(context, { defectId, drawingId, xFraction, yFraction })

    const [excerptPin, overviewPin] = listPrintedPins(await printHtml())
    const [region] = context.adapters.imageProcessor.croppedRegions
    if (!excerptPin || !region) throw new Error("The notice has no excerpt")

    const expectedPosition = {
      xFraction: expect.closeTo(xFraction, 3),
      yFraction: expect.closeTo(yFraction, 3),
    }
    expect(overviewPin).toMatchObject(expectedPosition)
    expect({
      xFraction: (region.leftPixels + excerptPin.xFraction * region.widthPixels) / 4000,
      yFraction: (region.topPixels + excerptPin.yFraction * region.heightPixels) / 3000,
    }).toEqual(expectedPosition)
  })

  test("a missing plan file has a placeholder for its excerpt and for the whole plan", async () => {
    const { fileStore } = context.adapters
    await createPinFixture(context, { defectId, drawingId })
    await fileStore.deleteDirectory(`${fileStore.dataDirectoryUri}attachments/`)

    expect((await printHtml()).match(/The plan file is missing or damaged/g)).toHaveLength(2)
  })

  async function createPinnedDefect(pinnedDrawingId: string) {
    const pinnedDefectId = await createDefectFixture(context, projectId, { companyId })
    await createPinFixture(context, { defectId: pinnedDefectId, drawingId: pinnedDrawingId })
  }

  test("the 101st pin has a note in place of its excerpt, and is shown on its plan", async () => {
    for (let index = 0; index < 100; index += 1) await createPinnedDefect(drawingId)
    await createPinnedDefect(await createDrawingFixture(context, projectId, { title: "Attic" }))

    const html = await printHtml()

    expect(html).toContain("Pinned on the plan “Attic”. The excerpt is not printed here.")
    expect(listPrintedPins(html).filter((pin) => pin.number === 103)).toHaveLength(1)
  })

  test("a pin under another one is named below the plan", async () => {
    await createPinnedDefect(drawingId)
    await createPinnedDefect(drawingId)

    expect(await printHtml()).toContain("Covered by another pin: 3<")
  })

  test("the ninth plan is named as not printed", async () => {
    for (let level = 1; level <= 9; level += 1) {
      const drawing = { title: `Level ${level}`, widthPixels: 400, heightPixels: 300 }
      await createPinnedDefect(await createDrawingFixture(context, projectId, drawing))
    }

    expect(await printHtml()).toContain("Not printed here, but available from the sender: Level 9<")
  })
})
