import type { UseQueryResult } from "@tanstack/react-query"

import { listOwnerAttachments } from "@/database/repositories/attachment-repository"
import type { Attachment } from "@/domain/entities/attachment"
import { useDatabaseQuery } from "@/hooks/use-database-query"

/** Reads a record's saved attachments. A new record, whose `ownerId` is null, has none. */
export function useOwnerAttachmentsQuery(ownerId: string | null): UseQueryResult<Attachment[]> {
  return useDatabaseQuery(["ownerAttachments", ownerId], async (executor) =>
    ownerId === null ? [] : listOwnerAttachments(executor, [ownerId]),
  )
}
