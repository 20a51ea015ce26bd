import { saveCompany } from "@/database/repositories/company-repository"
import { changeDefectStatus } from "@/database/repositories/defect-repository"
import { searchRecords } from "@/database/repositories/search-repository"
import { createTestContext, type TestContext } from "@test/create-test-context"
import { createCompanyFixture, createContactFixture } from "@test/fixtures/company-fixtures"
import { createDefectFixture } from "@test/fixtures/defect-fixture"
import { createCostItemFixture, createInvoiceFixture } from "@test/fixtures/finance-fixtures"
import { createProjectFixture } from "@test/fixtures/project-fixture"

let context: TestContext
let projectId: string

beforeEach(async () => {
  context = await createTestContext()
  projectId = await createProjectFixture(context)
})

function searchGroups(query: string) {
  return context.database.runRead((executor) => searchRecords(executor, query))
}

async function searchTitles(query: string) {
  const groups = await searchGroups(query)
  return groups.flatMap(({ type, results }) => results.map(({ title }) => `${type}: ${title}`))
}

async function createCosts(costCount: number) {
  for (let index = 0; index < costCount; index++) await createCostItemFixture(context, projectId)
}

test("results are grouped by type", async () => {
  await createCompanyFixture(context, projectId, { name: "Linden Bau" })
  await createDefectFixture(context, projectId, { location: "Under the linden tree" })
  await createCostItemFixture(context, projectId, { title: "Felling the linden" })
  await createInvoiceFixture(context, projectId, { note: "Linden wood" })

  expect(await searchTitles("linden")).toEqual([
    "project: Haus Lindenweg",
    "invoice: R-1001",
    "cost: Felling the linden",
    "defect: #1 Cracked screed",
    "company: Linden Bau",
  ])
})

test("a contact's match returns its company with the matching value", async () => {
  const companyId = await createCompanyFixture(context, projectId)
  await createContactFixture(context, companyId, { name: "Łukasz Nowak" })

  expect(await searchGroups("lukasz")).toMatchObject([
    {
      type: "company",
      results: [{ recordId: companyId, values: ["Elektro Huber", "Łukasz Nowak"] }],
    },
  ])
})

test("renaming a company changes what its invoices and defects are found by", async () => {
  const companyId = await createCompanyFixture(context, projectId)
  await createInvoiceFixture(context, projectId, { companyId })
  await createDefectFixture(context, projectId, { companyId })

  const renamedCompany = { projectId, name: "Müller", tradeId: null, address: null, note: null }
  await context.runWrite((transaction) => saveCompany(transaction, companyId, renamedCompany))

  expect(await searchTitles("huber")).toEqual([])
  expect(await searchTitles("mueller")).toEqual([
    "invoice: R-1001",
    "defect: #1 Cracked screed",
    "company: Müller",
  ])
})

test("a defect is found by a comment in its history", async () => {
  const defectId = await createDefectFixture(context, projectId)
  await context.runWrite((transaction) =>
    changeDefectStatus(transaction, defectId, "start", "Epoxy ordered"),
  )

  expect(await searchTitles("epoxy")).toEqual(["defect: #1 Cracked screed"])
})

test.each([
  ["5%", "5% Einbehalt", "50 Sack"],
  ["a_b", "a_b", "axb"],
  ["' or 1=1 --", "x' or 1=1 --", "Other"],
])("%j is matched as plain text", async (query, matchingTitle, otherTitle) => {
  await createCostItemFixture(context, projectId, { title: matchingTitle })
  await createCostItemFixture(context, projectId, { title: otherTitle })

  expect(await searchTitles(query)).toEqual([`cost: ${matchingTitle}`])
})

test("a group of 51 matches is cut at 50", async () => {
  await createCosts(51)

  expect(await searchGroups("permit")).toMatchObject([
    { isTruncated: true, results: { length: 50 } },
  ])
})

test("a group of exactly 50 matches is complete", async () => {
  await createCosts(50)

  expect(await searchGroups("permit")).toMatchObject([{ isTruncated: false }])
})

test("a complete number is found although more than 50 newer numbers start with it", async () => {
  await createInvoiceFixture(context, projectId, { number: "R-26" })
  for (let suffix = 0; suffix < 51; suffix++) {
    await createInvoiceFixture(context, projectId, { number: `R-26${suffix}` })
  }

  const [firstTitle] = await searchTitles("r-26")

  expect(firstTitle).toBe("invoice: R-26")
})
