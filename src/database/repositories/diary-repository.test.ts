import type { Transaction } from "@/database/database"
import {
  deleteAttachments,
  reassignAttachment,
  setAttachmentMarkup,
  setAttachmentTitle,
} from "@/database/repositories/attachment-repository"
import { deleteCompany, saveCompany } from "@/database/repositories/company-repository"
import { findDiaryEntry } from "@/database/repositories/diary-list-repository"
import {
  deleteDiaryEntry,
  insertDiaryAddition,
  saveDiaryEntry,
} from "@/database/repositories/diary-repository"
import { findDraft, saveDraft } from "@/database/repositories/draft-repository"
import { deleteProject } from "@/database/repositories/project-repository"
import { diaryAdditions, diaryAttendances, diaryEntries } from "@/database/schema/diary"
import { buildDraftKey } from "@/domain/drafts"
import type { Attachment } from "@/domain/entities/attachment"
import { buildStandaloneTarget } from "@/domain/standalone-target"
import { createTestContext, type TestContext } from "@test/create-test-context"
import { createPhotoFixture, RED_ARROW } from "@test/fixtures/attachment-fixture"
import { createCompanyFixture } from "@test/fixtures/company-fixtures"
import {
  buildDiaryEntryInput,
  createDiaryEntryFixture,
  SIGNATURE,
  signDiaryEntryFixture,
} from "@test/fixtures/diary-fixture"
import { createProjectFixture } from "@test/fixtures/project-fixture"

const ROOFER_ATTENDANCE = { companyId: null, companyName: "Dach Meier", workerCount: 2 }
const ROOFER_ATTENDANCE_ROW = {
  ...ROOFER_ATTENDANCE,
  id: "attendance",
  sortIndex: 1,
  searchText: "",
}
const SIGNED_ENTRY_ERROR = expect.stringContaining("the diary entry is signed")

let context: TestContext
let projectId: string
let companyId: string
let entryId: string
let photo: Attachment

beforeEach(async () => {
  context = await createTestContext()
  projectId = await createProjectFixture(context)
  companyId = await createCompanyFixture(context, projectId)
  entryId = await createDiaryEntryFixture(context, projectId, {
    attendances: [{ companyId, companyName: "Elektro Huber", workerCount: 3 }],
  })
  photo = await createPhotoFixture(context, projectId, { ownerType: "diary", ownerId: entryId })
})

function readEntry(id = entryId) {
  return context.database.runRead((executor) => findDiaryEntry(executor, id))
}

function renameCompany(name: string) {
  const input = { projectId, name, tradeId: null, address: null, note: null }
  return context.runWrite((transaction) => saveCompany(transaction, companyId, input))
}

function listStoredFiles() {
  const { fileStore } = context.adapters
  return fileStore.listFilePaths(fileStore.dataDirectoryUri)
}

describe("an unsigned entry", () => {
  test("replaces its attendances when it is saved", async () => {
    const input = buildDiaryEntryInput(projectId, { attendances: [ROOFER_ATTENDANCE] })

    await context.runWrite((transaction) => saveDiaryEntry(transaction, entryId, input))

    expect(await readEntry()).toMatchObject({
      attendances: [{ companyName: "Dach Meier", workerCount: 2 }],
    })
  })

  test("follows the renaming of a company", async () => {
    await renameCompany("Huber & Sohn")

    expect(await readEntry()).toMatchObject({ attendances: [{ companyName: "Huber & Sohn" }] })
  })

  test("saves the new name of a company that was renamed while it was a draft", async () => {
    await renameCompany("Huber & Sohn")

    const id = await createDiaryEntryFixture(context, projectId, {
      attendances: [{ companyId, companyName: "Elektro Huber", workerCount: 3 }],
    })

    expect(await readEntry(id)).toMatchObject({ attendances: [{ companyName: "Huber & Sohn" }] })
  })

  test("saves the name of a company that was deleted while it was a draft", async () => {
    await context.runWrite((transaction) => deleteCompany(transaction, companyId))

    const id = await createDiaryEntryFixture(context, projectId, {
      attendances: [{ companyId, companyName: "Elektro Huber", workerCount: 3 }],
    })

    expect(await readEntry(id)).toMatchObject({
      attendances: [{ companyId: null, companyName: "Elektro Huber" }],
    })
  })

  test("loses its signature draft when it is edited", async () => {
    const identity = { formName: "diary_signature", projectId, recordId: entryId } as const
    const key = buildDraftKey(identity)
    const draft = {
      ...identity,
      key,
      baseValues: {},
      editedValues: { signature: SIGNATURE },
      removedAttachmentIds: [],
    }
    await context.runWrite((transaction) => saveDraft(transaction, draft))

    await context.runWrite((transaction) =>
      saveDiaryEntry(transaction, entryId, buildDiaryEntryInput(projectId)),
    )

    expect(await context.database.runRead((executor) => findDraft(executor, key))).toBeNull()
  })

  test("deletes its photo files when it is deleted", async () => {
    await context.runWrite((transaction) => deleteDiaryEntry(transaction, entryId))

    expect(listStoredFiles()).toEqual([])
  })
})

