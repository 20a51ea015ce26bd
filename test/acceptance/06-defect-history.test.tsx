import { screen } from "@testing-library/react-native"

import { createTestContext } from "@test/create-test-context"
import { createProjectFixture } from "@test/fixtures/project-fixture"
import { renderApp } from "@test/render-app"
import { fillField, openProjectTab, pressButton } from "@test/user-actions"

async function applyStatusAction(actionName: string) {
  await pressButton(actionName)
  await screen.findByLabelText("Comment")
  await pressButton(actionName)
  await screen.findByRole("heading", { name: "Defect #1" })
}

test("a defect that was started, fixed and reopened is open with four history rows", async () => {
  const context = await createTestContext()
  await createProjectFixture(context)
  const adapters = await renderApp(context.adapters)
  await openProjectTab("Defects")
  await pressButton("New defect")
  await fillField("Title", "Cracked screed")
  adapters.photoPicker.queuePhoto()
  await pressButton("Take photo")
  await screen.findByRole("button", { name: "Photo 1" })
  await pressButton("Save")
  await pressButton("#1 Cracked screed")

  await applyStatusAction("Start")
  await applyStatusAction("Mark fixed")
  await applyStatusAction("Reopen")

  expect(await screen.findByText("Open")).toBeOnTheScreen()
  expect(screen.getByRole("button", { name: "Photo 1" })).toBeOnTheScreen()
  const historyRows = screen.getAllByTestId("defect-history-row")
  expect(historyRows).toHaveLength(4)
  expect(historyRows[0]).toHaveTextContent(/^Recorded/)
  expect(historyRows[1]).toHaveTextContent(/^Started/)
  expect(historyRows[2]).toHaveTextContent(/^Marked as fixed/)
  expect(historyRows[3]).toHaveTextContent(/^Reopened/)
})
