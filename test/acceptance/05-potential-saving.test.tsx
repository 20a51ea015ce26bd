import { expectAmount, renderFinancesTab, startNewRecord } from "@test/finances/finance-actions"
import { fillField, pickDate, pressButton, selectTab } from "@test/user-actions"

test("2% discount on an unpaid 500.00 gross with a deadline tomorrow is a potential saving of 10.00", async () => {
  const adapters = await renderFinancesTab()
  await startNewRecord("Invoice")
  await fillField("Invoice number", "R-1")
  await pressButton("Enter from gross")
  await fillField("Gross amount", "500.00")
  await fillField("Discount", "2")
  await pickDate(adapters, "Discount deadline", "2027-03-16")

  await pressButton("Save")
  await selectTab("Overview")

  await expectAmount("Potential saving", "€10.00")
})
