import type { Database } from "@/database/database"
import { DatabaseOpenError, openDatabase } from "@/database/open-database"
import { getSettings } from "@/database/repositories/settings-repository"
import type { DeviceAdapters } from "@/device/device-adapters"
import type { DraftIdentity } from "@/domain/entities/draft"
import type { Settings } from "@/domain/entities/settings"
import { recoverPendingPhotos } from "@/services/attachments/recover-pending-photos"
import { listStagedFileUris, TEMPORARY_DIRECTORY } from "@/services/files/file-locations"
import { finalizeStagedFiles } from "@/services/files/staged-files"
import { ignoreFailure } from "@/services/ignore-failure"
import { completeRequestedQuarantine } from "@/services/recovery/quarantine"
import type { ServiceContext } from "@/services/service-context"

/** The app's own temporary directory, and those in which the device adapters leave their output. */
const CACHE_DIRECTORIES = [
  TEMPORARY_DIRECTORY,
  "Print/",
  "ImagePicker/",
  "ImageManipulator/",
  "PdfRasterizer/",
]

export interface StartupResult {
  context: ServiceContext
  settings: Settings
  /** The form whose camera or gallery was open when the process died. */
  interruptedDraft: DraftIdentity | null
}

async function readSettings(database: Database): Promise<Settings> {
  try {
    return await database.runRead(getSettings)
  } catch (error) {
    throw new DatabaseOpenError("damaged", "The settings table is unreadable", error)
  }
}

/** Opens the database and completes or reverts whatever the last process left unfinished. */
export async function startApp(adapters: DeviceAdapters): Promise<StartupResult> {
  const { fileStore } = adapters
  await completeRequestedQuarantine(fileStore)
  const database = await openDatabase(adapters)
  const context = { database, adapters }
  try {
    const settings = await readSettings(database)
    await finalizeStagedFiles(context, await listStagedFileUris(fileStore))
    // With full storage the recovery cannot write, and the app must still open.
    const interruptedDraft = await recoverPendingPhotos(context).catch(() => null)
    for (const directory of CACHE_DIRECTORIES) {
      await ignoreFailure(fileStore.deleteDirectory(fileStore.cacheDirectoryUri + directory))
    }
    return { context, settings, interruptedDraft }
  } catch (error) {
    await ignoreFailure(database.close())
    throw error
  }
}
