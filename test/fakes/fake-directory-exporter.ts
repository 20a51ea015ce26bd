import type { DirectoryExporter } from "@/device/directory-exporter"
import { type ExportedFile, readExportedFile } from "@test/fakes/exported-file"
import type { FakeFileStore } from "@test/fakes/fake-file-store"

export class FakeDirectoryExporter implements DirectoryExporter {
  readonly copiedFiles: ExportedFile[] = []
  outcome: "copied" | "cancelled" | "error" = "copied"

  private readonly fileStore: FakeFileStore

  constructor(fileStore: FakeFileStore) {
    this.fileStore = fileStore
  }

  async copyToPickedDirectory(fileUri: string): Promise<"copied" | "cancelled"> {
    if (this.outcome === "error") throw new Error(`EIO: injected copy failure for "${fileUri}"`)
    if (this.outcome === "copied") this.copiedFiles.push(readExportedFile(this.fileStore, fileUri))
    return this.outcome
  }
}
