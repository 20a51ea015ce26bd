import type { Attachment } from "@/domain/entities/attachment"

/** Returns the relative URIs of the attachment's file and, for an image, its thumbnail. */
export function listAttachmentFileUris({
  fileUri,
  thumbnailUri,
}: Pick<Attachment, "fileUri" | "thumbnailUri">): string[] {
  return thumbnailUri === null ? [fileUri] : [fileUri, thumbnailUri]
}
