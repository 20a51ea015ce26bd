import fc from "fast-check"

import type { EInvoice, EInvoiceVatLine } from "@/domain/e-invoice/e-invoice"
import {
  getStatedAmounts,
  mapEInvoiceToInvoice,
  type EInvoiceMappingOptions,
} from "@/domain/e-invoice/map-e-invoice"
import { calculateUnsignedAmounts } from "@/domain/finances/invoice-amounts"
import { listInvoiceViolations } from "@/domain/finances/rule-violations"
import { calculateVatCents, sumCents } from "@/domain/money"
import { STATED_INVOICE } from "@test/fixtures/e-invoices/e-invoice-files"

function mapInvoice(overrides: Partial<EInvoice>, options: Partial<EInvoiceMappingOptions> = {}) {
  return mapEInvoiceToInvoice(
    { ...STATED_INVOICE, ...overrides },
    {
      projectId: "project",
      companies: [],
      today: "2027-03-15",
      prepaymentTreatment: "payment",
      ...options,
    },
  )
}

function buildAmounts(vatLines: EInvoiceVatLine[], prepaidCents = 0) {
  const netCents = sumCents(vatLines.map((line) => line.netCents))
  const grossCents = netCents + sumCents(vatLines.map((line) => line.vatCents))
  return { vatLines, netCents, grossCents, prepaidCents, payableCents: grossCents - prepaidCents }
}

test("number, dates, kind and VAT lines are taken over", () => {
  expect(mapInvoice({ kind: "progress" })).toMatchObject({
    number: "00417",
    invoiceDate: "2027-03-10",
    dueDate: "2027-04-09",
    kind: "progress",
    netCents: 100_000,
    vatBp: 1900,
    furtherVatLines: [{ netCents: 10_000, vatBp: 700 }],
    vatAdjustmentCents: 0,
    companyId: null,
    payments: [],
  })
})

test("a known seller fills in the company and its trade", () => {
  const company = {
    id: "company",
    projectId: "project",
    name: "Müller & Söhne",
    tradeId: "trade",
    address: null,
    note: null,
  }

  expect(mapInvoice({}, { companies: [company] })).toMatchObject({
    companyId: "company",
    tradeId: "trade",
  })
})

describe("VAT lines", () => {
  test("a cent that the seller rounded differently becomes the adjustment", () => {
    const amounts = buildAmounts([{ netCents: 839, vatBp: 1900, vatCents: 160 }])

    expect(mapInvoice(amounts)).toMatchObject({ netCents: 839, vatAdjustmentCents: 1 })
  })

  test("a difference above 1.00 is not hidden in the adjustment", () => {
    expect(mapInvoice({ grossCents: 129_801 }).vatAdjustmentCents).toBe(0)
  })

  test("lines of one rate are merged, empty ones dropped and negative ones put last", () => {
    const amounts = buildAmounts([
      { netCents: -3000, vatBp: 0, vatCents: 0 },
      { netCents: 0, vatBp: 700, vatCents: 0 },
      { netCents: 1000, vatBp: 0, vatCents: 0 },
      { netCents: 10_000, vatBp: 1900, vatCents: 1900 },
    ])

    expect(mapInvoice(amounts)).toMatchObject({
      netCents: 10_000,
      furtherVatLines: [{ netCents: -2000, vatBp: 0 }],
    })
  })

  test.each([
    [840, 1000, 1900],
    [100_000, 108_100, 810],
    [21_848, 23_347, 686],
    [0, 0, 0],
  ])("without lines, net %d and gross %d give %d basis points", (netCents, grossCents, vatBp) => {
    expect(mapInvoice({ vatLines: [], netCents, grossCents })).toMatchObject({
      netCents,
      vatBp,
      vatAdjustmentCents: 0,
    })
  })
})

describe("a credit note with negative amounts", () => {
  const creditNote = {
    ...STATED_INVOICE,
    ...buildAmounts([{ netCents: -10_000, vatBp: 1900, vatCents: -1900 }]),
    kind: "credit_note" as const,
  }

  test("is positive in the form and has no discount", () => {
    expect(mapInvoice(creditNote)).toMatchObject({ netCents: 10_000, discountBp: 0 })
  })

  test("is compared with the form by positive totals", () => {
    expect(getStatedAmounts(creditNote)).toEqual({
      grossCents: 11_900,
      prepaidCents: 0,
      payableCents: 11_900,
    })
  })
})

