import { listFileDifferences } from "@/domain/finances/e-invoice-source"
import { STATED_INVOICE } from "@test/fixtures/e-invoices/e-invoice-files"
import { buildInvoiceFixture } from "@test/fixtures/finance-fixtures"

const INVOICE = buildInvoiceFixture({ furtherVatLines: [{ netCents: 10_000, vatBp: 700 }] })

test("an invoice with the file's amounts has no difference", () => {
  expect(listFileDifferences(INVOICE, STATED_INVOICE)).toEqual([])
})

test("a rounded payable amount differs from the open amount", () => {
  expect(listFileDifferences(INVOICE, { ...STATED_INVOICE, payableCents: 129_705 })).toEqual([
    { name: "open", formCents: 129_700, fileCents: 129_705 },
  ])
})
