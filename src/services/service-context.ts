import type { Database } from "@/database/database"
import type { DeviceAdapters } from "@/device/device-adapters"

/** The first parameter of every service. */
export interface ServiceContext {
  database: Database
  adapters: DeviceAdapters
}
