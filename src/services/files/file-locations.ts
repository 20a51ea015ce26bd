import type { DeviceAdapters } from "@/device/device-adapters"
import type { FileStore } from "@/device/file-store"

export const ATTACHMENT_DIRECTORY = "attachments/"
export const STAGING_DIRECTORY = "staging/"
/** Holds a damaged database and its files until the user deletes them. */
export const QUARANTINE_DIRECTORY = "quarantine/"

/** Holds exports and other temporary files inside the cache directory. Emptied at launch. */
export const TEMPORARY_DIRECTORY = "temporary/"

/** Returns a relative URI for a new stored file. `extension` is empty or starts with a dot. */
export function createFileUri({ uuidGenerator }: DeviceAdapters, extension: string): string {
  return ATTACHMENT_DIRECTORY + uuidGenerator.createUuid() + extension
}

/** Converts a row's relative `fileUri` or `thumbnailUri` to an absolute URI. */
export function resolveStoredUri(fileStore: FileStore, fileUri: string): string {
  return fileStore.dataDirectoryUri + fileUri
}

/** Returns the absolute URI that the file has while it is being added or deleted. */
export function resolveStagedUri(fileStore: FileStore, fileUri: string): string {
  return fileStore.dataDirectoryUri + STAGING_DIRECTORY + fileUri.slice(ATTACHMENT_DIRECTORY.length)
}

/** Returns the relative URI of every staged file. */
export async function listStagedFileUris(fileStore: FileStore): Promise<string[]> {
  const fileNames = await fileStore.listFileNames(fileStore.dataDirectoryUri + STAGING_DIRECTORY)
  return fileNames.map((fileName) => ATTACHMENT_DIRECTORY + fileName)
}

/** Returns an unused absolute URI that ends in `fileName`, which is what a share recipient sees. */
export function createTemporaryUri(
  { fileStore, uuidGenerator }: DeviceAdapters,
  fileName: string,
): string {
  const directoryUri =
    fileStore.cacheDirectoryUri + TEMPORARY_DIRECTORY + uuidGenerator.createUuid()
  return `${directoryUri}/${encodeURIComponent(fileName)}`
}
