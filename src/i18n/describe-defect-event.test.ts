import type { DefectEvent } from "@/domain/entities/defect"
import { createI18n } from "@/i18n/create-i18n"
import { describeDefectEvent } from "@/i18n/describe-defect-event"
import { createFormatters } from "@/i18n/formatters"

const CREATION_EVENT: DefectEvent = {
  id: "event",
  defectId: "defect",
  sortIndex: 0,
  kind: "status",
  fromStatus: null,
  toStatus: "open",
  fromValue: null,
  toValue: null,
  comment: null,
  at: "2027-03-15T12:00:00.000Z",
}

test.each<[Partial<DefectEvent>, string]>([
  [{}, "Recorded"],
  [{ fromStatus: "fixed" }, "Reopened"],
  [{ kind: "deadline", toValue: "2027-04-01" }, "Deadline set to 1 Apr 2027"],
  [
    { kind: "deadline", fromValue: "2027-04-01", toValue: "2027-04-08" },
    "Deadline moved from 1 Apr 2027 to 8 Apr 2027",
  ],
  [{ kind: "company", fromValue: "Putz & Co" }, "No longer assigned to Putz & Co"],
  [{ kind: "notice" }, "Defect notice created"],
  [{ kind: "notice", toValue: "Huber" }, "Defect notice created for Huber"],
])("the event %j reads %j", (overrides, expectedText) => {
  const event = { ...CREATION_EVENT, ...overrides }

  expect(describeDefectEvent(event, createI18n("en").t, createFormatters("en-GB"))).toBe(
    expectedText,
  )
})
