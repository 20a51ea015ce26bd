import { expectAmount, renderFinancesTab } from "@test/finances/finance-actions"
import { pressButton, selectTab, toggleSwitch } from "@test/user-actions"

test("paying today with 3% discount taken realizes 35.70 and leaves nothing open", async () => {
  await renderFinancesTab({ discountBp: 300, discountDeadline: "2027-03-25" })
  await pressButton("R-1001")
  await pressButton("Edit invoice")

  await toggleSwitch("Discount taken")
  await pressButton("Save")
  await expectAmount("Mar 15, 2027", "€1,154.30")
  await pressButton("Back")
  await selectTab("Overview")

  await expectAmount("Realized saving", "€35.70")
  await expectAmount("Open items", "€0.00")
})
