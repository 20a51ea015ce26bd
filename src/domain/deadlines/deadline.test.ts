import { getDeadlinePeriod } from "@/domain/deadlines/deadline"

test.each([
  ["2027-03-16", "overdue"],
  ["2027-03-17", "today"],
  ["2027-03-21", "thisWeek"],
  ["2027-03-22", "later"],
])("on Wednesday 2027-03-17, a deadline on %s is in the period %s", (date, expectedPeriod) => {
  expect(getDeadlinePeriod(date, "2027-03-17")).toBe(expectedPeriod)
})
