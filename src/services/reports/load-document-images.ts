import type { DeviceAdapters } from "@/device/device-adapters"
import type { JpegFile, JpegOptions } from "@/device/image-processor"
import type { Photo } from "@/domain/attachments/photo"
import type { PinWithDrawing } from "@/domain/defects/defect-details"
import { calculateDrawingExcerpt } from "@/domain/drawings/drawing-excerpt"
import { getDrawingSize, type DrawingWithImage } from "@/domain/drawings/drawing-image"
import type { Attachment } from "@/domain/entities/attachment"
import { BYTES_PER_MEGABYTE } from "@/domain/limits"
import { listPinnedDrawings, selectPhotos } from "@/domain/reports/image-selection"
import type { DocumentImages, ImageMap } from "@/formats/pdf/document-images"
import { resolveStoredUri } from "@/services/files/file-locations"
import { ignoreFailure } from "@/services/ignore-failure"
import {
  createProgressTracker,
  type AdvanceProgress,
  type TaskOptions,
} from "@/services/files/progress-tracker"

// iOS builds the whole PDF in memory, and a notice must stay small enough to e-mail.
const MAX_PHOTO_COUNT = 200
const MAX_EXCERPT_COUNT = 100
const MAX_OVERVIEW_COUNT = 8

/** Above this total, thumbnails are re-encoded with `REDUCED_PHOTO_OPTIONS`. */
const MAX_THUMBNAIL_TOTAL_BYTES = 4 * BYTES_PER_MEGABYTE
const REDUCED_PHOTO_OPTIONS: JpegOptions = { maxEdgePixels: 440, quality: 0.6 }
const EXCERPT_OPTIONS: JpegOptions = { maxEdgePixels: 520, quality: 0.6 }
const OVERVIEW_OPTIONS: JpegOptions = { maxEdgePixels: 1400, quality: 0.6 }

/** The rest of the progress is the print job, which reports none. */
const IMAGE_PROGRESS_FRACTION = 0.7

/** Both lists are in descending order of importance, because each has a limit. */
export interface ImageRequest {
  attachmentsPerRecord: Attachment[][]
  pins: PinWithDrawing[]
}

async function readAndDeleteJpeg({ fileStore }: DeviceAdapters, file: JpegFile): Promise<string> {
  try {
    return await fileStore.readBase64(file.uri)
  } finally {
    await ignoreFailure(fileStore.deleteFile(file.uri))
  }
}

async function readResizedImage(
  adapters: DeviceAdapters,
  fileUri: string,
  options: JpegOptions,
): Promise<string> {
  const uri = resolveStoredUri(adapters.fileStore, fileUri)
  return readAndDeleteJpeg(adapters, await adapters.imageProcessor.createJpeg(uri, options))
}

async function readThumbnail({ fileStore }: DeviceAdapters, photo: Photo): Promise<string | null> {
  const uri = resolveStoredUri(fileStore, photo.thumbnailUri)
  const isComplete = (await fileStore.getFileSizeBytes(uri)) === photo.thumbnailSizeBytes
  return isComplete ? fileStore.readBase64(uri) : null
}

/** Returns one excerpt per pin, all cut from `image`. */
async function readExcerpts(
  adapters: DeviceAdapters,
  image: Attachment,
  pins: PinWithDrawing[],
): Promise<string[]> {
  const files = await adapters.imageProcessor.createCroppedJpegs(
    resolveStoredUri(adapters.fileStore, image.fileUri),
    pins.map((pin) => calculateDrawingExcerpt(getDrawingSize(pin.drawing), pin).region),
    EXCERPT_OPTIONS,
  )
  return Promise.all(files.map((file) => readAndDeleteJpeg(adapters, file)))
}

async function loadPhotos(
  adapters: DeviceAdapters,
  photos: Photo[],
  advanceProgress: AdvanceProgress,
): Promise<ImageMap> {
  const thumbnailBytes = photos.reduce((total, photo) => total + (photo.thumbnailSizeBytes ?? 0), 0)
  const images = new Map<string, string | null>()
  for (const photo of photos) {
    const pendingJpeg =
      thumbnailBytes > MAX_THUMBNAIL_TOTAL_BYTES
        ? readResizedImage(adapters, photo.thumbnailUri, REDUCED_PHOTO_OPTIONS)
        : readThumbnail(adapters, photo)
    images.set(photo.id, await pendingJpeg.catch(() => null))
    await advanceProgress(1)
  }
  return images
}

async function loadExcerpts(
  adapters: DeviceAdapters,
  pins: PinWithDrawing[],
  advanceProgress: AdvanceProgress,
): Promise<ImageMap> {
  const images = new Map<string, string | null>()
  for (const { id, image } of listPinnedDrawings(pins)) {
    const drawingPins = pins.filter((pin) => pin.drawingId === id)
    const excerpts = image ? await readExcerpts(adapters, image, drawingPins).catch(() => []) : []
    for (const [index, pin] of drawingPins.entries()) {
      images.set(pin.defectId, excerpts[index] ?? null)
    }
    await advanceProgress(drawingPins.length)
  }
  return images
}

async function loadOverviews(
  adapters: DeviceAdapters,
  drawings: DrawingWithImage[],
  advanceProgress: AdvanceProgress,
): Promise<ImageMap> {
  const images = new Map<string, string | null>()
  for (const { id, image } of drawings) {
    const pendingJpeg = image && readResizedImage(adapters, image.fileUri, OVERVIEW_OPTIONS)
    images.set(id, pendingJpeg && (await pendingJpeg.catch(() => null)))
    await advanceProgress(1)
  }
  return images
}

/** A missing or damaged image file yields null, which the document prints as a placeholder. */
export async function loadDocumentImages(
  adapters: DeviceAdapters,
  request: ImageRequest,
  taskOptions: TaskOptions = {},
): Promise<DocumentImages> {
  const photos = selectPhotos(request.attachmentsPerRecord, MAX_PHOTO_COUNT)
  const pins = request.pins.slice(0, MAX_EXCERPT_COUNT)
  const drawings = listPinnedDrawings(request.pins).slice(0, MAX_OVERVIEW_COUNT)
  const totalWork = (photos.length + pins.length + drawings.length) / IMAGE_PROGRESS_FRACTION
  const advanceProgress = createProgressTracker(adapters.clock, totalWork, taskOptions)
  return {
    photosByAttachmentId: await loadPhotos(adapters, photos, advanceProgress),
    excerptsByDefectId: await loadExcerpts(adapters, pins, advanceProgress),
    overviewsByDrawingId: await loadOverviews(adapters, drawings, advanceProgress),
  }
}
