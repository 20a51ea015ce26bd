import { deleteDraft, saveDraft } from "@/database/repositories/draft-repository"
import { deleteProject } from "@/database/repositories/project-repository"
import type { AttachmentTarget } from "@/domain/entities/attachment"
import { addPhotos, pickAttachments } from "@/services/attachments/pick-attachments"
import { setPendingPhotoTarget } from "@/services/attachments/pickers"
import { discardUnsavedPhotos } from "@/services/attachments/recover-pending-photos"
import { startApp } from "@/services/start-app"
import { createTestContext, type TestContext } from "@test/create-test-context"
import { listLeftoverFiles } from "@test/data-state"
import { createProjectFixture } from "@test/fixtures/project-fixture"

const DRAFT_KEY = "defect-draft"

let context: TestContext
let target: AttachmentTarget

beforeEach(async () => {
  context = await createTestContext()
  const projectId = await createProjectFixture(context)
  target = { projectId, ownerType: "defect", ownerId: null, kind: "photo", draftKey: DRAFT_KEY }
  await context.runWrite((transaction) =>
    saveDraft(transaction, {
      key: DRAFT_KEY,
      formName: "defect",
      projectId,
      recordId: null,
      baseValues: {},
      editedValues: {},
      removedAttachmentIds: [],
    }),
  )
})

function listAttachmentOwners() {
  return context.adapters.sqlDriver.selectRows("SELECT owner_type, draft_key FROM attachments")
}

async function takePhotoWithFailedWrite() {
  context.adapters.photoPicker.queuePhoto()
  context.adapters.sqlDriver.failNextStatement(/insert into "attachments"/)
  await pickAttachments(context, target, "camera")
}

async function restartAndRetry() {
  const { context: nextContext, photoFailures } = await startApp(context.adapters)
  await addPhotos(
    nextContext,
    photoFailures.flatMap(({ unsavedPhoto }) => unsavedPhoto ?? []),
  )
}

async function leaveCameraOpen() {
  await setPendingPhotoTarget(context, target)
  context.adapters.photoPicker.queueInterruptedPhoto()
  void context.adapters.photoPicker.takePhoto()
}

test("a photo whose write failed joins its draft after a restart", async () => {
  await takePhotoWithFailedWrite()

  await restartAndRetry()

  expect(listAttachmentOwners()).toEqual([["defect", DRAFT_KEY]])
})

test("a photo survives process death during its conversion", async () => {
  context.adapters.photoPicker.queuePhoto()
  await new Promise<void>((resolve) => {
    jest.spyOn(context.adapters.imageProcessor, "createJpeg").mockImplementationOnce(() => {
      resolve()
      return new Promise(() => {})
    })
    void pickAttachments(context, target, "camera")
  })

  await restartAndRetry()

  expect(listAttachmentOwners()).toEqual([["defect", DRAFT_KEY]])
})

test("the result of an open camera survives a launch with full storage", async () => {
  await leaveCameraOpen()
  context.adapters.fileStore.setAvailableBytes(0)
  await startApp(context.adapters)

  context.adapters.fileStore.setAvailableBytes(1_000_000_000)
  await restartAndRetry()

  expect(listAttachmentOwners()).toEqual([["defect", DRAFT_KEY]])
})

test("a launch that cannot write to the database keeps the photo for a retry", async () => {
  const { sqlDriver, fileStore } = context.adapters
  await leaveCameraOpen()
  sqlDriver.interceptor = async (statement) => {
    if (statement.startsWith("insert")) throw new Error("database or disk is full")
  }

  const { photoFailures } = await startApp(context.adapters)

  expect(fileStore.hasFile(photoFailures[0]?.unsavedPhoto?.uri ?? "")).toBe(true)
})

test("a stored photo is not added again when the picker's copy remains", async () => {
  context.adapters.photoPicker.queuePhoto()
  jest.spyOn(context.adapters.fileStore, "deleteFile").mockRejectedValue(new Error("EIO"))
  await pickAttachments(context, target, "camera")

  await restartAndRetry()

  expect(listAttachmentOwners()).toHaveLength(1)
})

test("an unsaved photo whose draft is gone becomes a standalone photo", async () => {
  await takePhotoWithFailedWrite()
  await context.runWrite((transaction) => deleteDraft(transaction, DRAFT_KEY))

  await restartAndRetry()

  expect(listAttachmentOwners()).toEqual([["project", null]])
})

test("an unsaved photo of a deleted project is deleted at the next launch", async () => {
  await takePhotoWithFailedWrite()
  await context.runWrite((transaction) => deleteProject(transaction, target.projectId))

  await startApp(context.adapters)

  expect(listLeftoverFiles(context.adapters)).toEqual([])
})

test("an unreadable photo is not reported again at the next launch", async () => {
  context.adapters.photoPicker.queuePhoto({ bytes: Uint8Array.of(1, 2, 3) })
  await pickAttachments(context, target, "camera")

  const { photoFailures } = await startApp(context.adapters)

  expect(photoFailures).toEqual([])
})

test("a launch does not convert an unsaved photo by itself", async () => {
  await takePhotoWithFailedWrite()
  const createJpeg = jest.spyOn(context.adapters.imageProcessor, "createJpeg")

  await startApp(context.adapters)

  expect(createJpeg).not.toHaveBeenCalled()
})

test("a discarded photo is not offered at the next launch", async () => {
  await takePhotoWithFailedWrite()
  await discardUnsavedPhotos(context)

  const { photoFailures } = await startApp(context.adapters)

  expect(photoFailures).toEqual([])
})

test("a photo survives a restart when the database filled up while the camera was open", async () => {
  const { photoPicker, sqlDriver } = context.adapters
  photoPicker.queuePhoto()
  sqlDriver.interceptor = async (statement) => {
    const isFull = photoPicker.openedSources.length > 0
    if (isFull && statement.startsWith("insert")) throw new Error("database or disk is full")
  }
  await pickAttachments(context, target, "camera")

  sqlDriver.interceptor = async () => {}
  await restartAndRetry()

  expect(listAttachmentOwners()).toEqual([["defect", DRAFT_KEY]])
})
