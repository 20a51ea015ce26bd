import {
  buildPhaseFormValues,
  phaseFormSchema,
  type PhaseFormValues,
} from "@/domain/schedule/phase-form"

function parseForm(overrides: Partial<PhaseFormValues>) {
  return phaseFormSchema.safeParse({
    ...buildPhaseFormValues(null, "2027-03-15"),
    name: "Roof",
    ...overrides,
  })
}

test("a new phase needs only a name", () => {
  expect(parseForm({}).data).toEqual({
    name: "Roof",
    tradeId: null,
    companyId: null,
    milestone: false,
    start: "2027-03-15",
    end: "2027-03-15",
    percentDone: 0,
  })
})

test("rejects a blank name", () => {
  expect(parseForm({ name: " " }).error?.issues).toMatchObject([
    { path: ["name"], message: "schedule.errors.nameRequired" },
  ])
})

test("rejects an end before the start", () => {
  expect(parseForm({ end: "2027-03-14" }).error?.issues).toMatchObject([
    { path: ["end"], message: "schedule.errors.endBeforeStart" },
  ])
})

test("reports every invalid field at once", () => {
  const { error } = parseForm({ name: "", end: "2027-03-14", percentDone: "101" })
  expect(error?.issues.map((issue) => issue.path[0])).toEqual(["name", "end", "percentDone"])
})

test.each([
  ["0", 0],
  ["100", 100],
  [" 40 % ", 40],
])("reads %p as %d percent done", (percentDone, expectedPercent) => {
  expect(parseForm({ percentDone }).data?.percentDone).toBe(expectedPercent)
})

test.each(["101", "-1", "12.5", "1e1", "half"])("rejects %p as percent done", (percentDone) => {
  expect(parseForm({ percentDone }).error?.issues).toMatchObject([
    { path: ["percentDone"], message: "schedule.errors.percentDoneRange" },
  ])
})

test("a milestone ignores its hidden end and percent fields", () => {
  const { data } = parseForm({
    milestone: true,
    start: "2027-06-01",
    end: "2027-03-15",
    percentDone: "250",
  })
  expect(data).toMatchObject({ start: "2027-06-01", end: "2027-06-01", percentDone: 0 })
})

test("a reached milestone is 100 percent done", () => {
  expect(parseForm({ milestone: true, isReached: true }).data?.percentDone).toBe(100)
})
