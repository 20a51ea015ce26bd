import type { OptionRequest } from "@/database/option-rows"
import { listCompanyOptions } from "@/database/repositories/company-repository"
import { createTestContext } from "@test/create-test-context"
import { createCompanyFixture } from "@test/fixtures/company-fixtures"
import { createProjectFixture } from "@test/fixtures/project-fixture"

async function createCompanies() {
  const context = await createTestContext()
  const projectId = await createProjectFixture(context)
  const adlerId = await createCompanyFixture(context, projectId, { name: "Adler" })
  await createCompanyFixture(context, projectId, { name: "Becker" })
  const muellerId = await createCompanyFixture(context, projectId, { name: "Müller" })

  async function listNames(overrides: Partial<OptionRequest>) {
    const request = { query: "", limit: 2, selectedId: null, ...overrides }
    const companies = await context.database.runRead((executor) =>
      listCompanyOptions(executor, projectId, request),
    )
    return companies.map(({ name }) => name)
  }

  return { adlerId, muellerId, listNames }
}

test("the options end at the limit", async () => {
  const { listNames } = await createCompanies()

  expect(await listNames({})).toEqual(["Adler", "Becker"])
})

test("a query finds a row beyond the limit", async () => {
  const { listNames } = await createCompanies()

  expect(await listNames({ query: "MUELL" })).toEqual(["Müller"])
})

test("a selected row beyond the limit is appended", async () => {
  const { muellerId, listNames } = await createCompanies()

  expect(await listNames({ selectedId: muellerId })).toEqual(["Adler", "Becker", "Müller"])
})

test("a selected row within the limit is listed once", async () => {
  const { adlerId, listNames } = await createCompanies()

  expect(await listNames({ selectedId: adlerId })).toEqual(["Adler", "Becker"])
})
