import { calculateInvoiceAmounts } from "@/domain/finances/invoice-amounts"
import type { InvoiceInput } from "@/domain/finances/invoice-input"
import { createPaymentFormSchema, derivePaymentValues } from "@/domain/finances/payment-form"
import { proposePayment } from "@/domain/finances/payment-request"
import { buildInvoiceFixture, buildPaymentFixture } from "@test/fixtures/finance-fixtures"

const DEADLINE = "2027-03-15"
const PROPOSED_VALUES = {
  amount: "1154.30",
  isAmountEdited: false,
  date: DEADLINE,
  discountTaken: true,
}

/** Gross 1,190.00 with a discount of 35.70 until `DEADLINE`. */
function buildInvoice(overrides: Partial<InvoiceInput> = {}, creditedCents = 0) {
  const input = buildInvoiceFixture({ discountBp: 300, discountDeadline: DEADLINE, ...overrides })
  return { ...input, ...calculateInvoiceAmounts(input, creditedCents) }
}

describe("proposePayment", () => {
  test("proposes the discounted amount on the day of the deadline", () => {
    expect(proposePayment(buildInvoice(), DEADLINE)).toMatchObject({
      amountCents: 115_430,
      discountTaken: true,
    })
  })

  test("proposes the full amount after the deadline", () => {
    expect(proposePayment(buildInvoice(), "2027-03-16")).toMatchObject({
      amountCents: 119_000,
      discountTaken: false,
    })
  })

  test("subtracts earlier payments and the retention", () => {
    const invoice = buildInvoice({ retentionCents: 5950, payments: [buildPaymentFixture(50_000)] })

    expect(proposePayment(invoice, DEADLINE).amountCents).toBe(59_480)
  })

  test("proposes no discount that would make the amount due negative", () => {
    expect(proposePayment(buildInvoice({}, 118_000), DEADLINE)).toMatchObject({
      amountCents: 1000,
      discountTaken: false,
    })
  })

  test("keeps a taken discount after the deadline, so that losing it needs a confirmation", () => {
    const invoice = buildInvoice({ discountTaken: true, payments: [buildPaymentFixture(50_000)] })

    expect(proposePayment(invoice, "2027-03-16")).toMatchObject({
      amountCents: 69_000,
      discountTaken: true,
    })
  })

  test("proposes the refund of a credit note as a positive amount", () => {
    const creditNote = buildInvoice({ kind: "credit_note", discountBp: 0 })

    expect(proposePayment(creditNote, DEADLINE).amountCents).toBe(119_000)
  })
})

describe("derivePaymentValues", () => {
  test.each([
    ["500", false],
    ["1154.29", false],
    ["1154.30", true],
    ["1190", false],
  ])("typing %s sets discountTaken to %s", (amount, discountTaken) => {
    const changes = derivePaymentValues(
      buildInvoice(),
      { ...PROPOSED_VALUES, amount },
      "amount",
      "en-US",
    )

    expect(changes).toEqual({ isAmountEdited: true, discountTaken })
  })

  test("a date after the deadline raises the proposed amount", () => {
    const changes = derivePaymentValues(
      buildInvoice(),
      { ...PROPOSED_VALUES, date: "2027-03-16" },
      "date",
      "en-US",
    )

    expect(changes).toMatchObject({ amount: "1190.00", discountTaken: false })
  })

  test("switching the discount off raises the proposed amount", () => {
    const values = { ...PROPOSED_VALUES, discountTaken: false }

    expect(derivePaymentValues(buildInvoice(), values, "discountTaken", "en-US")).toEqual({
      amount: "1190.00",
    })
  })

  test("switching the discount off keeps a typed amount", () => {
    const values = { ...PROPOSED_VALUES, isAmountEdited: true, discountTaken: false }

    expect(derivePaymentValues(buildInvoice(), values, "discountTaken", "en-US")).toEqual({})
  })
})

describe("an amount of 0", () => {
  const values = { ...PROPOSED_VALUES, amount: "0" }

  test("is refused as a first payment", async () => {
    const result = await createPaymentFormSchema(buildInvoice(), "en-US").safeParseAsync(values)

    expect(result.error?.issues[0]?.message).toBe("finances.errors.paymentAmountZero")
  })

  test("claims the discount for an earlier payment", async () => {
    const invoice = buildInvoice({ payments: [buildPaymentFixture(115_430)] })
    const result = await createPaymentFormSchema(invoice, "en-US").safeParseAsync(values)

    expect(result.data).toEqual({ amountCents: 0, date: DEADLINE, discountTaken: true })
  })
})

describe("the rest of a partly paid retention", () => {
  const FIRST_PAYOUT = { date: "2029-03-01", amountCents: 5000, isRetentionPayout: true }

  test("is proposed without forfeiting the discount", () => {
    const payments = [buildPaymentFixture(103_530), FIRST_PAYOUT]
    const invoice = buildInvoice({ retentionCents: 11_900, discountTaken: true, payments })

    expect(proposePayment(invoice, "2031-03-01")).toMatchObject({
      amountCents: 6900,
      discountTaken: true,
    })
  })

  test("does not take a discount whose deadline has passed", () => {
    const payments = [buildPaymentFixture(107_100), FIRST_PAYOUT]
    const invoice = buildInvoice({ retentionCents: 11_900, payments })

    expect(proposePayment(invoice, "2031-03-01")).toMatchObject({
      amountCents: 6900,
      discountTaken: false,
    })
  })
})
