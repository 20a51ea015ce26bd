import { screen, within } from "@testing-library/react-native"

import { expectAmount, renderFinancesTab, startNewRecord } from "@test/finances/finance-actions"
import { fillField, pressButton, selectTab } from "@test/user-actions"

test("net 1,000.00 at the default 19% shows a gross of 1,190.00 in the form and on the Overview", async () => {
  await renderFinancesTab()
  await startNewRecord("Invoice")
  await fillField("Invoice number", "R-1")
  await fillField("Net amount", "1,000.00")

  await expectAmount("Gross", "€1,190.00")

  await pressButton("Save")
  await selectTab("Overview")

  const headline = await screen.findByRole("button", { name: "Gross total" })
  expect(await within(headline).findByText("€1,190.00")).toBeOnTheScreen()
})
