import { restoreDraftValues } from "@/domain/drafts"
import type { Draft } from "@/domain/entities/draft"

function createDraft(overrides: Partial<Draft>): Draft {
  return {
    key: "key",
    formName: "invoice",
    projectId: "project",
    recordId: "record",
    baseValues: {},
    editedValues: {},
    removedAttachmentIds: [],
    ...overrides,
  }
}

test("a field that was saved after the draft was started keeps its saved value", () => {
  const draft = createDraft({
    baseValues: { note: "", paidAmount: "" },
    editedValues: { note: "Checked", paidAmount: "" },
  })

  expect(restoreDraftValues({ note: "", paidAmount: "500.00" }, draft).values).toEqual({
    note: "Checked",
    paidAmount: "500.00",
  })
})

test("edited rows do not replace rows that were saved later", () => {
  const draft = createDraft({ baseValues: { payments: [] }, editedValues: { payments: ["300"] } })

  expect(restoreDraftValues({ payments: ["500.00"] }, draft).values).toEqual({
    payments: ["500.00"],
  })
})

test("an edited amount survives a change of the decimal separator", () => {
  const draft = createDraft({ baseValues: { net: "100,00" }, editedValues: { net: "250" } })

  expect(restoreDraftValues({ net: "100.00" }, draft).values).toEqual({ net: "250" })
})

test("edited rows survive a change of the decimal separator", () => {
  const draft = createDraft({
    baseValues: { lines: [{ amount: "-1000.00", vatRate: "8.1" }] },
    editedValues: { lines: [{ amount: "-1081.00", vatRate: "8.1" }] },
  })

  expect(
    restoreDraftValues({ lines: [{ amount: "-1000,00", vatRate: "8,1" }] }, draft).values,
  ).toEqual({
    lines: [{ amount: "-1081.00", vatRate: "8.1" }],
  })
})

test.each([
  ["renamed", { companyId: "huber", companyName: "Huber & Sohn" }],
  ["deleted", { companyId: null, companyName: "Huber" }],
])("an edited row survives when its company is %s", (_change, savedCompany) => {
  const row = { companyId: "huber", companyName: "Huber", workerCount: "3" }
  const draft = createDraft({
    baseValues: { attendances: [row] },
    editedValues: { attendances: [{ ...row, workerCount: "7" }] },
  })

  const { values } = restoreDraftValues({ attendances: [{ ...row, ...savedCompany }] }, draft)

  expect(values.attendances).toMatchObject([{ workerCount: "7" }])
})

test("the draft of a new record keeps yesterday's default date", () => {
  const draft = createDraft({
    recordId: null,
    baseValues: { date: "2027-03-14", workDone: "" },
    editedValues: { date: "2027-03-14", workDone: "Screed" },
  })

  expect(restoreDraftValues({ date: "2027-03-15", workDone: "" }, draft).values.date).toBe(
    "2027-03-14",
  )
})

test("a field that the draft lacks gets its default", () => {
  const draft = createDraft({ recordId: null, editedValues: { title: "Crack" } })

  expect(restoreDraftValues({ title: "", floor: "1" }, draft).values).toEqual({
    title: "Crack",
    floor: "1",
  })
})

test("a corrected row is merged with a row that was saved later", () => {
  const draft = createDraft({
    baseValues: { payments: ["100.00"] },
    editedValues: { payments: ["95"] },
  })

  expect(restoreDraftValues({ payments: ["100.00", "500.00"] }, draft)).toEqual({
    values: { payments: ["95", "500.00"] },
    hasConflicts: true,
  })
})

test("an edit that conflicts with a later save is reported", () => {
  const draft = createDraft({ baseValues: { payments: [""] }, editedValues: { payments: ["300"] } })

  expect(restoreDraftValues({ payments: ["500.00"] }, draft).hasConflicts).toBe(true)
})
