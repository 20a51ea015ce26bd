import {
  createDiaryRowSource,
  findLastDiaryEntry,
  listCurrentAttendances,
  listDiaryEntries,
} from "@/database/repositories/diary-list-repository"
import { createTestContext, type TestContext } from "@test/create-test-context"
import { createPhotoFixture } from "@test/fixtures/attachment-fixture"
import { createCompanyFixture } from "@test/fixtures/company-fixtures"
import { createDiaryEntryFixture } from "@test/fixtures/diary-fixture"
import { createProjectFixture } from "@test/fixtures/project-fixture"

let context: TestContext
let projectId: string
let oldestEntryId: string

beforeEach(async () => {
  context = await createTestContext()
  projectId = await createProjectFixture(context)
  await createDiaryEntryFixture(context, projectId, { date: "2027-03-12" })
  oldestEntryId = await createDiaryEntryFixture(context, projectId, { date: "2027-03-10" })
  await createDiaryEntryFixture(context, projectId, { date: "2027-03-15" })
  await createDiaryEntryFixture(context, await createProjectFixture(context), {
    date: "2027-03-13",
  })
})

test("rows are ordered by date, newest first", async () => {
  const rows = await context.database.runRead((executor) =>
    createDiaryRowSource(projectId).listRows(executor, { offset: 0, limit: 10 }),
  )

  expect(rows.map(({ date }) => date)).toEqual(["2027-03-15", "2027-03-12", "2027-03-10"])
})

test("the row index of an entry counts the newer entries of its project", async () => {
  const rowIndex = await context.database.runRead(async (executor) =>
    createDiaryRowSource(projectId).findRowIndex?.(executor, oldestEntryId),
  )

  expect(rowIndex).toBe(2)
})

test("a date range includes its first and last day", async () => {
  const entries = await context.database.runRead((executor) =>
    listDiaryEntries(executor, projectId, { startDate: "2027-03-12", endDate: "2027-03-15" }),
  )

  expect(entries.map(({ date }) => date)).toEqual(["2027-03-12", "2027-03-15"])
})

test("each entry has only its own photos", async () => {
  await createPhotoFixture(context, projectId, { ownerType: "diary", ownerId: oldestEntryId })

  const entries = await context.database.runRead((executor) =>
    listDiaryEntries(executor, projectId),
  )

  expect(entries.map(({ attachments }) => attachments.length)).toEqual([1, 0, 0])
})

test("the last entry is not later than the given date", async () => {
  const entry = await context.database.runRead((executor) =>
    findLastDiaryEntry(executor, projectId, "2027-03-14"),
  )

  expect(entry?.date).toBe("2027-03-12")
})

test("attendances are copied under their current names, without deleted companies", async () => {
  const companyId = await createCompanyFixture(context, projectId)
  const entryId = await createDiaryEntryFixture(context, projectId, {
    attendances: [
      { companyId, companyName: "Elektro Hubr", workerCount: 3 },
      { companyId: null, companyName: "Dach Meier", workerCount: 2 },
    ],
  })

  const attendances = await context.database.runRead((executor) =>
    listCurrentAttendances(executor, entryId),
  )

  expect(attendances).toEqual([{ companyId, companyName: "Elektro Huber", workerCount: 3 }])
})
