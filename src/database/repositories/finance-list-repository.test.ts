import {
  buildFinanceConditions,
  createFinanceRowSource,
} from "@/database/repositories/finance-list-repository"
import {
  DEFAULT_FINANCE_FILTER,
  NO_TRADE,
  type FinanceFilter,
} from "@/domain/finances/finance-filter"
import { createTestContext, type TestContext } from "@test/create-test-context"
import { createCompanyFixture, createTradeFixture } from "@test/fixtures/company-fixtures"
import {
  buildPaymentFixture,
  createCostItemFixture,
  createInvoiceFixture,
} from "@test/fixtures/finance-fixtures"
import { createProjectFixture } from "@test/fixtures/project-fixture"

let context: TestContext
let projectId: string
let tradeId: string
let companyId: string

beforeAll(async () => {
  context = await createTestContext()
  projectId = await createProjectFixture(context)
  tradeId = await createTradeFixture(context, projectId)
  companyId = await createCompanyFixture(context, projectId)
  await createInvoiceFixture(context, await createProjectFixture(context), {
    number: "Other project",
  })
  await createInvoiceFixture(context, projectId, {
    number: "Overdue",
    invoiceDate: "2027-03-01",
    dueDate: "2027-03-14",
    tradeId,
  })
  await createInvoiceFixture(context, projectId, {
    number: "Due today",
    invoiceDate: "2027-03-04",
    dueDate: "2027-03-15",
  })
  await createInvoiceFixture(context, projectId, {
    number: "Paid",
    companyId,
    invoiceDate: "2027-03-02",
    payments: [buildPaymentFixture(119_000)],
  })
  await createCostItemFixture(context, projectId, { title: "Cost", date: "2027-03-03", tradeId })
})

function createSource(filter: Partial<FinanceFilter> = {}) {
  return createFinanceRowSource(
    buildFinanceConditions(projectId, { ...DEFAULT_FINANCE_FILTER, ...filter }, "2027-03-15"),
  )
}

async function listNames(filter: Partial<FinanceFilter>, range = { offset: 0, limit: 10 }) {
  const rows = await context.database.runRead((executor) =>
    createSource(filter).listRows(executor, range),
  )
  return rows.map((row) => (row.recordType === "cost" ? row.title : row.number))
}

test.each([
  ["all", ["Due today", "Cost", "Paid", "Overdue"]],
  ["open", ["Due today", "Overdue"]],
  ["overdue", ["Overdue"]],
  ["paid", ["Cost", "Paid"]],
] as const)("the %s filter lists its records newest first", async (state, expectedNames) => {
  expect(await listNames({ state })).toEqual(expectedNames)
})

test("the trade filter applies to invoices and costs", async () => {
  expect(await listNames({ tradeId })).toEqual(["Cost", "Overdue"])
})

test("the company filter lists its invoices and no costs", async () => {
  expect(await listNames({ companyId })).toEqual(["Paid"])
})

test("the state and trade filters combine", async () => {
  expect(await listNames({ state: "open", tradeId: NO_TRADE })).toEqual(["Due today"])
})

test("a page spans both tables", async () => {
  expect(await listNames({}, { offset: 1, limit: 2 })).toEqual(["Cost", "Paid"])
})

test("countRows counts both tables", async () => {
  expect(await context.database.runRead((executor) => createSource().countRows(executor))).toBe(4)
})

test("findRowIndex returns the index at which each record is listed", async () => {
  const source = createSource()
  const rowIndexes = await context.database.runRead(async (executor) => {
    const rows = await source.listRows(executor, { offset: 0, limit: 10 })
    return Promise.all(rows.map((row) => source.findRowIndex(executor, row.id)))
  })

  expect(rowIndexes).toEqual([0, 1, 2, 3])
})

test("findRowIndex returns null for an unknown record", async () => {
  expect(
    await context.database.runRead((executor) => createSource().findRowIndex(executor, "unknown")),
  ).toBeNull()
})
