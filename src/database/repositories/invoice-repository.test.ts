import { getInvoice } from "@/database/repositories/calculated-invoice-repository"
import {
  deleteInvoice,
  payOutRetention,
  recordPayment,
  saveInvoice,
} from "@/database/repositories/invoice-repository"
import { getProjectTotals } from "@/database/repositories/project-totals-repository"
import type { InvoiceInput } from "@/domain/finances/invoice-input"
import { createTestContext, type TestContext } from "@test/create-test-context"
import { buildPaymentFixture, createInvoiceFixture } from "@test/fixtures/finance-fixtures"
import { createProjectFixture } from "@test/fixtures/project-fixture"

let context: TestContext
let projectId: string

beforeEach(async () => {
  context = await createTestContext()
  projectId = await createProjectFixture(context)
})

function createInvoice(overrides: Partial<InvoiceInput> = {}) {
  return createInvoiceFixture(context, projectId, overrides)
}

/** Gross 190.00. */
function createCreditNote(creditedInvoiceId: string | null, overrides: Partial<InvoiceInput> = {}) {
  return createInvoice({ kind: "credit_note", netCents: 15_966, creditedInvoiceId, ...overrides })
}

function updateInvoice(invoiceId: string, changes: Partial<InvoiceInput>) {
  return context.runWrite(async (transaction) => {
    const invoice = await getInvoice(transaction.executor, invoiceId)
    await saveInvoice(transaction, invoiceId, { ...invoice, ...changes })
  })
}

function readTotals() {
  return context.database.runRead((executor) => getProjectTotals(executor, projectId, "2027-03-15"))
}

function readStoredOpenCents(invoiceId: string) {
  return context.adapters.sqlDriver.selectRows("SELECT open_cents FROM invoices WHERE id = ?", [
    invoiceId,
  ])[0]?.[0]
}

describe("a linked credit note", () => {
  test("lowers the amount due and is itself settled", async () => {
    const invoiceId = await createInvoice({ payments: [buildPaymentFixture(100_000)] })
    await createCreditNote(invoiceId)

    expect(readStoredOpenCents(invoiceId)).toBe(0)
    expect(await readTotals()).toMatchObject({
      grossCents: 100_000,
      openCents: 0,
      overpaidCents: 0,
    })
  })

  test("leaves its invoice's discount calculated on the full gross", async () => {
    const invoiceId = await createInvoice({
      discountBp: 300,
      discountDeadline: "2027-03-10",
      discountTaken: true,
      payments: [buildPaymentFixture(96_430)],
    })
    await createCreditNote(invoiceId)

    expect(await readTotals()).toMatchObject({
      realizedSavingCents: 3570,
      openCents: 0,
      overpaidCents: 0,
    })
  })

  test("updates its invoice when its amount changes", async () => {
    const invoiceId = await createInvoice()
    await updateInvoice(await createCreditNote(invoiceId), { netCents: 10_000 })

    expect(readStoredOpenCents(invoiceId)).toBe(107_100)
  })

  test("still counts after its invoice is edited", async () => {
    const invoiceId = await createInvoice()
    await createCreditNote(invoiceId)
    await updateInvoice(invoiceId, { netCents: 200_000 })

    expect(readStoredOpenCents(invoiceId)).toBe(219_000)
  })

  test("updates both invoices when it is linked to another", async () => {
    const firstId = await createInvoice()
    const secondId = await createInvoice()
    await updateInvoice(await createCreditNote(firstId), { creditedInvoiceId: secondId })

    expect([firstId, secondId].map(readStoredOpenCents)).toEqual([119_000, 100_000])
  })

  test("restores the amount due when it is deleted", async () => {
    const invoiceId = await createInvoice()
    const creditNoteId = await createCreditNote(invoiceId)
    await context.runWrite((transaction) => deleteInvoice(transaction, creditNoteId))

    expect(readStoredOpenCents(invoiceId)).toBe(119_000)
  })

  test("is owed to the user once its invoice is deleted", async () => {
    const invoiceId = await createInvoice()
    const creditNoteId = await createCreditNote(invoiceId)
    await context.runWrite((transaction) => deleteInvoice(transaction, invoiceId))

    expect(readStoredOpenCents(creditNoteId)).toBe(-19_000)
  })

  test("cannot exceed what earlier credit notes left of the amount due", async () => {
    const invoiceId = await createInvoice()
    await createCreditNote(invoiceId, { netCents: 90_000 })

    await expect(createCreditNote(invoiceId)).rejects.toThrow("credit_above_amount_due")
  })

  test("can be saved again when it covers the whole invoice", async () => {
    const invoiceId = await createInvoice()
    const creditNoteId = await createCreditNote(invoiceId, { netCents: 100_000 })
    await updateInvoice(creditNoteId, { note: "Cancellation" })

    expect(readStoredOpenCents(invoiceId)).toBe(0)
  })

  test("keeps its invoice from being lowered below the credit", async () => {
    const invoiceId = await createInvoice()
    await createCreditNote(invoiceId)

    await expect(updateInvoice(invoiceId, { netCents: 10_000 })).rejects.toThrow(
      "negative_amount_due",
    )
  })

  test("keeps its invoice from becoming a credit note", async () => {
    const invoiceId = await createInvoice()
    await createCreditNote(invoiceId)

    await expect(updateInvoice(invoiceId, { kind: "credit_note" })).rejects.toThrow(
      "credit_note_is_credited",
    )
  })

  test("cannot credit another project's invoice", async () => {
    const invoiceId = await createInvoiceFixture(context, await createProjectFixture(context))

    await expect(createCreditNote(invoiceId)).rejects.toThrow("invalid_credited_invoice")
  })

  test("cannot be refunded as well", async () => {
    const creation = createCreditNote(await createInvoice(), {
      payments: [buildPaymentFixture(100)],
    })

    await expect(creation).rejects.toThrow("linked_credit_note_with_payments")
  })
})

