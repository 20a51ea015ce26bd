import {
  createDocumentRowSource,
  findAttachmentDetails,
  listSelectedPhotos,
} from "@/database/repositories/document-repository"
import { saveDraft } from "@/database/repositories/draft-repository"
import type { DocumentFilter } from "@/domain/attachments/photo"
import { createTestContext, type TestContext } from "@test/create-test-context"
import { createDocumentFixture, createPhotoFixture } from "@test/fixtures/attachment-fixture"
import { createDefectFixture } from "@test/fixtures/defect-fixture"
import { createDrawingFixture } from "@test/fixtures/drawing-fixture"
import { createProjectFixture } from "@test/fixtures/project-fixture"

const COLUMN_COUNT = 2

let context: TestContext
let projectId: string

beforeEach(async () => {
  context = await createTestContext()
  projectId = await createProjectFixture(context)
})

/** Stores one photo per local time. Their `sortIndex` counts from 0 in the given order. */
async function createPhotos(localTimes: string[]) {
  const photoIds: string[] = []
  for (const localTime of localTimes) {
    const photo = await createPhotoFixture(context, projectId, {
      takenAt: new Date(localTime).toISOString(),
    })
    photoIds.push(photo.id)
  }
  return photoIds
}

async function readLines({
  kind = "all",
  offset = 0,
  limit = 10,
}: { kind?: DocumentFilter["kind"]; offset?: number; limit?: number } = {}) {
  const source = createDocumentRowSource({ projectId, kind }, COLUMN_COUNT)
  const blocks = await context.database.runRead((executor) =>
    source.listRows(executor, { offset, limit }),
  )
  return blocks.flat().map(({ date, isFirstOfDay, items }) => ({
    date,
    isFirstOfDay,
    sortIndexes: items.map(({ sortIndex }) => sortIndex),
  }))
}

describe("photos on both sides of local midnight", () => {
  let photoIds: string[]

  beforeEach(async () => {
    photoIds = await createPhotos([
      "2027-03-02T00:01",
      "2027-03-01T23:59",
      "2027-03-01T12:00",
      "2027-03-01T08:00",
      "2027-03-01T00:01",
    ])
  })

  test("are grouped by local day, newest first", async () => {
    expect(await readLines()).toEqual([
      { date: "2027-03-02", isFirstOfDay: true, sortIndexes: [0] },
      { date: "2027-03-01", isFirstOfDay: true, sortIndexes: [1, 2] },
      { date: "2027-03-01", isFirstOfDay: false, sortIndexes: [3, 4] },
    ])
  })

  test("keep their lines in a page that starts within a day", async () => {
    expect(await readLines({ offset: 1, limit: 1 })).toEqual([
      { date: "2027-03-01", isFirstOfDay: false, sortIndexes: [3, 4] },
    ])
  })

  test.each([0, 1, 2, 3, 4])("put target %i in the first line of its row", async (photoIndex) => {
    const targetId = photoIds[photoIndex] ?? ""
    const source = createDocumentRowSource({ projectId, kind: "all" }, COLUMN_COUNT, targetId)

    const [block] = await context.database.runRead(async (executor) => {
      const rowIndex = await source.findRowIndex?.(executor, targetId)
      return source.listRows(executor, { offset: rowIndex ?? 0, limit: 1 })
    })

    expect(block?.[0]?.items.map(({ id }) => id)).toContain(targetId)
  })

  test("each appear once when a target shifts the rows", async () => {
    const source = createDocumentRowSource({ projectId, kind: "all" }, COLUMN_COUNT, photoIds[1])

    const blocks = await context.database.runRead(async (executor) =>
      source.listRows(executor, { offset: 0, limit: await source.countRows(executor) }),
    )

    expect(blocks.flat().flatMap(({ items }) => items.map(({ id }) => id))).toEqual(photoIds)
  })
})

test("the kind filter leaves out other kinds", async () => {
  await createPhotoFixture(context, projectId)
  await createDocumentFixture(context, projectId)

  expect(await readLines({ kind: "document" })).toMatchObject([{ sortIndexes: [1] }])
})

test("the photo of a draft is left out", async () => {
  await context.runWrite((transaction) =>
    saveDraft(transaction, {
      key: "draft",
      formName: "diary",
      projectId,
      recordId: null,
      baseValues: {},
      editedValues: {},
      removedAttachmentIds: [],
    }),
  )
  await createPhotoFixture(context, projectId, { ownerType: "diary", draftKey: "draft" })

  expect(await readLines()).toEqual([])
})

test("the image of a plan is left out", async () => {
  await createDrawingFixture(context, projectId)

  expect(await readLines()).toEqual([])
})

test("a defect's photo has the number and title of its defect", async () => {
  const defectId = await createDefectFixture(context, projectId, { title: "Cracked screed" })
  const photo = await createPhotoFixture(context, projectId, {
    ownerType: "defect",
    ownerId: defectId,
  })

  const details = await context.database.runRead((executor) =>
    findAttachmentDetails(executor, photo.id),
  )

  expect(details).toMatchObject({ title: null, defectNumber: 1, defectTitle: "Cracked screed" })
})

test("the viewer lists a project's photos in the grid's order, without files", async () => {
  const [olderId = "", newerId] = await createPhotos(["2027-03-01T08:00", "2027-03-02T08:00"])
  await createDocumentFixture(context, projectId)

  const photos = await context.database.runRead((executor) =>
    listSelectedPhotos(executor, {
      documentFilter: { projectId, kind: "all" },
      initialAttachmentId: olderId,
    }),
  )

  expect(photos.map(({ id }) => id)).toEqual([newerId, olderId])
})
