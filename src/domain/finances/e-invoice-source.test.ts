import { mapEInvoiceToInvoice, type PrepaymentTreatment } from "@/domain/e-invoice/map-e-invoice"
import { listFileDifferences, pickPrepaymentValues } from "@/domain/finances/e-invoice-source"
import {
  buildInvoiceFormValues,
  type InvoiceFormValues,
} from "@/domain/finances/invoice-form-values"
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

describe("the answer to the prepayment question", () => {
  const eInvoice = {
    ...STATED_INVOICE,
    netCents: 100_000,
    grossCents: 119_000,
    vatLines: STATED_INVOICE.vatLines.filter(({ vatBp }) => vatBp === 1900),
    prepaidCents: 5000,
    discountTerms: [],
  }
  const prepaymentRow = {
    date: eInvoice.invoiceDate,
    amount: "50.00",
    isRetentionPayout: false,
    isPrepayment: true,
  }
  const typedRow = { date: "2027-03-15", amount: "147,65", isRetentionPayout: false }

  function answerQuestion(
    prepaymentTreatment: PrepaymentTreatment,
    edits: Partial<InvoiceFormValues>,
  ) {
    const options = {
      projectId: "project",
      companies: [],
      today: "2027-03-15",
      prepaymentTreatment,
    }
    const fileValues = buildInvoiceFormValues(mapEInvoiceToInvoice(eInvoice, options), "en")
    const formValues = { ...buildInvoiceFormValues(INVOICE, "en"), eInvoice, ...edits }
    return pickPrepaymentValues(fileValues, formValues)
  }

  test("adds the prepayment to a typed payment", () => {
    expect(answerQuestion("payment", { payments: [typedRow] }).payments).toEqual([
      prepaymentRow,
      typedRow,
    ])
  })

  test("removes only the payment of the previous answer", () => {
    expect(
      answerQuestion("billed_earlier", { payments: [prepaymentRow, typedRow] }).payments,
    ).toEqual([typedRow])
  })

  test("removes the previous answer's payment after its date was corrected", () => {
    const payments = [{ ...prepaymentRow, date: "2027-01-02" }, typedRow]

    expect(answerQuestion("billed_earlier", { payments }).payments).toEqual([typedRow])
  })

  test("keeps a typed payment with the prepayment's date and amount", () => {
    const payments = [{ ...typedRow, date: prepaymentRow.date, amount: prepaymentRow.amount }]

    expect(answerQuestion("billed_earlier", { payments }).payments).toEqual(payments)
  })

  test("keeps a typed discount", () => {
    expect(answerQuestion("payment", { discountRate: "3" }).discountRate).toBe("3")
  })

  test("keeps the chosen kind", () => {
    expect(answerQuestion("billed_earlier", { kind: "final" }).kind).toBe("final")
  })

  test("reduces the gross field by the amount that was billed earlier", () => {
    expect(answerQuestion("billed_earlier", {}).grossAmount).toBe("1140.00")
  })
})
