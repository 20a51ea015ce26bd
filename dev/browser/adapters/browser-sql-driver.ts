import { createExpoSqlDriver } from "@/device/expo/expo-sql-driver"
import type { SqlDriver } from "@/device/sql-driver"

import { getDeviceState } from "../device-state"

const GROWING_STATEMENT_PATTERN = /^\s*(insert|update)\b/i

/** The web build of expo-sqlite, with the error that SQLite raises when the storage is full. */
export const browserSqlDriver: SqlDriver = {
  async openConnection() {
    const connection = await createExpoSqlDriver().openConnection()
    return {
      ...connection,
      async executeStatement(sql, parameters) {
        if (getDeviceState().isStorageFull && GROWING_STATEMENT_PATTERN.test(sql)) {
          throw new Error("Error code 13: database or disk is full")
        }
        return connection.executeStatement(sql, parameters)
      },
    }
  },
}
