export interface PickedDocument {
  /** Possibly a `content://` URI: copy it with `FileStore.copyFile` before reading it. */
  uri: string
  fileName: string
  mimeType: string | null
  sizeBytes: number | null
}

export interface DocumentPicker {
  /**
   * Offers every file type, because providers report unreliable MIME types. Returns null when the
   * user cancels.
   */
  pickDocument(): Promise<PickedDocument | null>
}
