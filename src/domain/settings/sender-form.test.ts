import { buildSenderFormValues, senderFormSchema } from "@/domain/settings/sender-form"

const EMPTY_VALUES = buildSenderFormValues(null)

test("an empty form removes the sender", () => {
  expect(senderFormSchema.parse({ ...EMPTY_VALUES, name: "  " })).toBeNull()
})

test("a single field is enough for a sender", () => {
  expect(senderFormSchema.parse({ ...EMPTY_VALUES, name: " Eva Roth " })).toEqual({
    name: "Eva Roth",
    companyName: null,
    address: null,
    phone: null,
    email: null,
  })
})

test("an incomplete e-mail address is refused", () => {
  const result = senderFormSchema.safeParse({ ...EMPTY_VALUES, email: "eva" })

  expect(result.error?.issues).toMatchObject([
    { path: ["email"], message: "common.errors.emailInvalid" },
  ])
})
