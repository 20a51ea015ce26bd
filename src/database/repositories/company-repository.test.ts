import { assignFirstRecordTrade, findCompany } from "@/database/repositories/company-repository"
import { createTestContext, type TestContext } from "@test/create-test-context"
import { createCompanyFixture, createTradeFixture } from "@test/fixtures/company-fixtures"
import { createInvoiceFixture } from "@test/fixtures/finance-fixtures"
import { createProjectFixture } from "@test/fixtures/project-fixture"

let context: TestContext
let projectId: string
let tradeId: string

beforeEach(async () => {
  context = await createTestContext()
  projectId = await createProjectFixture(context)
  tradeId = await createTradeFixture(context, projectId)
})

function assignTrade(companyId: string) {
  return context.runWrite(async (transaction) => {
    await assignFirstRecordTrade(transaction, { companyId, tradeId })
    return findCompany(transaction.executor, companyId)
  })
}

test("a company without a trade takes the trade of its first record", async () => {
  const companyId = await createCompanyFixture(context, projectId)

  expect(await assignTrade(companyId)).toMatchObject({ tradeId })
})

test("a company with earlier records stays without a trade", async () => {
  const companyId = await createCompanyFixture(context, projectId)
  await createInvoiceFixture(context, projectId, { companyId })

  expect(await assignTrade(companyId)).toMatchObject({ tradeId: null })
})

test("a company keeps its own trade", async () => {
  const ownTradeId = await createTradeFixture(context, projectId, { name: "Roofing" })
  const companyId = await createCompanyFixture(context, projectId, { tradeId: ownTradeId })

  expect(await assignTrade(companyId)).toMatchObject({ tradeId: ownTradeId })
})
