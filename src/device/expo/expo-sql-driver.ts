import { openDatabaseAsync, type SQLiteDatabase } from "expo-sqlite"

import { DATABASE_FILE_NAME, type SqlDriver, type SqlValue } from "@/device/sql-driver"

async function executeStatement(
  database: SQLiteDatabase,
  sql: string,
  parameters: SqlValue[],
): Promise<SqlValue[][]> {
  const statement = await database.prepareAsync(sql)
  let rows: SqlValue[][]
  try {
    const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(parameters)
    rows = await result.getAllAsync()
  } catch (error) {
    // Finalizing a failed statement rejects as well, which would replace `error`.
    await Promise.allSettled([statement.finalizeAsync()])
    throw error
  }
  await statement.finalizeAsync()
  return rows
}

/** Without `directoryUri`, expo-sqlite uses its default directory. */
export function createExpoSqlDriver(directoryUri?: string): SqlDriver {
  return {
    async openConnection() {
      // The default reuses a cached connection, including its open transaction and TEMP objects.
      const options = { useNewConnection: true }
      const database = await openDatabaseAsync(DATABASE_FILE_NAME, options, directoryUri)
      return {
        executeScript: (sql) => database.execAsync(sql),
        executeStatement: (sql, parameters) => executeStatement(database, sql, parameters),
        close: () => database.closeAsync(),
      }
    },
  }
}
