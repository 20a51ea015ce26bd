import { deleteDraft, saveDraft } from "@/database/repositories/draft-repository"
import { deleteProject } from "@/database/repositories/project-repository"
import { listUnsavedPhotos } from "@/database/repositories/unsaved-photo-repository"
import type { AttachmentTarget } from "@/domain/entities/attachment"
import { buildStandaloneTarget } from "@/domain/standalone-target"
import { startPick } from "@/services/attachments/pending-pick"
import { addPhotos, pickAttachments } from "@/services/attachments/pick-attachments"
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
  await startPick(context, target)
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

test("the result of an open camera is stored once", async () => {
  await leaveCameraOpen()

  await restartAndRetry()

  expect(listAttachmentOwners()).toEqual([["defect", DRAFT_KEY]])
})

test("the empty file of a camera that took no photo is not offered", async () => {
  const { fileStore } = context.adapters
  await startPick(context, target)
  fileStore.setFileBytes(`${fileStore.cacheDirectoryUri}ImagePicker/empty.jpg`, new Uint8Array())

  const { photoFailures } = await startApp(context.adapters)

  expect(photoFailures).toEqual([])
})

test("an unsaved photo is found after the cache directory has moved", async () => {
  await takePhotoWithFailedWrite()

  const photos = await context.database.runRead((executor) =>
    listUnsavedPhotos(executor, "file:///new/"),
  )

  expect(photos).toMatchObject([{ uri: "file:///new/photo-1.jpeg" }])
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

test("a stored photo is not added again after process death before its copy is deleted", async () => {
  const { photoPicker, fileStore } = context.adapters
  photoPicker.queuePhoto()
  const deleteFile = jest.spyOn(fileStore, "deleteFile")
  await new Promise<void>((resolve) => {
    deleteFile.mockImplementation(async (uri) => {
      if (!uri.includes("ImagePicker/")) return
      resolve()
      await new Promise(() => {})
    })
    void pickAttachments(context, target, "camera")
  })
  deleteFile.mockRestore()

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

describe("a photo that was taken while the database filled up", () => {
  beforeEach(async () => {
    const { photoPicker, sqlDriver } = context.adapters
    photoPicker.queuePhoto()
    sqlDriver.interceptor = async (statement) => {
      const isFull = photoPicker.openedSources.length > 0
      if (isFull && statement.startsWith("insert")) throw new Error("database or disk is full")
    }
    await pickAttachments(context, target, "camera")
    sqlDriver.interceptor = async () => {}
  })

  test("survives a restart", async () => {
    await restartAndRetry()

    expect(listAttachmentOwners()).toEqual([["defect", DRAFT_KEY]])
  })

  test("survives a later pick and a restart", async () => {
    context.adapters.photoPicker.queuePhoto()
    await pickAttachments(context, target, "camera")

    await restartAndRetry()

    expect(listAttachmentOwners()).toHaveLength(2)
  })

  test("does not block a later pick once its project is deleted", async () => {
    await context.runWrite((transaction) => deleteProject(transaction, target.projectId))
    const otherTarget = buildStandaloneTarget(await createProjectFixture(context), "photo")
    context.adapters.photoPicker.queuePhoto()

    await pickAttachments(context, otherTarget, "camera")

    expect(listAttachmentOwners()).toEqual([["project", null]])
  })
})
