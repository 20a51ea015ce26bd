import { parse } from "papaparse"

import { getProjectTotals } from "@/database/repositories/project-totals-repository"
import { sumCents } from "@/domain/money"
import { createFinanceCsv } from "@/services/reports/create-finance-csv"
import { createTestContext, type TestContext } from "@test/create-test-context"
import { createBilledProjectFixture } from "@test/fixtures/billed-project-fixture"
import { createInvoiceFixture } from "@test/fixtures/finance-fixtures"
import { createProjectFixture } from "@test/fixtures/project-fixture"

let context: TestContext
let projectId: string
let rows: Record<string, string>[]

async function exportRows(exportedProjectId: string) {
  const { uri } = await createFinanceCsv(context, exportedProjectId, "english")
  const csv = new TextDecoder().decode(context.adapters.fileStore.getFileBytes(uri))
  return parse<Record<string, string>>(csv, { header: true, skipEmptyLines: true }).data
}

beforeAll(async () => {
  context = await createTestContext()
  projectId = await createBilledProjectFixture(context)
  rows = await exportRows(projectId)
})

function sumColumnCents(header: string) {
  return sumCents(rows.map((row) => Number(row[header]?.replace(".", ""))))
}

test("each amount column adds up to its total on Overview", async () => {
  const totals = await context.database.runRead((executor) =>
    getProjectTotals(executor, projectId, "2027-03-15"),
  )

  expect(totals).toMatchObject({
    netCents: sumColumnCents("Net"),
    vatCents: sumColumnCents("VAT"),
    grossCents: sumColumnCents("Gross"),
    paidCents: sumColumnCents("Paid"),
    realizedSavingCents: sumColumnCents("Realized saving"),
    deductionCents: sumColumnCents("Deductions"),
    retainedCents: sumColumnCents("Retained"),
    openCents: sumColumnCents("Open"),
    overpaidCents: sumColumnCents("Overpaid"),
  })
})

test("an invoice has its company, trade and terms", () => {
  expect(rows[0]).toMatchObject({
    Type: "Invoice",
    Date: "2027-03-01",
    "Invoice number": "R-1",
    Company: "Elektro Huber",
    Trade: "Electrical",
    Gross: "1190.00",
    Currency: "EUR",
    Status: "Paid",
    "Discount deadline": "2027-03-12",
  })
})

test("each VAT rate has its own columns", () => {
  expect(rows[1]).toMatchObject({
    "Net 19%": "1000.00",
    "VAT 19%": "190.00",
    "Net 7%": "100.00",
    "VAT 7%": "7.00",
  })
})

test("a credit note is negative and names its invoice", () => {
  expect(rows[2]).toMatchObject({
    Description: "Credits invoice R-2",
    Gross: "-119.00",
    "VAT 19%": "-19.00",
  })
})

test("a cost counts as paid", () => {
  expect(rows[6]).toMatchObject({ Description: "Building permit", VAT: "1.60", Paid: "9.99" })
})

test("the VAT adjustment of a single rate is in that rate's column", () => {
  expect(rows[6]).toMatchObject({ "VAT 19%": "1.60", "VAT rounding": "0.00" })
})

test("payments follow by date, and a refund is negative", () => {
  expect(rows.slice(7).map((row) => [row.Type, row.Date, row["Invoice number"], row.Paid])).toEqual(
    [
      ["Payment", "2027-03-05", "R-1", "500.00"],
      ["Payment", "2027-03-10", "R-1", "594.80"],
      ["Refund", "2027-03-10", "G-2", "-10.00"],
      ["Payment", "2027-03-10", "R-4", "1200.00"],
    ],
  )
})

test("an invoice that needs recalculating says so", async () => {
  const otherProjectId = await createProjectFixture(context)
  await createInvoiceFixture(context, otherProjectId, {
    kind: "final",
    cumulativeNetCents: 400_000,
  })

  expect(await exportRows(otherProjectId)).toMatchObject([{ Description: "Needs recalculating" }])
})
