import { count, desc, eq, sql } from "drizzle-orm"

import type { Executor } from "@/database/database"
import { attachments } from "@/database/schema/attachments"
import { defects, drawings } from "@/database/schema/defects"
import { diaryEntries } from "@/database/schema/diary"
import { costItems, invoices } from "@/database/schema/finances"
import { projects } from "@/database/schema/projects"
import { DEFECT_LABEL, isInList } from "@/database/sql-expressions"
import type { StoredFile, ThumbnailFields } from "@/domain/archive/stored-file"
import type { Attachment } from "@/domain/entities/attachment"

export interface ProjectStorage {
  id: string
  name: string
  attachmentCount: number
  /** Of the attachments and their thumbnails. */
  sizeBytes: number
}

/** Returns every project, the largest first. */
export async function listProjectStorage(executor: Executor): Promise<ProjectStorage[]> {
  const sizeBytes = sql<number>`total(${attachments.sizeBytes}) + total(${attachments.thumbnailSizeBytes})`
  return executor
    .select({
      id: projects.id,
      name: projects.name,
      attachmentCount: count(attachments.id),
      sizeBytes,
    })
    .from(projects)
    .leftJoin(attachments, eq(attachments.projectId, projects.id))
    .groupBy(projects.id)
    .orderBy(desc(sizeBytes), projects.searchText)
}

export type AttachmentFiles = Pick<Attachment, "id"> & StoredFile & ThumbnailFields

export async function listAttachmentFiles(executor: Executor): Promise<AttachmentFiles[]> {
  const { id, fileUri, sizeBytes, crc32, thumbnailUri, thumbnailSizeBytes, thumbnailCrc32 } =
    attachments
  return executor
    .select({ id, fileUri, sizeBytes, crc32, thumbnailUri, thumbnailSizeBytes, thumbnailCrc32 })
    .from(attachments)
}

export interface AttachmentDescription extends Pick<
  Attachment,
  "id" | "projectId" | "ownerType" | "ownerId"
> {
  projectName: string
  /** The owner's number, title or date. Null for an untitled photo without an owner. */
  recordLabel: string | null
}

export async function listAttachmentDescriptions(
  executor: Executor,
  attachmentIds: string[],
): Promise<AttachmentDescription[]> {
  const { id, projectId, ownerType, ownerId } = attachments
  const recordLabel = sql<string | null>`coalesce(
    ${invoices.number}, ${costItems.title}, ${DEFECT_LABEL},
    ${diaryEntries.date}, ${drawings.title}, ${attachments.title}
  )`
  return executor
    .select({ id, projectId, ownerType, ownerId, projectName: projects.name, recordLabel })
    .from(attachments)
    .innerJoin(projects, eq(projects.id, projectId))
    .leftJoin(invoices, eq(invoices.id, ownerId))
    .leftJoin(costItems, eq(costItems.id, ownerId))
    .leftJoin(defects, eq(defects.id, ownerId))
    .leftJoin(diaryEntries, eq(diaryEntries.id, ownerId))
    .leftJoin(drawings, eq(drawings.id, ownerId))
    .where(isInList(id, attachmentIds))
    .orderBy(projects.searchText, attachments.sortIndex)
}

export async function isDatabaseIntact(executor: Executor): Promise<boolean> {
  const [integrityRow] = await executor.values<[string]>(sql`PRAGMA integrity_check(1)`)
  const foreignKeyViolations = await executor.values(sql`PRAGMA foreign_key_check`)
  return integrityRow?.[0] === "ok" && foreignKeyViolations.length === 0
}