describe("a signed entry", () => {
  beforeEach(async () => {
    context.adapters.clock.setCurrentTime(new Date("2027-03-15T16:30:00Z"))
    await signDiaryEntryFixture(context, entryId)
    await context.runWrite((transaction) =>
      insertDiaryAddition(transaction, entryId, { author: null, text: "Pump was late" }),
    )
  })

  test("stores the signer, the signature and the time", async () => {
    expect(await readEntry()).toMatchObject({
      signerName: "Anna Berger",
      signature: SIGNATURE,
      signedAt: "2027-03-15T16:30:00.000Z",
    })
  })

  test.each<[string, (transaction: Transaction) => Promise<unknown>]>([
    [
      "an edit",
      (transaction) => saveDiaryEntry(transaction, entryId, buildDiaryEntryInput(projectId)),
    ],
    [
      "the removal of its signature",
      ({ executor }) => executor.update(diaryEntries).set({ signature: null, signedAt: null }),
    ],
    [
      "a new attendance",
      ({ executor }) =>
        executor
          .insert(diaryAttendances)
          .values({ ...ROOFER_ATTENDANCE_ROW, diaryEntryId: entryId }),
    ],
    [
      "a changed worker count",
      ({ executor }) => executor.update(diaryAttendances).set({ companyId: null, workerCount: 9 }),
    ],
    ["the deletion of an attendance", ({ executor }) => executor.delete(diaryAttendances)],
    [
      "a changed addition",
      ({ executor }) => executor.update(diaryAdditions).set({ text: "On time" }),
    ],
    ["the deletion of an addition", ({ executor }) => executor.delete(diaryAdditions)],
    [
      "markup on its photo",
      (transaction) => setAttachmentMarkup(transaction, photo.id, [RED_ARROW]),
    ],
    [
      "a title for its photo",
      (transaction) => setAttachmentTitle(transaction, photo, "North wall"),
    ],
    ["the deletion of its photo", (transaction) => deleteAttachments(transaction, [photo.id])],
    [
      "another owner for its photo",
      (transaction) =>
        reassignAttachment(transaction, photo.id, buildStandaloneTarget(projectId, "photo")),
    ],
  ])("rejects %s", async (_change, writeChange) => {
    await expect(context.runWrite(writeChange)).rejects.toHaveProperty(
      "cause.message",
      SIGNED_ENTRY_ERROR,
    )
  })

  test("rejects a new photo and leaves none of its files", async () => {
    const insertion = createPhotoFixture(context, projectId, {
      ownerType: "diary",
      ownerId: entryId,
    })

    await expect(insertion).rejects.toHaveProperty("cause.message", SIGNED_ENTRY_ERROR)
    expect(listStoredFiles()).toHaveLength(2)
  })

  test("lists its additions in the order of writing", async () => {
    await context.runWrite((transaction) =>
      insertDiaryAddition(transaction, entryId, { author: "Tom", text: "By two hours" }),
    )

    expect(await readEntry()).toMatchObject({
      additions: [{ text: "Pump was late" }, { text: "By two hours" }],
    })
  })

  test("keeps the name of a renamed company", async () => {
    await renameCompany("Huber & Sohn")

    expect(await readEntry()).toMatchObject({ attendances: [{ companyName: "Elektro Huber" }] })
  })

  test("keeps the name and workers of a deleted company", async () => {
    await context.runWrite((transaction) => deleteCompany(transaction, companyId))

    expect(await readEntry()).toMatchObject({
      attendances: [{ companyId: null, companyName: "Elektro Huber", workerCount: 3 }],
    })
  })

  test("is deleted with its project, including its files", async () => {
    await context.runWrite((transaction) => deleteProject(transaction, projectId))

    expect(await readEntry()).toBeNull()
    expect(listStoredFiles()).toEqual([])
  })

  test("is deleted as a whole, including its files", async () => {
    await context.runWrite((transaction) => deleteDiaryEntry(transaction, entryId))

    expect(await readEntry()).toBeNull()
    expect(listStoredFiles()).toEqual([])
  })
})
