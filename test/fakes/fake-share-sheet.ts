import type { ShareSheet } from "@/device/share-sheet"
import { type ExportedFile, readExportedFile } from "@test/fakes/exported-file"
import type { FakeFileStore } from "@test/fakes/fake-file-store"

export interface SharedFile extends ExportedFile {
  mimeType: string
}

export class FakeShareSheet implements ShareSheet {
  readonly sharedFiles: SharedFile[] = []

  private readonly fileStore: FakeFileStore

  constructor(fileStore: FakeFileStore) {
    this.fileStore = fileStore
  }

  async shareFile(fileUri: string, mimeType: string): Promise<void> {
    this.sharedFiles.push({ ...readExportedFile(this.fileStore, fileUri), mimeType })
  }

  getLastSharedFile(): SharedFile {
    const sharedFile = this.sharedFiles.at(-1)
    if (!sharedFile) throw new Error("sharedFiles is empty")
    return sharedFile
  }
}
