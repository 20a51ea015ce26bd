import fc from "fast-check"

import type { Executor } from "@/database/database"
import {
  listMonthlySpending,
  listTradeBudgetUsages,
} from "@/database/repositories/budget-repository"
import { buildFinanceConditions } from "@/database/repositories/finance-list-repository"
import { deleteInvoice, saveInvoice } from "@/database/repositories/invoice-repository"
import { listProjectSummaries } from "@/database/repositories/project-summary-repository"
import { getProjectTotals, selectTotals } from "@/database/repositories/project-totals-repository"
import { sumBudgetUsages } from "@/domain/finances/budget"
import { DEFAULT_FINANCE_FILTER, FILTER_TOTAL_NAMES } from "@/domain/finances/finance-filter"
import type { InvoiceInput } from "@/domain/finances/invoice-input"
import type { ProjectTotals } from "@/domain/finances/project-totals"
import { RuleViolationError } from "@/domain/finances/rule-violations"
import { sumCents } from "@/domain/money"
import { createTestContext, type TestContext } from "@test/create-test-context"
import {
  costItemArbitrary,
  creditNoteArbitrary,
  invoiceArbitrary,
} from "@test/finances/invoice-arbitraries"
import { sumProjectTotals } from "@test/finances/sum-project-totals"
import { createCostItemFixture } from "@test/fixtures/finance-fixtures"
import { createProjectFixture } from "@test/fixtures/project-fixture"

const TODAY = "2027-03-15"

/** An index selects one of the project's invoices, or none when it is out of range. */
interface InvoiceOperation {
  /** The invoice to replace or delete. Without one, `input` is inserted. */
  targetIndex: number
  /** Null deletes the target. */
  input: InvoiceInput | null
  /** The invoice that a credit note is linked to. */
  creditedIndex: number
}

const operationArbitrary: fc.Arbitrary<InvoiceOperation> = fc.record({
  targetIndex: fc.nat(15),
  input: fc.option(fc.oneof(invoiceArbitrary, invoiceArbitrary, creditNoteArbitrary)),
  creditedIndex: fc.nat(5),
})
const projectArbitrary = fc.record({
  operations: fc.array(operationArbitrary, { maxLength: 20, size: "max" }),
  costItems: fc.array(costItemArbitrary, { maxLength: 3 }),
})

let context: TestContext
const projects: { projectId: string; totals: ProjectTotals }[] = []

async function applyOperations(projectId: string, operations: InvoiceOperation[]) {
  const invoiceIds = new Set<string>()
  for (const { targetIndex, input, creditedIndex } of operations) {
    const targetId = [...invoiceIds][targetIndex] ?? null
    const creditedInvoiceId =
      input?.kind === "credit_note" ? [...invoiceIds][creditedIndex] : undefined
    const link = creditedInvoiceId === undefined ? {} : { creditedInvoiceId, payments: [] }
    try {
      await context.runWrite(async (transaction) => {
        if (input !== null) {
          invoiceIds.add(await saveInvoice(transaction, targetId, { ...input, ...link, projectId }))
        } else if (targetId !== null) {
          await deleteInvoice(transaction, targetId)
          invoiceIds.delete(targetId)
        }
      })
    } catch (error) {
      // A refused link or edit is one of the generated cases: it must leave the totals consistent.
      if (!(error instanceof RuleViolationError)) throw error
    }
  }
}

beforeAll(async () => {
  context = await createTestContext()
  for (const { operations, costItems } of fc.sample(projectArbitrary, { seed: 1, numRuns: 40 })) {
    const projectId = await createProjectFixture(context)
    await applyOperations(projectId, operations)
    for (const costItem of costItems) await createCostItemFixture(context, projectId, costItem)
    const totals = await context.database.runRead((executor) =>
      getProjectTotals(executor, projectId, TODAY),
    )
    projects.push({ projectId, totals })
  }
}, 60_000)

function checkEachProject(
  check: (executor: Executor, projectId: string, totals: ProjectTotals) => Promise<void>,
) {
  return context.database.runRead(async (executor) => {
    for (const { projectId, totals } of projects) await check(executor, projectId, totals)
  })
}

test("the generated projects exercise every total", () => {
  const entries = projects.flatMap(({ totals }) => Object.entries(totals))
  const nonZeroNames = entries.filter(([, value]) => value !== 0).map(([name]) => name)

  expect(new Set(nonZeroNames)).toEqual(new Set(entries.map(([name]) => name)))
})

test("the generated projects contain linked credit notes", () => {
  const rows = context.adapters.sqlDriver.selectRows(
    "SELECT id FROM invoices WHERE credited_invoice_id IS NOT NULL",
  )

  expect(rows.length).toBeGreaterThan(10)
})

test("gross = paid + discount taken + deductions + retained + open - overpaid", () => {
  for (const { totals } of projects) {
    const {
      paidCents,
      realizedSavingCents,
      deductionCents,
      retainedCents,
      openCents,
      overpaidCents,
    } = totals
    expect(
      paidCents + realizedSavingCents + deductionCents + retainedCents + openCents - overpaidCents,
    ).toBe(totals.grossCents)
  }
})

test("the SQL totals equal those of the domain functions", async () => {
  await checkEachProject(async (executor, projectId, totals) => {
    expect(totals).toEqual(await sumProjectTotals(executor, projectId, TODAY))
  })
})

test("each project card shows the open amount of the Overview", async () => {
  const summaries = await context.database.runRead((executor) =>
    listProjectSummaries(executor, TODAY),
  )

  expect(new Map(summaries.map(({ id, openCents }) => [id, openCents]))).toEqual(
    new Map(projects.map(({ projectId, totals }) => [projectId, totals.openCents])),
  )
})

test.each([
  "open",
  "overdue",
  "with_payments",
  "discount_taken",
  "discount_available",
  "retained",
  "deducted",
  "overpaid",
] as const)("the list filtered by %s adds up to the figure that opens it", async (state) => {
  const totalName = FILTER_TOTAL_NAMES[state]
  await checkEachProject(async (executor, projectId, totals) => {
    const conditions = buildFinanceConditions(
      projectId,
      { ...DEFAULT_FINANCE_FILTER, state },
      TODAY,
    )
    expect((await selectTotals(executor, conditions, TODAY))[totalName]).toBe(totals[totalName])
  })
})

test("the monthly spending adds up to the paid total", async () => {
  await checkEachProject(async (executor, projectId, totals) => {
    const series = await listMonthlySpending(executor, projectId)
    expect(sumCents(series.map((entry) => entry.spentCents))).toBe(totals.paidCents)
  })
})

test("the budget rows add up to the gross and paid totals", async () => {
  await checkEachProject(async (executor, projectId, { grossCents, paidCents }) => {
    const usage = sumBudgetUsages(await listTradeBudgetUsages(executor, projectId))
    expect(usage).toMatchObject({ invoicedCents: grossCents, paidCents })
  })
})
