import { useEffect, useState } from "react"

import type { DeviceAdapters } from "@/device/device-adapters"
import { ignoreFailure } from "@/services/ignore-failure"
import { startApp, type StartupResult } from "@/services/start-app"

export type StartupState =
  | { status: "starting" }
  | { status: "started"; result: StartupResult }
  | { status: "failed"; error: unknown }

/** Starts the app on mount and closes its database on unmount. */
export function useStartup(adapters: DeviceAdapters): StartupState {
  const [state, setState] = useState<StartupState>({ status: "starting" })

  useEffect(() => {
    const startup = startApp(adapters)
    startup.then(
      (result) => setState({ status: "started", result }),
      (error: unknown) => setState({ status: "failed", error }),
    )
    return () => void ignoreFailure(startup.then(({ context }) => context.database.close()))
  }, [adapters])

  return state
}
