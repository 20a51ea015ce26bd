import type { UseQueryResult } from "@tanstack/react-query"

import { listDraftAttachments } from "@/database/repositories/attachment-repository"
import { listLinkedPhotos } from "@/database/repositories/draft-repository"
import type { Attachment } from "@/domain/entities/attachment"
import { useDatabaseQuery } from "@/hooks/use-database-query"

export function useDraftAttachmentsQuery(draftKey: string): UseQueryResult<Attachment[]> {
  // The next new record reuses the key, and must not briefly show this one's photos.
  return useDatabaseQuery(
    ["draftAttachments", draftKey],
    async (executor) =>
      [
        ...(await listLinkedPhotos(executor, draftKey)),
        ...(await listDraftAttachments(executor, draftKey)),
      ].sort((first, second) => first.sortIndex - second.sortIndex),
    { gcTime: 0 },
  )
}
