/** The cache directory in which the photo picker leaves its output. */
export const PICKER_DIRECTORY = "ImagePicker/"

export interface PickedPhoto {
  /** A temporary file in any image format. */
  uri: string
  /** The EXIF capture time as an ISO instant, or null when the image has none. */
  takenAt: string | null
}

export type PhotoPickResult =
  | { status: "picked"; photos: PickedPhoto[] }
  | { status: "cancelled" }
  | { status: "denied" }

export interface PhotoPicker {
  takePhoto(): Promise<PhotoPickResult>
  pickPhotos(): Promise<PhotoPickResult>
  /** Returns the result of a pick during which Android killed the process. */
  getPendingPhotos(): Promise<PickedPhoto[]>
}
