import {
  getBilledInvoices,
  getOutdatedInvoiceIds,
} from "@/database/repositories/billing-series-repository"
import {
  getInvoice,
  listProjectInvoices,
} from "@/database/repositories/calculated-invoice-repository"
import { deleteCompany } from "@/database/repositories/company-repository"
import { findInvoiceWithRelations } from "@/database/repositories/invoice-lookup-repository"
import { deleteTrade } from "@/database/repositories/trade-repository"
import {
  deleteInvoice,
  recalculateCumulativeInvoice,
  saveInvoice,
} from "@/database/repositories/invoice-repository"
import { calculateNetCents, sumBilledNetCents } from "@/domain/finances/cumulative-billing"
import type { InvoiceInput } from "@/domain/finances/invoice-input"
import { createTestContext, type TestContext } from "@test/create-test-context"
import { createCompanyFixture, createTradeFixture } from "@test/fixtures/company-fixtures"
import { buildInvoiceFixture, createInvoiceFixture } from "@test/fixtures/finance-fixtures"
import { createProjectFixture } from "@test/fixtures/project-fixture"

let context: TestContext
let projectId: string
let companyId: string

beforeEach(async () => {
  context = await createTestContext()
  projectId = await createProjectFixture(context)
  companyId = await createCompanyFixture(context, projectId)
})

/** Saves a progress invoice as the form does. All invoices share one date unless overridden. */
function saveCumulativeInvoice(
  cumulativeNetCents: number,
  overrides: Partial<InvoiceInput> = {},
  invoiceId: string | null = null,
) {
  const input = buildInvoiceFixture({
    projectId,
    companyId,
    kind: "progress",
    cumulativeNetCents,
    ...overrides,
  })
  return context.runWrite(async (transaction) => {
    const billedInvoices = await getBilledInvoices(transaction.executor, invoiceId, input)
    return saveInvoice(transaction, invoiceId, {
      ...input,
      netCents: calculateNetCents(input, sumBilledNetCents(billedInvoices)),
    })
  })
}

async function listNetCents() {
  const invoices = await context.database.runRead((executor) =>
    listProjectInvoices(executor, projectId),
  )
  return invoices.map((invoice) => invoice.totalNetCents)
}

function listOutdatedIds() {
  return context.database.runRead(async (executor) => [
    ...(await getOutdatedInvoiceIds(executor, await listProjectInvoices(executor, projectId))),
  ])
}

test("each invoice stores its difference, and a final invoice ends the series", async () => {
  await saveCumulativeInvoice(1_000_000)
  await saveCumulativeInvoice(2_500_000)
  await saveCumulativeInvoice(4_000_000, { kind: "final" })
  await saveCumulativeInvoice(500_000)

  expect(await listNetCents()).toEqual([1_000_000, 1_500_000, 1_500_000, 500_000])
  expect(await listOutdatedIds()).toEqual([])
})

test("a progress invoice that was typed as a plain net is subtracted too", async () => {
  await createInvoiceFixture(context, projectId, { companyId, kind: "progress" })
  await saveCumulativeInvoice(250_000)

  expect(await listNetCents()).toEqual([100_000, 150_000])
})

test("standard invoices, other companies and other trades are not subtracted", async () => {
  await createInvoiceFixture(context, projectId, { companyId })
  await saveCumulativeInvoice(100_000, { companyId: null })
  await saveCumulativeInvoice(100_000, { tradeId: await createTradeFixture(context, projectId) })
  await saveCumulativeInvoice(250_000)

  expect((await listNetCents()).at(-1)).toBe(250_000)
})

test("a credit note for a negative difference counts in the next subtraction", async () => {
  await saveCumulativeInvoice(1_000_000)
  await saveCumulativeInvoice(800_000, { kind: "credit_note" })
  await saveCumulativeInvoice(1_500_000)

  expect(await listNetCents()).toEqual([1_000_000, -200_000, 700_000])
})

