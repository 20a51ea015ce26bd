import {
  buildNewDefectFormValues,
  buildNextDefectFormValues,
  defectFormSchema,
} from "@/domain/defects/defect-form"

test.each([
  ["   ", "defects.errors.titleRequired"],
  ["x".repeat(121), "common.errors.nameTooLong"],
])("the title %j is refused with %s", (title, expectedMessage) => {
  const result = defectFormSchema.safeParse({ ...buildNewDefectFormValues(null), title })

  expect(result.error?.issues).toMatchObject([{ path: ["title"], message: expectedMessage }])
})

test("the next defect keeps the location, the assignment and the deadline only", () => {
  const keptValues = {
    location: "Kitchen",
    tradeId: "trade",
    companyId: "company",
    contactId: "contact",
    deadline: "2027-04-01",
  }
  const pin = { drawingId: "drawing", xFraction: 0.5, yFraction: 0.5 }

  const nextValues = buildNextDefectFormValues({
    ...keptValues,
    title: "Crack",
    description: "2 mm",
    pin,
  })

  expect(nextValues).toEqual({ ...keptValues, title: "", description: "", pin: null })
})
