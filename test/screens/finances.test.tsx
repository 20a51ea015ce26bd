import { act, screen } from "@testing-library/react-native"

import { createTestContext } from "@test/create-test-context"
import { expectAmount, renderFinancesTab, startNewRecord } from "@test/finances/finance-actions"
import { createTradeFixture } from "@test/fixtures/company-fixtures"
import { buildPaymentFixture, createInvoiceFixture } from "@test/fixtures/finance-fixtures"
import { createProjectFixture } from "@test/fixtures/project-fixture"
import { renderApp } from "@test/render-app"
import { fillField, pressButton, selectOption, selectTab } from "@test/user-actions"

describe("the Finances tab", () => {
  test("records the discounted payment in two taps", async () => {
    await renderFinancesTab({ discountBp: 300, discountDeadline: "2027-03-18" })
    await screen.findByText("Save €35.70 until Mar 18")

    await pressButton("Record payment: R-1001")
    await pressButton("Save")

    expect(await screen.findByText("€35.70 saved")).toBeOnTheScreen()
    expect(screen.getByRole("button", { name: "R-1001" })).toHaveTextContent(/Paid/)
  })

  test("calls an invoice settled when nothing was due", async () => {
    await renderFinancesTab({ deductionCents: 119_000, deductionReason: "Billed twice" })

    expect(await screen.findByRole("button", { name: "R-1001" })).toHaveTextContent(/Settled/)
  })

  test("warns that a late second payment loses the discount", async () => {
    await renderFinancesTab({
      discountBp: 300,
      discountDeadline: "2027-03-14",
      discountTaken: true,
      payments: [buildPaymentFixture(50_000)],
    })

    await pressButton("Record payment: R-1001")

    expect(await screen.findByRole("button", { name: "Save without discount" })).toBeOnTheScreen()
    await expectAmount("Open afterwards", "€0.00")
  })

  test("lists the invoices behind a figure of the Overview", async () => {
    await renderFinancesTab({ retentionCents: 5950 }, { number: "R-1002" })
    await selectTab("Overview")

    await pressButton("Retained")

    await expectAmount("Retained · 1 entry", "€59.50")
    expect(screen.queryByRole("button", { name: "R-1002" })).toBeNull()
  })

  test("shows an invoice as overdue on the day after its due date", async () => {
    const { clock, appLifecycle } = await renderFinancesTab({ dueDate: "2027-03-15" })
    await selectOption("Overdue")
    await screen.findByText("Nothing matches this filter")

    await act(() => appLifecycle.setState("background"))
    clock.setCurrentDate("2027-03-16")
    await act(() => appLifecycle.setState("active"))

    await expectAmount("Overdue · 1 entry", "€1,190.00")
  })
})

describe("a trade with a budget of 1,000.00 and an invoice of 1,190.00", () => {
  beforeEach(async () => {
    const context = await createTestContext()
    const projectId = await createProjectFixture(context)
    const tradeId = await createTradeFixture(context, projectId, { budgetCents: 100_000 })
    await createInvoiceFixture(context, projectId, { tradeId })
    await renderApp(context.adapters)
    await pressButton("Haus Lindenweg")
  })

  test("is marked as over budget on the Overview", async () => {
    await expectAmount("Over budget", "€190.00")
    expect(screen.getByRole("button", { name: "Electrical" })).toHaveTextContent(/€190.00 over/)
  })

  test("stops filtering the list once it is deleted", async () => {
    await pressButton("Electrical")
    await selectTab("Overview")
    await pressButton("Trades and budgets")
    await pressButton("Electrical")

    await pressButton("Delete trade")
    await pressButton("Delete")
    await screen.findByText("Deleted")
    await pressButton("Back")
    await selectTab("Finances")

    await expectAmount("Gross total · 1 entry", "€1,190.00")
  })
})

describe("an invoice", () => {
  test("that the Overview flags is recalculated in one tap", async () => {
    await renderFinancesTab(
      { kind: "progress", number: "A-1", netCents: 1_200_000 },
      { kind: "progress", number: "A-2", netCents: 1_500_000, cumulativeNetCents: 2_500_000 },
    )
    await selectTab("Overview")
    await pressButton("Show invoice")

    await pressButton("Recalculate")

    await expectAmount("Net", "€13,000.00")
  })

  test("is deleted after a question that names its payments and receipts", async () => {
    await renderFinancesTab({})
    await pressButton("R-1001")
    await pressButton("Delete invoice")
    await screen.findByText("Its payments and receipts are deleted with it.")

    await pressButton("Delete")

    expect(await screen.findByText("No invoices or costs yet")).toBeOnTheScreen()
  })
})

test("a receipt of 9.99 gross is saved as a cost with its photo", async () => {
  const { photoPicker, sqlDriver } = await renderFinancesTab()
  await startNewRecord("Cost")
  await fillField("Title", "Screws")
  await pressButton("Enter from gross")
  await fillField("Gross amount", "9.99")
  await expectAmount("VAT 19%", "€1.60")
  photoPicker.queuePhoto()
  await pressButton("Take photo")
  await screen.findByLabelText("Photo 1")

  await pressButton("Save")

  await expectAmount("Gross total · 1 entry", "€9.99")
  expect(sqlDriver.selectRows("SELECT owner_type, kind, draft_key FROM attachments")).toEqual([
    ["cost", "receipt", null],
  ])
})
