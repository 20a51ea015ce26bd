import {
  buildNewProjectInput,
  buildProjectFormValues,
  createProjectFormSchema,
} from "@/domain/projects/project-form"

test("an invalid VAT rate does not hide an end before the start", () => {
  const result = createProjectFormSchema("en-US").safeParse({
    ...buildProjectFormValues(buildNewProjectInput("EUR", undefined), "en-US"),
    name: "Kita Nord",
    startDate: "2027-03-15",
    plannedEndDate: "2027-03-14",
    defaultVatRate: "101",
  })

  expect(result.error?.issues.map(({ message }) => message)).toEqual([
    "common.errors.vatRateRange",
    "projects.errors.endBeforeStart",
  ])
})
