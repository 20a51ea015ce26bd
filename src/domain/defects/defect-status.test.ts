import { isDefectOverdue, listAllowedActions } from "@/domain/defects/defect-status"

test.each([
  ["open", ["start", "mark_fixed"]],
  ["in_progress", ["mark_fixed"]],
  ["fixed", ["reopen", "accept"]],
  ["accepted", ["reopen"]],
] as const)("status %s allows the actions %j", (status, expectedActions) => {
  expect(listAllowedActions(status)).toEqual(expectedActions)
})

test.each([
  ["open", "2027-03-14", true],
  ["in_progress", "2027-03-14", true],
  ["open", "2027-03-15", false],
  ["open", null, false],
  ["fixed", "2027-03-14", false],
  ["accepted", "2027-03-14", false],
] as const)(
  "on 2027-03-15, status %s with deadline %s is overdue: %s",
  (status, deadline, expected) => {
    expect(isDefectOverdue({ status, deadline }, "2027-03-15")).toBe(expected)
  },
)
