import { Buffer } from "node:buffer"

import fc from "fast-check"

import { deleteCompany } from "@/database/repositories/company-repository"
import { deleteDefect } from "@/database/repositories/defect-repository"
import { addCalendarDays } from "@/domain/calendar-date"
import { CURRENCIES } from "@/domain/currency"
import { DEFECT_STATUSES } from "@/domain/entities/defect"
import { MARKUP_COLORS, MARKUP_TOOLS } from "@/domain/entities/markup"
import { MAX_AMOUNT_CENTS } from "@/domain/limits"
import {
  createBackupBytes,
  createSecondDevice,
  exportProjectBytes,
  importBytes,
} from "@test/archive-actions"
import { createTestContext, type TestContext } from "@test/create-test-context"
import { readDataState } from "@test/data-state"
import { createDocumentFixture, createPhotoFixture } from "@test/fixtures/attachment-fixture"
import {
  createCompanyFixture,
  createContactFixture,
  createTradeFixture,
} from "@test/fixtures/company-fixtures"
import { createCompleteProjectFixture } from "@test/fixtures/complete-project-fixture"
import { createDefectFixture } from "@test/fixtures/defect-fixture"
import { createDiaryEntryFixture, signDiaryEntryFixture } from "@test/fixtures/diary-fixture"
import { createDrawingFixture, createPinFixture } from "@test/fixtures/drawing-fixture"
import { createCostItemFixture, createInvoiceFixture } from "@test/fixtures/finance-fixtures"
import { createProjectFixture } from "@test/fixtures/project-fixture"
import { createPhaseFixture } from "@test/fixtures/schedule-phase-fixture"

function generateList<Item>(item: fc.Arbitrary<Item>) {
  return fc.array(item, { maxLength: 3 })
}

const name = fc.oneof(
  fc.string({ unit: "grapheme", minLength: 1, maxLength: 12 }),
  fc.constantFrom('Haus 3/4: "Süd"', "../..\\CON", "<img src=x>", "=SUM(A1)", "ü".repeat(120)),
)
const longText = fc.oneof(name, fc.constantFrom("a\r\nb\t\u2028\\n", "x".repeat(20_000)))
const date = fc
  .integer({ min: -9999, max: 9999 })
  .map((dayCount) => addCalendarDays("2027-03-28", dayCount))
const cents = fc.integer({ min: 0, max: MAX_AMOUNT_CENTS })
const amount = { netCents: cents, vatBp: fc.nat(10_000) }
const fraction = fc.double({ min: 0, max: 1, noNaN: true })
const markupShape = fc.record({
  tool: fc.constantFrom(...MARKUP_TOOLS),
  color: fc.constantFrom(...MARKUP_COLORS),
  points: fc.array(fc.record({ x: fraction, y: fraction }), { minLength: 2 }),
})

const projectArbitrary = fc.record({
  project: fc.record({
    name,
    siteAddress: fc.option(longText),
    currency: fc.constantFrom(...CURRENCIES),
  }),
  trade: fc.record({ name, budgetCents: fc.option(cents) }),
  company: fc.record({ name, note: fc.option(longText) }),
  isCompanyDeleted: fc.boolean(),
  invoices: generateList(
    fc.record({
      ...amount,
      number: name,
      invoiceDate: date,
      discountBp: fc.nat(2000),
      discountDeadline: fc.option(date),
      furtherVatLines: generateList(fc.record(amount)),
      payments: generateList(
        fc.record({ date, amountCents: cents, isRetentionPayout: fc.constant(false) }),
      ),
    }),
  ),
  costItems: generateList(fc.record({ ...amount, title: name, date })),
  defects: generateList(
    fc.record({
      input: fc.record({
        title: name,
        deadline: fc.option(date),
        status: fc.constantFrom(...DEFECT_STATUSES),
      }),
      pin: fc.record({ xFraction: fraction, yFraction: fraction }),
      markup: generateList(markupShape),
      isDeleted: fc.boolean(),
    }),
  ),
  diaryEntries: generateList(
    fc.record({
      input: fc.record({ date, workDone: longText, temperatureC: fc.option(fraction) }),
      isSigned: fc.boolean(),
    }),
  ),
  phases: generateList(fc.record({ name, start: date, milestone: fc.boolean() })),
  documents: generateList(
    fc.record({
      fileName: fc
        .tuple(name, fc.constantFrom("", ".docx", ".PDF", ".json"))
        .map((parts) => parts.join("")),
      bytes: fc.uint8Array({ minLength: 1 }),
    }),
  ),
})
type GeneratedProject = typeof projectArbitrary extends fc.Arbitrary<infer Value> ? Value : never

