export interface FileReadHandle {
  readonly sizeBytes: number
  /** Returns fewer than `lengthBytes` bytes only at the end of the file. */
  readBytes(offsetBytes: number, lengthBytes: number): Promise<Uint8Array>
  close(): Promise<void>
}

export interface FileWriteHandle {
  writeBytes(bytes: Uint8Array): Promise<void>
  close(): Promise<void>
}

/**
 * Every URI is absolute, and an image view can load it. A method that creates a file also creates
 * the missing parent directories.
 */
export interface FileStore {
  /** Persistent and excluded from cloud backup. Ends with a slash and can change between launches. */
  readonly dataDirectoryUri: string
  /** The operating system may empty it. Ends with a slash. */
  readonly cacheDirectoryUri: string
  /** Returns null when the file does not exist. */
  getFileSizeBytes(uri: string): Promise<number | null>
  /** Returns null when the free storage is unknown. */
  getAvailableBytes(): Promise<number | null>
  /** Returns an empty list when the directory does not exist. */
  listFileNames(directoryUri: string): Promise<string[]>
  readBytes(uri: string): Promise<Uint8Array>
  readBase64(uri: string): Promise<string>
  openReadHandle(uri: string): Promise<FileReadHandle>
  /** Creates the file, or truncates an existing one. */
  openWriteHandle(uri: string): Promise<FileWriteHandle>
  /** `sourceUri` may come from a picker. Rejects when `destinationUri` exists. */
  copyFile(sourceUri: string, destinationUri: string): Promise<void>
  /** Rejects when `sourceUri` is missing or `destinationUri` exists. */
  moveFile(sourceUri: string, destinationUri: string): Promise<void>
  /** Rejects when the file is missing. */
  deleteFile(uri: string): Promise<void>
  /** Deletes recursively, and does nothing when the directory is missing. */
  deleteDirectory(directoryUri: string): Promise<void>
}
