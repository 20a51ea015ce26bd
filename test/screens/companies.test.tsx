import { screen } from "@testing-library/react-native"

import { createTestContext, type TestContext } from "@test/create-test-context"
import {
  createCompanyFixture,
  createContactFixture,
  createTradeFixture,
} from "@test/fixtures/company-fixtures"
import { createDefectFixture } from "@test/fixtures/defect-fixture"
import { createInvoiceFixture } from "@test/fixtures/finance-fixtures"
import { createProjectFixture } from "@test/fixtures/project-fixture"
import { renderApp } from "@test/render-app"
import { fillField, openProjectTab, pressButton, selectOption } from "@test/user-actions"

let context: TestContext
let projectId: string

beforeEach(async () => {
  context = await createTestContext()
  projectId = await createProjectFixture(context)
})

async function openCompaniesTab() {
  await renderApp(context.adapters)
  await openProjectTab("Companies")
}

describe("companies", () => {
  test("a new company is listed under a trade created in its picker", async () => {
    await openCompaniesTab()

    await pressButton("Add company")
    await fillField("Company name", "Dach Berger")
    await pressButton("Trade")
    await fillField("Search or create", "Roofing")
    await pressButton("Create “Roofing”")
    await pressButton("Save")
    await screen.findByRole("heading", { name: "Dach Berger" })
    await pressButton("Back")

    expect(await screen.findByRole("heading", { name: "Roofing" })).toBeOnTheScreen()
    expect(screen.getByRole("button", { name: "Dach Berger" })).toBeOnTheScreen()
  })

  test("a picker refuses to create a name over 120 characters", async () => {
    await openCompaniesTab()

    await pressButton("Add company")
    await pressButton("Trade")
    await fillField("Search or create", "x".repeat(121))

    expect(await screen.findByText("Shorten this to 120 characters or fewer.")).toBeOnTheScreen()
    expect(screen.queryByRole("button", { name: /^Create/ })).toBeNull()
  })

  test("a draft whose trade was deleted saves without a trade", async () => {
    await createTradeFixture(context, projectId)
    await openCompaniesTab()
    await pressButton("Add company")
    await fillField("Company name", "Elektro Huber")
    await pressButton("Trade")
    await selectOption("Electrical")
    await pressButton("Back")
    await pressButton("Keep as draft")
    await pressButton("Trades and budgets")
    await pressButton("Electrical")
    await pressButton("Delete trade")
    await pressButton("Delete")
    await screen.findByText("No trades yet")
    await pressButton("Back")

    await pressButton("Add company")
    await pressButton("Save")

    expect(await screen.findByText("No trade")).toBeOnTheScreen()
  })

  test.each([
    ["Open amount", /^Elektro Huber, R-1/, /R-2/],
    ["Open defects", /Loose socket/, /Cracked screed/],
  ])("%s opens a list of only the company's records", async (label, ownRowName, otherRowName) => {
    const companyId = await createCompanyFixture(context, projectId)
    await createInvoiceFixture(context, projectId, { companyId, number: "R-1" })
    await createInvoiceFixture(context, projectId, { number: "R-2" })
    await createDefectFixture(context, projectId, { companyId, title: "Loose socket" })
    await createDefectFixture(context, projectId, { title: "Cracked screed" })
    await openCompaniesTab()
    await pressButton("Elektro Huber")

    await pressButton(label)

    expect(await screen.findByRole("button", { name: ownRowName })).toBeOnTheScreen()
    expect(screen.queryAllByRole("button", { name: otherRowName })).toHaveLength(0)
  })

  test("a deleted company leaves the list", async () => {
    await createCompanyFixture(context, projectId)
    await openCompaniesTab()

    await pressButton("Elektro Huber")
    await pressButton("Delete company")
    await pressButton("Delete")

    expect(await screen.findByText("No companies yet")).toBeOnTheScreen()
  })
})

describe("contacts", () => {
  let companyId: string

  beforeEach(async () => {
    companyId = await createCompanyFixture(context, projectId)
  })

  async function openNewContactForm() {
    await openCompaniesTab()
    await pressButton("Elektro Huber")
    await pressButton("Add contact")
  }

  test("a contact is called and e-mailed from the list", async () => {
    await createContactFixture(context, companyId, { phone: "0171 234", email: "eva@example.com" })
    await openCompaniesTab()

    await pressButton("Call Eva Huber")
    await pressButton("E-mail Eva Huber")

    expect(context.adapters.linkOpener.openedUrls).toEqual([
      "tel:0171234",
      "mailto:eva@example.com",
    ])
  })

  test("a device that cannot call shows the number", async () => {
    await createContactFixture(context, companyId, { phone: "0171 234" })
    context.adapters.linkOpener.isHandlerInstalled = false
    await openCompaniesTab()

    await pressButton("Call Eva Huber")

    expect(await screen.findByRole("status")).toHaveTextContent(/The number is 0171 234/)
  })

  test("a contact picked from the address book is saved", async () => {
    const contact = { name: "Jan Roth", role: null, phone: "0171 234", email: null }
    context.adapters.contactPicker.queueResult({ status: "picked", contact })
    await openNewContactForm()

    await pressButton("Pick from address book")
    await screen.findByDisplayValue("Jan Roth")
    await pressButton("Save")

    expect(await screen.findByRole("button", { name: "Jan Roth" })).toHaveTextContent(/0171 234/)
  })

  test("manual entry works after address-book access is denied", async () => {
    context.adapters.contactPicker.queueResult({ status: "denied" })
    await openNewContactForm()

    await pressButton("Pick from address book")
    await screen.findByText(/has no access to your contacts/)
    await fillField("Name", "Jan Roth")
    await pressButton("Save")

    expect(await screen.findByRole("button", { name: "Jan Roth" })).toBeOnTheScreen()
  })
})

describe("trades", () => {
  beforeEach(async () => {
    await createTradeFixture(context, projectId, { budgetCents: 1_000_000 })
    await openCompaniesTab()
    await pressButton("Trades and budgets")
  })

  test("a new trade's budget adds to the total", async () => {
    await pressButton("New trade")
    await fillField("Name", "Roofing")
    await fillField("Budget (gross)", "2500.50")
    await pressButton("Save")

    expect(await screen.findByText("€12,500.50")).toBeOnTheScreen()
  })

  test("a renamed trade keeps its budget", async () => {
    await pressButton("Electrical")
    await fillField("Name", "Wiring")
    await pressButton("Save")

    expect(await screen.findByRole("button", { name: "Wiring" })).toHaveTextContent(/€10,000.00/)
  })
})
