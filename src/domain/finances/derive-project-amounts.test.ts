import type { Invoice } from "@/domain/entities/invoice"
import { deriveProjectAmounts, type FinanceTables } from "@/domain/finances/derive-project-amounts"
import type { InvoiceInput } from "@/domain/finances/invoice-input"
import { buildInvoiceFixture, buildPaymentFixture } from "@test/fixtures/finance-fixtures"

function buildRow(id: string, overrides: Partial<InvoiceInput> = {}): Invoice {
  const { furtherVatLines, payments, ...fields } = buildInvoiceFixture(overrides)
  return { ...fields, id, billingSeriesId: null, createdAt: "2027-03-01T10:00:00.000Z" }
}

function deriveAmounts(tables: Partial<FinanceTables>) {
  return deriveProjectAmounts({
    invoices: [],
    invoiceVatLines: [],
    payments: [],
    costItems: [],
    ...tables,
  })
}

test("an invoice's amounts include its VAT lines, payments and credit notes", () => {
  const { invoices, violations } = deriveAmounts({
    invoices: [
      buildRow("credit", { kind: "credit_note", netCents: 10_000, creditedInvoiceId: "invoice" }),
      buildRow("invoice"),
    ],
    invoiceVatLines: [
      { id: "line", invoiceId: "invoice", sortIndex: 0, netCents: 10_000, vatBp: 700 },
    ],
    payments: [
      { ...buildPaymentFixture(50_000), id: "payment", invoiceId: "invoice", sortIndex: 0 },
    ],
  })

  expect(violations).toEqual([])
  expect(invoices).toMatchObject([
    { grossCents: -11_900, openCents: 0 },
    { grossCents: 129_700, paidCents: 50_000, openCents: 67_800 },
  ])
})

test.each<[string, Partial<InvoiceInput>]>([
  ["negative_gross", { netCents: 0, vatAdjustmentCents: -1 }],
  ["negative_amount_due", { retentionCents: 119_001 }],
  ["cumulative_standard_invoice", { cumulativeNetCents: 100_000 }],
  ["credit_note_with_reductions", { kind: "credit_note", discountBp: 200 }],
  ["invalid_credited_invoice", { kind: "credit_note", creditedInvoiceId: "missing" }],
  ["invalid_credited_invoice", { kind: "credit_note", creditedInvoiceId: "invoice" }],
])("names the violation %s for %o", (violation, overrides) => {
  const { violations } = deriveAmounts({ invoices: [buildRow("invoice", overrides)] })

  expect(violations).toEqual([{ tableName: "invoices", recordId: "invoice", violation }])
})
