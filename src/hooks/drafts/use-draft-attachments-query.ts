import type { UseQueryResult } from "@tanstack/react-query"

import { listUnsavedAttachments } from "@/database/repositories/draft-repository"
import type { Attachment } from "@/domain/entities/attachment"
import { useDatabaseQuery } from "@/hooks/use-database-query"

export function useDraftAttachmentsQuery(draftKey: string): UseQueryResult<Attachment[]> {
  // The next new record reuses the key, and must not briefly show this one's photos.
  return useDatabaseQuery(
    ["draftAttachments", draftKey],
    (executor) => listUnsavedAttachments(executor, draftKey),
    { gcTime: 0 },
  )
}
