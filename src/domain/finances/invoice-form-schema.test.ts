import fc from "fast-check"

import { convertAmountMode } from "@/domain/finances/convert-amount-mode"
import {
  createInvoiceFormSchema,
  type InvoiceFormContext,
} from "@/domain/finances/invoice-form-schema"
import {
  buildInvoiceFormValues,
  type InvoiceFormValues,
} from "@/domain/finances/invoice-form-values"
import type { InvoiceInput } from "@/domain/finances/invoice-input"
import { creditNoteArbitrary, invoiceArbitrary } from "@test/finances/invoice-arbitraries"
import { buildInvoiceFixture } from "@test/fixtures/finance-fixtures"

const VALUES = buildInvoiceFormValues(buildInvoiceFixture(), "en-US")
const PAYMENT_ROW = { date: "2027-03-10", amount: "100", isRetentionPayout: false }
const CONTEXT: InvoiceFormContext = {
  projectId: "project",
  paidKind: null,
  creditNotes: [],
  creditableCents: 50_000,
  billedInvoices: [
    {
      id: "first",
      kind: "progress",
      isFinalCredit: false,
      number: "A-1",
      cumulativeNetCents: null,
      totalNetCents: 1_000_000,
    },
  ],
}

function parseValues(overrides: Partial<InvoiceFormValues>, locale = "en-US") {
  return createInvoiceFormSchema(locale, async () => CONTEXT).safeParseAsync({
    ...VALUES,
    ...overrides,
  })
}

function editInvoice(savedFields: Partial<InvoiceInput>, changes: Partial<InvoiceFormValues>) {
  return parseValues({
    ...buildInvoiceFormValues(buildInvoiceFixture(savedFields), "en-US"),
    ...changes,
  })
}

test.each(["en-US", "de-DE"])(
  "opening and saving an invoice changes nothing in %s",
  async (locale) => {
    await fc.assert(
      fc.asyncProperty(fc.oneof(invoiceArbitrary, creditNoteArbitrary), async (invoice) => {
        const result = await parseValues(buildInvoiceFormValues(invoice, locale), locale)
        expect(result.data).toEqual(invoice)
      }),
      { seed: 1, numRuns: 100 },
    )
  },
)

test("a typed gross of 9.99 is stored as net 8.39 with one cent of adjustment", async () => {
  const result = await parseValues({ amountMode: "gross", grossAmount: "9.99", netAmount: "" })

  expect(result.data).toMatchObject({ netCents: 839, vatAdjustmentCents: 1 })
})

test("a gross of 9.99 stays when its VAT rate is corrected later", async () => {
  const result = await editInvoice({ netCents: 839, vatAdjustmentCents: 1 }, { vatRate: "7" })

  expect(result.data).toMatchObject({ netCents: 934, vatAdjustmentCents: 0 })
})

test("further VAT lines are gross amounts too in gross entry", async () => {
  const furtherVatLines = [{ amount: "4.99", vatRate: "7" }]
  const result = await parseValues({ amountMode: "gross", grossAmount: "19.95", furtherVatLines })

  expect(result.data).toMatchObject({
    netCents: 1676,
    vatAdjustmentCents: 1,
    furtherVatLines: [{ netCents: 466, vatBp: 700 }],
  })
})

test("starting gross entry converts every VAT line", () => {
  const values = { ...VALUES, furtherVatLines: [{ amount: "100", vatRate: "7" }] }

  expect(convertAmountMode(values, "gross", "en-US")).toEqual({
    amountMode: "gross",
    grossAmount: "1190.00",
    furtherVatLines: [{ amount: "107.00", vatRate: "7" }],
  })
})

test("switching to gross entry and back keeps the net and the VAT adjustment", () => {
  const netValues = { ...VALUES, hasVatAdjustment: true, vatAdjustment: "0.03" }
  const grossValues = { ...netValues, ...convertAmountMode(netValues, "gross", "en-US") }

  expect(convertAmountMode(grossValues, "net", "en-US")).toMatchObject({
    netAmount: "1000.00",
    vatAdjustment: "0.03",
  })
})

test("leaving gross entry fills the net amount and the VAT adjustment", () => {
  const changes = convertAmountMode(
    { ...VALUES, amountMode: "gross", grossAmount: "9.99" },
    "net",
    "en-US",
  )

  expect(changes).toEqual({
    amountMode: "net",
    netAmount: "8.39",
    hasVatAdjustment: true,
    vatAdjustment: "0.01",
    furtherVatLines: [],
  })
})

test("a retention percent is stored as an amount", async () => {
  const result = await parseValues({ retentionMode: "percent", retentionRate: "5" })

  expect(result.data?.retentionCents).toBe(5950)
})

test("a retention percent follows a net that is corrected later", async () => {
  const result = await editInvoice(
    { retentionBp: 500, retentionCents: 5950 },
    { netAmount: "1200" },
  )

  expect(result.data?.retentionCents).toBe(7140)
})

test("a paid amount of 0 saves no payment", async () => {
  const result = await parseValues({ payments: [{ ...PAYMENT_ROW, amount: "0" }] })

  expect(result.data?.payments).toEqual([])
})

test("a removed deduction is not saved", async () => {
  const result = await parseValues({
    hasDeduction: false,
    deductionAmount: "50",
    deductionReason: "Site power",
  })

  expect(result.data).toMatchObject({ deductionCents: 0, deductionReason: null })
})

