import {
  createPhaseRowSource,
  findScheduleSummary,
  listUpcomingPhases,
} from "@/database/repositories/schedule-list-repository"
import { createTestContext, type TestContext } from "@test/create-test-context"
import { createCompanyFixture, createTradeFixture } from "@test/fixtures/company-fixtures"
import { createProjectFixture } from "@test/fixtures/project-fixture"
import { createPhaseFixture } from "@test/fixtures/schedule-phase-fixture"

let context: TestContext
let projectId: string

beforeEach(async () => {
  context = await createTestContext()
  projectId = await createProjectFixture(context)
})

function listRows(offset = 0, limit = 10) {
  return context.database.runRead((executor) =>
    createPhaseRowSource(projectId).listRows(executor, { offset, limit }),
  )
}

function findSummary(targetPhaseId?: string) {
  return context.database.runRead((executor) =>
    findScheduleSummary(executor, projectId, "2027-03-15", targetPhaseId),
  )
}

test("lists phases by start, then by end", async () => {
  await createPhaseFixture(context, projectId, { name: "Roof", start: "2027-04-01" })
  await createPhaseFixture(context, projectId, {
    name: "Shell",
    start: "2027-03-01",
    end: "2027-05-01",
  })
  await createPhaseFixture(context, projectId, { name: "Survey", start: "2027-03-01" })

  expect((await listRows()).map((phase) => phase.name)).toEqual(["Survey", "Shell", "Roof"])
})

test("reads one range of rows", async () => {
  for (const start of ["2027-03-01", "2027-03-02", "2027-03-03"]) {
    await createPhaseFixture(context, projectId, { start })
  }

  expect(await listRows(1, 1)).toMatchObject([{ start: "2027-03-02" }])
})

test("a row names its trade and company", async () => {
  const tradeId = await createTradeFixture(context, projectId)
  const companyId = await createCompanyFixture(context, projectId)
  await createPhaseFixture(context, projectId, { tradeId, companyId })

  expect(await listRows()).toMatchObject([
    { name: "Roof", tradeName: "Electrical", companyName: "Elektro Huber" },
  ])
})

test("the next phases are the three unfinished ones with the earliest start", async () => {
  await createPhaseFixture(context, projectId, {
    name: "Done",
    start: "2027-01-01",
    percentDone: 100,
  })
  await createPhaseFixture(context, projectId, { name: "Fourth", start: "2027-06-01" })
  await createPhaseFixture(context, projectId, {
    name: "Late",
    start: "2027-02-01",
    percentDone: 99,
  })
  await createPhaseFixture(context, projectId, { name: "Third", start: "2027-05-01" })
  await createPhaseFixture(context, projectId, { name: "Second", start: "2027-04-01" })

  const phases = await context.database.runRead((executor) =>
    listUpcomingPhases(executor, projectId),
  )

  expect(phases.map((phase) => phase.name)).toEqual(["Late", "Second", "Third"])
})

test("the summary runs from the earliest start to the latest end", async () => {
  await createPhaseFixture(context, projectId, { start: "2027-01-01", end: "2027-12-31" })
  await createPhaseFixture(context, projectId, { start: "2027-06-01" })

  expect(await findSummary()).toMatchObject({ start: "2027-01-01", end: "2027-12-31" })
})

test("a phase that starts today counts as started", async () => {
  await createPhaseFixture(context, projectId, { start: "2027-03-15" })
  await createPhaseFixture(context, projectId, { start: "2027-03-16" })

  expect(await findSummary()).toMatchObject({ phaseCount: 2, startedPhaseCount: 1 })
})

test("there is no summary when only another project has phases", async () => {
  await createPhaseFixture(context, await createProjectFixture(context))

  expect(await findSummary()).toBeNull()
})

test("the target's row index counts the earlier phases of its own project", async () => {
  const otherProjectId = await createProjectFixture(context)
  await createPhaseFixture(context, otherProjectId, { start: "2027-01-01" })
  await createPhaseFixture(context, projectId, { start: "2027-03-01" })
  await createPhaseFixture(context, projectId, { start: "2027-04-01" })
  const phaseId = await createPhaseFixture(context, projectId, {
    start: "2027-03-01",
    end: "2027-05-01",
  })

  expect((await findSummary(phaseId))?.target).toEqual({ rowIndex: 1, start: "2027-03-01" })
})
