import type { Attachment } from "@/domain/entities/attachment"

/** A file with the size and CRC-32 that were recorded when it was added. */
export type StoredFile = Pick<Attachment, "fileUri" | "sizeBytes" | "crc32">

export type ThumbnailFields = Pick<
  Attachment,
  "thumbnailUri" | "thumbnailSizeBytes" | "thumbnailCrc32"
>

export function getThumbnailFile({
  thumbnailUri: fileUri,
  thumbnailSizeBytes: sizeBytes,
  thumbnailCrc32: crc32,
}: ThumbnailFields): StoredFile | null {
  if (fileUri === null || sizeBytes === null || crc32 === null) return null
  return { fileUri, sizeBytes, crc32 }
}

export function buildThumbnailFields(thumbnail: StoredFile | null): ThumbnailFields {
  return {
    thumbnailUri: thumbnail?.fileUri ?? null,
    thumbnailSizeBytes: thumbnail?.sizeBytes ?? null,
    thumbnailCrc32: thumbnail?.crc32 ?? null,
  }
}

/** Returns an attachment's file and, for an image, its thumbnail. */
export function listStoredFiles(attachment: StoredFile & ThumbnailFields): StoredFile[] {
  const thumbnail = getThumbnailFile(attachment)
  return thumbnail === null ? [attachment] : [attachment, thumbnail]
}

export function sumSizeBytes(items: { sizeBytes: number }[]): number {
  return items.reduce((totalBytes, { sizeBytes }) => totalBytes + sizeBytes, 0)
}
