import { insertDiaryAddition } from "@/database/repositories/diary-repository"
import { createDiaryPdf } from "@/services/reports/create-diary-pdf"
import { createTestContext, type TestContext } from "@test/create-test-context"
import { createPhotoFixture } from "@test/fixtures/attachment-fixture"
import { createDiaryEntryFixture, signDiaryEntryFixture } from "@test/fixtures/diary-fixture"
import { createProjectFixture } from "@test/fixtures/project-fixture"
import { extractText, listEmbeddedJpegs } from "@test/printed-html"

let context: TestContext
let projectId: string

beforeEach(async () => {
  context = await createTestContext()
  projectId = await createProjectFixture(context)
})

async function printHtml(startDate = "2027-03-15", endDate = startDate) {
  await createDiaryPdf(context, projectId, { startDate, endDate })
  return context.adapters.pdfRenderer.getLastHtml()
}

test("a range holds its first and last day, oldest first", async () => {
  for (const date of ["2027-03-13", "2027-03-12", "2027-03-10", "2027-03-09"]) {
    await createDiaryEntryFixture(context, projectId, { date })
  }

  const html = await printHtml("2027-03-10", "2027-03-12")

  expect(html.match(/March \d+/g)).toEqual(["March 10", "March 12"])
})

test("an entry has its conditions, author and workers per company", async () => {
  await createDiaryEntryFixture(context, projectId, {
    author: "Anna Berger",
    weather: "Frost",
    temperatureC: 0,
    workers: 5,
    attendances: [
      { companyId: null, companyName: "Elektro Huber", workerCount: 2 },
      { companyId: null, companyName: "Dach Lang", workerCount: 3 },
    ],
  })

  expect(extractText(await printHtml())).toContain(
    "Weather Frost, 0 °C Workers on site 5 Author Anna Berger " +
      "Workers per company Elektro Huber: 2 · Dach Lang: 3",
  )
})

test("an entry's photo is embedded", async () => {
  const ownerId = await createDiaryEntryFixture(context, projectId)
  await createPhotoFixture(context, projectId, { ownerType: "diary", ownerId })

  expect(listEmbeddedJpegs(await printHtml())).toHaveLength(1)
})

test("a signature is drawn above the signer's name", async () => {
  await signDiaryEntryFixture(context, await createDiaryEntryFixture(context, projectId))

  expect(await printHtml()).toMatch(/d="M50 210 .*Anna Berger.*Signed Mar 15, 2027/s)
})

test("an addition follows the signature with its own date", async () => {
  const entryId = await createDiaryEntryFixture(context, projectId)
  await signDiaryEntryFixture(context, entryId)
  context.adapters.clock.setCurrentDate("2027-03-17")
  await context.runWrite((transaction) =>
    insertDiaryAddition(transaction, entryId, { author: null, text: "Only the east half" }),
  )

  expect(extractText(await printHtml())).toMatch(
    /Signed Mar 15, 2027.* Addition of Mar 17, 2027.* Only the east half$/,
  )
})
