import type { AttachmentContent } from "@/database/repositories/attachment-repository"
import type { DeviceAdapters } from "@/device/device-adapters"
import type { FileStore } from "@/device/file-store"
import { buildTitleFromFileName, getFileExtension } from "@/domain/file-names"
import { BYTES_PER_MEGABYTE } from "@/domain/limits"
import type { ImageMetadata } from "@/formats/image/read-image-metadata"
import type { LocalDocument } from "@/services/attachments/picked-document"
import { stageDocument, stagePhoto } from "@/services/attachments/stage-attachment"

const CAMERA_EXTENSIONS = [".jpg", ".jpeg", ".heic", ".heif"]

/** Covers a whole photo, because a PNG or WebP file can store its metadata after the pixels. */
const METADATA_SEARCH_BYTES = 32 * BYTES_PER_MEGABYTE

async function readFileMetadata(fileStore: FileStore, uri: string): Promise<ImageMetadata> {
  const { readImageMetadata } = await import("@/formats/image/read-image-metadata")
  const handle = await fileStore.openReadHandle(uri)
  try {
    const lengthBytes = Math.min(handle.sizeBytes, METADATA_SEARCH_BYTES)
    return await readImageMetadata(await handle.readBytes(0, lengthBytes))
  } finally {
    await handle.close()
  }
}

/**
 * Stages a file from a camera as a photo, which removes its location, and any other file byte for
 * byte. A PNG or WebP graphic therefore keeps its resolution and transparency.
 */
export async function stagePickedFile(
  adapters: DeviceAdapters,
  localDocument: LocalDocument,
): Promise<AttachmentContent> {
  const { uri, fileName } = localDocument
  const { takenAt, hasLocation } = await readFileMetadata(adapters.fileStore, uri)
  const isFromCamera =
    CAMERA_EXTENSIONS.includes(getFileExtension(fileName)) || takenAt !== null || hasLocation
  if (!isFromCamera) return stageDocument(adapters, localDocument)

  const content = await stagePhoto(adapters, { uri, takenAt })
  return { ...content, title: buildTitleFromFileName(fileName) }
}
