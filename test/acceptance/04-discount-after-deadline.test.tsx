import { screen } from "@testing-library/react-native"

import { renderFinancesTab } from "@test/finances/finance-actions"
import { pressButton, toggleSwitch } from "@test/user-actions"

test("taking the discount a day after its deadline shows a warning and is not saved", async () => {
  const { sqlDriver } = await renderFinancesTab({ discountBp: 300, discountDeadline: "2027-03-14" })
  await pressButton("R-1001")
  await pressButton("Edit invoice")

  await toggleSwitch("Discount taken")

  expect(await screen.findByRole("alert")).toHaveTextContent(/The discount deadline has passed/)

  await pressButton("Save")

  expect(await screen.findByRole("button", { name: "Save without discount" })).toBeOnTheScreen()
  expect(sqlDriver.selectRows("SELECT discount_taken, paid_cents FROM invoices")).toEqual([[0, 0]])
})
