import { filterReferencedFileUris } from "@/database/repositories/attachment-repository"
import { resolveStagedUri, resolveStoredUri } from "@/services/files/file-locations"
import { ignoreFailure } from "@/services/ignore-failure"
import type { ServiceContext } from "@/services/service-context"

/**
 * Moves each staged file that a row names to its final path, and deletes the others. This completes
 * an addition or deletion after a commit, and reverts it after a rollback or process death. It never
 * rejects: a file that cannot be moved or deleted stays staged until the next launch.
 */
export async function finalizeStagedFiles(
  { database, adapters: { fileStore } }: ServiceContext,
  fileUris: string[],
): Promise<void> {
  if (fileUris.length === 0) return

  // The transaction keeps a row from being deleted between the lookup and the move. It also fails to
  // begin after a failed rollback, when a plain read would take uncommitted deletions for final.
  const finalization = database.runTransaction(async ({ executor }) => {
    const referencedUris = new Set(await filterReferencedFileUris(executor, fileUris))
    for (const fileUri of fileUris) {
      const stagedUri = resolveStagedUri(fileStore, fileUri)
      await ignoreFailure(
        referencedUris.has(fileUri)
          ? fileStore.moveFile(stagedUri, resolveStoredUri(fileStore, fileUri))
          : fileStore.deleteFile(stagedUri),
      )
    }
  })
  await ignoreFailure(finalization)
}
