import fc from "fast-check"

import { listCalculationSteps } from "@/domain/finances/calculation-steps"
import { calculateInvoiceAmounts } from "@/domain/finances/invoice-amounts"
import type { InvoiceInput } from "@/domain/finances/invoice-input"
import { sumCents } from "@/domain/money"
import { divideExactly } from "@test/finances/exact-arithmetic"
import { creditNoteArbitrary, invoiceArbitrary } from "@test/finances/invoice-arbitraries"
import { buildInvoiceFixture, buildPaymentFixture } from "@test/fixtures/finance-fixtures"

function calculateAmounts(overrides: Partial<InvoiceInput>) {
  return calculateInvoiceAmounts(buildInvoiceFixture(overrides))
}

function calculateExactGross(invoice: InvoiceInput) {
  const netByRate = new Map<number, bigint>()
  for (const { netCents, vatBp } of [invoice, ...invoice.furtherVatLines]) {
    netByRate.set(vatBp, (netByRate.get(vatBp) ?? 0n) + BigInt(netCents))
  }
  let grossCents = BigInt(invoice.vatAdjustmentCents)
  for (const [vatBp, netCents] of netByRate) {
    grossCents += netCents + divideExactly(netCents * BigInt(vatBp), 10_000n)
  }
  return grossCents
}

test("VAT is rounded separately for each rate", () => {
  const amounts = calculateAmounts({
    netCents: 50,
    furtherVatLines: [{ netCents: 50, vatBp: 700 }],
  })

  expect(amounts).toMatchObject({ totalNetCents: 100, vatCents: 14, grossCents: 114 })
})

test("lines of the same rate are added before rounding", () => {
  const amounts = calculateAmounts({
    netCents: 50,
    furtherVatLines: [{ netCents: 50, vatBp: 1900 }],
  })

  expect(amounts.vatCents).toBe(19)
})

test("a negative VAT line lowers the gross", () => {
  const amounts = calculateAmounts({ furtherVatLines: [{ netCents: -10_000, vatBp: 700 }] })

  expect(amounts.grossCents).toBe(108_300)
})

test("the discount is calculated on gross minus deduction", () => {
  const amounts = calculateAmounts({
    netCents: 1_000_000,
    deductionCents: 190_000,
    discountBp: 300,
    discountTaken: true,
  })

  expect(amounts).toMatchObject({ grossCents: 1_190_000, discountCents: 30_000, dueCents: 970_000 })
})

test("a discount that is not taken leaves the amount due unchanged", () => {
  expect(calculateAmounts({ discountBp: 300 })).toMatchObject({
    discountCents: 3570,
    dueCents: 119_000,
  })
})

test("paidCents is the sum of the payments and paidDate the latest date", () => {
  const payments = [
    buildPaymentFixture(50_000, "2027-03-12"),
    buildPaymentFixture(19_000, "2027-03-02"),
  ]

  expect(calculateAmounts({ payments })).toMatchObject({
    paidCents: 69_000,
    paidDate: "2027-03-12",
  })
})

test("a credit note's amounts are negated", () => {
  const amounts = calculateAmounts({ kind: "credit_note", payments: [buildPaymentFixture(19_000)] })

  expect(amounts).toMatchObject({
    totalNetCents: -100_000,
    vatCents: -19_000,
    grossCents: -119_000,
    paidCents: -19_000,
    openCents: -100_000,
  })
})

test("gross and discount equal exact arithmetic", () => {
  fc.assert(
    fc.property(invoiceArbitrary, (invoice) => {
      const grossCents = calculateExactGross(invoice)
      const basisCents = BigInt(
        invoice.discountBasisCents ?? grossCents - BigInt(invoice.deductionCents),
      )
      const discountCents = divideExactly(basisCents * BigInt(invoice.discountBp), 10_000n)

      expect(calculateInvoiceAmounts(invoice)).toMatchObject({
        grossCents: Number(grossCents),
        discountCents: Number(discountCents),
      })
    }),
    { seed: 1, numRuns: 500 },
  )
})

test("each total of the displayed calculation is the sum of the steps above it", () => {
  fc.assert(
    fc.property(fc.oneof(invoiceArbitrary, creditNoteArbitrary), (invoice) => {
      const steps = listCalculationSteps({ ...invoice, creditedCents: 0 })
      for (const total of steps.filter((step) => step.isTotal)) {
        const addends = steps.slice(0, steps.indexOf(total)).filter((step) => !step.isTotal)
        expect(total.cents).toBe(sumCents(addends.map((step) => step.cents)))
      }
    }),
    { seed: 2, numRuns: 500 },
  )
})
