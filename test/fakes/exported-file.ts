import type { FakeFileStore } from "@test/fakes/fake-file-store"

/** A file as another app received it. */
export interface ExportedFile {
  fileUri: string
  fileName: string
  bytes: Uint8Array
}

export function readExportedFile(fileStore: FakeFileStore, fileUri: string): ExportedFile {
  const fileName = decodeURIComponent(fileUri.slice(fileUri.lastIndexOf("/") + 1))
  return { fileUri, fileName, bytes: fileStore.getFileBytes(fileUri) }
}
