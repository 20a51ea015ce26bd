import { findDuplicateInvoiceDate } from "@/database/repositories/invoice-lookup-repository"
import type { InvoiceInput } from "@/domain/finances/invoice-input"
import { createTestContext, type TestContext } from "@test/create-test-context"
import { createCompanyFixture } from "@test/fixtures/company-fixtures"
import { createInvoiceFixture } from "@test/fixtures/finance-fixtures"
import { createProjectFixture } from "@test/fixtures/project-fixture"

let context: TestContext
let projectId: string

beforeEach(async () => {
  context = await createTestContext()
  projectId = await createProjectFixture(context)
})

function createInvoice(overrides: Partial<InvoiceInput> = {}) {
  return createInvoiceFixture(context, projectId, overrides)
}

describe("findDuplicateInvoiceDate", () => {
  function findDuplicate(invoiceId: string | null, companyId: string | null) {
    return context.database.runRead((executor) =>
      findDuplicateInvoiceDate(executor, invoiceId, { projectId, companyId, number: "r-1001" }),
    )
  }

  test("finds the company's invoice with the same number in another case", async () => {
    const companyId = await createCompanyFixture(context, projectId)
    await createInvoice({ companyId })

    expect(await findDuplicate(null, companyId)).toBe("2027-03-01")
  })

  test("finds an invoice that was saved without a company", async () => {
    await createInvoice()

    expect(await findDuplicate(null, await createCompanyFixture(context, projectId))).toBe(
      "2027-03-01",
    )
  })

  test("finds any company's invoice while no company is chosen", async () => {
    await createInvoice({ companyId: await createCompanyFixture(context, projectId) })

    expect(await findDuplicate(null, null)).toBe("2027-03-01")
  })

  test("ignores other companies", async () => {
    await createInvoice({ companyId: await createCompanyFixture(context, projectId) })

    expect(await findDuplicate(null, await createCompanyFixture(context, projectId))).toBeNull()
  })

  test("ignores the invoice that is being edited", async () => {
    expect(await findDuplicate(await createInvoice(), null)).toBeNull()
  })
})
