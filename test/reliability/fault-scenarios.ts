import { deleteDefect, saveDefect } from "@/database/repositories/defect-repository"
import { commitDraft, saveDraft } from "@/database/repositories/draft-repository"
import { deleteProject } from "@/database/repositories/project-repository"
import type { Draft } from "@/domain/entities/draft"
import { exportProject } from "@/services/archive/export-project"
import { runWriteTransaction } from "@/services/files/write-transaction"
import { createSecondDevice, exportProjectBytes, importBytes } from "@test/archive-actions"
import { createBackup } from "@/services/archive/create-backup"
import { importDrawingFile } from "@/services/drawings/import-drawing-file"
import { createTestContext, type TestContext } from "@test/create-test-context"
import { createDeviceFactory } from "@test/device-factory"
import { createDocumentFixture, createPhotoFixture } from "@test/fixtures/attachment-fixture"
import { createCompleteProjectFixture } from "@test/fixtures/complete-project-fixture"
import { buildDefectInput, createDefectFixture } from "@test/fixtures/defect-fixture"
import { createProjectFixture } from "@test/fixtures/project-fixture"

type Operation = (context: TestContext) => Promise<unknown>

export interface FaultScenario {
  name: string
  /** Fills `template` with the state before, and returns the operation under test. */
  prepareOperation: (template: TestContext) => Promise<Operation>
}

/** Each created device has the state before the operation, and a clock that is one day later. */
export async function prepareScenario({ prepareOperation }: FaultScenario) {
  const template = await createTestContext()
  template.adapters.clock.setCurrentDate("2027-03-14")
  const runOperation = await prepareOperation(template)
  return { runOperation, createDevice: await createDeviceFactory(template) }
}

async function createDefectWithPhoto(context: TestContext) {
  const projectId = await createProjectFixture(context)
  const defectId = await createDefectFixture(context, projectId)
  const photo = await createPhotoFixture(context, projectId, {
    ownerType: "defect",
    ownerId: defectId,
  })
  return { projectId, defectId, photo }
}

/** Saves a defect's form with a new title, one photo removed and another added. */
async function prepareEdit(template: TestContext): Promise<Operation> {
  const { projectId, defectId, photo } = await createDefectWithPhoto(template)
  const draft: Draft = {
    key: "draft",
    formName: "defect",
    projectId,
    recordId: defectId,
    baseValues: {},
    editedValues: {},
    removedAttachmentIds: [photo.id],
  }
  await template.runWrite((transaction) => saveDraft(transaction, draft))
  await createPhotoFixture(template, projectId, { ownerType: "defect", draftKey: draft.key })

  return (context) =>
    runWriteTransaction(context, { changedProjectId: projectId }, async (transaction) => {
      await saveDefect(transaction, defectId, buildDefectInput(projectId, { title: "Wet screed" }))
      await commitDraft(transaction, draft, defectId)
    })
}

async function prepareDrawingImport(template: TestContext): Promise<Operation> {
  const projectId = await createProjectFixture(template)
  const uri = "content://downloads/plans"
  const pickedDocument = { uri, fileName: "Plans.pdf", mimeType: null, sizeBytes: 100 }
  return (context) => {
    context.adapters.fileStore.setFileBytes(uri, new Uint8Array(100))
    const options = {
      projectId,
      defaultTitle: "Plan",
      selectPages: async () => [1],
      onPagePreview: () => {},
    }
    return importDrawingFile(context, pickedDocument, options)
  }
}

export const EXPORT_SCENARIO: FaultScenario = {
  name: "Export",
  async prepareOperation(template) {
    const { projectId } = await createDefectWithPhoto(template)
    return (context) => exportProject(context, projectId)
  },
}

export const FAULT_SCENARIOS: FaultScenario[] = [
  {
    name: "Attach a photo",
    async prepareOperation(template) {
      const projectId = await createProjectFixture(template)
      return (context) => createPhotoFixture(context, projectId)
    },
  },
  {
    name: "Attach a document",
    async prepareOperation(template) {
      const projectId = await createProjectFixture(template)
      return (context) => createDocumentFixture(context, projectId)
    },
  },
  { name: "Add a plan", prepareOperation: prepareDrawingImport },
  { name: "Edit a record", prepareOperation: prepareEdit },
  {
    name: "Delete a record",
    async prepareOperation(template) {
      const { projectId, defectId } = await createDefectWithPhoto(template)
      return (context) =>
        runWriteTransaction(context, { changedProjectId: projectId }, (transaction) =>
          deleteDefect(transaction, defectId),
        )
    },
  },
  {
    name: "Delete a project",
    async prepareOperation(template) {
      const projectId = await createCompleteProjectFixture(template)
      return (context) => context.runWrite((transaction) => deleteProject(transaction, projectId))
    },
  },
  EXPORT_SCENARIO,
  {
    name: "Back up",
    async prepareOperation(template) {
      await createDefectWithPhoto(template)
      return createBackup
    },
  },
  {
    name: "Import",
    async prepareOperation(template) {
      await createDefectWithPhoto(template)
      const source = await createSecondDevice()
      const bytes = await exportProjectBytes(source, await createCompleteProjectFixture(source))
      return (context) => importBytes(context, bytes)
    },
  },
  {
    name: "Replace",
    async prepareOperation(template) {
      const { projectId } = await createDefectWithPhoto(template)
      const bytes = await exportProjectBytes(template, projectId)
      await createDocumentFixture(template, projectId)
      return (context) => importBytes(context, bytes, { conflictResolution: "replace" })
    },
  },
]
