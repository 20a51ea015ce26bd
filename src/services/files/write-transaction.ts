import type { Transaction } from "@/database/database"
import { drainDeletedFileLog } from "@/database/deleted-file-log"
import { markProjectUpdated } from "@/database/repositories/project-repository"
import { resolveStagedUri, resolveStoredUri } from "@/services/files/file-locations"
import { finalizeStagedFiles } from "@/services/files/staged-files"
import type { ServiceContext } from "@/services/service-context"

export interface WriteOptions {
  /** The project whose `updatedAt` the transaction sets. */
  changedProjectId?: string | null
  /** Relative URIs of files in the staging directory, for which the callback inserts rows. */
  stagedFileUris?: string[]
}

/**
 * Runs a transaction that keeps attachment rows and their files consistent. The files of deleted
 * rows move to the staging directory before the commit, so a file error rolls the transaction back.
 * Every transaction that can insert or delete an attachment row must go through this function.
 */
export async function runWriteTransaction<Result>(
  context: ServiceContext,
  { changedProjectId = null, stagedFileUris = [] }: WriteOptions,
  callback: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const { fileStore } = context.adapters
  let deletedFileUris: string[] = []
  try {
    return await context.database.runTransaction(async (transaction) => {
      const result = await callback(transaction)
      if (changedProjectId !== null) await markProjectUpdated(transaction, changedProjectId)

      deletedFileUris = await drainDeletedFileLog(transaction)
      for (const fileUri of deletedFileUris) {
        const storedUri = resolveStoredUri(fileStore, fileUri)
        if ((await fileStore.getFileSizeBytes(storedUri)) === null) continue
        await fileStore.moveFile(storedUri, resolveStagedUri(fileStore, fileUri))
      }
      return result
    })
  } finally {
    await finalizeStagedFiles(context, [...stagedFileUris, ...deletedFileUris])
  }
}
