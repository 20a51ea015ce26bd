import type { Transaction } from "@/database/database"
import { insertProjectRecords } from "@/database/repositories/import-repository"
import {
  deleteProject,
  findProject,
  listProjects,
} from "@/database/repositories/project-repository"
import { getSettings, updateSettings } from "@/database/repositories/settings-repository"
import { getRootErrorMessage, isConstraintError } from "@/database/sqlite-errors"
import { buildCopyName } from "@/domain/archive/copy-name"
import type { ImportSelection } from "@/domain/archive/import-preview"
import type { ExportedRecords } from "@/domain/archive/project-records"
import { copyWithNewIds } from "@/domain/archive/record-references"
import { ArchiveError } from "@/formats/archive/archive-error"
import type { Archive } from "@/formats/archive/read-archive"

type ConflictResolution = ImportSelection["conflictResolution"]

interface InsertOptions {
  conflictResolution: ConflictResolution
  onRowsInserted: (rowCount: number) => Promise<void>
}

/** Returns records that can be inserted beside, or in place of, the project's local copy. */
async function resolveConflict(
  transaction: Transaction,
  records: ExportedRecords,
  conflictResolution: ConflictResolution,
): Promise<ExportedRecords> {
  const { executor, createUuid } = transaction
  const { id, name } = records.project
  if ((await findProject(executor, id)) === null) return records
  if (conflictResolution === "replace") {
    await deleteProject(transaction, id)
    return records
  }

  const existingNames = (await listProjects(executor)).map((project) => project.name)
  const copy = copyWithNewIds(records, createUuid)
  return { ...copy, project: { ...copy.project, name: buildCopyName(name, existingNames) } }
}

async function insertProject(
  transaction: Transaction,
  archivedRecords: ExportedRecords,
  { conflictResolution, onRowsInserted }: InsertOptions,
): Promise<void> {
  const records = await resolveConflict(transaction, archivedRecords, conflictResolution)
  try {
    await insertProjectRecords(transaction, records, onRowsInserted)
  } catch (error) {
    if (!isConstraintError(error)) throw error
    throw new ArchiveError("invalid_rows", getRootErrorMessage(error), error)
  }
}

/** Inserts the projects, and fills the settings that are still unset from a backup. */
export async function insertImportedProjects(
  transaction: Transaction,
  { backupSettings, exportedAt }: Archive,
  projects: ExportedRecords[],
  options: InsertOptions,
): Promise<void> {
  const settings = await getSettings(transaction.executor)
  const wasEmpty = (await listProjects(transaction.executor)).length === 0

  for (const records of projects) await insertProject(transaction, records, options)

  // After a restore into an empty app, the backup holds everything that the device does.
  const backupState =
    backupSettings !== null && wasEmpty
      ? { lastBackupAt: exportedAt, firstChangeSinceBackupAt: null }
      : { firstChangeSinceBackupAt: settings.firstChangeSinceBackupAt ?? transaction.startedAt }
  await updateSettings(transaction, {
    ...backupState,
    currency: settings.currency ?? backupSettings?.currency ?? null,
    language: settings.language ?? backupSettings?.language ?? null,
    sender: settings.sender ?? backupSettings?.sender ?? null,
  })
}
