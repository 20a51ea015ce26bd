import type { DocumentPicker, PickedDocument } from "@/device/document-picker"
import type { FakeFileStore } from "@test/fakes/fake-file-store"

export interface FakeDocument {
  fileName: string
  bytes: Uint8Array
  /** Defaults to `application/octet-stream`. */
  mimeType?: string | null
  /** The size that the provider reports. Defaults to the length of `bytes`. */
  sizeBytes?: number | null
}

/** Returns `content://` URIs. A pick with an empty queue is cancelled. */
export class FakeDocumentPicker implements DocumentPicker {
  private readonly fileStore: FakeFileStore
  private readonly queue: PickedDocument[] = []
  private documentCount = 0

  constructor(fileStore: FakeFileStore) {
    this.fileStore = fileStore
  }

  async pickDocument(): Promise<PickedDocument | null> {
    return this.queue.shift() ?? null
  }

  queueDocument({
    fileName,
    bytes,
    mimeType = "application/octet-stream",
    sizeBytes = bytes.length,
  }: FakeDocument): PickedDocument {
    this.documentCount += 1
    const uri = `content://documents/${this.documentCount}`
    const pickedDocument = { uri, fileName, mimeType, sizeBytes }
    this.fileStore.setFileBytes(uri, bytes)
    this.queue.push(pickedDocument)
    return pickedDocument
  }
}
