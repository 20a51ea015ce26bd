import { fireEvent, screen, within } from "@testing-library/react-native"

import { addCalendarDays } from "@/domain/calendar-date"
import { createTestContext, type TestContext } from "@test/create-test-context"
import { createCompanyFixture, createTradeFixture } from "@test/fixtures/company-fixtures"
import { createProjectFixture } from "@test/fixtures/project-fixture"
import { createPhaseFixture } from "@test/fixtures/schedule-phase-fixture"
import { renderApp } from "@test/render-app"
import {
  fillField,
  openProjectTab,
  pickDate,
  pressButton,
  selectOption,
  toggleSwitch,
} from "@test/user-actions"

/** Chart rows are hidden from screen readers, which read the list instead. */
const CHART_QUERY_OPTIONS = { includeHiddenElements: true }

let context: TestContext
let projectId: string

beforeEach(async () => {
  context = await createTestContext()
  projectId = await createProjectFixture(context)
})

async function openScheduleTab() {
  await renderApp(context.adapters)
  await openProjectTab("Schedule")
}

/** Lays the chart out on a 390-wide screen, which leaves a 250-wide viewport for the bars. */
async function measureChart() {
  const section = await screen.findByTestId("schedule-chart-section")
  await fireEvent(section, "layout", { nativeEvent: { layout: { width: 390 } } })
}

/** Creates 200 phases, nine days apart. The first 50 are done, and "Phase 100" starts today. */
async function createLongSchedule() {
  for (let index = 0; index < 200; index += 1) {
    const start = addCalendarDays("2027-03-15", (index - 100) * 9)
    const percentDone = index < 50 ? 100 : 0
    await createPhaseFixture(context, projectId, { name: `Phase ${index}`, start, percentDone })
  }
}

async function findChartRow(phaseName: string) {
  const chart = await screen.findByRole("img", { name: /^Bar chart/ })
  return within(chart).findByText(phaseName, CHART_QUERY_OPTIONS)
}

test("a new phase takes the trade of its company", async () => {
  const tradeId = await createTradeFixture(context, projectId)
  await createCompanyFixture(context, projectId, { tradeId })
  await openScheduleTab()

  await pressButton("Add phase")
  await fillField("Name", "First fix")
  await pressButton("Company")
  await selectOption("Elektro Huber")
  await pressButton("Save")

  expect(await screen.findByRole("button", { name: "First fix" })).toHaveTextContent(
    /Electrical · Elektro Huber/,
  )
})

test("a company created in the picker does not inherit the previous company's trade", async () => {
  const tradeId = await createTradeFixture(context, projectId)
  await createCompanyFixture(context, projectId, { tradeId })
  await openScheduleTab()
  await pressButton("Add phase")
  await pressButton("Company")
  await selectOption("Elektro Huber")

  await pressButton("Company")
  await fillField("Search or create", "Marino Putz")
  await pressButton("Create “Marino Putz”")

  expect(await screen.findByRole("button", { name: "Trade" })).toHaveTextContent("Choose")
})

test("a start after the end moves the end along", async () => {
  await openScheduleTab()
  await pressButton("Add phase")

  await pickDate(context.adapters, "Start", "2027-06-01")

  expect(screen.getByRole("button", { name: "End" })).toHaveTextContent("Jun 1, 2027")
})

test.each([
  ["2027-03-08", "Mar 27, 2027"],
  ["2027-06-01", "Jun 20, 2027"],
])("a phase that is moved to %s keeps its duration", async (start, expectedEnd) => {
  await createPhaseFixture(context, projectId, { start: "2027-03-01", end: "2027-03-20" })
  await openScheduleTab()
  await pressButton("Roof")

  await pickDate(context.adapters, "Start", start)

  expect(screen.getByRole("button", { name: "End" })).toHaveTextContent(expectedEnd)
})

