import { saveDefectForm } from "@/database/repositories/defect-form-repository"
import {
  listDrawingPins,
  listDrawingSummaries,
} from "@/database/repositories/defect-pin-repository"
import { deleteDrawing } from "@/database/repositories/drawing-repository"
import { EMPTY_DEFECT_FILTER, type DefectStatusFilter } from "@/domain/defects/defect-filter"
import { createTestContext, type TestContext } from "@test/create-test-context"
import {
  buildDefectInput,
  createDefectFixture,
  getDefectDetails,
} from "@test/fixtures/defect-fixture"
import { createDrawingFixture, createPinFixture } from "@test/fixtures/drawing-fixture"
import { createProjectFixture } from "@test/fixtures/project-fixture"

let context: TestContext
let projectId: string
let drawingId: string
let defectId: string

beforeEach(async () => {
  context = await createTestContext()
  projectId = await createProjectFixture(context)
  drawingId = await createDrawingFixture(context, projectId)
  defectId = await createDefectFixture(context, projectId)
  await createPinFixture(context, { defectId, drawingId })
})

function buildSelection(status: DefectStatusFilter) {
  return { projectId, filter: { ...EMPTY_DEFECT_FILTER, status }, today: "2027-03-15" }
}

test("a drawing's pins follow the filter", async () => {
  const fixedDefectId = await createDefectFixture(context, projectId, { status: "fixed" })
  await createPinFixture(context, { defectId: fixedDefectId, drawingId, xFraction: 0.123456 })

  const pins = await context.database.runRead((executor) =>
    listDrawingPins(executor, drawingId, buildSelection("fixed")),
  )

  expect(pins).toMatchObject([{ number: 2, status: "fixed", xFraction: 0.123456 }])
})

test("a drawing's pin count follows the filter, and its last defect number does not", async () => {
  const summaries = await context.database.runRead((executor) =>
    listDrawingSummaries(executor, buildSelection("fixed")),
  )

  expect(summaries).toMatchObject([{ pinCount: 0, lastDefectNumber: 1 }])
})

test("pinning a defect on another drawing moves its pin", async () => {
  const otherDrawingId = await createDrawingFixture(context, projectId, { title: "Attic" })

  await createPinFixture(context, { defectId, drawingId: otherDrawingId })

  expect(
    await context.database.runRead((executor) =>
      listDrawingSummaries(executor, buildSelection("all")),
    ),
  ).toMatchObject([
    { title: "Ground floor", pinCount: 0 },
    { title: "Attic", pinCount: 1 },
  ])
})

test("deleting a drawing keeps its defects", async () => {
  await context.runWrite((transaction) => deleteDrawing(transaction, drawingId))

  expect(await getDefectDetails(context, defectId)).toMatchObject({
    title: "Cracked screed",
    pin: null,
  })
})

test("deleting a drawing deletes its image files", async () => {
  const { fileStore } = context.adapters

  await context.runWrite((transaction) => deleteDrawing(transaction, drawingId))

  expect(fileStore.listFilePaths(`${fileStore.dataDirectoryUri}attachments/`)).toEqual([])
})

test("a draft whose drawing was deleted is saved without its pin", async () => {
  await context.runWrite((transaction) => deleteDrawing(transaction, drawingId))
  const input = { ...buildDefectInput(projectId), pin: { drawingId, xFraction: 0, yFraction: 0 } }

  const savedDefectId = await context.runWrite((transaction) =>
    saveDefectForm(transaction, null, input),
  )

  expect(await getDefectDetails(context, savedDefectId)).toMatchObject({ number: 2, pin: null })
})
