import { fireEvent, screen, waitFor } from "@testing-library/react-native"

import { createTestContext } from "@test/create-test-context"
import { createDefectFixture } from "@test/fixtures/defect-fixture"
import { createInvoiceFixture } from "@test/fixtures/finance-fixtures"
import { createProjectFixture } from "@test/fixtures/project-fixture"
import { renderApp, restartApp } from "@test/render-app"
import { fillField, pressButton, selectOption } from "@test/user-actions"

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

  test("a double tap on Save writes one project", async () => {
    const adapters = await startNewProject("Kita Nord")
    const saveButton = screen.getByRole("button", { name: "Save" })

    await fireEvent.press(saveButton)
    await fireEvent.press(saveButton)
    await screen.findByRole("tab", { name: "Overview" })

    expect(adapters.sqlDriver.selectRows("SELECT name FROM projects")).toEqual([["Kita Nord"]])
  })
})

describe("drafts", () => {
  test("typed text is offered again after process death", async () => {
    const adapters = await startNewProject("Kita Nord")
    await waitFor(() =>
      expect(adapters.sqlDriver.selectRows("SELECT 1 FROM drafts")).toHaveLength(1),
    )

    await restartApp(adapters)
    await pressButton("Create project")

    expect(await screen.findByLabelText("Project name")).toHaveDisplayValue("Kita Nord")
  })

  test("a failed save says so and keeps the draft", async () => {
    const adapters = await startNewProject("Kita Nord")
    adapters.sqlDriver.failNextStatement(/insert into "projects"/)

    await pressButton("Save")
    await screen.findByText(/^Could not save/)
    await restartApp(adapters)
    await pressButton("Create project")

    expect(await screen.findByLabelText("Project name")).toHaveDisplayValue("Kita Nord")
  })

  test("a saved form leaves no draft", async () => {
    await startNewProject("Kita Nord")
    await pressButton("Save")
    await screen.findByRole("tab", { name: "Overview" })

    await pressButton("Back")
    await pressButton("New project")

    expect(await screen.findByLabelText("Project name")).toHaveDisplayValue("")
  })

  test.each([
    ["Keep as draft", "Kita Nord"],
    ["Discard draft", ""],
  ])("after leaving with %j the form reopens with %j", async (choice, expectedName) => {
    await startNewProject("Kita Nord")

    await pressButton("Back")
    await pressButton(choice)
    await pressButton("Create project")

    expect(await screen.findByLabelText("Project name")).toHaveDisplayValue(expectedName)
  })

  test("the draft of an edit is not offered for a new project", async () => {
    const context = await createTestContext()
    await createProjectFixture(context)
    await renderApp(context.adapters)
    await pressButton("Haus Lindenweg")
    await pressButton("Project actions")
    await pressButton("Edit project")
    await fillField("Client", "Familie Berg")
    await pressButton("Back")
    await pressButton("Keep as draft")
    await screen.findByRole("tab", { name: "Overview" })

    await pressButton("Back")
    await pressButton("New project")

    expect(await screen.findByLabelText("Client")).toHaveDisplayValue("")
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
