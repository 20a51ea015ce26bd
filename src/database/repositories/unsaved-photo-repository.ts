import { eq, sql } from "drizzle-orm"

import type { Executor, Transaction } from "@/database/database"
import { unsavedPhotos } from "@/database/schema/unsaved-photos"
import type { UnsavedPhoto } from "@/domain/attachments/unsaved-photo"
import { buildStandaloneTarget } from "@/domain/standalone-target"

function getFileName(uri: string): string {
  return uri.slice(uri.lastIndexOf("/") + 1)
}

/** Returns the photos in the order in which they were picked. One without a draft is standalone. */
export async function listUnsavedPhotos(
  executor: Executor,
  pickerDirectoryUri: string,
): Promise<UnsavedPhoto[]> {
  const rows = await executor
    .select()
    .from(unsavedPhotos)
    .orderBy(sql`rowid`)
  return rows.map(({ fileName, takenAt, target, projectId, draftKey }) => ({
    uri: pickerDirectoryUri + fileName,
    takenAt,
    target: draftKey === null ? buildStandaloneTarget(projectId, "photo") : target,
  }))
}

export async function insertUnsavedPhotos(
  { executor }: Transaction,
  photos: UnsavedPhoto[],
): Promise<void> {
  for (const { uri, takenAt, target } of photos) {
    const { projectId, draftKey } = target
    await executor
      .insert(unsavedPhotos)
      .values({ fileName: getFileName(uri), takenAt, target, projectId, draftKey })
      .onConflictDoNothing()
  }
}

export async function deleteUnsavedPhoto({ executor }: Transaction, uri: string): Promise<void> {
  await executor.delete(unsavedPhotos).where(eq(unsavedPhotos.fileName, getFileName(uri)))
}

export async function deleteAllUnsavedPhotos({ executor }: Transaction): Promise<void> {
  await executor.delete(unsavedPhotos)
}
