import { contactFormSchema, type ContactFormValues } from "@/domain/companies/contact-form"

function parseForm(overrides: Partial<ContactFormValues>) {
  return contactFormSchema.safeParse({
    name: "Eva Huber",
    role: "",
    phone: "",
    email: "",
    ...overrides,
  })
}

test("a contact needs only a name", () => {
  expect(parseForm({}).data).toEqual({ name: "Eva Huber", role: null, phone: null, email: null })
})

test("keeps a phone number as it was typed", () => {
  expect(parseForm({ phone: "+49 (0) 89 / 123-45" }).data?.phone).toBe("+49 (0) 89 / 123-45")
})

test.each(["ask the office", "12", "089 1234567, 0171 7654321"])(
  "rejects the phone number %p",
  (phone) => {
    expect(parseForm({ phone }).error?.issues).toMatchObject([
      { message: "companies.errors.phoneInvalid" },
    ])
  },
)

test("rejects an e-mail address without a domain", () => {
  expect(parseForm({ email: "eva" }).error?.issues).toMatchObject([
    { message: "common.errors.emailInvalid" },
  ])
})
