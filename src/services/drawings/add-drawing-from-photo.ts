import type { AttachmentContent } from "@/database/repositories/attachment-repository"
import { insertDrawing } from "@/database/repositories/drawing-repository"
import type { DeviceAdapters } from "@/device/device-adapters"
import type { JpegOptions } from "@/device/image-processor"
import type { PickedPhoto } from "@/device/photo-picker"
import { listAttachmentFileUris } from "@/domain/attachment-files"
import { DRAWING_LONG_EDGE_PIXELS } from "@/domain/drawings/drawing-image"
import type { Drawing } from "@/domain/entities/drawing"
import { convertToJpeg, stageImage } from "@/services/attachments/stage-attachment"
import { runWriteTransaction } from "@/services/files/write-transaction"
import { ignoreFailure } from "@/services/ignore-failure"
import type { ServiceContext } from "@/services/service-context"

const DRAWING_OPTIONS: JpegOptions = { maxEdgePixels: DRAWING_LONG_EDGE_PIXELS, quality: 0.85 }

export async function stageDrawingImage(
  adapters: DeviceAdapters,
  { uri, takenAt }: PickedPhoto,
): Promise<AttachmentContent> {
  return stageImage(adapters, await convertToJpeg(adapters, uri, DRAWING_OPTIONS), takenAt)
}

/** Stores a camera or gallery image as a drawing and deletes the picker's copy. Returns its id. */
export async function addDrawingFromPhoto(
  context: ServiceContext,
  { projectId, title }: Pick<Drawing, "projectId" | "title">,
  photo: PickedPhoto,
): Promise<string> {
  const image = await stageDrawingImage(context.adapters, photo)
  const input = { projectId, title, sourceAttachmentId: null, pageNumber: null }
  const drawingId = await runWriteTransaction(
    context,
    { changedProjectId: projectId, stagedFileUris: listAttachmentFileUris(image) },
    (transaction) => insertDrawing(transaction, input, image),
  )
  await ignoreFailure(context.adapters.fileStore.deleteFile(photo.uri))
  return drawingId
}
