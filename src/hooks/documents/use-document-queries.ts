import type { UseQueryResult } from "@tanstack/react-query"

import {
  findAttachmentDetails,
  listSelectedPhotos,
} from "@/database/repositories/document-repository"
import type { PhotoSelection } from "@/domain/attachments/photo"
import type { AttachmentDetails, PhotoDetails } from "@/domain/documents/attachment-details"
import { useDatabaseQuery } from "@/hooks/use-database-query"
import { useAdapters } from "@/hooks/use-service-context"
import { resolveStoredUri } from "@/services/files/file-locations"

export interface StoredDocument {
  attachment: AttachmentDetails
  /** False when the file is missing or its size differs from the recorded one. */
  isFileIntact: boolean
}

export function useSelectedPhotosQuery(selection: PhotoSelection): UseQueryResult<PhotoDetails[]> {
  return useDatabaseQuery(["selectedPhotos", selection], (executor) =>
    listSelectedPhotos(executor, selection),
  )
}

/** The data is null once the attachment is deleted. */
export function useStoredDocumentQuery(
  attachmentId: string,
): UseQueryResult<StoredDocument | null> {
  const { fileStore } = useAdapters()
  return useDatabaseQuery(["storedDocument", attachmentId], async (executor) => {
    const attachment = await findAttachmentDetails(executor, attachmentId)
    if (attachment === null) return null
    const sizeBytes = await fileStore.getFileSizeBytes(
      resolveStoredUri(fileStore, attachment.fileUri),
    )
    return { attachment, isFileIntact: sizeBytes === attachment.sizeBytes }
  })
}
