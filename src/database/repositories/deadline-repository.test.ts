import { createDeadlineRowSource } from "@/database/repositories/deadline-repository"
import { getDeadlineFilterRange } from "@/domain/deadlines/deadline"
import { createTestContext, type TestContext } from "@test/create-test-context"
import { createDefectFixture } from "@test/fixtures/defect-fixture"
import { buildPaymentFixture, createInvoiceFixture } from "@test/fixtures/finance-fixtures"
import { createProjectFixture } from "@test/fixtures/project-fixture"

const source = createDeadlineRowSource("2027-03-15")
let context: TestContext
let projectId: string

beforeEach(async () => {
  context = await createTestContext()
  projectId = await createProjectFixture(context)
})

function listRows(range = { offset: 0, limit: 40 }) {
  return context.database.runRead((executor) => source.listRows(executor, range))
}

test("deadlines of every kind and project are listed by date", async () => {
  const otherProjectId = await createProjectFixture(context, { name: "Kita Nord" })
  await createDefectFixture(context, otherProjectId, { deadline: "2027-03-10" })
  await createInvoiceFixture(context, projectId, {
    dueDate: "2027-03-31",
    discountBp: 300,
    discountDeadline: "2027-03-15",
    retentionCents: 5950,
    retentionDueDate: "2031-03-01",
  })

  expect(await listRows()).toMatchObject([
    { kind: "defect", title: "#1 Cracked screed", projectName: "Kita Nord" },
    { kind: "discount", date: "2027-03-15", amountCents: 3570 },
    { kind: "payment", date: "2027-03-31", amountCents: 113050 },
    { kind: "retention", date: "2031-03-01", amountCents: 5950 },
  ])
})

test("an expired discount is not an overdue deadline", async () => {
  await createInvoiceFixture(context, projectId, {
    discountBp: 300,
    discountDeadline: "2027-03-14",
  })

  expect(await listRows()).toEqual([])
})

test("a paid invoice has no deadline", async () => {
  await createInvoiceFixture(context, projectId, {
    dueDate: "2027-03-31",
    payments: [buildPaymentFixture(119000)],
  })

  expect(await listRows()).toEqual([])
})

test("pages neither repeat nor skip deadlines that share a date", async () => {
  const date = "2027-03-20"
  await createDefectFixture(context, projectId, { deadline: date })
  await createInvoiceFixture(context, projectId, {
    dueDate: date,
    discountBp: 200,
    discountDeadline: date,
  })

  const pages = [await listRows({ offset: 0, limit: 2 }), await listRows({ offset: 2, limit: 2 })]

  expect(pages.flat().map((deadline) => deadline.kind)).toEqual(["defect", "discount", "payment"])
})

test.each([
  ["overdue", ["2027-03-14"]],
  ["today", ["2027-03-15"]],
  ["thisWeek", ["2027-03-15", "2027-03-21"]],
  ["later", ["2027-03-22"]],
] as const)("the filter %j lists the dates %j", async (filter, expectedDates) => {
  for (const deadline of ["2027-03-14", "2027-03-15", "2027-03-21", "2027-03-22"]) {
    await createDefectFixture(context, projectId, { deadline })
  }
  const filteredSource = createDeadlineRowSource(
    "2027-03-15",
    getDeadlineFilterRange(filter, "2027-03-15"),
  )

  const rows = await context.database.runRead((executor) =>
    filteredSource.listRows(executor, { offset: 0, limit: 40 }),
  )

  expect(rows.map(({ date }) => date)).toEqual(expectedDates)
})
