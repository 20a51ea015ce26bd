import { parseISO } from "date-fns/parseISO"
import {
  getPendingResultAsync,
  type ImagePickerAsset,
  type ImagePickerOptions,
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from "expo-image-picker"

import { hasErrorCode } from "@/device/expo/error-code"
import type { PhotoPicker, PhotoPickResult, PickedPhoto } from "@/device/photo-picker"
import { instantSchema } from "@/domain/entities/column-schemas"

/** Any `quality` below 1 makes Android decode the full-size image. */
const PICKER_OPTIONS: ImagePickerOptions = { mediaTypes: ["images"], quality: 1, exif: true }

/** EXIF stores `YYYY:MM:DD HH:mm:ss`. Without an offset tag it is read as device-local time. */
function parseCaptureTime(exif: Record<string, unknown>): string | null {
  const { DateTimeOriginal: dateTime, OffsetTimeOriginal: offset } = exif
  if (typeof dateTime !== "string") return null
  const isoDateTime = dateTime.replace(/^(\d{4}):(\d{2}):(\d{2}) /, "$1-$2-$3T")
  const captureTime = parseISO(typeof offset === "string" ? isoDateTime + offset : isoDateTime)
  // An offset can push the year outside 0000 to 9999, and an import would reject that instant.
  return instantSchema.safeParse(captureTime.toJSON()).data ?? null
}

function convertAsset({ uri, exif }: ImagePickerAsset): PickedPhoto {
  return { uri, takenAt: parseCaptureTime(exif ?? {}) }
}

function convertResult(result: ImagePickerResult): PhotoPickResult {
  if (result.canceled) return { status: "cancelled" }
  return { status: "picked", photos: result.assets.map(convertAsset) }
}

export const expoPhotoPicker: PhotoPicker = {
  async takePhoto() {
    const permission = await requestCameraPermissionsAsync()
    if (!permission.granted) return { status: "denied" }
    try {
      return convertResult(await launchCameraAsync(PICKER_OPTIONS))
    } catch (error) {
      // Android 7 to 9 also ask for the storage permission during the launch.
      if (hasErrorCode(error, "ERR_USER_REJECTED_PERMISSIONS")) return { status: "denied" }
      throw error
    }
  },

  async pickPhotos() {
    const options = { ...PICKER_OPTIONS, allowsMultipleSelection: true, orderedSelection: true }
    return convertResult(await launchImageLibraryAsync(options))
  },

  async getPendingPhotos() {
    const result = await getPendingResultAsync()
    if (!result || "code" in result || result.canceled) return []
    return result.assets.map(convertAsset)
  },
}
