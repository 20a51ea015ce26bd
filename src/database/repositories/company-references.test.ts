import { deleteCompany, findCompany } from "@/database/repositories/company-repository"
import { deleteContact, findContact } from "@/database/repositories/contact-repository"
import { deleteTrade } from "@/database/repositories/trade-repository"
import { defects } from "@/database/schema/defects"
import { costItems, invoices } from "@/database/schema/finances"
import { schedulePhases } from "@/database/schema/schedule"
import { createTestContext, type TestContext } from "@test/create-test-context"
import {
  createCompanyFixture,
  createContactFixture,
  createTradeFixture,
} from "@test/fixtures/company-fixtures"
import { createDefectFixture } from "@test/fixtures/defect-fixture"
import { createCostItemFixture, createInvoiceFixture } from "@test/fixtures/finance-fixtures"
import { createProjectFixture } from "@test/fixtures/project-fixture"
import { createPhaseFixture } from "@test/fixtures/schedule-phase-fixture"

let context: TestContext
let tradeId: string
let companyId: string
let contactId: string

beforeEach(async () => {
  context = await createTestContext()
  const projectId = await createProjectFixture(context)
  tradeId = await createTradeFixture(context, projectId)
  companyId = await createCompanyFixture(context, projectId, { tradeId })
  contactId = await createContactFixture(context, companyId)
  await createInvoiceFixture(context, projectId, { tradeId, companyId })
  await createCostItemFixture(context, projectId, { tradeId })
  await createDefectFixture(context, projectId, { tradeId, companyId, contactId })
  await createPhaseFixture(context, projectId, { tradeId, companyId })
})

function readRecords() {
  return context.database.runRead(async (executor) => ({
    company: await findCompany(executor, companyId),
    contact: await findContact(executor, contactId),
    invoices: await executor.select().from(invoices),
    costItems: await executor.select().from(costItems),
    defects: await executor.select().from(defects),
    phases: await executor.select().from(schedulePhases),
  }))
}

test("deleting a trade keeps its records, without a trade", async () => {
  await context.runWrite((transaction) => deleteTrade(transaction, tradeId))

  expect(await readRecords()).toMatchObject({
    company: { tradeId: null },
    invoices: [{ tradeId: null }],
    costItems: [{ tradeId: null }],
    defects: [{ tradeId: null }],
    phases: [{ tradeId: null }],
  })
})

test("deleting a company keeps its records, without a company", async () => {
  await context.runWrite((transaction) => deleteCompany(transaction, companyId))

  expect(await readRecords()).toMatchObject({
    invoices: [{ companyId: null }],
    defects: [{ companyId: null, contactId: null }],
    phases: [{ companyId: null }],
  })
})

test("deleting a company records its name in the history of its defects", async () => {
  await context.runWrite((transaction) => deleteCompany(transaction, companyId))

  expect(
    context.adapters.sqlDriver
      .selectRows(
        "SELECT from_value, to_value FROM defect_events WHERE kind = 'company' ORDER BY sort_index",
      )
      .at(-1),
  ).toEqual(["Elektro Huber", null])
})

test("deleting a company deletes its contacts", async () => {
  await context.runWrite((transaction) => deleteCompany(transaction, companyId))

  expect((await readRecords()).contact).toBeNull()
})

test("deleting a contact keeps its defect with the company", async () => {
  await context.runWrite((transaction) => deleteContact(transaction, contactId))

  expect((await readRecords()).defects).toMatchObject([{ companyId, contactId: null }])
})
