import { findAttachment } from "@/database/repositories/attachment-repository"
import {
  commitDraft,
  deleteDraft,
  findDraft,
  linkPhotoToDraft,
  listUnsavedAttachments,
  saveDraft,
} from "@/database/repositories/draft-repository"
import { buildDraftKey } from "@/domain/drafts"
import type { Attachment } from "@/domain/entities/attachment"
import type { PhotoFormName } from "@/domain/entities/draft"
import { createTestContext, type TestContext } from "@test/create-test-context"
import { createPhotoFixture } from "@test/fixtures/attachment-fixture"
import { createDefectFixture } from "@test/fixtures/defect-fixture"
import { createDiaryEntryFixture } from "@test/fixtures/diary-fixture"
import { createCostItemFixture, createInvoiceFixture } from "@test/fixtures/finance-fixtures"
import { createProjectFixture } from "@test/fixtures/project-fixture"

let context: TestContext
let photo: Attachment

beforeEach(async () => {
  context = await createTestContext()
  photo = await createPhotoFixture(context, await createProjectFixture(context))
})

function buildEditedDraft(formName: PhotoFormName) {
  const identity = { formName, projectId: photo.projectId, recordId: null }
  const values = { baseValues: { title: "" }, editedValues: { title: "Crack" } }
  return { ...identity, ...values, key: buildDraftKey(identity), removedAttachmentIds: [] }
}

function linkPhoto(formName: PhotoFormName) {
  return context.runWrite((transaction) => linkPhotoToDraft(transaction, formName, photo))
}

function readPhoto() {
  return context.database.runRead((executor) => findAttachment(executor, photo.id))
}

test("linking a photo keeps the text of an existing draft", async () => {
  const draft = buildEditedDraft("defect")
  await context.runWrite((transaction) => saveDraft(transaction, draft))

  await linkPhoto("defect")

  expect(
    await context.database.runRead((executor) => findDraft(executor, draft.key)),
  ).toMatchObject({ editedValues: { title: "Crack" } })
})

test("autosaving a draft keeps its linked photo", async () => {
  const draft = buildEditedDraft("defect")
  await linkPhoto("defect")

  await context.runWrite((transaction) => saveDraft(transaction, draft))

  expect(
    await context.database.runRead((executor) => listUnsavedAttachments(executor, draft.key)),
  ).toMatchObject([{ id: photo.id }])
})

test("discarding a draft leaves its linked photo in the project", async () => {
  await linkPhoto("defect")

  await context.runWrite((transaction) => deleteDraft(transaction, buildEditedDraft("defect").key))

  expect(await readPhoto()).toMatchObject({ ownerType: "project", kind: "photo" })
})

test.each([
  ["defect", "photo", createDefectFixture],
  ["diary", "photo", createDiaryEntryFixture],
  ["invoice", "receipt", createInvoiceFixture],
  ["cost", "receipt", createCostItemFixture],
] as const)(
  "saving the %s form makes its linked photo the record's %s",
  async (formName, expectedKind, createRecord) => {
    const ownerId = await createRecord(context, photo.projectId)
    await linkPhoto(formName)

    await context.runWrite((transaction) =>
      commitDraft(transaction, buildEditedDraft(formName), ownerId),
    )

    expect(await readPhoto()).toMatchObject({
      ownerType: formName,
      ownerId,
      kind: expectedKind,
    })
  },
)
