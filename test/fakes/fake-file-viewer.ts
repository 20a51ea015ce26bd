/** The external variant of `FileViewer`. */
export class FakeFileViewer {
  readonly presentation = "external"
  readonly openedFiles: { fileUri: string; mimeType: string }[] = []
  isViewerInstalled = true

  async openFile(fileUri: string, mimeType: string): Promise<"opened" | "unavailable"> {
    if (!this.isViewerInstalled) return "unavailable"
    this.openedFiles.push({ fileUri, mimeType })
    return "opened"
  }
}
