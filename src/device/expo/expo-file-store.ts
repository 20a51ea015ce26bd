import { Directory, File, FileMode, Paths } from "expo-file-system"

import type { FileReadHandle, FileStore, FileWriteHandle } from "@/device/file-store"

/** plugins/with-ios-backup-exclusion.js excludes this subdirectory of Documents from backups. */
const DATA_DIRECTORY_NAME = "baufolio"

function prepareDestinationFile(uri: string): File {
  const file = new File(uri)
  file.parentDirectory.create({ intermediates: true, idempotent: true })
  return file
}

async function openReadHandle(uri: string): Promise<FileReadHandle> {
  const file = new File(uri)
  const handle = file.open(FileMode.ReadOnly)
  return {
    sizeBytes: file.size,
    async readBytes(offsetBytes, lengthBytes) {
      handle.offset = offsetBytes
      return handle.readBytes(lengthBytes)
    },
    close: async () => handle.close(),
  }
}

async function openWriteHandle(uri: string): Promise<FileWriteHandle> {
  const file = prepareDestinationFile(uri)
  // iOS cannot open a handle for a missing file.
  file.create({ overwrite: true })
  const handle = file.open(FileMode.WriteOnly)
  return {
    writeBytes: async (bytes) => handle.writeBytes(bytes),
    close: async () => handle.close(),
  }
}

export function createExpoFileStore(): FileStore {
  return {
    dataDirectoryUri: `${Paths.join(Paths.document, DATA_DIRECTORY_NAME)}/`,
    cacheDirectoryUri: Paths.cache.uri,
    openReadHandle,
    openWriteHandle,
    getAvailableBytes: async () => Paths.availableDiskSpace,
    readBytes: async (uri) => new File(uri).bytes(),
    readBase64: async (uri) => new File(uri).base64(),
    deleteFile: async (uri) => new File(uri).delete(),

    async getFileSizeBytes(uri) {
      const file = new File(uri)
      return file.exists ? file.size : null
    },

    async listFileNames(directoryUri) {
      const directory = new Directory(directoryUri)
      const entries = directory.exists ? directory.list() : []
      return entries.filter((entry) => entry instanceof File).map((file) => file.name)
    },

    async copyFile(sourceUri, destinationUri) {
      await new File(sourceUri).copy(prepareDestinationFile(destinationUri))
    },

    async moveFile(sourceUri, destinationUri) {
      await new File(sourceUri).move(prepareDestinationFile(destinationUri))
    },

    async deleteDirectory(directoryUri) {
      const directory = new Directory(directoryUri)
      if (directory.exists) directory.delete()
    },
  }
}
