import type { PhotoPicker, PhotoPickResult, PickedPhoto } from "@/device/photo-picker"
import type { FakeFileStore } from "@test/fakes/fake-file-store"
import { createJpegBytes } from "@test/fakes/jpeg-bytes"

export interface FakePhoto {
  /** Defaults to a unique 800×600 JPEG. */
  bytes?: Uint8Array
  takenAt?: string
}

type QueuedPick = { status: "picked" | "interrupted"; photos: FakePhoto[] } | { status: "denied" }

/** The camera and the gallery share one queue. A pick with an empty queue is cancelled. */
export class FakePhotoPicker implements PhotoPicker {
  readonly openedSources: ("camera" | "gallery")[] = []

  private readonly fileStore: FakeFileStore
  private readonly queue: QueuedPick[] = []
  private pendingPhotos: PickedPhoto[] = []
  private photoCount = 0

  constructor(fileStore: FakeFileStore) {
    this.fileStore = fileStore
  }

  takePhoto(): Promise<PhotoPickResult> {
    this.openedSources.push("camera")
    return this.dequeuePick()
  }

  pickPhotos(): Promise<PhotoPickResult> {
    this.openedSources.push("gallery")
    return this.dequeuePick()
  }

  /** Like Android, returns a copy of the camera's file and leaves that file in place. */
  async getPendingPhotos(): Promise<PickedPhoto[]> {
    const copies: PickedPhoto[] = []
    for (const { uri, takenAt } of this.pendingPhotos.splice(0)) {
      const copyUri = uri.replace(".jpeg", "-copy.jpeg")
      await this.fileStore.copyFile(uri, copyUri)
      copies.push({ uri: copyUri, takenAt })
    }
    return copies
  }

  queuePhoto(photo: FakePhoto = {}): void {
    this.queuePhotos([photo])
  }

  /** Queues one pick that returns all of `photos`. */
  queuePhotos(photos: FakePhoto[]): void {
    this.queue.push({ status: "picked", photos })
  }

  queueDenial(): void {
    this.queue.push({ status: "denied" })
  }

  /** Queues a pick that never resolves and delivers `photo` through `getPendingPhotos` instead. */
  queueInterruptedPhoto(photo: FakePhoto = {}): void {
    this.queue.push({ status: "interrupted", photos: [photo] })
  }

  private async dequeuePick(): Promise<PhotoPickResult> {
    const pick = this.queue.shift()
    if (!pick) return { status: "cancelled" }
    if (pick.status === "denied") return pick
    const photos = pick.photos.map((photo) => this.writePhoto(photo))
    if (pick.status === "picked") return { status: "picked", photos }
    this.pendingPhotos = photos
    return new Promise<never>(() => {})
  }

  private writePhoto({ bytes, takenAt }: FakePhoto): PickedPhoto {
    this.photoCount += 1
    const name = `photo-${this.photoCount}`
    const uri = `${this.fileStore.cacheDirectoryUri}ImagePicker/${name}.jpeg`
    this.fileStore.setFileBytes(uri, bytes ?? createJpegBytes({ comment: name }))
    return { uri, takenAt: takenAt ?? null }
  }
}
