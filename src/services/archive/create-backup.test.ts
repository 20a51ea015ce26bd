import { deleteCostItem } from "@/database/repositories/cost-item-repository"
import { commitDraft, saveDraft } from "@/database/repositories/draft-repository"
import type { Draft } from "@/domain/entities/draft"
import { resolveStoredUri } from "@/services/files/file-locations"
import { createDocumentFixture, createPhotoFixture } from "@test/fixtures/attachment-fixture"
import { createCostItemFixture } from "@test/fixtures/finance-fixtures"
import { listProjects, markProjectUpdated } from "@/database/repositories/project-repository"
import { getSettings, updateSettings } from "@/database/repositories/settings-repository"
import type { Settings } from "@/domain/entities/settings"
import { createBackup } from "@/services/archive/create-backup"
import { classifyArchiveImportError } from "@/services/archive/import-failure"
import {
  createBackupBytes,
  createExportedProject,
  createSecondDevice,
  editZip,
  importBytes,
  listZipPaths,
} from "@test/archive-actions"
import { createTestContext, type TestContext } from "@test/create-test-context"
import { createProjectFixture } from "@test/fixtures/project-fixture"

const SENDER = { name: "Anna Berger", companyName: null, address: null, phone: null, email: null }
const MARCH_15_AT = new Date(2027, 2, 15, 12).toISOString()
const APRIL_1_AT = new Date(2027, 3, 1, 12).toISOString()

async function createTwoProjects() {
  const context = await createTestContext()
  await createProjectFixture(context, { name: "Garage" })
  const projectId = await createProjectFixture(context, { name: "Haus Süd" })
  return { context, projectId }
}

function changeSettings(context: TestContext, changes: Partial<Settings>) {
  return context.runWrite((transaction) => updateSettings(transaction, changes))
}

async function listProjectNames(context: TestContext) {
  return (await context.database.runRead(listProjects)).map(({ name }) => name)
}

describe("backup", () => {
  test("holds one directory per project", async () => {
    const { context } = await createTwoProjects()

    expect(await listZipPaths(await createBackupBytes(context))).toEqual([
      "backup.json",
      "001-garage/project.json",
      "002-haus-sued/project.json",
    ])
  })

  test("names a missing file with its project's directory", async () => {
    const { context, projectId } = await createTwoProjects()
    const { fileStore } = context.adapters
    const { fileUri } = await createDocumentFixture(context, projectId)
    await fileStore.deleteFile(resolveStoredUri(fileStore, fileUri))

    const { skippedPaths } = await createBackup(context)

    expect(skippedPaths).toEqual(["001-haus-sued/documents/building-permit-1.pdf"])
  })

  test("still restores after the form of a deleted record was saved with a photo", async () => {
    const { context, projectId } = await createTwoProjects()
    const recordId = await createCostItemFixture(context, projectId)
    const draft: Draft = {
      key: "draft",
      formName: "cost",
      projectId,
      recordId,
      baseValues: {},
      editedValues: {},
      removedAttachmentIds: [],
    }
    await context.runWrite((transaction) => deleteCostItem(transaction, recordId))
    await context.runWrite((transaction) => saveDraft(transaction, draft))
    await createPhotoFixture(context, projectId, { ownerType: "cost", draftKey: draft.key })

    const save = context.runWrite((transaction) => commitDraft(transaction, draft, recordId))

    await expect(save).rejects.toThrow()
    expect(await importBytes(context, await createBackupBytes(context))).toEqual({
      projectCount: 2,
      skippedPaths: [],
    })
  })
})

describe("restore", () => {
  test("imports only the selected projects", async () => {
    const { context, projectId } = await createTwoProjects()
    const target = await createSecondDevice()

    await importBytes(target, await createBackupBytes(context), {
      selectProjects: async () => ({ projectIds: [projectId], conflictResolution: "keep_both" }),
    })

    expect(await listProjectNames(target)).toEqual(["Haus Süd"])
  })

  test("refuses a backup that lacks one of its projects, and names that project", async () => {
    const { context } = await createTwoProjects()
    const bytes = await editZip(await createBackupBytes(context), (zip) => zip.remove("001-garage"))

    const error = await importBytes(context, bytes).catch((reason: unknown) => reason)

    expect(classifyArchiveImportError(error)).toBe("damaged_json")
    expect(error).toMatchObject({ directory: "001-garage/" })
  })

  test("accepts one project directory that was zipped alone", async () => {
    const { context } = await createTwoProjects()
    const target = await createSecondDevice()
    const bytes = await createBackupBytes(context)

    await importBytes(
      target,
      await editZip(bytes, (zip) => zip.remove("backup.json").remove("001-garage")),
    )

    expect(await listProjectNames(target)).toEqual(["Haus Süd"])
  })

  test("restores sender, currency and language, but not the lock", async () => {
    const { context } = await createTwoProjects()
    const target = await createSecondDevice()
    const portableSettings = { sender: SENDER, currency: "CHF", language: "de" } as const
    await changeSettings(context, { ...portableSettings, lockEnabled: true })

    await importBytes(target, await createBackupBytes(context))

    expect(await target.database.runRead(getSettings)).toMatchObject({
      ...portableSettings,
      lockEnabled: false,
    })
  })

  test("keeps a setting that the device already has", async () => {
    const { context } = await createTwoProjects()
    const target = await createSecondDevice()
    await changeSettings(context, { currency: "CHF" })
    await changeSettings(target, { currency: "GBP" })

    await importBytes(target, await createBackupBytes(context))

    expect((await target.database.runRead(getSettings)).currency).toBe("GBP")
  })
})

describe("firstChangeSinceBackupAt", () => {
  async function getFirstChangeAt(context: TestContext) {
    return (await context.database.runRead(getSettings)).firstChangeSinceBackupAt
  }

  test("stays at the first change when more follow", async () => {
    const { context, projectId } = await createTwoProjects()
    context.adapters.clock.setCurrentDate("2027-04-01")

    await context.runWrite((transaction) => markProjectUpdated(transaction, projectId))

    expect(await getFirstChangeAt(context)).toBe(MARCH_15_AT)
  })

  test("is set again by the first change after a backup", async () => {
    const { context, projectId } = await createTwoProjects()
    await changeSettings(context, { firstChangeSinceBackupAt: null })
    context.adapters.clock.setCurrentDate("2027-04-01")

    await context.runWrite((transaction) => markProjectUpdated(transaction, projectId))

    expect(await getFirstChangeAt(context)).toBe(APRIL_1_AT)
  })

  test("is the time of the import for an imported project", async () => {
    const target = await createSecondDevice()
    target.adapters.clock.setCurrentDate("2027-04-01")

    await importBytes(target, (await createExportedProject()).bytes)

    expect(await getFirstChangeAt(target)).toBe(APRIL_1_AT)
  })

  test("is null after restoring a backup into an empty app", async () => {
    const target = await createSecondDevice()

    await importBytes(target, await createBackupBytes((await createTwoProjects()).context))

    expect(await getFirstChangeAt(target)).toBeNull()
  })
})
