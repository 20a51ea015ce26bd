import { listProjects } from "@/database/repositories/project-repository"
import type { PickedDocument } from "@/device/document-picker"
import {
  buildProjectPreview,
  type ImportPreview,
  type ImportSelection,
} from "@/domain/archive/import-preview"
import type { ExportedRecords } from "@/domain/archive/project-records"
import { sumSizeBytes } from "@/domain/archive/stored-file"
import { readArchive, type Archive } from "@/formats/archive/read-archive"
import { assertFreeStorage } from "@/services/archive/free-storage"
import { insertImportedProjects } from "@/services/archive/insert-imported-projects"
import { stageArchivedFiles, type StagingTask } from "@/services/archive/stage-archived-files"
import { runWithLocalCopy } from "@/services/attachments/picked-document"
import {
  assertNotCancelled,
  createProgressTracker,
  type TaskOptions,
} from "@/services/files/progress-tracker"
import { finalizeStagedFiles } from "@/services/files/staged-files"
import { runWriteTransaction } from "@/services/files/write-transaction"
import { ignoreFailure } from "@/services/ignore-failure"
import type { ServiceContext } from "@/services/service-context"

export interface SkippedFiles {
  /** The paths, within the archive, of files that are missing or damaged. */
  paths: string[]
  /** One of them belongs to a project whose local copy is about to be replaced. */
  affectsReplacement: boolean
}

/** A callback that rejects ends the import with its error, and nothing is changed. */
export interface ImportOptions extends TaskOptions {
  selectProjects: (preview: ImportPreview) => Promise<ImportSelection>
  /** Called before the commit, and only when a file was skipped. */
  confirmSkippedFiles: (skippedFiles: SkippedFiles) => Promise<void>
}

export interface ImportResult {
  projectCount: number
  skippedPaths: string[]
}

async function stageProjects(
  task: StagingTask,
  preview: ImportPreview,
  { projectIds, conflictResolution }: ImportSelection,
): Promise<{ projects: ExportedRecords[]; skippedFiles: SkippedFiles }> {
  const projects: ExportedRecords[] = []
  const skippedFiles: SkippedFiles = { paths: [], affectsReplacement: false }
  for (const project of task.archive.projects) {
    const projectId = project.records.project.id
    if (!projectIds.includes(projectId)) continue

    const { attachments, skippedPaths } = await stageArchivedFiles(task, project)
    projects.push({ ...project.records, attachments })
    skippedFiles.paths = skippedFiles.paths.concat(skippedPaths)
    const hasLocalCopy = preview.projects.some(({ id, localCopy }) => id === projectId && localCopy)
    if (skippedPaths.length > 0 && hasLocalCopy && conflictResolution === "replace") {
      skippedFiles.affectsReplacement = true
    }
  }
  return { projects, skippedFiles }
}

async function importProjects(
  context: ServiceContext,
  archive: Archive,
  options: ImportOptions,
): Promise<ImportResult> {
  const { database, adapters } = context
  const localProjects = await database.runRead(listProjects)
  const preview = {
    isBackup: archive.backupSettings !== null,
    exportedAt: archive.exportedAt,
    projects: archive.projects.map(({ records }) => buildProjectPreview(records, localProjects)),
  }
  const selection = await options.selectProjects(preview)

  const totalBytes = sumSizeBytes(
    preview.projects.filter(({ id }) => selection.projectIds.includes(id)),
  )
  await assertFreeStorage(adapters.fileStore, totalBytes)
  const advanceProgress = createProgressTracker(adapters.clock, totalBytes, options)
  const stagedFileUris: string[] = []
  try {
    const task = { adapters, archive, advanceProgress, stagedFileUris }
    const { projects, skippedFiles } = await stageProjects(task, preview, selection)
    if (skippedFiles.paths.length > 0) await options.confirmSkippedFiles(skippedFiles)

    options.onProgress?.(1)
    await runWriteTransaction(context, { stagedFileUris }, async (transaction) => {
      await insertImportedProjects(transaction, archive, projects, selection.conflictResolution)
      assertNotCancelled(options.signal)
    })
    return { projectCount: projects.length, skippedPaths: skippedFiles.paths }
  } catch (error) {
    await finalizeStagedFiles(context, stagedFileUris)
    throw error
  }
}

/** Imports a project export or a backup in one transaction. When it rejects, nothing has changed. */
export async function importArchive(
  context: ServiceContext,
  pickedDocument: PickedDocument,
  options: ImportOptions,
): Promise<ImportResult> {
  const { adapters } = context
  await assertFreeStorage(adapters.fileStore, pickedDocument.sizeBytes ?? 0)
  return runWithLocalCopy(adapters, pickedDocument, Infinity, async ({ uri }) => {
    const handle = await adapters.fileStore.openReadHandle(uri)
    try {
      const advanceProgress = createProgressTracker(adapters.clock, 0, { signal: options.signal })
      const archive = await readArchive(handle, () => advanceProgress(0))
      return await importProjects(context, archive, options)
    } finally {
      await ignoreFailure(handle.close())
    }
  })
}
