import { fireEvent, screen, waitFor } from "@testing-library/react-native"

import { createTestContext } from "@test/create-test-context"
import { expectAmount, renderFinancesTab, startNewRecord } from "@test/finances/finance-actions"
import { createCompanyFixture, createTradeFixture } from "@test/fixtures/company-fixtures"
import { buildPaymentFixture } from "@test/fixtures/finance-fixtures"
import { createProjectFixture } from "@test/fixtures/project-fixture"
import { renderApp } from "@test/render-app"
import {
  fillField,
  openProjectTab,
  pressButton,
  selectOption,
  toggleSwitch,
} from "@test/user-actions"

test("the form warns of a repeated number and still saves", async () => {
  await renderFinancesTab({})
  await startNewRecord("Invoice")
  await fillField("Invoice number", "R-1001")
  await fillField("Net amount", "100")
  await screen.findByText(/invoice with this number already exists, dated Mar 1, 2027/)

  await pressButton("Save")

  await expectAmount("Gross total · 2 entries", "€1,309.00")
})

test("the form asks for the discount's details only once a percent is entered", async () => {
  await renderFinancesTab()
  await startNewRecord("Invoice")
  await fillField("Net amount", "100")
  expect(screen.queryByText(/^Discount (deadline|recipient|taken)$/)).toBeNull()

  await fillField("Discount", "3")

  expect(screen.getAllByText(/^Discount (deadline|recipient|taken)$/)).toHaveLength(3)
})

test("the form saves a late payment without the discount", async () => {
  await renderFinancesTab({ discountBp: 300, discountDeadline: "2027-03-14" })
  await pressButton("R-1001")
  await pressButton("Edit invoice")
  await toggleSwitch("Discount taken")
  await pressButton("Save")

  await pressButton("Save without discount")

  expect(await screen.findByText("€35.70 open")).toBeOnTheScreen()
})

test("the form clears a rule's error when another field fixes it", async () => {
  await renderFinancesTab({ retentionCents: 5950 })
  await pressButton("R-1001")
  await pressButton("Edit invoice")
  await fillField("Net amount", "10")
  await pressButton("Save")
  await screen.findByText(/exceed the gross/)

  await fillField("Net amount", "100")

  await expectAmount("Amount due", "€59.50")
  expect(screen.queryByText(/exceed the gross/)).toBeNull()
})

test("the form removes the first of two payments", async () => {
  await renderFinancesTab({
    payments: [buildPaymentFixture(50_000), buildPaymentFixture(19_000)],
  })
  await pressButton("R-1001")
  await pressButton("Edit invoice")

  await pressButton("Remove Payment")
  await pressButton("Save")

  expect(await screen.findByText("€1,000.00 open")).toBeOnTheScreen()
})

test("the form links a credit note to an invoice", async () => {
  await renderFinancesTab({})
  await startNewRecord("Invoice")
  await fillField("Invoice number", "G-1")
  await fillField("Net amount", "100")
  await pressButton("Type")
  await selectOption("Credit note")
  await pressButton("Credited invoice")
  await selectOption(/R-1001/)

  await pressButton("Save")

  expect(await screen.findByText("€1,071.00 open")).toBeOnTheScreen()
})

test("the unlinked cancellation of a paid progress invoice corrects its series", async () => {
  await renderFinancesTab({ kind: "progress", payments: [buildPaymentFixture(119_000)] })
  await startNewRecord("Invoice")
  await pressButton("Type")
  await selectOption("Credit note")
  await pressButton("Credited invoice")
  await selectOption(/R-1001/)
  await fillField("Net amount", "1000")

  await pressButton("Remove link")

  expect(
    await screen.findByRole("switch", { name: "Corrects the progress invoices" }),
  ).toBeChecked()
})

async function enterNegativeDifference() {
  await renderFinancesTab({ kind: "progress" })
  await startNewRecord("Invoice")
  await fillField("Invoice number", "S-1")
  await pressButton("Type")
  await selectOption("Final invoice")
  await toggleSwitch("Cumulative billing")
  await fillField("Cumulative net", "800")
  await expectAmount("Net of this invoice", "-€200.00")
}

test("an error disappears when another field resolves it", async () => {
  await enterNegativeDifference()
  await fireEvent(screen.getByLabelText("Cumulative net"), "blur")
  await screen.findByText(/does not fit this type/)

  await pressButton("Make it a credit note")

  await waitFor(() => expect(screen.queryByText(/does not fit this type/)).toBeNull())
})

test("a new cost is shown although the filter would hide it", async () => {
  await renderFinancesTab()
  await selectOption("Overdue")
  await startNewRecord("Cost")
  await fillField("Title", "Skip hire")
  await fillField("Net amount", "300")

  await pressButton("Save")

  expect(await screen.findByTestId("target-row")).toHaveTextContent(/Skip hire/)
})

test("the form offers a credit note for a negative cumulative difference", async () => {
  await enterNegativeDifference()

  await pressButton("Make it a credit note")
  await pressButton("Save")

  await expectAmount("Gross total · 2 entries", "€952.00")
})

test("the form takes back the payment that the discount switch filled in", async () => {
  await renderFinancesTab({ discountBp: 300, discountDeadline: "2027-03-18" })
  await pressButton("R-1001")
  await pressButton("Edit invoice")
  await toggleSwitch("Discount taken")
  await screen.findByDisplayValue("1154.30")

  await toggleSwitch("Discount taken")

  expect(screen.getByLabelText("Paid amount")).toHaveDisplayValue("")
})

test("the form lowers the filled-in payment when a retention is added", async () => {
  await renderFinancesTab({ discountBp: 300, discountDeadline: "2027-03-18" })
  await pressButton("R-1001")
  await pressButton("Edit invoice")
  await toggleSwitch("Discount taken")

  await pressButton("Add retention")
  await fillField("Percent of gross", "5")

  expect(screen.getByLabelText("Paid amount")).toHaveDisplayValue("1094.80")
})

test("the form gives a company the trade of its first invoice, so that the next joins its series", async () => {
  const context = await createTestContext()
  const projectId = await createProjectFixture(context)
  await createCompanyFixture(context, projectId, { name: "Bau Berger" })
  const tradeId = await createTradeFixture(context, projectId)
  await renderApp(context.adapters)
  await openProjectTab("Finances")
  await pressButton("Add invoice")
  await pressButton("Company")
  await selectOption("Bau Berger")
  await pressButton("Trade")
  await selectOption("Electrical")
  await fillField("Invoice number", "A-1")
  await fillField("Net amount", "100")

  await pressButton("Save")

  await screen.findByRole("button", { name: "Bau Berger, A-1" })
  expect(context.adapters.sqlDriver.selectRows("SELECT trade_id FROM companies")).toEqual([
    [tradeId],
  ])
})