test("an end before the start is refused", async () => {
  await openScheduleTab()

  await pressButton("Add phase")
  await fillField("Name", "Screed")
  await pickDate(context.adapters, "End", "2027-03-14")
  await pressButton("Save")

  expect(await screen.findByRole("alert")).toHaveTextContent("Choose an end on or after the start.")
})

test("a late phase is done once it is set to 100%", async () => {
  await createPhaseFixture(context, projectId, { start: "2027-03-01", percentDone: 50 })
  await openScheduleTab()
  await screen.findByText("Late")

  await pressButton("Roof")
  await pressButton("100%")
  await pressButton("Save")

  expect(await screen.findByText("Done")).toBeOnTheScreen()
})

test("a new milestone is drawn as a diamond", async () => {
  await openScheduleTab()

  await pressButton("Add phase")
  await fillField("Name", "Handover")
  await toggleSwitch("Milestone")
  await pressButton("Save")
  await measureChart()

  expect(await screen.findAllByTestId("milestone-diamond", CHART_QUERY_OPTIONS)).toHaveLength(1)
})

test("a deleted phase leaves the schedule", async () => {
  await createPhaseFixture(context, projectId)
  await openScheduleTab()

  await pressButton("Roof")
  await pressButton("Delete phase")
  await pressButton("Delete")

  expect(await screen.findByText("No phases yet")).toBeOnTheScreen()
})

test("a five-year bar is drawn on a surface four viewports wide", async () => {
  await createPhaseFixture(context, projectId, { start: "2025-01-01", end: "2029-12-31" })
  await openScheduleTab()

  await measureChart()

  expect(await screen.findByTestId("phase-bar", CHART_QUERY_OPTIONS)).toHaveProp("width", 1000)
})

test("a chart of 200 phases renders only the rows around today", async () => {
  await createLongSchedule()
  await openScheduleTab()

  await measureChart()

  expect(await screen.findByText("Phase 100", CHART_QUERY_OPTIONS)).toBeOnTheScreen()
  expect(screen.queryByText("Phase 150", CHART_QUERY_OPTIONS)).toBeNull()
})

test("a next phase on the overview opens the schedule", async () => {
  await createPhaseFixture(context, projectId)
  await renderApp(context.adapters)
  await pressButton("Haus Lindenweg")

  await pressButton("Roof")

  expect(await screen.findByRole("tab", { name: "Schedule", selected: true })).toBeOnTheScreen()
})

test("the chart opens at the row of a phase that was pressed on the overview", async () => {
  await createLongSchedule()
  await renderApp(context.adapters)
  await pressButton("Haus Lindenweg")

  await pressButton("Phase 50")
  await measureChart()

  expect(await findChartRow("Phase 50")).toBeOnTheScreen()
})

test("the chart opens at the row of a new phase", async () => {
  await createLongSchedule()
  await openScheduleTab()

  await pressButton("New phase")
  await fillField("Name", "Garden")
  await pickDate(context.adapters, "Start", "2031-06-01")
  await pressButton("Save")
  await screen.findByText("201")
  await measureChart()

  expect(await findChartRow("Garden")).toBeOnTheScreen()
})

test("the chart highlights the row that it opens at", async () => {
  await createPhaseFixture(context, projectId)
  await createPhaseFixture(context, projectId, { name: "Screed", start: "2027-04-01" })
  await renderApp(context.adapters)
  await pressButton("Haus Lindenweg")

  await pressButton("Screed")
  await measureChart()

  expect(await screen.findByTestId("target-row")).toHaveStyle({ top: 48, height: 48 })
})

test("adding a phase keeps the chart's scale", async () => {
  await createPhaseFixture(context, projectId)
  await openScheduleTab()
  await selectOption("Months")

  await pressButton("New phase")
  await fillField("Name", "Garden")
  await pressButton("Save")
  await screen.findByRole("button", { name: "Garden" })

  expect(screen.getByRole("radio", { name: "Months" })).toBeChecked()
})
