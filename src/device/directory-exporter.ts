export interface DirectoryExporter {
  /** Asks the user for a directory and copies the file into it. */
  copyToPickedDirectory(fileUri: string): Promise<"copied" | "cancelled">
}
