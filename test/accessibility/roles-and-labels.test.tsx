import { fireEvent, render, screen } from "@testing-library/react-native"
import { Pressable, TextInput } from "react-native"

import { listInaccessibleControls } from "@test/accessibility/inaccessible-controls"
import { createTestContext } from "@test/create-test-context"
import { createDocumentFixture } from "@test/fixtures/attachment-fixture"
import { createCompleteProjectFixture } from "@test/fixtures/complete-project-fixture"
import { createDiaryEntryFixture } from "@test/fixtures/diary-fixture"
import { renderApp } from "@test/render-app"
import { pressButton, searchAllProjects, selectTab } from "@test/user-actions"

type Name = string | RegExp

async function renderAppWithData() {
  const context = await createTestContext()
  const projectId = await createCompleteProjectFixture(context)
  await createDiaryEntryFixture(context, projectId, { date: "2027-03-12", workDone: "Formwork" })
  await createDocumentFixture(context, projectId, { fileName: "Contract.pdf" })
  await renderApp(context.adapters)
}

/** `expectedLabel` belongs to an element that appears once the screen's data has loaded. */
async function expectAccessibleScreen(expectedLabel: Name) {
  await screen.findAllByLabelText(expectedLabel)
  expect(listInaccessibleControls()).toEqual([])
}

async function expectAccessibleAfterPress(buttonName: Name, expectedLabel: Name) {
  await pressButton(buttonName)
  await expectAccessibleScreen(expectedLabel)
}

async function expectAccessibleForm(buttonName: Name) {
  await expectAccessibleAfterPress(buttonName, "Save")
  await pressButton("Back")
}

async function expectAccessibleSheet(buttonName: Name, expectedLabel: Name) {
  await expectAccessibleAfterPress(buttonName, expectedLabel)
  await pressButton("Close")
}

async function expectAccessibleTab(tabName: string, expectedLabel: Name) {
  await selectTab(tabName)
  await expectAccessibleScreen(expectedLabel)
}

async function layOutDrawingCanvas() {
  await fireEvent(await screen.findByTestId("drawing-canvas"), "layout", {
    nativeEvent: { layout: { width: 400, height: 300 } },
  })
}

test.each([
  ["a button without a role", () => <Pressable aria-label="Save" />],
  ["a button without a name", () => <Pressable role="button" />],
  ["an input without a label", () => <TextInput />],
])("the check reports %s", async (_fault, Control) => {
  await render(<Control />)

  expect(listInaccessibleControls()).toHaveLength(1)
})

describe("every control has a role and a name", () => {
  beforeEach(renderAppWithData)

  test("in the project list, search and deadlines", async () => {
    await expectAccessibleScreen("Haus Lindenweg")
    await expectAccessibleForm("New project")
    await searchAllProjects("screed")
    await expectAccessibleScreen(/Cracked screed/)
    await pressButton("Back")
    await expectAccessibleAfterPress("Open menu", "Deadlines")
    await expectAccessibleAfterPress("Deadlines", /Cracked screed/)
  })

  test("in the settings", async () => {
    await expectAccessibleAfterPress("Settings", "Biometric lock")
    await expectAccessibleSheet("Currency", "CHF")
    await expectAccessibleForm("Sender details")
    await expectAccessibleAfterPress("Storage", /^Check/)
  })

  describe("in a project's", () => {
    beforeEach(() => pressButton("Haus Lindenweg"))

    test("overview and actions", async () => {
      await expectAccessibleScreen("Roof")
      await expectAccessibleAfterPress("Project actions", "Delete project")
      await expectAccessibleAfterPress("Delete project", "Confirmation")
      await pressButton("Cancel")
      await pressButton("Project actions")
      await expectAccessibleAfterPress("Trades and budgets", "Electrical")
      await expectAccessibleForm("Electrical")
    })

    test("finances", async () => {
      await expectAccessibleTab("Finances", "Elektro Huber, R-1001")
      await expectAccessibleSheet("Add invoice or cost", "Cost")
      await expectAccessibleForm("Building permit")
      await expectAccessibleAfterPress("Elektro Huber, R-1001", "Edit invoice")
      await expectAccessibleSheet("Record payment", "Save")
      await expectAccessibleForm("Edit invoice")
    })

    test("defects", async () => {
      await expectAccessibleTab("Defects", "#1 Cracked screed")
      await expectAccessibleSheet("Defect notice", "Share PDF")
      await expectAccessibleAfterPress("#1 Cracked screed", "Move pin")
      await expectAccessibleSheet("Mark fixed", /^Comment/)
      await expectAccessibleForm("Edit defect")
    })

    test("plans", async () => {
      await selectTab("Defects")
      await expectAccessibleTab("Plan", "Full screen")
      await selectTab("List")
      await pressButton("#1 Cracked screed")
      await pressButton("Show on plan")
      await layOutDrawingCanvas()
      await expectAccessibleScreen("Pin #1")
      await pressButton("Back")
      await pressButton("Move pin")
      await layOutDrawingCanvas()
      await expectAccessibleScreen("Zoom in")
    })

    test("diary", async () => {
      await expectAccessibleTab("Diary", /Formwork/)
      await expectAccessibleSheet("Create diary PDF", "Share PDF")
      await expectAccessibleAfterPress(/Poured the floor slab/, "Write an addition")
      await expectAccessibleSheet("Write an addition", /^Save/)
      await pressButton("Back")
      await expectAccessibleAfterPress(/Formwork/, "Sign")
      await expectAccessibleForm("Edit diary entry")
      await expectAccessibleAfterPress("Sign", "Sign and close")
    })

    test("companies", async () => {
      await expectAccessibleTab("Companies", "Elektro Huber")
      await expectAccessibleAfterPress("Elektro Huber", "Eva Huber")
      await expectAccessibleForm("Edit company")
      await expectAccessibleForm("Eva Huber")
    })

    test("schedule", async () => {
      await expectAccessibleTab("Schedule", "Roof")
      await expectAccessibleForm("Roof")
    })

    test("documents", async () => {
      await expectAccessibleTab("Documents", "Contract")
      await expectAccessibleSheet("Add document", "Choose file")
      await expectAccessibleAfterPress("Contract", "Share")
      await pressButton("Back")
      await expectAccessibleAfterPress(/^Photo, Diary/, "Share")
      await pressButton("Back")
      await pressButton(/^Photo, Defect/)
      await expectAccessibleAfterPress("Mark up", "Undo")
    })
  })
})