test("a credit note ignores the payment terms that its form hides", async () => {
  const result = await parseValues({
    kind: "credit_note",
    discountRate: "99",
    dueDate: "2027-04-01",
  })

  expect(result.data).toMatchObject({ discountBp: 0, dueDate: null })
})

describe("a cumulative net after 10,000 were billed", () => {
  const cumulative = { kind: "progress", amountMode: "cumulative" } as const

  test("is stored as the difference", async () => {
    const result = await parseValues({ ...cumulative, cumulativeNetAmount: "25000" })

    expect(result.data).toMatchObject({ cumulativeNetCents: 2_500_000, netCents: 1_500_000 })
  })

  test("includes the further VAT lines", async () => {
    const furtherVatLines = [{ amount: "1000", vatRate: "7" }]
    const result = await parseValues({
      ...cumulative,
      cumulativeNetAmount: "25000",
      furtherVatLines,
    })

    expect(result.data?.netCents).toBe(1_400_000)
  })

  test("gives a credit note the negative difference as a positive amount", async () => {
    const result = await parseValues({
      ...cumulative,
      kind: "credit_note",
      cumulativeNetAmount: "8000",
    })

    expect(result.data?.netCents).toBe(200_000)
  })
})

describe("an outdated invoice that subtracted 12,000 where 10,000 are billed now", () => {
  const savedFields = {
    kind: "progress",
    cumulativeNetCents: 2_500_000,
    netCents: 1_300_000,
  } as const

  test.each<[string, Partial<InvoiceFormValues>, number]>([
    ["keeps its net when its note changes", { note: "Checked" }, 1_300_000],
    ["keeps its net when its company changes", { companyId: "other" }, 1_300_000],
    ["subtracts 10,000 when it is recalculated", { savedSubtraction: null }, 1_500_000],
    ["subtracts 10,000 from a new cumulative net", { cumulativeNetAmount: "26000" }, 1_600_000],
  ])("%s", async (_behaviour, changes, expectedNetCents) => {
    expect((await editInvoice(savedFields, changes)).data?.netCents).toBe(expectedNetCents)
  })
})

test.each<[string, string, Partial<InvoiceFormValues>]>([
  ["number", "finances.errors.numberRequired", { number: "  " }],
  ["number", "common.errors.nameTooLong", { number: "x".repeat(121) }],
  ["netAmount", "common.errors.amountRequired", { netAmount: "" }],
  ["netAmount", "common.errors.amountNegative", { netAmount: "-5" }],
  ["netAmount", "common.errors.amountAboveMaximum", { netAmount: "1000000000.01" }],
  ["vatRate", "common.errors.vatRateRange", { vatRate: "100.01" }],
  ["vatAdjustment", "finances.errors.vatAdjustmentRange", { vatAdjustment: "-1.01" }],
  ["discountRate", "finances.errors.discountRateRange", { discountRate: "20.01" }],
  [
    "netAmount",
    "finances.errors.negativeGross",
    { furtherVatLines: [{ amount: "-1200", vatRate: "0" }] },
  ],
  [
    "payments.0.amount",
    "finances.errors.paidAmountRequired",
    { payments: [{ ...PAYMENT_ROW, amount: "" }] },
  ],
  [
    "payments.1.date",
    "common.errors.dateRequired",
    { payments: [PAYMENT_ROW, { ...PAYMENT_ROW, date: "" }] },
  ],
  [
    "payments.0.amount",
    "finances.errors.invalidRetentionPayout",
    { payments: [{ ...PAYMENT_ROW, isRetentionPayout: true }] },
  ],
  [
    "deductionReason",
    "finances.errors.deductionReasonRequired",
    { hasDeduction: true, deductionAmount: "5" },
  ],
  [
    "deductionAmount",
    "finances.errors.negativeAmountDue",
    { hasDeduction: true, deductionAmount: "1190.01", deductionReason: "Correction" },
  ],
  [
    "retentionAmount",
    "finances.errors.negativeAmountDue",
    { retentionMode: "amount", retentionAmount: "1190.01" },
  ],
  [
    "discountRate",
    "finances.errors.discountRateRequired",
    { discountTaken: true, discountDeadline: "2027-03-10", payments: [PAYMENT_ROW] },
  ],
  [
    "discountDeadline",
    "finances.errors.discountDeadlineRequired",
    { discountTaken: true, discountRate: "3", payments: [PAYMENT_ROW] },
  ],
  [
    "discountTaken",
    "finances.errors.discountPaymentRequired",
    { discountTaken: true, discountRate: "3", discountDeadline: "2027-03-10" },
  ],
  [
    "cumulativeNetAmount",
    "finances.errors.negativeDifference",
    { kind: "final", amountMode: "cumulative", cumulativeNetAmount: "8000" },
  ],
  [
    "netAmount",
    "finances.errors.creditAboveAmountDue",
    { kind: "credit_note", creditedInvoiceId: "credited" },
  ],
])("%s reports %s", async (expectedFieldName, expectedErrorKey, overrides) => {
  const result = await parseValues(overrides)

  expect(result.error?.issues.map(({ path, message }) => [path.join("."), message])).toEqual([
    [expectedFieldName, expectedErrorKey],
  ])
})
