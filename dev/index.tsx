import { registerRootComponent } from "expo"
import { type ReactElement, use } from "react"
import { Platform } from "react-native"

import { App } from "@/app"
import type { DeviceAdapters } from "@/device/device-adapters"

/** Each set of adapters is imported on demand, because it can be evaluated only on its platform. */
async function loadAdapters(): Promise<DeviceAdapters> {
  if (Platform.OS === "web") {
    const { startBrowserDevice } = await import("./browser/start-browser-device")
    return startBrowserDevice()
  } else {
    const { createExpoAdapters } = await import("@/device/expo/create-expo-adapters")
    return createExpoAdapters()
  }
}

const adaptersPromise = loadAdapters()

function DevApp(): ReactElement {
  return <App adapters={use(adaptersPromise)} />
}

registerRootComponent(DevApp)
