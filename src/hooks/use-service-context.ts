import { createContext } from "react"

import type { DeviceAdapters } from "@/device/device-adapters"
import { useRequiredContext } from "@/hooks/use-required-context"
import type { ServiceContext } from "@/services/service-context"

export const ServiceReactContext = createContext<ServiceContext | null>(null)

export function useServiceContext(): ServiceContext {
  return useRequiredContext(ServiceReactContext, "ServiceReactContext")
}

export function useAdapters(): DeviceAdapters {
  return useServiceContext().adapters
}
