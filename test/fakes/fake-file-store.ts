import { Buffer } from "node:buffer"

import type { FileReadHandle, FileStore, FileWriteHandle } from "@/device/file-store"

export type FileOperation =
  | "read"
  | "write"
  | "copy"
  | "move"
  | "delete"
  | "list"
  | "stat"
  | "close"

/** Runs before each operation. Throw to inject an error; never resolve to suspend the caller. */
export type FileInterceptor = (operation: FileOperation, uri: string) => void | Promise<void>

/** Files are keyed by their decoded URI, so `a b.pdf` and `a%20b.pdf` are the same file. */
function decodeFileUri(uri: string): string {
  if (!/^(file|content):\/\/[^#?]+$/.test(uri)) {
    throw new Error(`uri must be an absolute, percent-encoded URI, got "${uri}"`)
  }
  return decodeURIComponent(uri)
}

function countBytes(chunks: Uint8Array[]): number {
  return chunks.reduce((totalBytes, chunk) => totalBytes + chunk.length, 0)
}

export class FakeFileStore implements FileStore {
  dataDirectoryUri = "file:///container-1/App%20Data/"
  readonly cacheDirectoryUri = "file:///App%20Cache/"
  /** The total size of the app's files above which a write fails. */
  capacityBytes = 64 * 1024 ** 3
  interceptor: FileInterceptor | null = null
  openHandleCount = 0

  private readonly files = new Map<string, Uint8Array[]>()
  private usedBytes = 0
  private containerNumber = 1

  async getFileSizeBytes(uri: string): Promise<number | null> {
    await this.interceptor?.("stat", uri)
    return this.hasFile(uri) ? countBytes(this.getChunks(uri)) : null
  }

  async getAvailableBytes(): Promise<number | null> {
    return Math.max(0, this.capacityBytes - this.usedBytes)
  }

  async listFileNames(directoryUri: string): Promise<string[]> {
    await this.interceptor?.("list", directoryUri)
    return this.listFilePaths(directoryUri).filter((path) => !path.includes("/"))
  }

  async readBytes(uri: string): Promise<Uint8Array> {
    await this.interceptor?.("read", uri)
    if (uri.startsWith("content://")) throw new Error(`Copy "${uri}" before reading it`)
    return this.getFileBytes(uri)
  }

  async readBase64(uri: string): Promise<string> {
    return Buffer.from(await this.readBytes(uri)).toString("base64")
  }

  async openReadHandle(uri: string): Promise<FileReadHandle> {
    const bytes = await this.readBytes(uri)
    const handle = this.trackHandle(uri)
    return {
      sizeBytes: bytes.length,
      readBytes: async (offsetBytes, lengthBytes) => {
        await this.interceptor?.("read", uri)
        handle.assertOpen()
        return bytes.slice(offsetBytes, offsetBytes + lengthBytes)
      },
      close: handle.close,
    }
  }

  async openWriteHandle(uri: string): Promise<FileWriteHandle> {
    await this.interceptor?.("write", uri)
    this.setFileBytes(uri, new Uint8Array())
    const chunks = this.getChunks(uri)
    const handle = this.trackHandle(uri)
    return {
      writeBytes: async (bytes) => {
        await this.interceptor?.("write", uri)
        handle.assertOpen()
        this.assertCapacity(bytes.length)
        chunks.push(new Uint8Array(bytes))
        this.usedBytes += bytes.length
      },
      close: handle.close,
    }
  }

  async copyFile(sourceUri: string, destinationUri: string): Promise<void> {
    await this.interceptor?.("copy", sourceUri)
    const bytes = this.getFileBytes(sourceUri)
    this.assertMissing(destinationUri)
    // A copy that exhausts the storage leaves an incomplete destination file.
    this.setFileBytes(destinationUri, new Uint8Array())
    this.createOutputFile(destinationUri, bytes)
  }

  async moveFile(sourceUri: string, destinationUri: string): Promise<void> {
    await this.interceptor?.("move", sourceUri)
    const chunks = this.getChunks(sourceUri)
    this.assertMissing(destinationUri)
    this.files.delete(decodeFileUri(sourceUri))
    this.files.set(decodeFileUri(destinationUri), chunks)
  }

  async deleteFile(uri: string): Promise<void> {
    await this.interceptor?.("delete", uri)
    if (!this.hasFile(uri)) throw new Error(`ENOENT: "${uri}" does not exist`)
    this.removeEntry(decodeFileUri(uri))
  }

  async deleteDirectory(directoryUri: string): Promise<void> {
    await this.interceptor?.("delete", directoryUri)
    const prefix = decodeFileUri(directoryUri).replace(/\/?$/, "/")
    for (const path of this.listFilePaths(directoryUri)) this.removeEntry(prefix + path)
  }

  hasFile(uri: string): boolean {
    return this.files.has(decodeFileUri(uri))
  }

  getFileBytes(uri: string): Uint8Array {
    return new Uint8Array(Buffer.concat(this.getChunks(uri)))
  }

  /** Creates or replaces a file, ignoring `interceptor` and `capacityBytes`. */
  setFileBytes(uri: string, bytes: Uint8Array): void {
    const key = decodeFileUri(uri)
    this.removeEntry(key)
    this.files.set(key, [bytes])
    if (key.startsWith("file://")) this.usedBytes += bytes.length
  }

  /** Writes the output of another fake adapter, subject to `capacityBytes`. */
  createOutputFile(uri: string, bytes: Uint8Array): void {
    this.assertCapacity(bytes.length)
    this.setFileBytes(uri, bytes)
  }

  /** Returns the sorted, decoded paths of all files below `directoryUri`, relative to it. */
  listFilePaths(directoryUri: string): string[] {
    const prefix = decodeFileUri(directoryUri).replace(/\/?$/, "/")
    return [...this.files.keys()]
      .filter((key) => key.startsWith(prefix))
      .map((key) => key.slice(prefix.length))
      .sort()
  }

  setAvailableBytes(availableBytes: number): void {
    this.capacityBytes = this.usedBytes + availableBytes
  }

  /** Changes `dataDirectoryUri` and keeps its contents, as an iOS app update does. */
  moveDataDirectory(): void {
    const previousPrefix = decodeFileUri(this.dataDirectoryUri)
    const paths = this.listFilePaths(this.dataDirectoryUri)
    this.containerNumber += 1
    this.dataDirectoryUri = `file:///container-${this.containerNumber}/App%20Data/`
    for (const path of paths) {
      const chunks = this.files.get(previousPrefix + path) ?? []
      this.files.delete(previousPrefix + path)
      this.files.set(decodeFileUri(this.dataDirectoryUri) + path, chunks)
    }
  }

  /** Replaces `interceptor` with one that rejects the next `operation` once. */
  failNextOperation(operation: FileOperation): void {
    this.interceptor = (currentOperation, uri) => {
      if (currentOperation !== operation) return
      this.interceptor = null
      throw new Error(`EIO: injected ${operation} failure for "${uri}"`)
    }
  }

  private getChunks(uri: string): Uint8Array[] {
    const chunks = this.files.get(decodeFileUri(uri))
    if (!chunks) throw new Error(`ENOENT: "${uri}" does not exist`)
    return chunks
  }

  private removeEntry(key: string): void {
    if (key.startsWith("file://")) this.usedBytes -= countBytes(this.files.get(key) ?? [])
    this.files.delete(key)
  }

  private assertMissing(uri: string): void {
    if (this.hasFile(uri)) throw new Error(`EEXIST: "${uri}" already exists`)
  }

  private assertCapacity(additionalBytes: number): void {
    if (this.usedBytes + additionalBytes > this.capacityBytes) {
      throw new Error(`ENOSPC: No space left on device for ${additionalBytes} bytes`)
    }
  }

  private trackHandle(uri: string): { assertOpen: () => void; close: () => Promise<void> } {
    let isOpen = true
    this.openHandleCount += 1
    return {
      assertOpen: () => {
        if (!isOpen) throw new Error(`EBADF: the handle of "${uri}" is closed`)
      },
      close: async () => {
        if (isOpen) this.openHandleCount -= 1
        isOpen = false
        await this.interceptor?.("close", uri)
      },
    }
  }
}
