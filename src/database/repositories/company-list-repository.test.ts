import {
  createCompanyRowSource,
  findCompanySummary,
} from "@/database/repositories/company-list-repository"
import { createTestContext, type TestContext } from "@test/create-test-context"
import {
  createCompanyFixture,
  createContactFixture,
  createTradeFixture,
} from "@test/fixtures/company-fixtures"
import { createDefectFixture } from "@test/fixtures/defect-fixture"
import { buildPaymentFixture, createInvoiceFixture } from "@test/fixtures/finance-fixtures"
import { createProjectFixture } from "@test/fixtures/project-fixture"

let context: TestContext
let projectId: string

beforeEach(async () => {
  context = await createTestContext()
  projectId = await createProjectFixture(context)
})

describe("createCompanyRowSource", () => {
  let roofingCompanyId: string

  beforeEach(async () => {
    const roofingId = await createTradeFixture(context, projectId, { name: "Roofing" })
    const electricalId = await createTradeFixture(context, projectId, { name: "electrical" })
    await createCompanyFixture(context, projectId, { name: "Adler" })
    await createCompanyFixture(context, projectId, { name: "Zeller", tradeId: electricalId })
    await createCompanyFixture(context, projectId, { name: "Özkan", tradeId: electricalId })
    roofingCompanyId = await createCompanyFixture(context, projectId, {
      name: "Berger",
      tradeId: roofingId,
    })
    await createCompanyFixture(context, await createProjectFixture(context), { name: "Other" })
  })

  function findRowIndex(companyId: string) {
    return context.database.runRead((executor) =>
      createCompanyRowSource(projectId).findRowIndex(executor, companyId),
    )
  }

  test("lists the project's companies by trade and name, those without a trade last", async () => {
    const rows = await context.database.runRead((executor) =>
      createCompanyRowSource(projectId).listRows(executor, { offset: 0, limit: 10 }),
    )

    expect(rows.map((company) => company.name)).toEqual(["Özkan", "Zeller", "Berger", "Adler"])
  })

  test("finds the row index of a company", async () => {
    expect(await findRowIndex(roofingCompanyId)).toBe(2)
  })

  test("finds no row index for an unknown company", async () => {
    expect(await findRowIndex("unknown")).toBeNull()
  })
})

describe("findCompanySummary", () => {
  let companyId: string
  let otherCompanyId: string

  beforeEach(async () => {
    companyId = await createCompanyFixture(context, projectId)
    otherCompanyId = await createCompanyFixture(context, projectId, { name: "Other" })
  })

  function findSummary() {
    return context.database.runRead((executor) => findCompanySummary(executor, companyId))
  }

  test("a new company has nothing open", async () => {
    expect(await findSummary()).toMatchObject({ openCents: 0, openDefectCount: 0, contacts: [] })
  })

  test("sums what is unpaid on the company's own invoices", async () => {
    await createInvoiceFixture(context, projectId, { companyId })
    await createInvoiceFixture(context, projectId, {
      companyId,
      payments: [buildPaymentFixture(19_000)],
    })
    await createInvoiceFixture(context, projectId, { companyId: otherCompanyId })

    expect(await findSummary()).toMatchObject({ openCents: 219_000 })
  })

  test("counts the company's own defects that are open or in progress", async () => {
    for (const status of ["open", "in_progress", "fixed", "accepted"] as const) {
      await createDefectFixture(context, projectId, { companyId, status })
    }
    await createDefectFixture(context, projectId, { companyId: otherCompanyId })

    expect(await findSummary()).toMatchObject({ openDefectCount: 2 })
  })

  test("lists the company's own contacts by name", async () => {
    await createContactFixture(context, companyId, { name: "Jan" })
    await createContactFixture(context, companyId, { name: "Eva" })
    await createContactFixture(context, otherCompanyId)

    expect(await findSummary()).toMatchObject({ contacts: [{ name: "Eva" }, { name: "Jan" }] })
  })
})
