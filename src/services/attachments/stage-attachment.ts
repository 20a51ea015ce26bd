import type { AttachmentContent } from "@/database/repositories/attachment-repository"
import type { DeviceAdapters } from "@/device/device-adapters"
import type { JpegFile, JpegOptions } from "@/device/image-processor"
import type { PickedPhoto } from "@/device/photo-picker"
import { JPEG_MIME_TYPE, PDF_MIME_TYPE } from "@/domain/entities/attachment"
import { buildTitleFromFileName, getFileExtension } from "@/domain/file-names"
import { BYTES_PER_MEGABYTE } from "@/domain/limits"
import { AttachmentError } from "@/services/attachments/attachment-error"
import type { LocalDocument } from "@/services/attachments/picked-document"
import { calculateFileChecksum, type FileChecksum } from "@/services/files/file-chunks"
import { createFileUri, resolveStagedUri } from "@/services/files/file-locations"
import { ignoreFailure } from "@/services/ignore-failure"

const PHOTO_OPTIONS: JpegOptions = { maxEdgePixels: 2560, quality: 0.8 }
const THUMBNAIL_OPTIONS: JpegOptions = { maxEdgePixels: 640, quality: 0.7 }

/** More than any JPEG that the app encodes. */
const JPEG_STORAGE_BYTES = 20 * BYTES_PER_MEGABYTE

export interface StagedFile extends FileChecksum {
  fileUri: string
}

/** Moves a cache file into the staging directory under a new name. */
async function stageFile(
  adapters: DeviceAdapters,
  cacheUri: string,
  extension: string,
): Promise<StagedFile> {
  const fileUri = createFileUri(adapters, extension)
  const checksum = await calculateFileChecksum(adapters.fileStore, cacheUri)
  await adapters.fileStore.moveFile(cacheUri, resolveStagedUri(adapters.fileStore, fileUri))
  return { fileUri, ...checksum }
}

/** Rejects with an `AttachmentError` when the image cannot be decoded. */
export async function convertToJpeg(
  { imageProcessor, fileStore }: DeviceAdapters,
  sourceUri: string,
  options: JpegOptions,
): Promise<JpegFile> {
  try {
    return await imageProcessor.createJpeg(sourceUri, options)
  } catch (error) {
    // The image processor rejects in the same way for a full disk as for an undecodable image.
    const availableBytes = await fileStore.getAvailableBytes()
    if (availableBytes !== null && availableBytes < JPEG_STORAGE_BYTES) throw error
    throw new AttachmentError("unreadable_image", `Cannot convert ${sourceUri} to JPEG`, error)
  }
}

export async function stageThumbnail(
  adapters: DeviceAdapters,
  imageUri: string,
): Promise<StagedFile> {
  const jpeg = await adapters.imageProcessor.createJpeg(imageUri, THUMBNAIL_OPTIONS)
  return stageFile(adapters, jpeg.uri, ".jpg")
}

/** Stages a JPEG from the cache directory together with a new thumbnail. */
export async function stageImage(
  adapters: DeviceAdapters,
  jpeg: JpegFile,
  takenAt: string | null,
): Promise<AttachmentContent> {
  const { fileStore } = adapters
  const thumbnail = await stageThumbnail(adapters, jpeg.uri)
  try {
    return {
      ...(await stageFile(adapters, jpeg.uri, ".jpg")),
      title: null,
      originalFileName: null,
      mimeType: JPEG_MIME_TYPE,
      thumbnailUri: thumbnail.fileUri,
      thumbnailSizeBytes: thumbnail.sizeBytes,
      thumbnailCrc32: thumbnail.crc32,
      widthPixels: jpeg.widthPixels,
      heightPixels: jpeg.heightPixels,
      takenAt,
    }
  } catch (error) {
    await ignoreFailure(fileStore.deleteFile(resolveStagedUri(fileStore, thumbnail.fileUri)))
    throw error
  }
}

/** Stages a photo as an upright JPEG without location data. */
export async function stagePhoto(
  adapters: DeviceAdapters,
  { uri, takenAt }: PickedPhoto,
): Promise<AttachmentContent> {
  return stageImage(adapters, await convertToJpeg(adapters, uri, PHOTO_OPTIONS), takenAt)
}

/** Stages a document byte for byte. */
export async function stageDocument(
  adapters: DeviceAdapters,
  { uri, fileName, mimeType }: LocalDocument,
): Promise<AttachmentContent> {
  const extension = getFileExtension(fileName)
  return {
    ...(await stageFile(adapters, uri, extension)),
    title: buildTitleFromFileName(fileName),
    originalFileName: fileName || null,
    // Providers often report a PDF as application/octet-stream, which no PDF viewer accepts.
    mimeType: extension === ".pdf" ? PDF_MIME_TYPE : mimeType || "application/octet-stream",
    thumbnailUri: null,
    thumbnailSizeBytes: null,
    thumbnailCrc32: null,
    widthPixels: null,
    heightPixels: null,
    takenAt: null,
  }
}
