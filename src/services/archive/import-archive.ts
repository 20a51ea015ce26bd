import { listProjects } from "@/database/repositories/project-repository"
import type { DeviceAdapters } from "@/device/device-adapters"
import type { PickedDocument } from "@/device/document-picker"
import {
  buildProjectPreview,
  type ImportPreview,
  type ImportSelection,
} from "@/domain/archive/import-preview"
import { countRows, type ExportedRecords } from "@/domain/archive/project-records"
import { listStoredFiles, sumSizeBytes } from "@/domain/archive/stored-file"
import type { Project } from "@/domain/entities/project"
import { readArchive, type Archive, type ArchivedProject } from "@/formats/archive/read-archive"
import { assertFreeStorage } from "@/services/archive/free-storage"
import { insertImportedProjects } from "@/services/archive/insert-imported-projects"
import { stageArchivedFiles, type StagingTask } from "@/services/archive/stage-archived-files"
import { runWithLocalCopy } from "@/services/attachments/picked-document"
import { createProgressTracker, type TaskOptions } from "@/services/files/progress-tracker"
import { finalizeStagedFiles } from "@/services/files/staged-files"
import { runWriteTransaction } from "@/services/files/write-transaction"
import { ignoreFailure } from "@/services/ignore-failure"
import type { ServiceContext } from "@/services/service-context"

/** Inserting a row takes roughly as long as verifying this many bytes. */
const PROGRESS_BYTES_PER_ROW = 16 * 1024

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
  archivedProjects: ArchivedProject[],
  replaceableProjects: Project[],
): Promise<{ projects: ExportedRecords[]; skippedFiles: SkippedFiles }> {
  const projects: ExportedRecords[] = []
  const skippedFiles: SkippedFiles = { paths: [], affectsReplacement: false }
  for (const archivedProject of archivedProjects) {
    const { records } = archivedProject
    const { attachments, skippedPaths } = await stageArchivedFiles(task, archivedProject)
    projects.push({ ...records, attachments })
    if (skippedPaths.length === 0) continue

    skippedFiles.paths = skippedFiles.paths.concat(skippedPaths)
    skippedFiles.affectsReplacement ||= replaceableProjects.some(
      ({ id }) => id === records.project.id,
    )
  }
  return { projects, skippedFiles }
}

async function createStagingTask(
  adapters: DeviceAdapters,
  archive: Archive,
  projects: ArchivedProject[],
  options: TaskOptions,
): Promise<StagingTask> {
  const attachments = projects.flatMap(({ records }) => records.attachments)
  const fileBytes = sumSizeBytes(attachments.flatMap(listStoredFiles))
  await assertFreeStorage(adapters.fileStore, fileBytes)

  const rowCount = projects.reduce((total, { records }) => total + countRows(records), 0)
  const totalBytes = fileBytes + rowCount * PROGRESS_BYTES_PER_ROW
  const advanceProgress = createProgressTracker(adapters.clock, totalBytes, options)
  return { adapters, archive, advanceProgress, stagedFileUris: [] }
}

async function importProjects(
  context: ServiceContext,
  archive: Archive,
  options: ImportOptions,
): Promise<ImportResult> {
  const localProjects = await context.database.runRead(listProjects)
  const { projectIds, conflictResolution } = await options.selectProjects({
    isBackup: archive.backupSettings !== null,
    exportedAt: archive.exportedAt,
    projects: archive.projects.map(({ records }) => buildProjectPreview(records, localProjects)),
  })
  const selectedProjects = archive.projects.filter(({ records }) =>
    projectIds.includes(records.project.id),
  )
  const replaceableProjects = conflictResolution === "replace" ? localProjects : []

  const task = await createStagingTask(context.adapters, archive, selectedProjects, options)
  const { stagedFileUris, advanceProgress } = task
  try {
    const { projects, skippedFiles } = await stageProjects(
      task,
      selectedProjects,
      replaceableProjects,
    )
    if (skippedFiles.paths.length > 0) await options.confirmSkippedFiles(skippedFiles)

    await runWriteTransaction(context, { stagedFileUris }, (transaction) =>
      insertImportedProjects(transaction, archive, projects, {
        conflictResolution,
        onRowsInserted: (rowCount) => advanceProgress(rowCount * PROGRESS_BYTES_PER_ROW),
      }),
    )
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
