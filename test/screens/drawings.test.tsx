import { act, fireEvent, screen, waitFor } from "@testing-library/react-native"
import { State } from "react-native-gesture-handler"
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils"

import { DRAWING_MARGIN } from "@/components/drawings/use-drawing-zoom"
import { PdfRasterizerError } from "@/device/pdf-rasterizer"
import { createTestContext, type TestContext } from "@test/create-test-context"
import { createCompanyFixture } from "@test/fixtures/company-fixtures"
import { createDefectFixture } from "@test/fixtures/defect-fixture"
import { createDrawingFixture, createPinFixture } from "@test/fixtures/drawing-fixture"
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

let context: TestContext
let projectId: string

beforeEach(async () => {
  context = await createTestContext()
  projectId = await createProjectFixture(context)
})

/** Lays the canvas out so that the drawing is 400 by 300. */
async function measureCanvas() {
  const layout = {
    width: 400 + 2 * DRAWING_MARGIN.horizontal,
    height: 300 + 2 * DRAWING_MARGIN.vertical,
  }
  await fireEvent(await screen.findByTestId("drawing-canvas"), "layout", {
    nativeEvent: { layout },
  })
}

async function tapDrawing(x: number, y: number) {
  // GestureDetector applies the handlers of the last render asynchronously.
  await act(() => new Promise(setImmediate))
  const tapEvent = {
    state: State.ACTIVE,
    x: x + DRAWING_MARGIN.horizontal,
    y: y + DRAWING_MARGIN.vertical,
  }
  await act(() => fireGestureHandler(getByGestureTestId("drawing-tap"), [tapEvent]))
}

async function openDrawingView() {
  await renderApp(context.adapters)
  await openProjectTab("Defects")
  await selectTab("Plan")
}

async function createPinnedDefect() {
  const drawingId = await createDrawingFixture(context, projectId)
  const defectId = await createDefectFixture(context, projectId)
  await createPinFixture(context, { defectId, drawingId })
  return drawingId
}

function listPinPositions() {
  return context.adapters.sqlDriver.selectRows("select x_fraction, y_fraction from defect_pins")
}

test("a tap on the plan creates a defect pinned at that position", async () => {
  await createDrawingFixture(context, projectId)
  await openDrawingView()
  await measureCanvas()

  await tapDrawing(100, 225)
  await fillField("Title", "Loose socket")
  await pressButton("Save")

  expect(await screen.findByRole("button", { name: "Pin #1" })).toBeOnTheScreen()
  expect(listPinPositions()).toEqual([[0.25, 0.75]])
})

test("the form of a new defect keeps its text while its pin is placed", async () => {
  await createDrawingFixture(context, projectId)
  await renderApp(context.adapters)
  await openProjectTab("Defects")
  await pressButton("New defect")
  await fillField("Title", "Loose socket")

  await pressButton("Place on plan")
  await measureCanvas()
  await tapDrawing(40, 60)
  await pressButton("Save position")
  await pressButton("Save")

  expect(await screen.findByRole("button", { name: "#1 Loose socket" })).toBeOnTheScreen()
  expect(listPinPositions()).toEqual([[0.1, 0.2]])
})

test("a pin is moved from its sheet", async () => {
  await createPinnedDefect()
  await openDrawingView()
  await measureCanvas()

  await tapDrawing(200, 130)
  await pressButton("Move pin")
  await screen.findByRole("button", { name: "Save position" })
  await measureCanvas()
  await tapDrawing(300, 75)
  await pressButton("Save position")

  await screen.findByRole("button", { name: "Pin #1" })
  expect(listPinPositions()).toEqual([[0.75, 0.25]])
})

test("the pins follow the status filter", async () => {
  const drawingId = await createPinnedDefect()
  const defectId = await createDefectFixture(context, projectId, { status: "fixed" })
  await createPinFixture(context, { defectId, drawingId, xFraction: 0.9 })
  await openDrawingView()
  await measureCanvas()
  await screen.findByRole("button", { name: "Pin #1" })

  await selectOption("Fixed")

  await waitFor(() => expect(screen.queryByRole("button", { name: "Pin #1" })).toBeNull())
  expect(screen.getByRole("button", { name: "Pin #2" })).toBeOnTheScreen()
})

test("a defect that is added under a company filter gets that company", async () => {
  await createCompanyFixture(context, projectId)
  await createPinnedDefect()
  await openDrawingView()
  await measureCanvas()
  await pressButton("Company")
  await selectOption("Elektro Huber")
  await screen.findByText("1 pin hidden by filters")

  await tapDrawing(100, 225)
  await fillField("Title", "Loose socket")
  await pressButton("Save")

  expect(await screen.findByRole("button", { name: "Pin #2" })).toBeOnTheScreen()
})

test("Select all leaves out a blank page", async () => {
  const { documentPicker, pdfRasterizer } = context.adapters
  await openDrawingView()
  documentPicker.queueDocument({ fileName: "Floors.pdf", bytes: new Uint8Array([1]) })
  pdfRasterizer.pageCount = 3
  jest.spyOn(pdfRasterizer, "rasterizePage").mockRejectedValueOnce(new PdfRasterizerError("blank"))
  await pressButton("Add plan")
  await pressButton("PDF or image file")

  await pressButton("Select all")
  await pressButton("Add 2 pages")

  expect(await screen.findByRole("button", { name: "Choose plan" })).toHaveTextContent(
    "(2/3) Floors",
  )
})

test("a plan is renamed from its screen", async () => {
  await createDrawingFixture(context, projectId)
  await openDrawingView()
  await pressButton("Full screen")

  await pressButton("Rename plan")
  await fillField("Title", "Basement")
  await pressButton("Save")

  expect(await screen.findByRole("heading", { name: "Basement" })).toBeOnTheScreen()
})

test("an encrypted PDF gets a message that names the cause", async () => {
  const { documentPicker, pdfRasterizer } = context.adapters
  await openDrawingView()
  documentPicker.queueDocument({ fileName: "Plan.pdf", bytes: new Uint8Array([1]) })
  pdfRasterizer.failure = "encrypted"

  await pressButton("Add plan")
  await pressButton("PDF or image file")

  expect(await screen.findByText(/protected by a password/)).toBeOnTheScreen()
})

test("a plan found by search is highlighted in Documents", async () => {
  await createDrawingFixture(context, projectId)
  await createDrawingFixture(context, projectId, { title: "Attic" })
  await renderApp(context.adapters)

  await searchAllProjects("attic")
  await pressButton(/Attic/)

  expect(await screen.findByTestId("target-drawing")).toHaveAccessibleName("Attic")
})
