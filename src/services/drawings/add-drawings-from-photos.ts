import type { DeviceAdapters } from "@/device/device-adapters"
import type { JpegOptions } from "@/device/image-processor"
import type { PickedPhoto } from "@/device/photo-picker"
import { DRAWING_LONG_EDGE_PIXELS } from "@/domain/drawings/drawing-image"
import { buildPageTitle } from "@/domain/drawings/drawing-import"
import { convertToJpeg } from "@/services/attachments/stage-attachment"
import {
  storeDrawings,
  type DrawingBatchOptions,
  type DrawingPage,
} from "@/services/drawings/store-drawings"
import { ignoreFailure } from "@/services/ignore-failure"
import type { ServiceContext } from "@/services/service-context"

const DRAWING_OPTIONS: JpegOptions = { maxEdgePixels: DRAWING_LONG_EDGE_PIXELS, quality: 0.85 }

export function buildImagePage(
  adapters: DeviceAdapters,
  imageUri: string,
  title: string,
): DrawingPage {
  return {
    title,
    pageNumber: null,
    createJpeg: () => convertToJpeg(adapters, imageUri, DRAWING_OPTIONS),
  }
}

/** Stores camera or gallery images as drawings and deletes the picker's copies. Returns the ids. */
export async function addDrawingsFromPhotos(
  context: ServiceContext,
  { title, ...batchOptions }: DrawingBatchOptions & { title: string },
  photos: PickedPhoto[],
): Promise<string[]> {
  const { adapters } = context
  const pages = photos.map(({ uri }, index) =>
    buildImagePage(adapters, uri, buildPageTitle(title, index + 1, photos.length)),
  )
  const drawingIds = await storeDrawings(context, { ...batchOptions, pages })
  for (const { uri } of photos) await ignoreFailure(adapters.fileStore.deleteFile(uri))
  return drawingIds
}
