import { Directory, File } from "expo-file-system"

import type { DirectoryExporter } from "@/device/directory-exporter"
import { hasErrorCode } from "@/device/expo/error-code"

async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync()
  } catch (error) {
    if (hasErrorCode(error, "ERR_PICKER_CANCELLED")) return null
    throw error
  }
}

export const expoDirectoryExporter: DirectoryExporter = {
  async copyToPickedDirectory(fileUri) {
    const directory = await pickDirectory()
    if (!directory) return "cancelled"

    const sourceFile = new File(fileUri)
    const existingUris = new Set(directory.list().map((entry) => entry.uri))
    try {
      await sourceFile.copy(directory)
    } catch (error) {
      // An incomplete copy could later be mistaken for a backup.
      const newEntries = directory.list().filter((entry) => !existingUris.has(entry.uri))
      newEntries.find((entry) => entry.name === sourceFile.name)?.delete()
      throw error
    }
    return "copied"
  },
}
