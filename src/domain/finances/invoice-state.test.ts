import { getInvoiceState, isDiscountAvailable } from "@/domain/finances/invoice-state"

const TODAY = "2027-03-15"

test.each([
  [0, "2027-03-14", "paid"],
  [1, "2027-03-14", "overdue"],
  [1, "2027-03-15", "open"],
  [1, null, "open"],
  [-1, "2027-03-14", "open"],
])("openCents %d with due date %s is %s", (openCents, dueDate, expectedState) => {
  expect(getInvoiceState({ openCents, dueDate }, TODAY)).toBe(expectedState)
})

describe("isDiscountAvailable", () => {
  const invoice = {
    openCents: 1,
    discountCents: 3570,
    discountTaken: false,
    discountDeadline: TODAY,
  }

  test("holds on the day of the deadline", () => {
    expect(isDiscountAvailable(invoice, TODAY)).toBe(true)
  })

  test.each([
    { discountDeadline: "2027-03-14" },
    { discountDeadline: null },
    { discountTaken: true },
    { discountCents: 0 },
    { openCents: 0 },
  ])("does not hold with %o", (overrides) => {
    expect(isDiscountAvailable({ ...invoice, ...overrides }, TODAY)).toBe(false)
  })
})
