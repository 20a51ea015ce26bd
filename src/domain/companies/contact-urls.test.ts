import { buildEmailUrl, buildPhoneUrl } from "@/domain/companies/contact-urls"

test.each([
  ["089 / 123 45-67", "tel:0891234567"],
  ["+49 (0) 89 1234567", "tel:+49891234567"],
  ["(0)89 1234567", "tel:0891234567"],
  ["\u202A+1 (303) 555-0100\u202C", "tel:+13035550100"],
])("dials %p as %s", (phone, expectedUrl) => {
  expect(buildPhoneUrl(phone)).toBe(expectedUrl)
})

test("builds a mailto URL", () => {
  expect(buildEmailUrl("eva.huber@example.com")).toBe("mailto:eva.huber@example.com")
})

test("an address cannot add headers to the e-mail", () => {
  expect(buildEmailUrl("eva@example.com?subject=x")).toBe("mailto:eva@example.com%3Fsubject%3Dx")
})