test("a credit note that stands for the final invoice ends the series", async () => {
  await saveCumulativeInvoice(1_000_000)
  await saveCumulativeInvoice(800_000, { kind: "credit_note", isFinalCredit: true })
  await saveCumulativeInvoice(500_000)

  expect(await listNetCents()).toEqual([1_000_000, -200_000, 500_000])
})

test("an ordinary credit note is not subtracted", async () => {
  await saveCumulativeInvoice(1_000_000)
  await createInvoiceFixture(context, projectId, { companyId, kind: "credit_note" })
  await saveCumulativeInvoice(2_500_000)

  expect(await listNetCents()).toEqual([1_000_000, -100_000, 1_500_000])
})

test.each([
  ["typed as 5% follows the recalculated gross", 500, 11_900],
  ["typed as an amount is unchanged by a recalculation", null, 5950],
])("a retention %s", async (_behaviour, retentionBp, expectedCents) => {
  const invoiceId = await createInvoiceFixture(context, projectId, {
    kind: "progress",
    cumulativeNetCents: 200_000,
    retentionCents: 5950,
    retentionBp,
  })

  await context.runWrite((transaction) => recalculateCumulativeInvoice(transaction, invoiceId))

  const invoice = await context.database.runRead((executor) => getInvoice(executor, invoiceId))
  expect(invoice.retentionCents).toBe(expectedCents)
})

describe("two series that lose their companies", () => {
  let firstId: string
  let secondId: string

  beforeEach(async () => {
    const otherCompanyId = await createCompanyFixture(context, projectId, { name: "Dach Maier" })
    firstId = await saveCumulativeInvoice(1_000_000)
    await saveCumulativeInvoice(300_000, { companyId: otherCompanyId })
    secondId = await saveCumulativeInvoice(2_500_000)
    await saveCumulativeInvoice(700_000, { companyId: otherCompanyId })
    await context.runWrite(async (transaction) => {
      await deleteCompany(transaction, companyId)
      await deleteCompany(transaction, otherCompanyId)
    })
  })

  test("have no flagged invoice", async () => {
    expect(await listOutdatedIds()).toEqual([])
  })

  test("flag a change only in its own series", async () => {
    await saveCumulativeInvoice(1_200_000, { companyId: null }, firstId)

    expect(await listOutdatedIds()).toEqual([secondId])
  })

  test("are recalculated separately", async () => {
    await saveCumulativeInvoice(1_200_000, { companyId: null }, firstId)
    await context.runWrite((transaction) => recalculateCumulativeInvoice(transaction, secondId))

    expect(await listNetCents()).toEqual([1_200_000, 300_000, 1_300_000, 400_000])
  })
})

describe("a series that loses its trade, beside an older one without a trade", () => {
  beforeEach(async () => {
    const tradeId = await createTradeFixture(context, projectId)
    await saveCumulativeInvoice(300_000)
    await saveCumulativeInvoice(1_000_000, { tradeId })
    await context.runWrite((transaction) => deleteTrade(transaction, tradeId))
  })

  test("has no flagged invoice", async () => {
    expect(await listOutdatedIds()).toEqual([])
  })

  test("is continued by the company's next invoice", async () => {
    await saveCumulativeInvoice(2_500_000)

    expect(await listNetCents()).toEqual([300_000, 1_000_000, 1_500_000])
  })
})

