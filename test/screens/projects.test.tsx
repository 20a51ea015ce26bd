import { fireEvent, screen, waitFor } from "@testing-library/react-native"

import { createTestContext } from "@test/create-test-context"
import { createDefectFixture } from "@test/fixtures/defect-fixture"
import { createInvoiceFixture } from "@test/fixtures/finance-fixtures"
import { createProjectFixture } from "@test/fixtures/project-fixture"
import { renderApp } from "@test/render-app"
import {
  fillField,
  openProjectTab,
  pressButton,
  searchAllProjects,
  selectOption,
  selectTab,
} from "@test/user-actions"

async function startNewProject(name: string) {
  const adapters = await renderApp()
  await pressButton("Create project")
  await fillField("Project name", name)
  return adapters
}

async function createDeviceWithInvoiceDueToday() {
  const context = await createTestContext()
  await createInvoiceFixture(context, await createProjectFixture(context), {
    dueDate: "2027-03-15",
  })
  return context.adapters
}

describe("project form", () => {
  test("saving a new project opens its Overview", async () => {
    await startNewProject("Kita Nord")

    await pressButton("Save")

    expect(await screen.findByRole("heading", { name: "Kita Nord" })).toBeOnTheScreen()
    expect(screen.getByRole("tab", { name: "Overview" })).toBeSelected()
  })

  test("an invalid field gets a message and the form keeps its text", async () => {
    await startNewProject("Kita Nord")
    await fillField("Default VAT rate", "120")

    await pressButton("Save")

    expect(await screen.findByText("Enter a VAT rate between 0 and 100%.")).toBeOnTheScreen()
    expect(screen.getByLabelText("Project name")).toHaveDisplayValue("Kita Nord")
  })

  test("an invalid field gets its message when it loses the focus", async () => {
    await startNewProject("Kita Nord")
    await fillField("Default VAT rate", "120")

    await fireEvent(screen.getByLabelText("Default VAT rate"), "blur")

    expect(await screen.findByText("Enter a VAT rate between 0 and 100%.")).toBeOnTheScreen()
  })

  test("a text past its limit gets a message at once", async () => {
    await startNewProject("Kita Nord")

    await fillField("Site address", "x".repeat(20_001))

    expect(await screen.findByText("Shorten this to 20,000 characters or fewer.")).toBeOnTheScreen()
  })

  test("a double tap on Save writes one project", async () => {
    const adapters = await startNewProject("Kita Nord")
    const saveButton = screen.getByRole("button", { name: "Save" })

    await fireEvent.press(saveButton)
    await fireEvent.press(saveButton)
    await screen.findByRole("tab", { name: "Overview" })

    expect(adapters.sqlDriver.selectRows("SELECT name FROM projects")).toEqual([["Kita Nord"]])
  })
})

describe("project list", () => {
  test("a status filter hides the other projects", async () => {
    const context = await createTestContext()
    await createProjectFixture(context)
    await createProjectFixture(context, { name: "Kita Nord", status: "paused" })
    await renderApp(context.adapters)

    await selectOption("Paused")

    expect(await screen.findByRole("button", { name: "Kita Nord" })).toBeOnTheScreen()
    expect(screen.queryByRole("button", { name: "Haus Lindenweg" })).not.toBeOnTheScreen()
  })

  test("a card counts only its own open and started defects", async () => {
    const context = await createTestContext()
    const projectId = await createProjectFixture(context)
    for (const status of ["open", "in_progress", "fixed", "accepted"] as const) {
      await createDefectFixture(context, projectId, { status })
    }
    await createDefectFixture(context, await createProjectFixture(context, { name: "Kita Nord" }))

    await renderApp(context.adapters)

    expect(await screen.findByRole("button", { name: "Haus Lindenweg" })).toHaveAccessibilityValue({
      text: /Open defects 2/,
    })
  })

  test("an invoice turns overdue while the app stays open past midnight", async () => {
    const adapters = await createDeviceWithInvoiceDueToday()
    adapters.clock.setCurrentTime(new Date(2027, 2, 15, 23, 59, 59, 900))
    await renderApp(adapters)
    expect(await screen.findByRole("button", { name: "Haus Lindenweg" })).not.toHaveTextContent(
      /overdue/,
    )

    adapters.clock.advanceTime(100)

    expect(await screen.findByText("1 invoice overdue")).toBeOnTheScreen()
  })

  test("an invoice turns overdue on return to the foreground on the next day", async () => {
    const adapters = await renderApp(await createDeviceWithInvoiceDueToday())

    adapters.appLifecycle.setState("background")
    adapters.clock.setCurrentDate("2027-03-16")
    adapters.appLifecycle.setState("active")

    expect(await screen.findByText("1 invoice overdue")).toBeOnTheScreen()
  })
})

test("Overview shows the planned end date", async () => {
  const context = await createTestContext()
  await createProjectFixture(context, { plannedEndDate: "2027-11-30" })
  await renderApp(context.adapters)

  await pressButton("Haus Lindenweg")

  expect(await screen.findByText("Nov 30, 2027")).toBeOnTheScreen()
})

test("a tab keeps its filter while another tab is selected", async () => {
  await renderApp(await createDeviceWithInvoiceDueToday())
  await openProjectTab("Finances")
  await selectOption("Paid")

  await selectTab("Diary")
  await selectTab("Finances")

  expect(screen.getByRole("radio", { name: "Paid" })).toBeChecked()
})

test("Search starts empty on a second visit", async () => {
  await renderApp()
  await searchAllProjects("screed")

  await pressButton("Back")
  await pressButton("Search all projects")

  expect(await screen.findByRole("searchbox")).toHaveDisplayValue("")
})

test("a search result opens its list at a row beyond the first pages", async () => {
  const context = await createTestContext()
  const projectId = await createProjectFixture(context)
  await createDefectFixture(context, projectId, { title: "Loose socket" })
  for (let index = 0; index < 100; index++) await createDefectFixture(context, projectId)
  await renderApp(context.adapters)

  await searchAllProjects("socket")
  await pressButton("#1 Loose socket, Haus Lindenweg")

  await waitFor(() => expect(screen.getByTestId("target-row")).toHaveTextContent(/Loose socket/))
})

describe("deleting a project", () => {
  beforeEach(async () => {
    await renderApp(await createDeviceWithInvoiceDueToday())
    await pressButton("Haus Lindenweg")
    await pressButton("Project actions")
    await pressButton("Delete project")
  })

  test("the dialog names what is deleted with it", async () => {
    expect(await screen.findByText(/deleted too: 1 invoice\./)).toBeOnTheScreen()
  })

  test("another name does not confirm it", async () => {
    await fillField("Confirmation", "Haus")

    expect(screen.getByRole("button", { name: "Delete" })).toBeDisabled()
  })
})
