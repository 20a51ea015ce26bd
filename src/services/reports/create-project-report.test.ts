import { updateSettings } from "@/database/repositories/settings-repository"
import { resolveStoredUri } from "@/services/files/file-locations"
import { createProjectReport } from "@/services/reports/create-project-report"
import { createTestContext, type TestContext } from "@test/create-test-context"
import { createPhotoFixture, RED_ARROW } from "@test/fixtures/attachment-fixture"
import { createBilledProjectFixture } from "@test/fixtures/billed-project-fixture"
import { createCompanyFixture, createContactFixture } from "@test/fixtures/company-fixtures"
import { createDefectFixture } from "@test/fixtures/defect-fixture"
import { createDiaryEntryFixture } from "@test/fixtures/diary-fixture"
import { createCostItemFixture, createInvoiceFixture } from "@test/fixtures/finance-fixtures"
import { createProjectFixture } from "@test/fixtures/project-fixture"
import { createPhaseFixture } from "@test/fixtures/schedule-phase-fixture"
import { extractText, listEmbeddedJpegs } from "@test/printed-html"

let context: TestContext
let projectId: string

beforeEach(async () => {
  context = await createTestContext()
})

async function printHtml() {
  await createProjectReport(context, projectId)
  return context.adapters.pdfRenderer.getLastHtml()
}

async function printText() {
  return extractText(await printHtml())
}

describe("finances", () => {
  beforeEach(async () => {
    projectId = await createBilledProjectFixture(context)
  })

  test("the summary has the totals of Overview", async () => {
    expect(await printText()).toContain(
      [
        "Total cost Net €3,958.39 VAT €740.10 Gross €4,698.49",
        "Open items Overdue €1,158.00 Potential saving €23.80",
        "Settlement Paid €2,294.79 Realized saving €35.70 Deductions €20.00 Retained €59.50",
        "Open €2,298.50 Overpaid -€10.00 Gross €4,698.49",
      ].join(" "),
    )
  })

  test.each([
    ["a budget overrun", "Electrical · Over budget €1,000.00 €1,190.00 €1,094.80 -€190.00"],
    ["why the remaining budgets do not add up", "Costs without a budget also reduce"],
    ["spending by month", "Feb 2027 €9.99 Mar 2027 €2,284.80"],
    ["each payment", "Payment 03/05/2027: €500.00 Payment 03/10/2027: €594.80"],
    ["a retention's due date", "Retention due 03/01/2031"],
    ["a further VAT line", "VAT 7%: €7.00"],
    ["a deduction with its reason", "Deduction (Site power): -€20.00"],
    ["a credit note as negative", "Credit note Settled -€100.00 -€119.00 €0.00"],
    ["the credited invoice", "Credits invoice R-2"],
    ["a cost that was entered from gross", "€8.39 €1.60 €9.99"],
  ])("the report shows %s", async (_content, expectedText) => {
    expect(await printText()).toContain(expectedText)
  })

  test("the report follows the language setting", async () => {
    await context.runWrite((transaction) => updateSettings(transaction, { language: "de" }))

    expect(await printText()).toContain("Finanzen Brutto 4.698,49 €")
  })
})

describe("other records", () => {
  beforeEach(async () => {
    projectId = await createProjectFixture(context)
  })

  async function createDefectWithPhotos(photoCount: number) {
    const ownerId = await createDefectFixture(context, projectId)
    for (let index = 0; index < photoCount; index++) {
      await createPhotoFixture(context, projectId, { ownerType: "defect", ownerId })
    }
  }

  test("an empty project prints one page, whose only empty chapter is the defects", async () => {
    const text = await printText()

    expect(text).toContain("Page 1 of 1")
    expect(text).toMatch(/Defects No defects are recorded\.$/)
  })

  test("the report says where the files are that it does not print", async () => {
    expect(await printText()).toContain(
      "Receipts, documents and plans without pins are not printed. They are in the project archive.",
    )
  })

  test("a cumulative invoice whose net no longer follows from the earlier ones is flagged", async () => {
    await createInvoiceFixture(context, projectId, {
      kind: "final",
      cumulativeNetCents: 4_000_000,
      netCents: 1_500_000,
    })

    expect(await printText()).toContain("Needs recalculating")
  })

  test("a defect is printed with its history", async () => {
    await createDefectFixture(context, projectId, { status: "fixed" })

    expect(await printText()).toMatch(
      /#1 Cracked screed Fixed History .*Recorded .*Marked as fixed/,
    )
  })

  test("diary, schedule and companies are printed", async () => {
    await createDiaryEntryFixture(context, projectId)
    await createPhaseFixture(context, projectId)
    await createContactFixture(context, await createCompanyFixture(context, projectId))

    expect(await printText()).toMatch(/Poured the floor slab .*Roof .*Elektro Huber Eva Huber/)
  })

  test("markup in a title is printed as text", async () => {
    await createDefectFixture(context, projectId, { title: "<img src=x onerror=alert(1)>" })

    const html = await printHtml()

    expect(html).toContain("&lt;img src=x onerror=alert(1)&gt;")
    expect(html).not.toContain("<img")
  })

  test("two photos are two embedded images", async () => {
    await createDefectWithPhotos(2)

    expect(listEmbeddedJpegs(await printHtml())).toHaveLength(2)
  })

  test("a photo's markup is drawn over it", async () => {
    await createPhotoFixture(context, projectId, { markup: [RED_ARROW] })

    expect(await printHtml()).toMatch(/viewBox="0 0 800 600".*d="M200 300 L600 300/s)
  })

  test("a missing photo file is printed as a placeholder", async () => {
    const { fileStore } = context.adapters
    const { thumbnailUri } = await createPhotoFixture(context, projectId)
    await fileStore.deleteFile(resolveStoredUri(fileStore, String(thumbnailUri)))

    expect(await printText()).toContain("The photo file is missing or damaged")
  })

  test("past 200 photos, the record with the most gives way and points to the archive", async () => {
    await createDefectWithPhotos(1)
    await createDefectWithPhotos(202)

    const html = await printHtml()

    expect(listEmbeddedJpegs(html)).toHaveLength(200)
    expect(html).toContain("3 photos are not printed here. They are in the project archive.")
  })

  test("a list that is cut at 1,000 records says so and still totals all of them", async () => {
    for (let index = 0; index < 1001; index++) await createCostItemFixture(context, projectId)

    const text = await printText()

    expect(text).toContain("The last 1,000 of 1,001 are listed.")
    expect(text).toContain("All costs €100,100.00 €19,019.00 €119,119.00")
  })
})
