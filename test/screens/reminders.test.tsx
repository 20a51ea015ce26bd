import { fireEvent, screen, waitFor } from "@testing-library/react-native"

import { updateSettings } from "@/database/repositories/settings-repository"
import { createTestContext, type TestContext } from "@test/create-test-context"
import { createDefectFixture } from "@test/fixtures/defect-fixture"
import { createProjectFixture } from "@test/fixtures/project-fixture"
import { renderApp } from "@test/render-app"
import { fillField, openProjectTab, pressButton, toggleSwitch } from "@test/user-actions"

let context: TestContext
let defectId: string

beforeEach(async () => {
  context = await createTestContext()
  const projectId = await createProjectFixture(context)
  defectId = await createDefectFixture(context, projectId, { deadline: "2027-03-16" })
})

async function switchRemindersOn() {
  await renderApp(context.adapters)
  await pressButton("Settings")
  await toggleSwitch("Deadline reminders")
}

test("switching reminders on schedules the existing deadlines", async () => {
  const { notificationScheduler } = context.adapters

  await switchRemindersOn()

  await waitFor(() => expect(notificationScheduler.getPendingNotifications()).toHaveLength(1))
})

test("a denied permission leaves reminders off and shows a note", async () => {
  context.adapters.notificationScheduler.permission = "denied"

  await switchRemindersOn()

  expect(await screen.findByText(/may not send notifications/)).toBeOnTheScreen()
  expect(screen.getByRole("switch", { name: "Deadline reminders" })).not.toBeChecked()
})

test("a reminder that launched the locked app opens its defect only after unlock", async () => {
  const { authenticator, notificationScheduler } = context.adapters
  await context.runWrite((transaction) => updateSettings(transaction, { lockEnabled: true }))
  notificationScheduler.pressNotification(`defect:${defectId}`)
  authenticator.queueResult("cancelled")
  await renderApp(context.adapters)
  expect(screen.queryByText(/Cracked screed/, { includeHiddenElements: true })).toBeNull()

  authenticator.queueResult("success")
  await pressButton("Unlock")

  expect(await screen.findByText("Cracked screed")).toBeOnTheScreen()
})

test("Back from a tapped reminder leads to the tab of its record", async () => {
  await renderApp(context.adapters)
  context.adapters.notificationScheduler.pressNotification(`defect:${defectId}`)
  await screen.findByRole("heading", { name: "Defect #1" })

  await pressButton("Back")

  expect(await screen.findByRole("tab", { name: "Defects" })).toBeSelected()
})

test("a tapped reminder asks before it closes a changed form", async () => {
  await renderApp(context.adapters)
  await pressButton("New project")
  await fillField("Project name", "Kita Nord")

  context.adapters.notificationScheduler.pressNotification(`defect:${defectId}`)
  await pressButton("Keep as draft")

  expect(await screen.findByRole("heading", { name: "Defect #1" })).toBeOnTheScreen()
})

test("the comment in a sheet that a tapped reminder closes is kept as a draft", async () => {
  await renderApp(context.adapters)
  await openProjectTab("Defects")
  await pressButton("#1 Cracked screed")
  await pressButton("Start")
  await fillField("Comment", "Epoxy ordered")

  context.adapters.notificationScheduler.pressNotification(`defect:${defectId}`)
  await pressButton("Mark fixed")

  expect(await screen.findByLabelText("Comment")).toHaveDisplayValue("Epoxy ordered")
})

test("a reminder of a deleted record opens Deadlines", async () => {
  await renderApp(context.adapters)

  context.adapters.notificationScheduler.pressNotification("defect:deleted-id")

  expect(await screen.findByRole("heading", { name: "Deadlines" })).toBeOnTheScreen()
})

test("a row of Deadlines opens its defect", async () => {
  await renderApp(context.adapters)
  await pressButton("Open menu")
  await fireEvent.press(
    screen.getByRole("button", { name: "Deadlines", includeHiddenElements: true }),
  )

  await pressButton(/^#1 Cracked screed/)

  expect(await screen.findByRole("button", { name: "Mark fixed" })).toBeOnTheScreen()
})
