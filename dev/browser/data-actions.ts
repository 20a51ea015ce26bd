import type { DeviceAdapters } from "@/device/device-adapters"
import { selectDefaultLanguage } from "@/domain/locale"
import { startApp } from "@/services/start-app"

import { deleteAllFiles } from "./adapters/browser-file-store"
import { resetDeviceState } from "./device-state"

export type DataAction = "sample" | "large" | "reset"

/** An action runs on the next page load, before the app opens the database. */
export function restartWithDataAction(action: DataAction): void {
  location.replace(`/?data=${action}`)
}

async function resetDevice(): Promise<void> {
  const sqliteRootDirectory = await navigator.storage.getDirectory()
  for await (const entryName of sqliteRootDirectory.keys()) {
    await sqliteRootDirectory.removeEntry(entryName, { recursive: true })
  }
  await deleteAllFiles()
  resetDeviceState()
}

/** Runs the action in the URL's `data` parameter, and removes it so that a reload does not repeat it. */
export async function runRequestedDataAction(adapters: DeviceAdapters): Promise<void> {
  const parameters = new URLSearchParams(location.search)
  const action = parameters.get("data")
  if (action === null) return
  history.replaceState(null, "", "/")
  if (action === "reset") return resetDevice()

  const { context, settings } = await startApp(adapters)
  const { languageCodes } = adapters.localization.getDeviceLocale()
  const language = settings.language ?? selectDefaultLanguage(languageCodes)
  try {
    if (action === "sample") {
      const { loadSampleProject } = await import("../sample/load-sample-project")
      await loadSampleProject(context, language)
    }
  } finally {
    await context.database.close()
  }
}
