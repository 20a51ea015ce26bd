import { listProjectStorage } from "@/database/repositories/storage-repository"
import { resolveStoredUri } from "@/services/files/file-locations"
import { checkStorage } from "@/services/storage/check-storage"
import { createTestContext } from "@test/create-test-context"
import { createDocumentFixture, createPhotoFixture } from "@test/fixtures/attachment-fixture"
import { createCompleteProjectFixture } from "@test/fixtures/complete-project-fixture"
import { corruptTablePage } from "@test/fixtures/damaged-database-fixture"
import { createProjectFixture } from "@test/fixtures/project-fixture"

test("finds no fault in intact data", async () => {
  const context = await createTestContext()
  await createCompleteProjectFixture(context)

  expect(await checkStorage(context)).toEqual({
    isDatabaseIntact: true,
    attachmentCount: 6,
    faultyAttachments: [],
  })
})

test("names the record of each missing file", async () => {
  const context = await createTestContext()
  await createCompleteProjectFixture(context)
  const { fileStore } = context.adapters
  await fileStore.deleteDirectory(fileStore.dataDirectoryUri)

  const { faultyAttachments } = await checkStorage(context)

  expect(faultyAttachments.map((row) => [row.fault, row.ownerType, row.recordLabel])).toEqual([
    ["missing", "invoice", "R-1001"],
    ["missing", "cost", "Building permit"],
    ["missing", "defect", "#1 Cracked screed"],
    ["missing", "project", "Building permit"],
    ["missing", "drawing", "Ground floor"],
    ["missing", "diary", "2027-03-15"],
  ])
})

test.each([
  ["fileUri", "damaged"],
  ["thumbnailUri", "thumbnail"],
] as const)("reports changed bytes of equal size at %s as %s", async (fieldName, fault) => {
  const context = await createTestContext()
  const photo = await createPhotoFixture(context, await createProjectFixture(context))
  const { fileStore } = context.adapters
  const uri = resolveStoredUri(fileStore, photo[fieldName] ?? "")
  fileStore.setFileBytes(uri, fileStore.getFileBytes(uri).fill(7, 0, 1))

  expect((await checkStorage(context)).faultyAttachments).toMatchObject([{ id: photo.id, fault }])
})

test.each(["schedule_phases", "attachments"])("detects a damaged page of %s", async (tableName) => {
  const context = await createTestContext()
  await createCompleteProjectFixture(context)
  await corruptTablePage(context, tableName)

  const result = await checkStorage(await createTestContext(context.adapters))

  expect(result.isDatabaseIntact).toBe(false)
})

test("lists the storage of each project, largest first", async () => {
  const context = await createTestContext()
  await createProjectFixture(context, { name: "Garage" })
  const projectId = await createProjectFixture(context, { name: "Haus" })
  await createDocumentFixture(context, projectId, { bytes: new Uint8Array(300) })
  await createDocumentFixture(context, projectId, { bytes: new Uint8Array(200) })

  expect(await context.database.runRead(listProjectStorage)).toMatchObject([
    { name: "Haus", attachmentCount: 2, sizeBytes: 500 },
    { name: "Garage", attachmentCount: 0, sizeBytes: 0 },
  ])
})