/** Saves through the app's own repositories, so that derived columns are those of typed records. */
async function saveGeneratedProject(context: TestContext, generated: GeneratedProject) {
  const projectId = await createProjectFixture(context, generated.project)
  const tradeId = await createTradeFixture(context, projectId, generated.trade)
  const companyId = await createCompanyFixture(context, projectId, {
    ...generated.company,
    tradeId,
  })
  const contactId = await createContactFixture(context, companyId)
  const drawingId = await createDrawingFixture(context, projectId, {
    widthPixels: 40,
    heightPixels: 30,
  })

  for (const invoice of generated.invoices)
    await createInvoiceFixture(context, projectId, { ...invoice, companyId })
  for (const costItem of generated.costItems)
    await createCostItemFixture(context, projectId, costItem)
  for (const phase of generated.phases) await createPhaseFixture(context, projectId, phase)
  for (const document of generated.documents)
    await createDocumentFixture(context, projectId, document)
  for (const { input, pin, markup, isDeleted } of generated.defects) {
    const defectId = await createDefectFixture(context, projectId, {
      ...input,
      companyId,
      contactId,
    })
    await createPinFixture(context, { ...pin, defectId, drawingId })
    await createPhotoFixture(context, projectId, { ownerType: "defect", ownerId: defectId, markup })
    if (isDeleted) await context.runWrite((transaction) => deleteDefect(transaction, defectId))
  }
  for (const { input, isSigned } of generated.diaryEntries) {
    const attendances = [{ companyId, companyName: generated.company.name, workerCount: 2 }]
    const ownerId = await createDiaryEntryFixture(context, projectId, { ...input, attendances })
    await createPhotoFixture(context, projectId, { ownerType: "diary", ownerId })
    if (isSigned) await signDiaryEntryFixture(context, ownerId)
  }
  if (generated.isCompanyDeleted)
    await context.runWrite((transaction) => deleteCompany(transaction, companyId))
  return projectId
}

test("a generated project has equal rows and bytes after export and import", async () => {
  const property = fc.asyncProperty(projectArbitrary, async (generated) => {
    const source = await createTestContext()
    const target = await createSecondDevice()
    const projectId = await saveGeneratedProject(source, generated)

    await importBytes(target, await exportProjectBytes(source, projectId))

    expect(readDataState(target.adapters)).toEqual(readDataState(source.adapters))
  })

  await fc.assert(property, { seed: 4, numRuns: 25 })
})

test("a backup of two projects has equal rows and bytes after a restore", async () => {
  const source = await createTestContext()
  const target = await createSecondDevice()
  await createCompleteProjectFixture(source, "Haus A")
  await createCompleteProjectFixture(source, "Haus B")

  await importBytes(target, await createBackupBytes(source))

  expect(readDataState(target.adapters)).toEqual(readDataState(source.adapters))
})

async function repeatCreation(count: number, createRecord: () => Promise<unknown>) {
  for (let index = 0; index < count; index += 1) await createRecord()
}

test.each<[string, (context: TestContext, projectId: string) => Promise<unknown>]>([
  [
    "a file of several chunks",
    (context, projectId) =>
      createDocumentFixture(context, projectId, {
        bytes: Buffer.alloc(2.5 * 1024 ** 2, "1234567"),
      }),
  ],
  [
    "more files than one batch opens",
    (context, projectId) => repeatCreation(33, () => createDocumentFixture(context, projectId)),
  ],
  [
    "more rows than one statement inserts",
    (context, projectId) => repeatCreation(101, () => createPhaseFixture(context, projectId)),
  ],
])("a project with %s has equal rows and bytes after export and import", async (_, addRecords) => {
  const source = await createTestContext()
  const target = await createSecondDevice()
  const projectId = await createProjectFixture(source)
  await addRecords(source, projectId)

  await importBytes(target, await exportProjectBytes(source, projectId))

  expect(readDataState(target.adapters)).toEqual(readDataState(source.adapters))
})
