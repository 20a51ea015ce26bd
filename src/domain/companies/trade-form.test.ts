import { buildTradeFormValues, createTradeFormSchema } from "@/domain/companies/trade-form"

const schema = createTradeFormSchema("de-DE", ["Elektro"])

test("reads the budget in the locale's form", () => {
  expect(schema.parse({ name: "Dach", budget: "42.500,50" })).toEqual({
    name: "Dach",
    budgetCents: 4_250_050,
  })
})

test("an empty budget means no budget", () => {
  expect(schema.parse({ name: "Dach", budget: "" }).budgetCents).toBeNull()
})

test("rejects a negative budget", () => {
  expect(schema.safeParse({ name: "Dach", budget: "-5" }).error?.issues).toMatchObject([
    { path: ["budget"], message: "common.errors.amountNegative" },
  ])
})

test("rejects the name of another trade, ignoring case", () => {
  expect(schema.safeParse({ name: " elektro ", budget: "" }).error?.issues).toMatchObject([
    { path: ["name"], message: "trades.errors.nameTaken" },
  ])
})

test("a budget of zero stays a budget when the trade is edited", () => {
  const values = buildTradeFormValues(
    { id: "1", projectId: "2", name: "Dach", budgetCents: 0 },
    "de-DE",
  )
  expect(schema.parse(values).budgetCents).toBe(0)
})
