import { getPhaseStatus } from "@/domain/schedule/phase-status"

test.each([
  ["planned before its start", "2027-03-09", 0, "planned"],
  ["running on its first day", "2027-03-10", 0, "running"],
  ["running when work began early", "2027-03-09", 10, "running"],
  ["not yet late on its last day", "2027-03-20", 99, "running"],
  ["late on the day after its end", "2027-03-21", 99, "late"],
  ["done at 100%, even after its end", "2027-03-21", 100, "done"],
])("a phase is %s", (_description, today, percentDone, expectedStatus) => {
  expect(getPhaseStatus({ start: "2027-03-10", end: "2027-03-20", percentDone }, today)).toBe(
    expectedStatus,
  )
})
