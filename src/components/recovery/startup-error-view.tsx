import type { ReactNode } from "react"

import type { DeviceAdapters } from "@/device/device-adapters"

export function StartupErrorView(_props: {
  adapters: DeviceAdapters
  error: unknown
  onRetry: () => void
}): ReactNode {
  return null
}
