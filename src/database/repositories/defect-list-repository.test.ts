import {
  createDefectRowSource,
  getDefectOverview,
  getDefectSuggestions,
} from "@/database/repositories/defect-list-repository"
import { EMPTY_DEFECT_FILTER, type DefectFilter } from "@/domain/defects/defect-filter"
import { createTestContext, type TestContext } from "@test/create-test-context"
import { createCompanyFixture, createTradeFixture } from "@test/fixtures/company-fixtures"
import { createDefectFixture } from "@test/fixtures/defect-fixture"
import { createProjectFixture } from "@test/fixtures/project-fixture"

const TODAY = "2027-03-15"

let context: TestContext
let projectId: string

beforeEach(async () => {
  context = await createTestContext()
  projectId = await createProjectFixture(context)
})

function createRowSource(filter: Partial<DefectFilter> = {}) {
  return createDefectRowSource({
    projectId,
    filter: { ...EMPTY_DEFECT_FILTER, ...filter },
    today: TODAY,
  })
}

async function listNumbers(filter: Partial<DefectFilter>) {
  const rows = await context.database.runRead((executor) =>
    createRowSource(filter).listRows(executor, { offset: 0, limit: 10 }),
  )
  return rows.map((row) => row.number)
}

test.each([
  ["all", [5, 4, 3, 2, 1]],
  ["unresolved", [3, 2, 1]],
  ["overdue", [3, 1]],
  ["open", [2, 1]],
  ["in_progress", [3]],
  ["fixed", [4]],
  ["accepted", [5]],
] as const)("the status filter %s lists the numbers %j", async (status, expectedNumbers) => {
  const deadline = "2027-03-14"
  await createDefectFixture(context, projectId, { deadline })
  await createDefectFixture(context, projectId, { deadline: TODAY })
  await createDefectFixture(context, projectId, { deadline, status: "in_progress" })
  await createDefectFixture(context, projectId, { deadline, status: "fixed" })
  await createDefectFixture(context, projectId, { deadline, status: "accepted" })
  await createDefectFixture(context, await createProjectFixture(context), { deadline })

  expect(await listNumbers({ status })).toEqual(expectedNumbers)
})

test("a defect must match both the company filter and the trade filter", async () => {
  const companyId = await createCompanyFixture(context, projectId)
  const tradeId = await createTradeFixture(context, projectId)
  await createDefectFixture(context, projectId, { companyId })
  await createDefectFixture(context, projectId, { companyId, tradeId })
  await createDefectFixture(context, projectId, { tradeId })

  expect(await listNumbers({ companyId, tradeId })).toEqual([2])
})

test("a defect's row index counts the newer defects", async () => {
  const defectId = await createDefectFixture(context, projectId)
  await createDefectFixture(context, projectId)
  await createDefectFixture(context, projectId)

  const rowIndex = await context.database.runRead(async (executor) =>
    createRowSource().findRowIndex?.(executor, defectId),
  )

  expect(rowIndex).toBe(2)
})

test("the overview counts every overdue defect and lists the three oldest deadlines", async () => {
  for (const deadline of ["2027-03-04", "2027-03-01", "2027-03-03", "2027-03-02", null]) {
    await createDefectFixture(context, projectId, { deadline })
  }

  const overview = await context.database.runRead((executor) =>
    getDefectOverview(executor, projectId, TODAY),
  )

  expect(overview).toMatchObject({
    unresolvedCount: 5,
    overdueCount: 4,
    overdueDefects: [{ number: 2 }, { number: 4 }, { number: 3 }],
  })
})

test("suggestions are distinct and start with the last one used", async () => {
  await createDefectFixture(context, projectId, { title: "Crack", location: "Hall" })
  await createDefectFixture(context, projectId, { title: "Stain", location: "Kitchen" })
  await createDefectFixture(context, projectId, { title: "Crack", location: null })

  const suggestions = await context.database.runRead((executor) =>
    getDefectSuggestions(executor, projectId),
  )

  expect(suggestions).toEqual({ titles: ["Crack", "Stain"], locations: ["Kitchen", "Hall"] })
})
