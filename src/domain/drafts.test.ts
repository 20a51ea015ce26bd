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

  expect(restoreDraftValues({ note: "", paidAmount: "500.00" }, draft)).toEqual({
    note: "Checked",
    paidAmount: "500.00",
  })
})

test("edited rows do not replace rows that were saved later", () => {
  const draft = createDraft({ baseValues: { payments: [] }, editedValues: { payments: ["300"] } })

  expect(restoreDraftValues({ payments: ["500.00"] }, draft)).toEqual({ payments: ["500.00"] })
})

test("an edited amount survives a change of the decimal separator", () => {
  const draft = createDraft({ baseValues: { net: "100,00" }, editedValues: { net: "250" } })

  expect(restoreDraftValues({ net: "100.00" }, draft)).toEqual({ net: "250" })
})

test("edited rows survive a change of the decimal separator", () => {
  const draft = createDraft({
    baseValues: { lines: [{ amount: "-1000.00", vatRate: "8.1" }] },
    editedValues: { lines: [{ amount: "-1081.00", vatRate: "8.1" }] },
  })

  expect(restoreDraftValues({ lines: [{ amount: "-1000,00", vatRate: "8,1" }] }, draft)).toEqual({
    lines: [{ amount: "-1081.00", vatRate: "8.1" }],
  })
})

test("the draft of a new record keeps yesterday's default date", () => {
  const draft = createDraft({
    recordId: null,
    baseValues: { date: "2027-03-14", workDone: "" },
    editedValues: { date: "2027-03-14", workDone: "Screed" },
  })

  expect(restoreDraftValues({ date: "2027-03-15", workDone: "" }, draft).date).toBe("2027-03-14")
})

test("a field that the draft lacks gets its default", () => {
  const draft = createDraft({ recordId: null, editedValues: { title: "Crack" } })

  expect(restoreDraftValues({ title: "", floor: "1" }, draft)).toEqual({
    title: "Crack",
    floor: "1",
  })
})
