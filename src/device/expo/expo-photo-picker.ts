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
import { parseCaptureTime } from "@/domain/attachments/capture-time"

/** Any `quality` below 1 makes Android decode the full-size image. */
const PICKER_OPTIONS: ImagePickerOptions = { mediaTypes: ["images"], quality: 1, exif: true }

function convertAsset({ uri, exif }: ImagePickerAsset): PickedPhoto {
  return { uri, takenAt: parseCaptureTime(exif?.DateTimeOriginal, exif?.OffsetTimeOriginal) }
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
