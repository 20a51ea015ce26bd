import fc from "fast-check"

import { calculateUnsignedAmounts } from "@/domain/finances/invoice-amounts"
import type { InvoiceInput } from "@/domain/finances/invoice-input"
import { listInvoiceViolations } from "@/domain/finances/rule-violations"
import { MAX_AMOUNT_CENTS } from "@/domain/limits"
import { buildInvoiceFixture, buildPaymentFixture } from "@test/fixtures/finance-fixtures"

/** Days on both sides of the fake clock's today, 2027-03-15. */
const dateArbitrary = fc.constantFrom("2027-01-31", "2027-03-14", "2027-03-15", "2027-03-16")
const centsArbitrary = fc.oneof(fc.nat(500_000), fc.integer({ min: 0, max: MAX_AMOUNT_CENTS }))
const optionalCentsArbitrary = fc.oneof(fc.constant(0), fc.nat(50_000))
const vatBpArbitrary = fc.oneof(fc.constantFrom(0, 700, 1900), fc.nat(10_000))

const amountArbitraries = {
  netCents: centsArbitrary,
  vatBp: vatBpArbitrary,
  vatAdjustmentCents: fc.integer({ min: -100, max: 100 }),
  furtherVatLines: fc.array(
    fc.record({ netCents: fc.integer({ min: -50_000, max: 500_000 }), vatBp: vatBpArbitrary }),
    { maxLength: 2 },
  ),
  payments: fc.array(
    fc.record({
      date: dateArbitrary,
      amountCents: fc.integer({ min: 1, max: 300_000 }),
      isRetentionPayout: fc.boolean(),
    }),
    { maxLength: 3 },
  ),
}

function addSettlingPayment(invoice: InvoiceInput): InvoiceInput {
  const amountCents = Math.min(calculateUnsignedAmounts(invoice).openCents, MAX_AMOUNT_CENTS)
  if (amountCents === 0) return invoice
  return {
    ...invoice,
    payments: [...invoice.payments, buildPaymentFixture(amountCents, "2027-01-31")],
  }
}

function createValidInvoiceArbitrary(fieldsArbitrary: fc.Arbitrary<Partial<InvoiceInput>>) {
  return fc
    .tuple(fieldsArbitrary.map(buildInvoiceFixture), fc.constantFrom(false, false, true))
    .map(([invoice, isSettled]) => (isSettled ? addSettlingPayment(invoice) : invoice))
    .filter((invoice) => listInvoiceViolations(invoice).length === 0)
}

export const invoiceArbitrary = createValidInvoiceArbitrary(
  fc.record({
    ...amountArbitraries,
    invoiceDate: dateArbitrary,
    dueDate: fc.option(dateArbitrary),
    discountBp: fc.nat(2000),
    discountBasisCents: fc.oneof(fc.constant(null), fc.nat(500_000)),
    discountDeadline: fc.option(dateArbitrary),
    discountTaken: fc.boolean(),
    deductionCents: optionalCentsArbitrary,
    deductionReason: fc.constant("Site power"),
    retentionCents: optionalCentsArbitrary,
  }),
)

export const creditNoteArbitrary = createValidInvoiceArbitrary(
  fc.record({ ...amountArbitraries, netCents: fc.nat(100_000), kind: fc.constant("credit_note") }),
)

export const costItemArbitrary = fc.record({
  netCents: centsArbitrary,
  vatBp: vatBpArbitrary,
  vatAdjustmentCents: fc.nat(1),
  date: dateArbitrary,
})