describe("an unlinked credit note", () => {
  test("is owed to the user and never overdue", async () => {
    await createCreditNote(null, { dueDate: "2027-01-01" })

    expect(await readTotals()).toMatchObject({ openCents: -19_000, overdueCents: 0 })
  })

  test("is settled by its refund", async () => {
    await createCreditNote(null, { payments: [buildPaymentFixture(19_000)] })

    expect(await readTotals()).toMatchObject({ openCents: 0, paidCents: -19_000 })
  })
})

describe("5% retained and 3% discount taken in time", () => {
  let invoiceId: string

  beforeEach(async () => {
    invoiceId = await createInvoice({
      dueDate: "2027-03-12",
      retentionCents: 5950,
      discountBp: 300,
      discountDeadline: "2027-03-10",
      discountTaken: true,
      payments: [buildPaymentFixture(109_480, "2027-03-10")],
    })
  })

  function payOutFourYearsLater() {
    return context.runWrite((transaction) => payOutRetention(transaction, invoiceId, "2031-03-10"))
  }

  test("leave nothing open or overdue", async () => {
    expect(await readTotals()).toMatchObject({
      openCents: 0,
      overdueCents: 0,
      retainedCents: 5950,
      realizedSavingCents: 3570,
    })
  })

  test("keep the saving when the retention is paid out four years later", async () => {
    await payOutFourYearsLater()

    expect(await readTotals()).toMatchObject({
      openCents: 0,
      paidCents: 115_430,
      retainedCents: 0,
      realizedSavingCents: 3570,
    })
  })

  test("refuse to pay the retention out twice", async () => {
    await payOutFourYearsLater()

    await expect(payOutFourYearsLater()).rejects.toThrow("invalid_retention_payout")
  })

  test("refuse a further payment after the deadline", async () => {
    const request = { date: "2027-03-11", amountCents: 100, discountTaken: true }
    const recording = context.runWrite((transaction) =>
      recordPayment(transaction, invoiceId, request),
    )

    await expect(recording).rejects.toThrow("discount_paid_late")
  })

  test("refuse a deadline that is moved before the payment", async () => {
    await expect(updateInvoice(invoiceId, { discountDeadline: "2027-03-09" })).rejects.toThrow(
      "discount_paid_late",
    )
  })
})

test("a paid invoice cannot become a credit note with the same payments", async () => {
  const invoiceId = await createInvoice({ payments: [buildPaymentFixture(50_000)] })

  await expect(updateInvoice(invoiceId, { kind: "credit_note" })).rejects.toThrow(
    "payments_change_sign",
  )
})

test("an overpayment does not reduce another invoice's open amount", async () => {
  await createInvoice({ payments: [buildPaymentFixture(120_000)] })
  await createInvoice()

  expect(await readTotals()).toMatchObject({ openCents: 119_000, overpaidCents: 1000 })
})

test.each([115_000, 119_000])(
  "a retention payout after a payment of %d cents pays only the rest",
  async (paidCents) => {
    const invoiceId = await createInvoice({
      retentionCents: 5950,
      payments: [buildPaymentFixture(paidCents)],
    })

    await context.runWrite((transaction) => payOutRetention(transaction, invoiceId, "2031-03-10"))

    expect(await readTotals()).toMatchObject({
      paidCents: 119_000,
      retainedCents: 0,
      overpaidCents: 0,
    })
  },
)