describe("a series of 10,000, 25,000 and 40,000", () => {
  let firstId: string
  let secondId: string

  beforeEach(async () => {
    firstId = await saveCumulativeInvoice(1_000_000)
    secondId = await saveCumulativeInvoice(2_500_000)
    await saveCumulativeInvoice(4_000_000)
  })

  function recalculateSecondInvoice() {
    return context.runWrite((transaction) => recalculateCumulativeInvoice(transaction, secondId))
  }

  test("flags only the second invoice when the first changes", async () => {
    await saveCumulativeInvoice(1_200_000, {}, firstId)

    expect(await listOutdatedIds()).toEqual([secondId])
  })

  test("flags the second invoice when the first is deleted", async () => {
    await context.runWrite((transaction) => deleteInvoice(transaction, firstId))

    expect(await listOutdatedIds()).toEqual([secondId])
  })

  test("flags the first invoice when an older one is added", async () => {
    await saveCumulativeInvoice(300_000, { invoiceDate: "2027-02-01" })

    expect(await listOutdatedIds()).toEqual([firstId])
  })

  test("flags the second invoice when the first moves to another company", async () => {
    await saveCumulativeInvoice(1_000_000, { companyId: null }, firstId)

    expect(await listOutdatedIds()).toEqual([secondId])
  })

  test("does not flag an invoice that is added while an earlier one is flagged", async () => {
    await saveCumulativeInvoice(1_200_000, {}, firstId)
    await saveCumulativeInvoice(5_000_000)

    expect(await listOutdatedIds()).toEqual([secondId])
  })

  test("is consistent again after one recalculation", async () => {
    await saveCumulativeInvoice(1_200_000, {}, firstId)
    await recalculateSecondInvoice()

    expect(await listNetCents()).toEqual([1_200_000, 1_300_000, 1_500_000])
    expect(await listOutdatedIds()).toEqual([])
  })

  test("refuses a recalculation to a negative net", async () => {
    await saveCumulativeInvoice(3_000_000, {}, firstId)

    await expect(recalculateSecondInvoice()).rejects.toThrow("negative_net")
  })
})

test("a credit note that corrects the progress invoices lowers the subtraction", async () => {
  await saveCumulativeInvoice(1_000_000)
  await createInvoiceFixture(context, projectId, {
    companyId,
    kind: "credit_note",
    isProgressCredit: true,
    netCents: 200_000,
  })
  await saveCumulativeInvoice(1_200_000)

  expect(await listNetCents()).toEqual([1_000_000, -200_000, 400_000])
})

describe("a linked credit note", () => {
  function creditInvoice(creditedInvoiceId: string, netCents: number) {
    return createInvoiceFixture(context, projectId, {
      companyId,
      kind: "credit_note",
      creditedInvoiceId,
      netCents,
    })
  }

  test("for a whole progress invoice removes it from the subtraction", async () => {
    await creditInvoice(await saveCumulativeInvoice(1_000_000), 1_000_000)
    await saveCumulativeInvoice(900_000)
    await saveCumulativeInvoice(4_000_000, { kind: "final" })

    expect(await listNetCents()).toEqual([1_000_000, -1_000_000, 900_000, 3_100_000])
  })

  test("for a whole final invoice reopens the series", async () => {
    await saveCumulativeInvoice(1_000_000)
    await creditInvoice(await saveCumulativeInvoice(4_000_000, { kind: "final" }), 3_000_000)
    await saveCumulativeInvoice(3_900_000, { kind: "final" })

    expect(await listNetCents()).toEqual([1_000_000, 3_000_000, -3_000_000, 2_900_000])
  })

  test("for a whole progress invoice flags the next one", async () => {
    const firstId = await saveCumulativeInvoice(1_000_000)
    const secondId = await saveCumulativeInvoice(2_500_000)

    await creditInvoice(firstId, 1_000_000)

    expect(await listOutdatedIds()).toEqual([secondId])
  })

  test("for a whole invoice keeps that invoice from being flagged", async () => {
    const firstId = await saveCumulativeInvoice(1_000_000)
    const secondId = await saveCumulativeInvoice(2_500_000)

    await creditInvoice(firstId, 1_000_000)
    await creditInvoice(secondId, 1_500_000)

    expect(
      await context.database.runRead((executor) => findInvoiceWithRelations(executor, secondId)),
    ).toMatchObject({ isOutdated: false })
  })

  test("for part of a progress invoice leaves the subtraction unchanged", async () => {
    await creditInvoice(await saveCumulativeInvoice(1_000_000), 50_000)
    await saveCumulativeInvoice(2_500_000)

    expect(await listNetCents()).toEqual([1_000_000, -50_000, 1_500_000])
  })
})
