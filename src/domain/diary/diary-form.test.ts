import {
  buildDiaryFormValues,
  buildNewDiaryFormValues,
  copyLastEntryValues,
  createDiaryFormSchema,
  type DiaryFormValues,
} from "@/domain/diary/diary-form"

const NEW_VALUES = buildNewDiaryFormValues("2027-03-15", "")
const ATTENDANCES = [
  { companyId: "", companyName: "Elektro Huber", workerCount: "3" },
  { companyId: "", companyName: "Dach Meier", workerCount: "2" },
]
const schema = createDiaryFormSchema("en-GB")

function buildValues(overrides: Partial<DiaryFormValues>): DiaryFormValues {
  return { ...NEW_VALUES, workDone: "Formwork", ...overrides }
}

describe("the schema", () => {
  test.each([
    ["-4,5", -4.5],
    ["4.5", 4.5],
    ["0", 0],
    ["21 °C", 21],
    ["", null],
  ])("reads the temperature %j as %j", (temperatureC, expectedTemperatureC) => {
    expect(schema.parse(buildValues({ temperatureC })).temperatureC).toBe(expectedTemperatureC)
  })

  test.each<[Partial<DiaryFormValues>, string]>([
    [{ temperatureC: "61" }, "diary.errors.temperatureRange"],
    [{ temperatureC: "warm" }, "diary.errors.temperatureRange"],
    [{ workers: "2.5" }, "diary.errors.workerCount"],
    [{ workers: "-1" }, "diary.errors.workerCount"],
    [{ workers: "4", attendances: ATTENDANCES }, "diary.errors.workersBelowSum"],
    [{ workDone: "  " }, "diary.errors.workDoneRequired"],
  ])("rejects %j with %s", (overrides, expectedErrorKey) => {
    expect(schema.safeParse(buildValues(overrides)).error?.issues).toMatchObject([
      { message: expectedErrorKey },
    ])
  })

  test("sums the companies when the total is empty", () => {
    expect(schema.parse(buildValues({ attendances: ATTENDANCES })).workers).toBe(5)
  })

  test("keeps a total above the sum of the companies", () => {
    expect(schema.parse(buildValues({ workers: "7", attendances: ATTENDANCES })).workers).toBe(7)
  })
})

test("a saved entry yields the values that were typed", () => {
  const values = buildValues({ temperatureC: "-4,5", attendances: ATTENDANCES })

  expect(buildDiaryFormValues(schema.parse(values), "de-DE")).toEqual(values)
})

describe("copying the last entry", () => {
  const lastValues = buildValues({
    date: "2027-03-12",
    author: "Anna",
    weather: "Rain",
    temperatureC: "8",
    incidents: "Crane broke down",
    attendances: ATTENDANCES,
  })

  test("takes only the author, the workers and the work done", () => {
    expect(copyLastEntryValues(NEW_VALUES, lastValues)).toEqual({
      ...NEW_VALUES,
      author: "Anna",
      attendances: ATTENDANCES,
      workDone: "Formwork",
    })
  })

  test("overwrites nothing that was typed", () => {
    const values = buildValues({ author: "Tom", workers: "2", workDone: "Roof" })

    expect(copyLastEntryValues(values, lastValues)).toEqual(values)
  })
})
