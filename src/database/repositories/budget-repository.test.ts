import {
  listMonthlySpending,
  listTradeBudgetUsages,
} from "@/database/repositories/budget-repository"
import { createTestContext, type TestContext } from "@test/create-test-context"
import { createTradeFixture } from "@test/fixtures/company-fixtures"
import {
  buildPaymentFixture,
  createCostItemFixture,
  createInvoiceFixture,
} from "@test/fixtures/finance-fixtures"
import { createProjectFixture } from "@test/fixtures/project-fixture"

let context: TestContext
let projectId: string

beforeEach(async () => {
  context = await createTestContext()
  projectId = await createProjectFixture(context)
})

function readUsages() {
  return context.database.runRead((executor) => listTradeBudgetUsages(executor, projectId))
}

function readSpending() {
  return context.database.runRead((executor) => listMonthlySpending(executor, projectId))
}

test("a trade's usage adds its invoices and costs and subtracts its credit notes", async () => {
  const tradeId = await createTradeFixture(context, projectId, { budgetCents: 500_000 })
  await createInvoiceFixture(context, projectId, {
    tradeId,
    payments: [buildPaymentFixture(19_000)],
  })
  await createInvoiceFixture(context, projectId, { tradeId, kind: "credit_note", netCents: 20_000 })
  await createCostItemFixture(context, projectId, { tradeId })

  expect(await readUsages()).toEqual([
    {
      tradeId,
      tradeName: "Electrical",
      budgetCents: 500_000,
      invoicedCents: 107_100,
      paidCents: 30_900,
    },
  ])
})

test("a trade without budget or records is left out", async () => {
  await createTradeFixture(context, projectId)

  expect(await readUsages()).toEqual([])
})

test("spending counts in the month of the payment, with empty months in between", async () => {
  await createInvoiceFixture(context, projectId, {
    invoiceDate: "2026-11-20",
    payments: [buildPaymentFixture(19_000, "2026-12-31")],
  })
  await createCostItemFixture(context, projectId, { date: "2027-02-01" })

  expect(await readSpending()).toEqual([
    { month: "2026-12", spentCents: 19_000 },
    { month: "2027-01", spentCents: 0 },
    { month: "2027-02", spentCents: 11_900 },
  ])
})

test("a gap of a year or more adds no empty months", async () => {
  await createCostItemFixture(context, projectId, { date: "2027-02-01" })
  await createCostItemFixture(context, projectId, { date: "2031-02-01" })

  expect((await readSpending()).map((entry) => entry.month)).toEqual(["2027-02", "2031-02"])
})
