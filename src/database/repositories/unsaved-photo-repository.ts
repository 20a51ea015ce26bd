import { eq, sql } from "drizzle-orm"

import type { Executor, Transaction } from "@/database/database"
import { unsavedPhotos } from "@/database/schema/unsaved-photos"
import type { UnsavedPhoto } from "@/domain/attachments/unsaved-photo"
import { buildStandaloneTarget } from "@/domain/standalone-target"

/** Returns the photos in the order in which they were picked. One without a draft is standalone. */
export async function listUnsavedPhotos(executor: Executor): Promise<UnsavedPhoto[]> {
  const rows = await executor
    .select()
    .from(unsavedPhotos)
    .orderBy(sql`rowid`)
  return rows.map(({ uri, takenAt, target, projectId, draftKey }) => ({
    uri,
    takenAt,
    target: draftKey === null ? buildStandaloneTarget(projectId, "photo") : target,
  }))
}

export async function insertUnsavedPhotos(
  { executor }: Transaction,
  photos: UnsavedPhoto[],
): Promise<void> {
  for (const photo of photos) {
    const { projectId, draftKey } = photo.target
    await executor
      .insert(unsavedPhotos)
      .values({ ...photo, projectId, draftKey })
      .onConflictDoNothing()
  }
}

export async function deleteUnsavedPhoto({ executor }: Transaction, uri: string): Promise<void> {
  await executor.delete(unsavedPhotos).where(eq(unsavedPhotos.uri, uri))
}

export async function deleteAllUnsavedPhotos({ executor }: Transaction): Promise<void> {
  await executor.delete(unsavedPhotos)
}
