import {
  insertAttachment,
  type AttachmentContent,
} from "@/database/repositories/attachment-repository"
import type { PickedDocument } from "@/device/document-picker"
import type { JpegOptions } from "@/device/image-processor"
import type { PickedPhoto } from "@/device/photo-picker"
import { listAttachmentFileUris } from "@/domain/attachment-files"
import type { Attachment, AttachmentTarget } from "@/domain/entities/attachment"
import { buildTitleFromFileName, getFileExtension } from "@/domain/file-names"
import { MAX_ATTACHMENT_BYTES } from "@/domain/limits"
import { runWithLocalCopy } from "@/services/attachments/picked-document"
import { convertToJpeg, stageDocument, stageImage } from "@/services/attachments/stage-attachment"
import { runWriteTransaction } from "@/services/files/write-transaction"
import { ignoreFailure } from "@/services/ignore-failure"
import type { ServiceContext } from "@/services/service-context"

const PHOTO_OPTIONS: JpegOptions = { maxEdgePixels: 2560, quality: 0.8 }
const PHOTO_EXTENSIONS = [".jpg", ".jpeg", ".heic", ".heif"]

function commitStagedAttachment(
  context: ServiceContext,
  target: AttachmentTarget,
  content: AttachmentContent,
): Promise<Attachment> {
  const options = {
    changedProjectId: target.draftKey === null ? target.projectId : null,
    stagedFileUris: listAttachmentFileUris(content),
  }
  return runWriteTransaction(context, options, (transaction) =>
    insertAttachment(transaction, target, content),
  )
}

/** Stores a photo as an upright JPEG without location data, and deletes the picker's copy. */
export async function addPhoto(
  context: ServiceContext,
  target: AttachmentTarget,
  photo: PickedPhoto,
): Promise<Attachment> {
  const jpeg = await convertToJpeg(context.adapters, photo.uri, PHOTO_OPTIONS)
  const content = await stageImage(context.adapters, jpeg, photo.takenAt)
  const attachment = await commitStagedAttachment(context, target, content)
  await ignoreFailure(context.adapters.fileStore.deleteFile(photo.uri))
  return attachment
}

/** Stores a picked file byte for byte. */
export function addDocument(
  context: ServiceContext,
  target: AttachmentTarget,
  pickedDocument: PickedDocument,
): Promise<Attachment> {
  const { adapters } = context
  return runWithLocalCopy(adapters, pickedDocument, MAX_ATTACHMENT_BYTES, async (localDocument) =>
    commitStagedAttachment(context, target, await stageDocument(adapters, localDocument)),
  )
}

/** Stores a file in a camera format as a photo, and any other file byte for byte. */
export function addPickedFile(
  context: ServiceContext,
  target: AttachmentTarget,
  pickedDocument: PickedDocument,
): Promise<Attachment> {
  const { adapters } = context
  const { fileName } = pickedDocument
  if (!PHOTO_EXTENSIONS.includes(getFileExtension(fileName))) {
    return addDocument(context, target, pickedDocument)
  }
  return runWithLocalCopy(adapters, pickedDocument, MAX_ATTACHMENT_BYTES, async ({ uri }) => {
    const jpeg = await convertToJpeg(adapters, uri, PHOTO_OPTIONS)
    const content = await stageImage(adapters, jpeg, null)
    const title = buildTitleFromFileName(fileName)
    return commitStagedAttachment(context, target, { ...content, title })
  })
}
