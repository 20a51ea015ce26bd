import { createReader } from "exifreader/core"
import { avif, heic, jpeg, png, webp } from "exifreader/formats"
import { DateTimeOriginal, GPSLatitude, OffsetTimeOriginal } from "exifreader/tags/exif"

import { parseCaptureTime } from "@/domain/attachments/capture-time"

export interface ImageMetadata {
  takenAt: string | null
  hasLocation: boolean
}

const reader = createReader({
  formats: [avif, heic, jpeg, png, webp],
  tags: [DateTimeOriginal, OffsetTimeOriginal, GPSLatitude],
})

/** Reads the EXIF tags. Bytes that are not a supported image have no capture time or location. */
export async function readImageMetadata(bytes: Uint8Array): Promise<ImageMetadata> {
  const tags = await reader.load(bytes).catch(() => null)
  const exif = tags?.exif
  return {
    takenAt: parseCaptureTime(
      exif?.DateTimeOriginal?.description,
      exif?.OffsetTimeOriginal?.description,
    ),
    hasLocation: exif?.GPSLatitude !== undefined,
  }
}
