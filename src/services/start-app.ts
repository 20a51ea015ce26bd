import type { Database } from "@/database/database"
import { DatabaseOpenError, openDatabase } from "@/database/open-database"
import { findDraft } from "@/database/repositories/draft-repository"
import { getSettings } from "@/database/repositories/settings-repository"
import type { DeviceAdapters } from "@/device/device-adapters"
import type { FileStore } from "@/device/file-store"
import type { DraftIdentity } from "@/domain/entities/draft"
import type { Settings } from "@/domain/entities/settings"
import type { PickFailure } from "@/services/attachments/pick-attachments"
import { recoverPendingPhotos } from "@/services/attachments/recover-pending-photos"
import { listStagedFileUris, TEMPORARY_DIRECTORY } from "@/services/files/file-locations"
import { finalizeStagedFiles } from "@/services/files/staged-files"
import { ignoreFailure } from "@/services/ignore-failure"
import { completeRequestedQuarantine } from "@/services/recovery/quarantine"
import type { ServiceContext } from "@/services/service-context"

/** The cache directories in which the device adapters leave output that can be created again. */
const ADAPTER_DIRECTORIES = ["Print/", "ImageManipulator/", "PdfRasterizer/"]

export interface StartupResult {
  context: ServiceContext
  settings: Settings
  /** The form whose camera or gallery was open when the process died. */
  interruptedDraft: DraftIdentity | null
  /** One entry per photo of an earlier process that could not be stored. */
  photoFailures: PickFailure[]
}

async function readSettings(database: Database): Promise<Settings> {
  try {
    return await database.runRead(getSettings)
  } catch (error) {
    throw new DatabaseOpenError("damaged", "The settings table is unreadable", error)
  }
}

async function findInterruptedDraft(
  database: Database,
  settings: Settings,
): Promise<DraftIdentity | null> {
  const draftKey = settings.pendingPhotoTarget?.draftKey
  return draftKey ? database.runRead((executor) => findDraft(executor, draftKey)) : null
}

async function deleteCacheDirectory(fileStore: FileStore, directory: string): Promise<void> {
  await ignoreFailure(fileStore.deleteDirectory(fileStore.cacheDirectoryUri + directory))
}

/** Opens the database and completes or reverts whatever the last process left unfinished. */
export async function startApp(adapters: DeviceAdapters): Promise<StartupResult> {
  const { fileStore } = adapters
  // An interrupted export can fill the storage, and the database may then fail to open.
  await deleteCacheDirectory(fileStore, TEMPORARY_DIRECTORY)
  await completeRequestedQuarantine(fileStore)
  const database = await openDatabase(adapters)
  const context = { database, adapters }
  try {
    const settings = await readSettings(database)
    await finalizeStagedFiles(context, await listStagedFileUris(fileStore))
    for (const directory of ADAPTER_DIRECTORIES) await deleteCacheDirectory(fileStore, directory)

    // The app must open even when these two steps fail.
    const photoFailures = await recoverPendingPhotos(context).catch(() => [])
    const interruptedDraft = await findInterruptedDraft(database, settings).catch(() => null)
    return { context, settings, interruptedDraft, photoFailures }
  } catch (error) {
    await ignoreFailure(database.close())
    throw error
  }
}
