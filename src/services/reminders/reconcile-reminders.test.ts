import { changeDefectStatus, deleteDefect } from "@/database/repositories/defect-repository"
import { getSettings, updateSettings } from "@/database/repositories/settings-repository"
import { addCalendarDays } from "@/domain/calendar-date"
import type { Settings } from "@/domain/entities/settings"
import { createI18n } from "@/i18n/create-i18n"
import { reconcileReminders } from "@/services/reminders/reconcile-reminders"
import { createTestContext, type TestContext } from "@test/create-test-context"
import { createDefectFixture } from "@test/fixtures/defect-fixture"
import { createInvoiceFixture } from "@test/fixtures/finance-fixtures"
import { createProjectFixture } from "@test/fixtures/project-fixture"

const { t } = createI18n("en")
let context: TestContext
let projectId: string

function changeSettings(changes: Partial<Settings>) {
  return context.runWrite((transaction) => updateSettings(transaction, changes))
}

async function listReconciledReminders() {
  await reconcileReminders(context, t)
  return context.adapters.notificationScheduler.getPendingNotifications()
}

function createDefectDueTomorrow() {
  return createDefectFixture(context, projectId, { deadline: "2027-03-16" })
}

async function createDailyDefects(defectCount: number) {
  for (let dayCount = defectCount; dayCount >= 1; dayCount--) {
    await createDefectFixture(context, projectId, {
      deadline: addCalendarDays("2027-03-15", dayCount),
    })
  }
}

beforeEach(async () => {
  context = await createTestContext()
  projectId = await createProjectFixture(context)
  context.adapters.notificationScheduler.permission = "granted"
  await changeSettings({ remindersOn: true })
})

test("a defect's reminder is scheduled at 08:00 local time on its deadline", async () => {
  const defectId = await createDefectDueTomorrow()

  expect(await listReconciledReminders()).toEqual([
    {
      id: `defect:${defectId}`,
      title: "Today: Defect deadline",
      body: "#1 Cracked screed · Haus Lindenweg",
      triggerAt: new Date(2027, 2, 16, 8).toISOString(),
    },
  ])
})

test("the defect stores the id of its reminder", async () => {
  const defectId = await createDefectDueTomorrow()

  await reconcileReminders(context, t)

  expect(context.adapters.sqlDriver.selectRows("SELECT reminder_id FROM defects")).toEqual([
    [`defect:${defectId}`],
  ])
})

test("an invoice has reminders for its discount and retention, but not its due date", async () => {
  await createInvoiceFixture(context, projectId, {
    dueDate: "2027-03-31",
    discountBp: 300,
    discountDeadline: "2027-03-20",
    retentionCents: 5950,
    retentionDueDate: "2031-03-01",
  })

  expect(await listReconciledReminders()).toMatchObject([
    { title: "Today: Discount deadline" },
    { title: "Today: Retention due" },
  ])
})

test("fixing a defect cancels its reminder, and reopening it schedules exactly one", async () => {
  const defectId = await createDefectDueTomorrow()
  await reconcileReminders(context, t)

  await context.runWrite((transaction) =>
    changeDefectStatus(transaction, defectId, "mark_fixed", null),
  )
  expect(await listReconciledReminders()).toHaveLength(0)

  await context.runWrite((transaction) => changeDefectStatus(transaction, defectId, "reopen", null))
  expect(await listReconciledReminders()).toHaveLength(1)
})

test("deleting a defect cancels its reminder", async () => {
  const defectId = await createDefectDueTomorrow()
  await reconcileReminders(context, t)

  await context.runWrite((transaction) => deleteDefect(transaction, defectId))

  expect(await listReconciledReminders()).toEqual([])
})

test("of 200 deadlines the earliest 60 are scheduled", async () => {
  await createDailyDefects(200)

  const reminders = await listReconciledReminders()

  expect(reminders).toHaveLength(60)
  expect(reminders.at(-1)?.triggerAt).toBe(new Date(2027, 4, 14, 8).toISOString())
})

test("later deadlines are scheduled as the earlier ones pass", async () => {
  await createDailyDefects(80)
  await reconcileReminders(context, t)

  context.adapters.clock.setCurrentDate("2027-03-25")

  expect((await listReconciledReminders()).at(-1)?.triggerAt).toBe(
    new Date(2027, 4, 24, 8).toISOString(),
  )
})

test.each([
  [7, 1],
  [9, 0],
])("at %d:00 a deadline of the same day gets %d reminders", async (hour, expectedCount) => {
  await createDefectFixture(context, projectId, { deadline: "2027-03-15" })
  context.adapters.clock.setCurrentTime(new Date(2027, 2, 15, hour))

  expect(await listReconciledReminders()).toHaveLength(expectedCount)
})

test("enabling the lock removes project text from scheduled reminders", async () => {
  await createDefectDueTomorrow()
  await reconcileReminders(context, t)

  await changeSettings({ lockEnabled: true })

  expect(await listReconciledReminders()).toMatchObject([
    { title: "A deadline is due today", body: "Unlock Baufolio to see it." },
  ])
})

test("switching reminders off cancels them", async () => {
  await createDefectDueTomorrow()
  await reconcileReminders(context, t)

  await changeSettings({ remindersOn: false })

  expect(await listReconciledReminders()).toEqual([])
})

test("a revoked permission switches reminders off", async () => {
  context.adapters.notificationScheduler.permission = "denied"

  await reconcileReminders(context, t)

  expect(await context.database.runRead(getSettings)).toMatchObject({
    remindersOn: false,
    notificationPermissionDenied: true,
  })
})
