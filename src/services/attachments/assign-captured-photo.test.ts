import { findAttachment } from "@/database/repositories/attachment-repository"
import { listLinkedPhotos } from "@/database/repositories/draft-repository"
import { buildDraftKey } from "@/domain/drafts"
import type { Attachment } from "@/domain/entities/attachment"
import { assignCapturedPhoto } from "@/services/attachments/assign-captured-photo"
import { createTestContext, type TestContext } from "@test/create-test-context"
import { createPhotoFixture } from "@test/fixtures/attachment-fixture"
import { createDiaryEntryFixture, signDiaryEntryFixture } from "@test/fixtures/diary-fixture"
import { createProjectFixture } from "@test/fixtures/project-fixture"

let context: TestContext
let projectId: string
let photo: Attachment
let draftKey: string

beforeEach(async () => {
  context = await createTestContext()
  projectId = await createProjectFixture(context)
  photo = await createPhotoFixture(context, projectId)
  draftKey = buildDraftKey({ formName: "diary", projectId, recordId: null })
})

function assignPhoto() {
  return context.runWrite((transaction) =>
    assignCapturedPhoto(transaction, photo, { formName: "diary" }, "2027-03-15"),
  )
}

function readLinkedPhotos() {
  return context.database.runRead((executor) => listLinkedPhotos(executor, draftKey))
}

test("today's unsigned entry gets the photo", async () => {
  const entryId = await createDiaryEntryFixture(context, projectId)

  expect(await assignPhoto()).toBe("added_to_diary_entry")
  expect(
    await context.database.runRead((executor) => findAttachment(executor, photo.id)),
  ).toMatchObject({ ownerType: "diary", ownerId: entryId })
})

test("a new draft gets the photo when today has no entry", async () => {
  await createDiaryEntryFixture(context, projectId, { date: "2027-03-14" })

  expect(await assignPhoto()).toBe("linked_to_draft")
  expect(await readLinkedPhotos()).toMatchObject([{ id: photo.id }])
})

test("a new draft gets the photo when today's entry is signed", async () => {
  await signDiaryEntryFixture(context, await createDiaryEntryFixture(context, projectId))

  await assignPhoto()

  expect(await readLinkedPhotos()).toMatchObject([{ id: photo.id }])
})
