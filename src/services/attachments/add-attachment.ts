import {
  insertAttachment,
  type AttachmentContent,
} from "@/database/repositories/attachment-repository"
import { deleteUnsavedPhoto } from "@/database/repositories/unsaved-photo-repository"
import type { PickedDocument } from "@/device/document-picker"
import type { PickedPhoto } from "@/device/photo-picker"
import { listAttachmentFileUris } from "@/domain/attachment-files"
import type { Attachment, AttachmentTarget } from "@/domain/entities/attachment"
import { MAX_ATTACHMENT_BYTES } from "@/domain/limits"
import { runWithLocalCopy } from "@/services/attachments/picked-document"
import { stagePhoto } from "@/services/attachments/stage-attachment"
import { stagePickedFile } from "@/services/attachments/stage-picked-file"
import { runWriteTransaction } from "@/services/files/write-transaction"
import { ignoreFailure } from "@/services/ignore-failure"
import type { ServiceContext } from "@/services/service-context"

function commitStagedAttachment(
  context: ServiceContext,
  target: AttachmentTarget,
  content: AttachmentContent,
  unsavedPhotoUri?: string,
): Promise<Attachment> {
  const options = {
    changedProjectId: target.draftKey === null ? target.projectId : null,
    stagedFileUris: listAttachmentFileUris(content),
  }
  return runWriteTransaction(context, options, async (transaction) => {
    if (unsavedPhotoUri) await deleteUnsavedPhoto(transaction, unsavedPhotoUri)
    return insertAttachment(transaction, target, content)
  })
}

/** Stores a photo and deletes the picker's copy. */
export async function addPhoto(
  context: ServiceContext,
  target: AttachmentTarget,
  photo: PickedPhoto,
): Promise<Attachment> {
  const content = await stagePhoto(context.adapters, photo)
  const attachment = await commitStagedAttachment(context, target, content, photo.uri)
  await ignoreFailure(context.adapters.fileStore.deleteFile(photo.uri))
  return attachment
}

export function addDocument(
  context: ServiceContext,
  target: AttachmentTarget,
  pickedDocument: PickedDocument,
): Promise<Attachment> {
  const { adapters } = context
  return runWithLocalCopy(adapters, pickedDocument, MAX_ATTACHMENT_BYTES, async (localDocument) =>
    commitStagedAttachment(context, target, await stagePickedFile(adapters, localDocument)),
  )
}
