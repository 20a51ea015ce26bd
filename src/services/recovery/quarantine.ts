import type { DeviceAdapters } from "@/device/device-adapters"
import type { FileStore } from "@/device/file-store"
import { DATABASE_FILE_NAME } from "@/device/sql-driver"
import {
  ATTACHMENT_DIRECTORY,
  QUARANTINE_DIRECTORY,
  STAGING_DIRECTORY,
} from "@/services/files/file-locations"

// A quarantine moves a damaged database and its files out of the app's way, so that the app starts
// empty and a backup can be restored while the old files stay on the device.

/** Holds an empty file per unfinished quarantine. Its name prefixes the database's new name. */
const REQUEST_DIRECTORY = "quarantine-requests/"

/** Makes the next launch quarantine the database. A process death cannot leave that half done. */
export async function requestQuarantine({
  fileStore,
  uuidGenerator,
}: DeviceAdapters): Promise<void> {
  const requestUri = fileStore.dataDirectoryUri + REQUEST_DIRECTORY + uuidGenerator.createUuid()
  const handle = await fileStore.openWriteHandle(requestUri)
  await handle.close()
}

/** Must run before the database is opened. Does nothing unless a quarantine was requested. */
export async function completeRequestedQuarantine(fileStore: FileStore): Promise<void> {
  const { dataDirectoryUri } = fileStore
  const [requestId] = await fileStore.listFileNames(dataDirectoryUri + REQUEST_DIRECTORY)
  if (requestId === undefined) return

  const quarantineUri = dataDirectoryUri + QUARANTINE_DIRECTORY
  // Staged files move too: no row of the new database names them, so the launch would delete them.
  for (const directory of [ATTACHMENT_DIRECTORY, STAGING_DIRECTORY]) {
    for (const fileName of await fileStore.listFileNames(dataDirectoryUri + directory)) {
      await fileStore.moveFile(dataDirectoryUri + directory + fileName, quarantineUri + fileName)
    }
  }
  for (const fileName of await fileStore.listFileNames(dataDirectoryUri)) {
    // The prefix also matches SQLite's "-wal" and "-shm" files.
    if (!fileName.startsWith(DATABASE_FILE_NAME)) continue
    await fileStore.moveFile(
      dataDirectoryUri + fileName,
      `${quarantineUri}${requestId}-${fileName}`,
    )
  }
  await fileStore.deleteDirectory(dataDirectoryUri + REQUEST_DIRECTORY)
}
