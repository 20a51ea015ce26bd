import { screen, within } from "@testing-library/react-native"

import { createTestContext } from "@test/create-test-context"
import { createProjectFixture } from "@test/fixtures/project-fixture"
import { renderApp } from "@test/render-app"
import { fillField, openProjectTab, pickDate, pressButton, selectTab } from "@test/user-actions"

test("an open defect with yesterday's deadline has the overdue badge and counts in the Overview", async () => {
  const context = await createTestContext()
  await createProjectFixture(context)
  const adapters = await renderApp(context.adapters)
  await openProjectTab("Defects")

  await pressButton("New defect")
  await fillField("Title", "Cracked screed")
  await pickDate(adapters, "Deadline", "2027-03-14")
  await screen.findByText(/Mar 14, 2027/)
  await pressButton("Save")

  const defectRow = await screen.findByRole("button", { name: "#1 Cracked screed" })
  expect(within(defectRow).getByText("Overdue")).toBeOnTheScreen()
  await selectTab("Overview")
  expect(await screen.findByText("1 overdue defect")).toBeOnTheScreen()
})