describe("the discount", () => {
  test.each([
    ["2027-03-17", 300, "2027-03-17"],
    ["2027-03-18", 200, "2027-03-24"],
    ["2027-03-25", 0, null],
  ])("on %s is %d basis points", (today, discountBp, discountDeadline) => {
    expect(mapInvoice({}, { today })).toMatchObject({ discountBp, discountDeadline })
  })

  test("is not a term above the form's limit of 20%", () => {
    expect(mapInvoice({ discountTerms: [{ dayCount: 30, discountBp: 2500 }] }).discountBp).toBe(0)
  })

  test("on the gross needs no basis", () => {
    expect(mapInvoice({}).discountBasisCents).toBeNull()
  })

  test("on a stated basis is right to the cent", () => {
    const invoice = mapInvoice({
      discountTerms: [{ dayCount: 30, discountBp: 300, basisCents: 50_000 }],
    })

    expect(calculateUnsignedAmounts(invoice).discountCents).toBe(1500)
  })

  test.each(["payment", "billed_earlier"] as const)(
    "applies to the payable amount after a prepayment that is treated as %s",
    (prepaymentTreatment) => {
      const vatLines = [{ netCents: 10_000_000, vatBp: 1900, vatCents: 1_900_000 }]
      const invoice = mapInvoice(buildAmounts(vatLines, 5_000_000), { prepaymentTreatment })

      expect(calculateUnsignedAmounts(invoice).discountCents).toBe(207_000)
    },
  )

  test("is the term with the highest saving, not the highest rate", () => {
    const discountTerms = [
      { dayCount: 30, discountBp: 300, basisCents: 50_000 },
      { dayCount: 14, discountBp: 200 },
    ]

    expect(mapInvoice({ discountTerms }).discountBp).toBe(200)
  })
})

describe("a prepayment", () => {
  const halfPrepaid = buildAmounts(STATED_INVOICE.vatLines, 64_850)

  test("on this invoice is a payment on the invoice date", () => {
    expect(mapInvoice(halfPrepaid)).toMatchObject({
      netCents: 100_000,
      payments: [{ date: "2027-03-10", amountCents: 64_850, isRetentionPayout: false }],
    })
  })

  test("that was billed earlier reduces the VAT lines in proportion", () => {
    expect(mapInvoice(halfPrepaid, { prepaymentTreatment: "billed_earlier" })).toMatchObject({
      netCents: 50_000,
      furtherVatLines: [{ netCents: 5000, vatBp: 700 }],
      payments: [],
    })
  })

  test("that was billed earlier and exceeds the total leaves a credit note", () => {
    const amounts = buildAmounts([{ netCents: 10_000, vatBp: 1900, vatCents: 1900 }], 14_280)

    expect(mapInvoice(amounts, { prepaymentTreatment: "billed_earlier" })).toMatchObject({
      kind: "credit_note",
      netCents: 2000,
    })
  })

  test("that turns a final invoice into a credit note still ends the billing series", () => {
    const amounts = buildAmounts(STATED_INVOICE.vatLines, 200_000)
    const finalInvoice = { ...amounts, typeCode: "877", kind: "final" as const }

    expect(mapInvoice(finalInvoice, { prepaymentTreatment: "billed_earlier" })).toMatchObject({
      kind: "credit_note",
      isFinalCredit: true,
    })
  })
})

test("any consistent file maps to a valid invoice with the file's payable amount", () => {
  const lineArbitrary = fc
    .record({
      netCents: fc.integer({ min: 0, max: 2_000_000_000 }),
      vatBp: fc.constantFrom(0, 550, 700, 810, 1900, 2500),
    })
    .map((line) => ({ ...line, vatCents: calculateVatCents(line.netCents, line.vatBp) }))

  fc.assert(
    fc.property(
      fc.array(lineArbitrary, { minLength: 1, maxLength: 5 }),
      fc.integer({ min: 0, max: 2_000_000_000 }),
      fc.constantFrom("payment", "billed_earlier"),
      (vatLines, prepaidCents, prepaymentTreatment) => {
        const amounts = buildAmounts(vatLines, prepaidCents)
        const invoice = mapInvoice(amounts, { prepaymentTreatment })
        const { grossCents, paidCents } = calculateUnsignedAmounts(invoice)

        expect(listInvoiceViolations(invoice)).toEqual([])
        expect(Math.abs(grossCents - paidCents)).toBe(Math.abs(amounts.payableCents))
      },
    ),
    { seed: 16_931, numRuns: 500 },
  )
})
