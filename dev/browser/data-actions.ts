import type { DeviceAdapters } from "@/device/device-adapters"
import { selectDefaultLanguage } from "@/domain/locale"
import { startApp } from "@/services/start-app"

import { resetDeviceState } from "./device-state"

const LARGE_RECORD_COUNT = 5000

export type DataAction = "sample" | "large" | "reset"

/** An action runs on the next page load, before the app opens the database. */
export function restartWithDataAction(action: DataAction): void {
  location.replace(`/?data=${action}`)
}

async function resetDevice({ fileStore }: DeviceAdapters): Promise<void> {
  const sqliteRootDirectory = await navigator.storage.getDirectory()
  for await (const entryName of sqliteRootDirectory.keys()) {
    await sqliteRootDirectory.removeEntry(entryName, { recursive: true })
  }
  await fileStore.deleteDirectory(fileStore.dataDirectoryUri)
  resetDeviceState()
}

/** Runs the action in the URL's `data` parameter, and removes it so that a reload does not repeat it. */
export async function runRequestedDataAction(adapters: DeviceAdapters): Promise<void> {
  const parameters = new URLSearchParams(location.search)
  const action = parameters.get("data")
  if (action === null) return
  history.replaceState(null, "", "/")
  if (action === "reset") return resetDevice(adapters)

  const { context, settings } = await startApp(adapters)
  const { languageCodes } = adapters.localization.getDeviceLocale()
  const language = settings.language ?? selectDefaultLanguage(languageCodes)
  try {
    if (action === "sample") {
      const { loadSampleProject } = await import("../sample/load-sample-project")
      await loadSampleProject(context, language)
    } else if (action === "large") {
      const { loadLargeDataSet } = await import("../large-data/load-large-data-set")
      await loadLargeDataSet(context, {
        seed: Number(parameters.get("seed") ?? 1),
        recordCount: Number(parameters.get("count") ?? LARGE_RECORD_COUNT),
      })
    }
  } finally {
    await context.database.close()
  }
}
