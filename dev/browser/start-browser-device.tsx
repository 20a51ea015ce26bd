import { createRoot } from "react-dom/client"

import type { DeviceAdapters } from "@/device/device-adapters"

import { createBrowserAdapters } from "./adapters/create-browser-adapters"
import { runRequestedDataAction } from "./data-actions"
import { DeviceControls } from "./device-controls"
import { applyWebWorkarounds } from "./web-workarounds"

function getElement(elementId: string): HTMLElement {
  const element = document.getElementById(elementId)
  if (element === null) throw new Error(`index.html has no element with id "${elementId}"`)
  return element
}

function setStartupMessage(message: string): void {
  getElement("startup-message").textContent = message
}

/** SQLite's web build opens its files exclusively, so only one tab can run the app. */
function acquireTabLock(): Promise<void> {
  return new Promise((resolve) => {
    void navigator.locks.request("database", () => {
      resolve()
      // The lock is held while this promise is pending, which is until the page unloads.
      return new Promise(() => {})
    })
  })
}

async function startFileStoreWorker(): Promise<void> {
  const { serviceWorker } = navigator
  if (serviceWorker.controller !== null) return

  await serviceWorker.register("/file-store-worker.js")
  const registration = await serviceWorker.ready
  await new Promise((resolve) => {
    serviceWorker.addEventListener("controllerchange", resolve, { once: true })
    registration.active?.postMessage("claim")
  })
}

/** Prepares the page to stand in for a phone, and returns its adapters. */
export async function startBrowserDevice(): Promise<DeviceAdapters> {
  if (!isSecureContext) {
    setStartupMessage("Open the preview on localhost. The browser stores files only there.")
    throw new Error(`The origin must be a secure context, got ${location.origin}`)
  }
  applyWebWorkarounds()
  createRoot(getElement("device-controls")).render(<DeviceControls />)

  setStartupMessage("Baufolio is open in another tab. Close that tab to continue here.")
  await acquireTabLock()

  setStartupMessage("Loading…")
  await startFileStoreWorker()
  const adapters = createBrowserAdapters()
  try {
    await runRequestedDataAction(adapters)
  } catch (error) {
    setStartupMessage(`The data could not be changed. Reload the page. ${String(error)}`)
    throw error
  }

  setStartupMessage("")
  return adapters
}
