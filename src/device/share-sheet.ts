export interface ShareSheet {
  /**
   * Resolves when the sheet closes, whether or not the user shared the file. The recipient sees the
   * last segment of `fileUri` as the file name.
   */
  shareFile(fileUri: string, mimeType: string): Promise<void>
}
