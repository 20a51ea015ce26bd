import { render, screen } from "@testing-library/react-native"
import { TextInput } from "react-native"

import { App } from "@/app"
import type { CalendarViewProps } from "@/device/date-picker"
import { createTestContext } from "@test/create-test-context"
import { createProjectFixture } from "@test/fixtures/project-fixture"
import { fillField, openProjectTab, pressButton } from "@test/user-actions"

function FakeCalendarView({ date, accessibilityLabel, onDateChange }: CalendarViewProps) {
  return <TextInput aria-label={accessibilityLabel} value={date} onChangeText={onDateChange} />
}

/** Selects 20 April as a new phase's start in the inline calendar that iOS uses. */
async function selectStartInCalendar() {
  const context = await createTestContext()
  await createProjectFixture(context)
  const datePicker = { presentation: "inline", CalendarView: FakeCalendarView } as const
  await render(<App adapters={{ ...context.adapters, datePicker }} />)
  await openProjectTab("Schedule")
  await pressButton("Add phase")
  await pressButton("Start")
  await fillField("Calendar", "2027-04-20")
}

test("Done applies the date selected in the calendar", async () => {
  await selectStartInCalendar()

  await pressButton("Done")

  expect(await screen.findByRole("button", { name: "Start" })).toHaveTextContent("Apr 20, 2027")
})

test("closing the calendar keeps the previous date", async () => {
  await selectStartInCalendar()

  await pressButton("Close")

  expect(await screen.findByRole("button", { name: "Start" })).toHaveTextContent("Mar 15, 2027")
})

test("a shortcut counts from its base date", async () => {
  await selectStartInCalendar()
  await pressButton("Done")

  await pressButton("End: +14 days")

  expect(screen.getByRole("button", { name: "End" })).toHaveTextContent("May 4, 2027")
})
