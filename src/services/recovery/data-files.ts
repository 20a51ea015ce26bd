import type { FileStore } from "@/device/file-store"

export interface DataFile {
  /** Relative to the data directory. */
  path: string
  uri: string
  sizeBytes: number
}

/** Lists the files directly in each of `directories`, without consulting the database. */
export async function listDataFiles(
  fileStore: FileStore,
  directories: string[],
): Promise<DataFile[]> {
  const files: DataFile[] = []
  for (const directory of directories) {
    const directoryUri = fileStore.dataDirectoryUri + directory
    for (const fileName of await fileStore.listFileNames(directoryUri)) {
      const uri = directoryUri + encodeURIComponent(fileName)
      const sizeBytes = (await fileStore.getFileSizeBytes(uri)) ?? 0
      files.push({ path: directory + fileName, uri, sizeBytes })
    }
  }
  return files
}
